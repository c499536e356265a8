import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCsvImport } from '../hooks/useCsvImport';
import { CsvSummary } from './CsvSummary';
import { DateOrderChoice } from './DateOrderChoice';
import { ImportSteps, type PickedFile } from './ImportSteps';

export function CsvImport({ file }: { file: PickedFile }): ReactNode {
  const { t } = useTranslation();
  const { flow, dateOrderPrompt, importRecords } = useCsvImport(file.uri);
  return (
    <ImportSteps
      title={t('csv.import.title')}
      file={file}
      flow={flow}
      prompt={dateOrderPrompt && <DateOrderChoice {...dateOrderPrompt} />}
      describeFile={({ newRecords, skippedRowCount }) =>
        t('csv.import.rowCount', { count: newRecords.length + skippedRowCount })
      }
      renderPreview={(preview) => <CsvSummary preview={preview} />}
      isEmpty={({ newRecords }) => newRecords.length === 0}
      onImport={importRecords}
    />
  );
}
