import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import type { HistoryFilter, HistoryItem } from '@/lib/records/history';

import { RecordCell } from './RecordCell';
import { SearchSpinner } from './SearchSpinner';
import { SectionHeader } from './SectionHeader';

interface HistoryListProps {
  items: readonly HistoryItem[];
  filter: HistoryFilter;
  isComplete: boolean;
  onEndReached: () => void;
}

/** Includes the date, so that the list does not scroll after a record that has moved to another day. */
function getItemKey(item: HistoryItem): string {
  return item.type === 'header' ? item.date : `${item.date}/${item.recordId}`;
}

export function HistoryList({ items, filter, isComplete, onEndReached }: HistoryListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const photoColumnCount = useIsSingleColumn() ? 2 : 3;
  const columnCount = filter.view === 'photos' ? photoColumnCount : 1;

  function renderItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
    if (item.type === 'header') return <SectionHeader date={item.date} filter={filter} />;
    return <RecordCell date={item.date} recordId={item.recordId} filter={filter} />;
  }

  return (
    <View className="flex-1 px-3">
      <FlashList
        // A new filter starts a new list at the top.
        key={JSON.stringify(filter)}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={({ type }) => type}
        numColumns={columnCount}
        overrideItemLayout={(layout, { type }) => {
          layout.span = type === 'header' ? columnCount : 1;
        }}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        ListFooterComponent={
          <View className="items-center pt-4" style={{ paddingBottom: insets.bottom + 4 }}>
            {!isComplete && <SearchSpinner />}
          </View>
        }
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 1 }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
