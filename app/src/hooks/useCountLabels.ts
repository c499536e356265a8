import { useTranslation } from 'react-i18next';

import type { LogSummary } from '@/services/backup/logSummary.service';

type ItemCounts = Pick<LogSummary, 'recordCount' | 'photoCount' | 'customPresetCount'>;

/** Returns a function that gives the placeholders of a sentence that lists what will be deleted. */
export function useCountLabels(): (counts: ItemCounts) => Record<'records' | 'photos' | 'presets', string> {
  const { t } = useTranslation();
  return ({ recordCount, photoCount, customPresetCount }) => ({
    records: t('backup.recordCount', { count: recordCount }),
    photos: t('backup.photoCount', { count: photoCount }),
    presets: t('backup.customPresetCount', { count: customPresetCount }),
  });
}
