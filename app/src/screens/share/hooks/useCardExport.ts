import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useServices } from '@/contexts/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { CARD_CAPTURE_OPTIONS, saveCardImage, shareCardImage } from '@/services/sharing/shareCard.service';

import { waitForLoads } from './usePendingLoad';

interface CardExport {
  cardRef: RefObject<View | null>;
  pendingLoads: Set<string>;
  isExporting: boolean;
  shareCard: () => void;
  saveCard: () => void;
}

type ExportImage = typeof shareCardImage | typeof saveCardImage;
type ExportOutcome = Awaited<ReturnType<ExportImage>> | 'screenClosed';

export function useCardExport(): CardExport {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const cardRef = useRef<View>(null);
  const [pendingLoads] = useState(() => new Set<string>());

  async function exportCard(exportImage: ExportImage): Promise<ExportOutcome> {
    await waitForLoads(pendingLoads);
    if (cardRef.current === null) return 'screenClosed';
    const captureUri = await services.captureView(cardRef.current, CARD_CAPTURE_OPTIONS);
    return exportImage(services, captureUri, Date.now());
  }

  function reportOutcome(outcome: ExportOutcome): void {
    if (outcome === 'saved') showToast({ message: t('share.saved') });
    if (outcome === 'denied') {
      showToast({
        message: t('share.saveDenied'),
        action: { label: t('share.openSettings'), onPress: services.openSystemSettings },
      });
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: exportCard,
    onSuccess: reportOutcome,
    onError: () => showToast({ message: t('share.failed'), isError: true }),
  });

  return {
    cardRef,
    pendingLoads,
    isExporting: isPending,
    shareCard: () => mutate(shareCardImage),
    saveCard: () => mutate(saveCardImage),
  };
}
