import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';

import { TextField, type TextFieldProps } from './TextField';

const PLACEHOLDER_MIN_WIDTH = 320;

/** A placeholder cannot wrap, so it is left out where large text would cut it off. */
export function DrinkNameField({ placeholder, ...fieldProps }: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const hasPlaceholder = useEffectiveWidth() >= PLACEHOLDER_MIN_WIDTH;
  return (
    <TextField
      label={t('record.drinkName')}
      placeholder={hasPlaceholder ? placeholder : undefined}
      {...fieldProps}
    />
  );
}
