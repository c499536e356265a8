import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { Text } from './Text';

const SEPARATOR = ' · ';

interface DetailLineProps {
  /** Values joined with ` · `. */
  children: string;
  variant?: 'detail' | 'footnote';
}

/** A muted line that wraps between its values, so that a number stays with its unit. */
export function DetailLine({ children, variant = 'detail' }: DetailLineProps): ReactNode {
  // Under large text most lines wrap, and would end in a separator.
  const isSingleColumn = useIsSingleColumn();
  const values = children.split(SEPARATOR);

  return (
    <View className={cn('flex-row flex-wrap', isSingleColumn && 'gap-x-4')}>
      {values.map((value, index) => (
        <Text key={index} variant={variant} tone="muted" className="max-w-full">
          {isSingleColumn || index === values.length - 1 ? value : value + SEPARATOR}
        </Text>
      ))}
    </View>
  );
}
