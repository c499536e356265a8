import { Input } from 'heroui-native/input';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  return (
    <View className={getFieldBoxClasses({ className: 'pl-3' })}>
      <Icon icon={Search} color="muted" />
      <Input
        aria-label={label}
        placeholder={label}
        variant="secondary"
        value={value}
        onChangeText={onChangeText}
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
