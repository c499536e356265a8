import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';

import type { OptionListProps } from '@/components/settings/OptionList';
import { DenseText } from '@/components/Text';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

const getPillClasses = tv({
  base: 'rounded-full px-3 py-1.5',
  variants: { isSelected: { true: 'bg-foreground', false: 'bg-transparent' } },
});

/** A compact row of radio buttons inside a card. Each pill is drawn smaller than its 44-point target. */
export function PillGroup<Value>({ label, options, value, onChange }: OptionListProps<Value>): ReactNode {
  const hasTwoColumns = useIsSingleColumn() && options.length > 3;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap justify-center">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={cn(
              'min-h-11 min-w-11 items-center justify-center active:opacity-60',
              hasTwoColumns && 'w-1/2',
            )}
          >
            <View collapsable={false} className={getPillClasses({ isSelected })}>
              <DenseText size="sm" tone={isSelected ? 'background' : 'muted'} className="font-semibold">
                {option.label}
              </DenseText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
