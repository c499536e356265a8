import { useTranslation } from 'react-i18next';

import { useIssueMessage } from '@/hooks/useIssueMessage';
import {
  BYTES_PER_MEGABYTE,
  MAX_CSV_BYTES,
  MAX_NESTING_DEPTH,
  MAX_RECORD_COUNT,
  MAX_VALUE_BYTES,
} from '@/lib/backup/limits';
import type { CellIssue, TransferFailure } from '@/types/transfer.types';

/** Returns a function that states why an import failed in the user's language. */
export function useFailureMessage(): (failure: TransferFailure) => string {
  const { t } = useTranslation();
  const getIssueMessage = useIssueMessage();

  function getCellIssueMessage(issue: CellIssue): string {
    switch (issue.rule) {
      case 'unknownUnit':
      case 'currencyMismatch':
      case 'mixedDateOrder':
        return t(`csv.rules.${issue.rule}`);
      default:
        return getIssueMessage(issue);
    }
  }

  return (failure) => {
    switch (failure.kind) {
      case 'canceled':
      case 'storageFull':
      case 'unreadableFile':
      case 'notBackup':
      case 'truncated':
      case 'newerVersion':
        return t(`backup.failure.${failure.kind}`);
      case 'tooManyRecords':
        return t('backup.failure.tooManyRecords', { max: MAX_RECORD_COUNT });
      case 'invalidJson':
      case 'invalidImage':
      case 'duplicate':
        return t(`backup.failure.${failure.kind}`, { path: failure.path });
      case 'tooDeep':
        return t('backup.failure.tooDeep', { path: failure.path, max: MAX_NESTING_DEPTH });
      case 'valueTooLarge':
        return t('backup.failure.valueTooLarge', {
          path: failure.path,
          max: MAX_VALUE_BYTES / BYTES_PER_MEGABYTE,
        });
      case 'invalidField':
        return t('backup.failure.invalidField', { path: failure.path, rule: getIssueMessage(failure.issue) });
      case 'notText':
      case 'missingDate':
      case 'missingCaffeine':
      case 'missingHeader':
        return t(`csv.failure.${failure.kind}`);
      case 'fileTooLarge':
        return t('csv.failure.fileTooLarge', { max: MAX_CSV_BYTES / BYTES_PER_MEGABYTE });
      case 'invalidQuotes':
      case 'tooManyCells':
        return t(`csv.failure.${failure.kind}`, { row: failure.rowNumber });
      case 'invalidCell':
        return t(failure.text === '' ? 'csv.failure.emptyCell' : 'csv.failure.invalidCell', {
          row: failure.rowNumber,
          column: failure.columnName,
          text: failure.text,
          rule: getCellIssueMessage(failure.issue),
        });
    }
  };
}
