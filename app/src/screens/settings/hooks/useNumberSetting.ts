import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { TextFieldProps } from '@/components/form/TextField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { AmountResult } from '@/lib/amountInput';

interface NumberSetting {
  fieldProps: Pick<TextFieldProps, 'value' | 'issue' | 'onChangeText'>;
  saveSetting: () => void;
}

/** The state of a screen that edits one numeric setting. */
export function useNumberSetting(
  settingName: 'dailyCaffeineGoalMg' | 'defaultCupSizeMl',
  initialText: string,
  parseText: (text: string) => AmountResult,
): NumberSetting {
  const updateSettings = useUpdateSettings();
  const [text, setText] = useState(initialText);
  const isDirty = text !== initialText;
  const closeScreen = useDiscardGuard(isDirty);
  const parsed = parseText(text);

  function saveSetting(): void {
    if (!parsed.ok) return;
    Keyboard.dismiss();
    if (!isDirty || updateSettings({ [settingName]: parsed.value })) closeScreen();
  }

  return {
    fieldProps: { value: text, onChangeText: setText, issue: parsed.ok ? undefined : parsed.error },
    saveSetting,
  };
}
