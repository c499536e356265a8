import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnreadableDataNotice } from '@/components/UnreadableDataNotice';
import { MainLayout } from '@/layouts/Main.layout';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MainLayout kind="tab" title={t('stats.title')}>
      <UnreadableDataNotice />
    </MainLayout>
  );
}
