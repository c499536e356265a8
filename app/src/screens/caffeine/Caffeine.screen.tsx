import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { BedtimeRow } from '@/components/settings/BedtimeRow';
import { RowGroup } from '@/components/settings/SettingsGroup';
import { useSettings } from '@/contexts/useSettings';
import { MainLayout } from '@/layouts/Main.layout';

import { EstimateDetails } from './components/EstimateDetails';

export function CaffeineScreen(): ReactNode {
  const { t } = useTranslation();
  const { isBedtimeEstimateEnabled } = useSettings();

  return (
    <MainLayout title={t('caffeine.title')}>
      {isBedtimeEstimateEnabled ? (
        <EstimateDetails />
      ) : (
        <EmptyState title={t('caffeine.disabled.title')} description={t('caffeine.disabled.description')} />
      )}
      <RowGroup>
        <BedtimeRow />
      </RowGroup>
    </MainLayout>
  );
}
