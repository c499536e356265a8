import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/useServices';
import { useSettings } from '@/contexts/useSettings';
import { useRequestExtractionConsent } from '@/hooks/useRequestExtractionConsent';
import { useShowToast } from '@/hooks/useShowToast';
import { type ExtractionFailure, extractSticker } from '@/services/presets/extraction.service';

export interface Extraction {
  isExtracting: boolean;
  /** Why the last attempt kept the original. */
  failure: ExtractionFailure | null;
  startExtraction: (originalName: string) => void;
  /** Also clears `failure`. */
  cancelExtraction: () => void;
}

/** Runs one extraction at a time and cancels it on unmount. `onExtracted` takes ownership of the new image. */
export function useExtraction(onExtracted: (fileName: string) => void): Extraction {
  const { t } = useTranslation();
  const services = useServices();
  const { aiExtractionConsent } = useSettings();
  const requestConsent = useRequestExtractionConsent();
  const showToast = useShowToast();
  const controllerRef = useRef<AbortController>(null);

  const { mutate, reset, isPending, data } = useMutation({
    mutationFn: ({ originalName, signal }: { originalName: string; signal: AbortSignal }) =>
      extractSticker(services, originalName, { signal, requestConsent }),
    onSuccess: (result) => {
      if (result.ok) {
        onExtracted(result.value);
        AccessibilityInfo.announceForAccessibility(t('presets.extraction.ready'));
      } else if (result.error !== 'canceled') {
        showToast({ message: t('presets.extraction.keptOriginal') });
      }
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExtraction(): void {
    controllerRef.current?.abort();
    reset();
  }

  function startExtraction(originalName: string): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    mutate({ originalName, signal: controllerRef.current.signal });
  }

  return {
    // The mutation is also pending while the consent dialog is open, when nothing is being sent.
    isExtracting: isPending && aiExtractionConsent,
    failure: data?.ok === false ? data.error : null,
    startExtraction,
    cancelExtraction,
  };
}
