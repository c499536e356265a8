import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { StatTile, StatTileGrid } from '@/components/StatTile';
import { useFormatter } from '@/hooks/useFormatter';
import type { StagedBackup } from '@/services/backup/backupStaging.service';

export function BackupCounts({ backup }: { backup: StagedBackup }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { header, records, presets, preview, duplicateCount } = backup;
  const customPresetCount = presets.filter(({ item }) => !item.builtIn).length;

  return (
    <>
      <StatTileGrid>
        <StatTile
          title={t('backup.records')}
          values={[formatNumber(records.length)]}
          footnotes={[t('backup.import.newCount', { count: preview.newRecordCount })]}
        />
        <StatTile
          title={t('backup.presets')}
          values={[formatNumber(presets.length)]}
          footnotes={[t('backup.customPresetCount', { count: customPresetCount })]}
        />
        <StatTile
          title={t('backup.photos')}
          values={[formatNumber(preview.photoCount)]}
          footnotes={header.includesPhotos === false ? [t('backup.import.photosOmitted')] : []}
        />
        <StatTile
          title={t('backup.import.conflicts')}
          values={[formatNumber(preview.conflictCount)]}
          footnotes={preview.conflictCount > 0 ? [t('backup.import.conflictsHint')] : []}
          tone={preview.conflictCount > 0 ? 'warning' : undefined}
        />
      </StatTileGrid>
      {duplicateCount > 0 && <Notice message={t('backup.import.duplicates', { count: duplicateCount })} />}
    </>
  );
}
