import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/Button';
import { UnreadableDataNotice } from '@/components/UnreadableDataNotice';
import { useHasRecords } from '@/hooks/useHasRecords';
import { MainLayout } from '@/layouts/Main.layout';

import { FirstCupCard } from './components/FirstCupCard';
import { MonthCalendar } from './components/MonthCalendar';
import { TodayCard } from './components/TodayCard';
import { Usuals } from './components/Usuals';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRecords = useHasRecords();

  return (
    <MainLayout
      kind="tab"
      title={t('common.appName')}
      headerAction={
        <IconButton icon={Search} label={t('history.title')} onPress={() => navigation.navigate('History')} />
      }
    >
      <UnreadableDataNotice />
      <TodayCard />
      {hasRecords ? <Usuals /> : <FirstCupCard />}
      <MonthCalendar />
    </MainLayout>
  );
}
