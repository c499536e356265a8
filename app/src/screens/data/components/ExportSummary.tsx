import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile, StatTileGrid } from '@/components/StatTile';
import { useFormatter } from '@/hooks/useFormatter';
import { BYTES_PER_MEGABYTE } from '@/lib/backup/limits';
import type { LogSummary } from '@/services/backup/logSummary.service';

const BYTES_PER_KILOBYTE = 1000;
const PENDING_VALUE = '…';

interface ExportSummaryProps {
  /** Undefined while the records are being counted. */
  summary: LogSummary | undefined;
  expectedBytes: number;
}

export function ExportSummary({ summary, expectedBytes }: ExportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const size =
    expectedBytes < BYTES_PER_MEGABYTE
      ? t('backup.export.kilobytes', {
          value: formatNumber(Math.max(expectedBytes / BYTES_PER_KILOBYTE, 1), 0),
        })
      : t('backup.export.megabytes', { value: formatNumber(expectedBytes / BYTES_PER_MEGABYTE) });

  return (
    <StatTileGrid>
      <StatTile
        title={t('backup.records')}
        values={[summary ? formatNumber(summary.recordCount) : PENDING_VALUE]}
      />
      <StatTile title={t('backup.export.expectedSize')} values={[summary ? size : PENDING_VALUE]} />
    </StatTileGrid>
  );
}
