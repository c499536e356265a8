import { useState } from 'react';

import type { TextFieldProps } from '@/components/form/TextField';
import type { AmountResult } from '@/lib/amounts/amountInput';

import { useSettingsEditor } from './useSettingsEditor';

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
  const [text, setText] = useState(initialText);
  const isDirty = text !== initialText;
  const saveChanges = useSettingsEditor(isDirty);
  const parsed = parseText(text);

  function saveSetting(): void {
    if (parsed.ok) saveChanges(isDirty ? { [settingName]: parsed.value } : {});
  }

  return {
    fieldProps: { value: text, onChangeText: setText, issue: parsed.ok ? undefined : parsed.error },
    saveSetting,
  };
}
