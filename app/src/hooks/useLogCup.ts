import { useToast } from 'heroui-native/toast';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/useServices';
import { useSystemSettings } from '@/contexts/useSystem';
import { createRecord, toRecordTime } from '@/lib/records/records';
import type { DrinkValues } from '@/schemas/record.schema';
import { deleteRecord, saveRecord } from '@/services/records/record.service';

import { useShowToast } from './useShowToast';
import { useTryWrite } from './useTryWrite';

const DOUBLE_TAP_INTERVAL_MS = 700;

/** Returns a function that logs `drink` at the current time and offers Undo. A double tap logs one cup. */
export function useLogCup(): (drink: DrinkValues) => void {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { timeZone } = useSystemSettings();
  const showToast = useShowToast();
  const tryWrite = useTryWrite();
  const lastCallMsRef = useRef(0);

  return (drink) => {
    const nowMs = Date.now();
    if (Math.abs(nowMs - lastCallMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastCallMsRef.current = nowMs;

    const record = createRecord(createId(), drink, toRecordTime(nowMs, timeZone), nowMs);
    if (!tryWrite((store) => saveRecord(store, record))) return;
    showToast({
      id: record.id,
      message: t('record.logged', { name: record.drinkName }),
      action: { label: t('common.undo'), onPress: () => tryWrite((store) => deleteRecord(store, record)) },
    });
  };
}

/** Withdraws the Undo of a logged record, which would otherwise delete it while it is being edited. */
export function useDismissLogUndo(recordId: string): void {
  const { toast } = useToast();
  useEffect(() => toast.hide(recordId), [toast, recordId]);
}
