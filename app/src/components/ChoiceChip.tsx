import { Chip } from 'heroui-native/chip';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { tv } from 'tailwind-variants';

import { Text } from './Text';

const getChipClasses = tv({
  base: 'min-h-11 min-w-11 max-w-full gap-1.5 rounded-3xl border-[1.5px] px-3.5 py-1 active:opacity-60',
  variants: {
    isSelected: { true: 'border-accent bg-accent/5', false: 'border-transparent bg-surface' },
    hasLeading: { true: 'pl-2.5' },
  },
});

interface ChoiceChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle button. */
  isSelected?: boolean;
  leading?: ReactNode;
}

export function ChoiceChip({ label, onPress, isSelected, leading, onLayout }: ChoiceChipProps): ReactNode {
  return (
    <Chip
      role="button"
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      variant="tertiary"
      onPress={() => onPress()}
      onLayout={onLayout}
      className={getChipClasses({ isSelected: isSelected === true, hasLeading: Boolean(leading) })}
    >
      {leading}
      <Text variant="label" tone={isSelected ? 'accent' : 'foreground'} className="shrink">
        {label}
      </Text>
    </Chip>
  );
}
