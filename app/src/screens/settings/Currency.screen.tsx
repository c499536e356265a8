import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyList } from '@/components/CurrencyList';
import { DenseText } from '@/components/Text';
import { useSettings } from '@/contexts/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { MainLayout } from '@/layouts/Main.layout';

export function CurrencyScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <MainLayout title={t('common.currency')} isScrollable={false}>
      <DenseText size="sm" tone="muted" className="px-5 pt-3">
        {t('settings.currency.description')}
      </DenseText>
      <CurrencyList currency={settings.currency} onSelect={(currency) => updateSettings({ currency })} />
    </MainLayout>
  );
}
