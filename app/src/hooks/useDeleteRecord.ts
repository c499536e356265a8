import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/useConfirm';
import { useServices } from '@/contexts/useServices';
import { listRecordImages } from '@/lib/images/imageNames';
import type { CoffeeRecord } from '@/schemas/record.schema';
import { discardImages } from '@/services/images/image.service';
import { deleteRecord, saveRecord } from '@/services/records/record.service';

import { useShowToast } from './useShowToast';
import { useTryWrite } from './useTryWrite';

/** Returns a function that confirms, deletes and offers Undo. It resolves to whether the record was deleted. */
export function useDeleteRecord(): (record: CoffeeRecord) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const tryWrite = useTryWrite();

  return async (record) => {
    const isConfirmed = await requestConfirmation({
      title: t('record.deleteTitle'),
      description: t('record.deleteDescription', { name: record.drinkName }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !tryWrite((store) => deleteRecord(store, record))) return false;

    showToast({
      message: t('record.deleted', { name: record.drinkName }),
      action: { label: t('common.undo'), onPress: () => tryWrite((store) => saveRecord(store, record)) },
      // After an Undo the images are referenced again, so this does not delete them.
      onHide: () => discardImages(services, listRecordImages(record)),
    });
    return true;
  };
}
