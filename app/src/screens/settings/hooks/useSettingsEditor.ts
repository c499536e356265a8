import { Keyboard } from 'react-native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { Settings } from '@/schemas/settings.schema';

/**
 * Guards a settings form while `isDirty`. Returns a function that stores `changes` and closes the screen, which
 * stays open when the write fails.
 */
export function useSettingsEditor(isDirty: boolean): (changes: Partial<Settings>) => void {
  const updateSettings = useUpdateSettings();
  const closeScreen = useDiscardGuard(isDirty);

  return (changes) => {
    Keyboard.dismiss();
    if (Object.keys(changes).length === 0 || updateSettings(changes)) closeScreen();
  };
}
