import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/settings/OptionList';
import { useSystemSettings } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { getDatePart, toLocalDateTime } from '@/lib/time/timeZone';
import type { StagedBackup } from '@/services/backup/backupStaging.service';

import { useBackupImport } from '../hooks/useBackupImport';
import { BackupCounts } from './BackupCounts';
import { ImportSteps, type PickedFile } from './ImportSteps';

const IMPORT_MODES = ['merge', 'replace'] as const;

export function BackupImport({ file }: { file: PickedFile }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useSystemSettings();
  const { formatRelativeDay } = useFormatter();
  const { flow, mode, setMode, importBackup } = useBackupImport(file.uri);

  const modeOptions = IMPORT_MODES.map((value) => ({
    value,
    label: t(`backup.import.${value}`),
    description: t(`backup.import.${value}Hint`),
  }));

  function describeFile({ header }: StagedBackup): string {
    const date = getDatePart(toLocalDateTime(Date.parse(header.exportedAt), timeZone));
    return t('backup.import.exportedOn', { date: formatRelativeDay(date) });
  }

  return (
    <ImportSteps
      title={t('backup.import.title')}
      file={file}
      flow={flow}
      describeFile={describeFile}
      renderPreview={(backup) => (
        <>
          <BackupCounts backup={backup} />
          <OptionList label={t('backup.import.mode')} options={modeOptions} value={mode} onChange={setMode} />
        </>
      )}
      onImport={importBackup}
    />
  );
}
