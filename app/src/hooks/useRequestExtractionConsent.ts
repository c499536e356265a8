import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/useConfirm';

import { useUpdateSettings } from './useUpdateSettings';

/** Returns a function that asks for consent to subject extraction and stores the answer. */
export function useRequestExtractionConsent(): () => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirm();
  const updateSettings = useUpdateSettings();

  return async () => {
    const aiExtractionConsent = await requestConfirmation({
      title: t('privacy.consent.title'),
      description: t('privacy.consent.description'),
      confirmLabel: t('privacy.consent.confirm'),
      cancelLabel: t('privacy.consent.cancel'),
    });
    updateSettings({ aiExtractionConsent });
  };
}
