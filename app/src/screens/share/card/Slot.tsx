import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Size } from '@/types/geometry.types';

import { usePendingLoad } from '../hooks/usePendingLoad';

/** Takes the space that the card's text leaves, and centers what `children` renders for that size. */
export function Slot({ children }: { children: (size: Size) => ReactNode }): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  usePendingLoad(size === null);

  return (
    <View
      className="flex-1 self-stretch"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <View className="absolute inset-0 items-center justify-center">{size !== null && children(size)}</View>
    </View>
  );
}
