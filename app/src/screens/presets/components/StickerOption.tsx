import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Icon } from '@/components/Icon';
import { LocalImage } from '@/components/LocalImage';
import { Text } from '@/components/Text';

const getOptionClasses = tv({
  base: 'grow gap-2 rounded-3xl border-[1.5px] bg-surface p-2 pb-2.5 active:opacity-60',
  variants: { isSelected: { true: 'border-accent', false: 'border-transparent' } },
});

interface StickerOptionProps {
  label: string;
  fileName: string;
  isSelected: boolean;
  onPress: () => void;
}

export function StickerOption({ label, fileName, isSelected, onPress }: StickerOptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={getOptionClasses({ isSelected })}
    >
      <View className="rounded-2xl bg-default p-2">
        <LocalImage source={fileName} contentFit="contain" style={{ height: 128 }} />
      </View>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'muted'} size={18} />
        <Text variant="label" tone={isSelected ? 'accent' : 'foreground'} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
