import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { StatTile, StatTileGrid } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { CsvPreview } from '@/services/csv/csvImport.service';

import { SampleRow } from './SampleRow';

export function CsvSummary({ preview }: { preview: CsvPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { newRecords, skippedRowCount, sampleRecords, ignoredColumns, ignoredRowCount } = preview;
  const ignoredNames = ignoredColumns.map(
    ({ name, index }) => name || t('csv.import.unnamedColumn', { number: index + 1 }),
  );

  return (
    <>
      <StatTileGrid>
        <StatTile
          title={t('csv.import.newRecords')}
          values={[formatNumber(newRecords.length)]}
          footnotes={[t('csv.import.newRecordsHint')]}
        />
        <StatTile
          title={t('csv.import.skippedRows')}
          values={[formatNumber(skippedRowCount)]}
          footnotes={[t('csv.import.skippedRowsHint')]}
        />
      </StatTileGrid>
      {newRecords.length === 0 && <Notice message={t('csv.import.nothingToAdd')} />}
      {ignoredNames.length > 0 && (
        <Notice message={t('csv.import.ignoredColumns', { names: ignoredNames.join(', ') })} />
      )}
      {sampleRecords.length > 0 && (
        <SettingsGroup title={t('csv.import.sample')}>
          {sampleRecords.map((record) => (
            <SampleRow key={record.id} record={record} />
          ))}
        </SettingsGroup>
      )}
      {ignoredRowCount > 0 && (
        <Text variant="detail" tone="muted" className="px-4">
          {t('csv.import.ignoredRows', { count: ignoredRowCount })}
        </Text>
      )}
    </>
  );
}
