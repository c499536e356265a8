import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/useServices';
import { runCatching } from '@/lib/result';
import type { Store } from '@/services/store/store';

import { useShowToast } from './useShowToast';

/** Returns a function that runs a store write, tells the user when it fails, and returns whether it was stored. */
export function useTryWrite(): (write: (store: Store) => void) => boolean {
  const { t } = useTranslation();
  const { store } = useServices();
  const showToast = useShowToast();

  return (write) => {
    const { ok } = runCatching(() => write(store));
    if (!ok) showToast({ message: t('common.writeFailed'), isError: true });
    return ok;
  };
}
