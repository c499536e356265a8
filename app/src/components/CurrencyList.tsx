import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '@/contexts/useLocale';
import { searchCurrencies } from '@/lib/amounts/currencySearch';
import { capitalizeFirstLetter } from '@/lib/locale/formatter';

import { SearchField } from './form/SearchField';
import { OptionRow } from './settings/OptionList';
import { RowSeparator } from './settings/SettingsGroup';
import { Text } from './Text';

interface CurrencyListProps {
  currency: string;
  onSelect: (currency: string) => void;
}

/** A searchable list that fills its parent. The currency that was selected when it opened comes first. */
export function CurrencyList({ currency, onSelect }: CurrencyListProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrencyName } = useLocale().formatter;
  const insets = useSafeAreaInsets();
  const [firstCurrency] = useState(currency);
  const [query, setQuery] = useState('');

  return (
    <View className="flex-1 gap-3 px-4 pt-3">
      <SearchField label={t('settings.currency.search')} value={query} onChangeText={setQuery} />
      <View
        role="radiogroup"
        aria-label={t('common.currency')}
        className="flex-1 overflow-hidden rounded-t-3xl bg-surface"
      >
        <FlashList
          data={searchCurrencies(query, firstCurrency, formatCurrencyName)}
          keyExtractor={(code) => code}
          renderItem={({ item: code }) => (
            <OptionRow
              label={code}
              description={capitalizeFirstLetter(formatCurrencyName(code))}
              isSelected={code === currency}
              onPress={() => onSelect(code)}
            />
          )}
          ItemSeparatorComponent={RowSeparator}
          ListEmptyComponent={
            <Text tone="muted" className="p-6 text-center">
              {t('settings.currency.noMatch')}
            </Text>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        />
      </View>
    </View>
  );
}
