import { useEffect } from 'react';

import { useServices } from '@/contexts/useServices';
import { useSettings } from '@/contexts/useSettings';
import { useStoreQuery } from '@/contexts/useStoreQuery';
import { useToday } from '@/contexts/useSystem';
import { runCatching } from '@/lib/result';
import type { DrinkValues } from '@/schemas/record.schema';
import { readUsuals, saveUsualsOrder } from '@/services/records/usuals.service';

import { useNamedPresets } from './usePresets';

/** The three drinks logged most in the last 30 days, filled up from the presets. Their order holds all day. */
export function useUsuals(): DrinkValues[] {
  const services = useServices();
  const today = useToday();
  const { currency } = useSettings();
  const presets = useNamedPresets();
  const { drinks, unsavedOrder } = useStoreQuery(['usuals', today, presets, currency], (store) =>
    readUsuals(store, today, presets, currency),
  );

  useEffect(() => {
    // A failure is not reported, because the order holds nothing that the user has entered.
    if (unsavedOrder !== null) runCatching(() => saveUsualsOrder(services.store, unsavedOrder));
  }, [services, unsavedOrder]);

  return drinks;
}
