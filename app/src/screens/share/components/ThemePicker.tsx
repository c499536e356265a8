import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DenseText } from '@/components/Text';
import { SHARE_CARD_THEMES, type ShareCardTheme } from '@/schemas/shareCard.schema';

import { CARD_THEMES } from '../themes/cardThemes';

interface ThemePickerProps {
  selectedTheme: ShareCardTheme;
  onSelect: (theme: ShareCardTheme) => void;
}

export function ThemePicker({ selectedTheme, onSelect }: ThemePickerProps): ReactNode {
  const { t } = useTranslation();

  function renderOption(theme: ShareCardTheme): ReactNode {
    const isSelected = theme === selectedTheme;
    const { colors } = CARD_THEMES[theme];
    return (
      <Pressable
        key={theme}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(theme)}
        className="min-w-16 items-center gap-0.5 active:opacity-60"
      >
        <View
          className={cn('rounded-full border-2 p-0.5', isSelected ? 'border-accent' : 'border-transparent')}
        >
          <View
            className="size-10 items-center justify-center rounded-full border border-foreground/20"
            style={{ backgroundColor: colors.background }}
          >
            {isSelected && <Check aria-hidden color={colors.text} size={18} strokeWidth={2.5} />}
          </View>
        </View>
        <DenseText size="xs" tone={isSelected ? 'foreground' : 'muted'}>
          {t(`share.themes.${theme}`)}
        </DenseText>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('share.theme')} className="flex-row flex-wrap justify-center gap-2">
      {SHARE_CARD_THEMES.map(renderOption)}
    </View>
  );
}
