import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useToday } from '@/contexts/useSystem';
import type { LocalDate } from '@/types/time.types';

export function EmptyDay({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const isPast = date < useToday();
  return (
    <EmptyState
      title={t('day.emptyTitle')}
      description={isPast ? t('day.emptyPast') : t('day.emptyUpcoming')}
    />
  );
}
