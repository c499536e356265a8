import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/hooks/useShowToast';
import type { TaskOptions, TransferFailure, TransferResult } from '@/types/transfer.types';

type ImportStep<Preview> =
  | { name: 'reading' | 'writing'; progress: number }
  | { name: 'preview'; preview: Preview }
  | { name: 'failed'; failure: TransferFailure };

interface ImportSource<Preview> {
  readFile(options: TaskOptions): Promise<TransferResult<Preview>>;
  /** Called when the screen has closed, whether or not the preview was imported. */
  releasePreview?(preview: Preview): void;
}

export interface ImportFlow<Preview> {
  step: ImportStep<Preview>;
  /** Runs `write`, and on success closes the screen and shows the message from `describeResult`. */
  finishImport<Value>(
    write: (options: TaskOptions) => Promise<TransferResult<Value>>,
    describeResult: (value: Value) => string,
  ): Promise<void>;
  cancelImport(): void;
}

/** The steps that both file formats share. Reading starts on mount, and leaving the screen cancels any step. */
export function useImportFlow<Preview>(source: ImportSource<Preview>): ImportFlow<Preview> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [controller] = useState(() => new AbortController());
  const [step, setStep] = useState<ImportStep<Preview>>({ name: 'reading', progress: 0 });

  function createTaskOptions(name: 'reading' | 'writing'): TaskOptions {
    return { signal: controller.signal, onProgress: (progress) => setStep({ name, progress }) };
  }

  function showFailure(failure: TransferFailure): void {
    if (failure.kind === 'canceled') showToast({ message: t('backup.failure.canceled') });
    else setStep({ name: 'failed', failure });
  }

  const startReading = useEffectEvent(() => {
    const reading = source.readFile(createTaskOptions('reading'));
    void reading.then((result) => {
      if (result.ok) setStep({ name: 'preview', preview: result.value });
      else showFailure(result.error);
    });
    return () => {
      controller.abort();
      void reading.then((result) => result.ok && source.releasePreview?.(result.value));
    };
  });
  useEffect(() => startReading(), []);

  const finishImport: ImportFlow<Preview>['finishImport'] = async (write, describeResult) => {
    setStep({ name: 'writing', progress: 0 });
    const result = await write(createTaskOptions('writing'));
    if (!result.ok) return showFailure(result.error);
    showToast({ message: describeResult(result.value) });
    navigation.goBack();
  };

  function cancelImport(): void {
    controller.abort();
    navigation.goBack();
  }

  return { step, finishImport, cancelImport };
}
