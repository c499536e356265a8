import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '../Text';
import { CurrencyModal } from './CurrencyModal';
import { NumberField, type TextFieldProps } from './TextField';

interface PriceFieldProps extends TextFieldProps {
  currency: string;
  onChangeCurrency: (currency: string) => void;
}

/** An amount of money whose currency code is a button. */
export function PriceField({ currency, onChangeCurrency, ...fieldProps }: PriceFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isModalOpen, setIsModalOpen] = useState(false);

  function selectCurrency(selectedCurrency: string): void {
    onChangeCurrency(selectedCurrency);
    setIsModalOpen(false);
  }

  const currencyButton = (
    <Pressable
      role="button"
      aria-label={`${t('common.currency')}, ${currency}`}
      onPress={() => setIsModalOpen(true)}
      className="min-w-11 items-end justify-center self-stretch pr-3 pl-1 active:opacity-60"
    >
      <Text variant="label" tone="accent">
        {currency}
      </Text>
    </Pressable>
  );

  return (
    <>
      <NumberField unit={currency} trailing={currencyButton} {...fieldProps} />
      {isModalOpen && (
        <CurrencyModal currency={currency} onSelect={selectCurrency} onClose={() => setIsModalOpen(false)} />
      )}
    </>
  );
}
