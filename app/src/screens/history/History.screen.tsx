import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MainLayout } from '@/layouts/Main.layout';

import { EmptyHistory } from './components/EmptyHistory';
import { HistoryList } from './components/HistoryList';
import { SearchSummary } from './components/SearchSummary';
import { useHistory } from './hooks/useHistory';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, filter, items, isListComplete, totals, setQuery, setView, loadNextPage } = useHistory();
  const viewOptions = [
    { value: 'cups', label: t('history.cups') },
    { value: 'photos', label: t('history.photos') },
  ] as const;

  return (
    <MainLayout title={t('history.title')} isScrollable={false}>
      <View className="gap-2 px-4 pt-3 pb-1">
        <SearchField label={t('history.search')} value={query} onChangeText={setQuery} />
        <SegmentedControl options={viewOptions} value={filter.view} onChange={setView} />
        {totals !== null && <SearchSummary totals={totals} />}
      </View>
      {isListComplete && items.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyHistory
            filter={filter}
            onClearSearch={() => setQuery('')}
            onShowCups={() => setView('cups')}
          />
        </ScrollView>
      ) : (
        <HistoryList items={items} filter={filter} isComplete={isListComplete} onEndReached={loadNextPage} />
      )}
    </MainLayout>
  );
}
