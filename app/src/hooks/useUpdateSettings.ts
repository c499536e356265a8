import type { Settings } from '@/schemas/settings.schema';
import { updateSettings } from '@/services/settings.service';

import { useTryWrite } from './useTryWrite';

/** Returns a function that stores changed settings and returns whether they were stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const tryWrite = useTryWrite();
  return (changes) => tryWrite((store) => updateSettings(store, changes));
}
