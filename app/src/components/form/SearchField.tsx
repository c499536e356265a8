import { Input } from 'heroui-native/input';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { BARE_INPUT_CLASSES, getFieldBoxClasses } from './fieldClasses';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={getFieldBoxClasses({ isFocused, className: 'pl-3' })}>
      <Icon icon={Search} color="muted" />
      <Input
        aria-label={label}
        placeholder={isSingleColumn ? t('history.searchShort') : label}
        variant="secondary"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className={BARE_INPUT_CLASSES}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          variant="ghost"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
