import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/useConfirm';
import { useServices } from '@/contexts/useServices';
import type { DateOrder } from '@/lib/csv/dateCell';
import type { DateOrderQuestion } from '@/lib/csv/recordConverter';
import { addRecords, type CsvPreview, previewCsv } from '@/services/csv/csvImport.service';

import { useCsvContext } from './useCsvContext';
import { type ImportFlow, useImportFlow } from './useImportFlow';

export interface DateOrderPrompt {
  question: DateOrderQuestion;
  onAnswer(dateOrder: DateOrder): void;
}

interface CsvImportState {
  flow: ImportFlow<CsvPreview>;
  /** Set while reading waits for the user's answer. */
  dateOrderPrompt: DateOrderPrompt | null;
  importRecords(preview: CsvPreview): Promise<void>;
}

export function useCsvImport(uri: string): CsvImportState {
  const { t } = useTranslation();
  const services = useServices();
  const context = useCsvContext();
  const requestConfirmation = useConfirm();
  const [dateOrderPrompt, setDateOrderPrompt] = useState<DateOrderPrompt | null>(null);

  async function askDateOrder(question: DateOrderQuestion): Promise<DateOrder> {
    const dateOrder = await new Promise<DateOrder>((onAnswer) => setDateOrderPrompt({ question, onAnswer }));
    setDateOrderPrompt(null);
    return dateOrder;
  }

  const flow = useImportFlow({
    readFile: (options) => previewCsv(services, uri, { ...options, context, askDateOrder }),
  });

  async function importRecords({ newRecords }: CsvPreview): Promise<void> {
    const count = newRecords.length;
    const isConfirmed = await requestConfirmation({
      title: t('csv.import.confirmTitle'),
      description: t('backup.import.mergeDescription', { count }),
      confirmLabel: t('backup.import.action'),
    });
    if (!isConfirmed) return;
    await flow.finishImport(
      (options) => addRecords(services, newRecords, options),
      () => t('backup.import.done', { count }),
    );
  }

  return { flow, dateOrderPrompt, importRecords };
}
