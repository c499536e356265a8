import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MainLayout } from '@/layouts/Main.layout';

import { DataGroup } from './components/DataGroup';
import { GeneralGroup } from './components/GeneralGroup';
import { GoalsGroup } from './components/GoalsGroup';
import { RecordPreferencesGroup } from './components/RecordPreferencesGroup';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MainLayout kind="tab" title={t('settings.title')}>
      <GoalsGroup />
      <RecordPreferencesGroup />
      <GeneralGroup />
      <DataGroup />
    </MainLayout>
  );
}
