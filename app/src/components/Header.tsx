import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DenseText } from './Text';

interface HeaderProps {
  title: string;
  /** The back or close button. Without it the title is large. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The surface at the top of every screen. It extends under the status bar. */
export function Header({ title, leading, trailing }: HeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Surface
      className="rounded-t-none border-b border-separator p-0"
      style={{ paddingTop: Math.max(insets.top, 10) }}
    >
      <View className="min-h-15 w-full max-w-content flex-row items-center gap-3 self-center px-4 pt-1 pb-3">
        {leading}
        <DenseText role="heading" aria-level={1} size={leading ? 'xl' : '3xl'} className="flex-1 font-bold">
          {title}
        </DenseText>
        {trailing}
      </View>
    </Surface>
  );
}
