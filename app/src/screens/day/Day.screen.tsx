import { type ReactNode, useState } from 'react';

import { UnreadableDataNotice } from '@/components/UnreadableDataNotice';
import { useFormatter } from '@/hooks/useFormatter';
import { MainLayout } from '@/layouts/Main.layout';
import type { StackScreenProps } from '@/types/navigation.types';

import { AddRecordFooter } from './components/AddRecordFooter';
import { DayTotals } from './components/DayTotals';
import { EmptyDay } from './components/EmptyDay';
import { SwipeableRecordRow } from './components/SwipeableRecordRow';
import { useDay } from './hooks/useDay';

export function DayScreen({ route }: StackScreenProps<'Day'>): ReactNode {
  const { date } = route.params;
  const { formatDay } = useFormatter();
  const { records, hasUnreadableData, canAddRecord } = useDay(date);
  const [lastSwipedId, setLastSwipedId] = useState<string | null>(null);

  return (
    <MainLayout
      title={formatDay(date, 'medium')}
      footer={<AddRecordFooter date={date} isDisabled={!canAddRecord} />}
    >
      {hasUnreadableData && <UnreadableDataNotice isPersistent />}
      <DayTotals records={records} />
      {records.map((record) => (
        <SwipeableRecordRow
          key={record.id}
          record={record}
          isLastSwiped={record.id === lastSwipedId}
          onSwipeStart={setLastSwipedId}
        />
      ))}
      {records.length === 0 && !hasUnreadableData && <EmptyDay date={date} />}
    </MainLayout>
  );
}
