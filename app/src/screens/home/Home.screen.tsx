import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnreadableDataNotice } from '@/components/UnreadableDataNotice';
import { useStoreQuery } from '@/contexts/useStoreQuery';
import { useToday } from '@/contexts/useSystem';
import { MainLayout } from '@/layouts/Main.layout';
import { hasAnyRecord } from '@/services/day.service';

import { FirstCupCard } from './components/FirstCupCard';
import { MonthCalendar } from './components/MonthCalendar';
import { TodayCard } from './components/TodayCard';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const hasRecords = useStoreQuery(['hasAnyRecord', today], (store) => hasAnyRecord(store, today));

  return (
    <MainLayout kind="tab" title={t('common.appName')}>
      <UnreadableDataNotice />
      <TodayCard />
      {!hasRecords && <FirstCupCard />}
      <MonthCalendar />
    </MainLayout>
  );
}
