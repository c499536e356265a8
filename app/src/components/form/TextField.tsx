import { Input } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import type { ValidationIssue } from '@/types/validation.types';

import { Text } from '../Text';
import { BARE_INPUT_CLASSES, getFieldBoxClasses } from './fieldClasses';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'inputMode' | 'selectTextOnFocus'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  issue?: ValidationIssue;
  /** Shown after the value and announced after the label. */
  unit?: string;
  /** Replaces the visible unit. */
  trailing?: ReactNode;
}

export function TextField({ label, issue, unit, trailing, ...inputProps }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = issue !== undefined;
  const unitText = unit !== undefined && (
    <Text aria-hidden variant="detail" tone="muted" className="pr-3">
      {unit}
    </Text>
  );

  return (
    <FieldFrame label={label} issue={issue}>
      <View className={getFieldBoxClasses({ isFocused, isInvalid })}>
        <Input
          aria-label={unit === undefined ? label : `${label}, ${unit}`}
          aria-invalid={isInvalid}
          variant="secondary"
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // A multiline input grows with its text, and on iOS the enclosing scroll view then follows the caret.
          scrollEnabled={false}
          // iOS shows this button above number pads only, which have no return key.
          inputAccessoryViewButtonLabel={t('common.done')}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={cn(
            BARE_INPUT_CLASSES,
            inputProps.multiline && 'min-h-20 py-3',
            unit !== undefined && 'pr-0',
          )}
          {...inputProps}
        />
        {trailing ?? unitText}
      </View>
    </FieldFrame>
  );
}

export function NumberField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}
