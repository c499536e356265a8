import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/useServices';
import type { FileFormat } from '@/types/transfer.types';

import { useShowToast } from './useShowToast';

/** Returns a function that opens the document picker, and then the import screen for the picked file. */
export function usePickImportFile(): (format: FileFormat) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickDocument } = useServices();
  const showToast = useShowToast();
  const isPickingRef = useRef(false);

  return async (format) => {
    // The picker rejects a second call while it is open or still copying a large file.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const file = await pickDocument().catch(() =>
      showToast({ message: t('backup.import.pickerFailed'), isError: true }),
    );
    isPickingRef.current = false;
    if (file) navigation.navigate('Import', { format, ...file });
  };
}
