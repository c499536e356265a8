import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RecordRow } from '@/components/RecordRow';
import type { HistoryFilter } from '@/lib/records/history';
import { getSearchExcerpt } from '@/lib/searchText';
import type { LocalDate } from '@/types/time.types';

import { useVisibleDay } from '../hooks/useVisibleDay';
import { PhotoTile } from './PhotoTile';

interface RecordCellProps {
  date: LocalDate;
  recordId: string;
  filter: HistoryFilter;
}

export function RecordCell({ date, recordId, filter }: RecordCellProps): ReactNode {
  const navigation = useNavigation();
  const record = useVisibleDay(date).find(({ id }) => id === recordId);
  // A deleted or moved record keeps its item until the rescan is published.
  if (record === undefined) return null;

  const openRecord = (): void => navigation.navigate('Record', { mode: 'edit', record });
  return (
    <View className="p-1">
      {filter.view === 'photos' ? (
        <PhotoTile record={record} onPress={openRecord} />
      ) : (
        <RecordRow
          record={{ ...record, notes: getSearchExcerpt(record.notes, filter.terms) }}
          onPress={openRecord}
        />
      )}
    </View>
  );
}
