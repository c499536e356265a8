import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/useConfirm';

/**
 * Asks before the screen is left while `isDirty`. Returns a function that closes the screen without asking,
 * at most once, for use after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isClosingRef.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        description: t('common.discard.description'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.goBack();
  };
}
