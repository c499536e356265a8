import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import type { TransferFailure } from '@/types/transfer.types';

import { useFailureMessage } from '../hooks/useFailureMessage';

export function ImportFailure({ failure }: { failure: TransferFailure }): ReactNode {
  const { t } = useTranslation();
  const getFailureMessage = useFailureMessage();
  return (
    <>
      <EmptyState title={t('backup.import.failedTitle')} description={t('backup.import.unchanged')} />
      <Notice message={getFailureMessage(failure)} />
    </>
  );
}
