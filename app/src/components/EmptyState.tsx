import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GENERIC_CUP_ASSET } from '@/assets/stickers';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { LocalImage } from './LocalImage';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  description: string;
  stickerAsset?: number;
  /** The button that leads out of the empty state. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  description,
  stickerAsset = GENERIC_CUP_ASSET,
  children,
}: EmptyStateProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View className={cn('items-center gap-4 py-8', isSingleColumn ? 'px-1' : 'px-4')}>
      <LocalImage
        source={stickerAsset}
        style={{ width: 104, height: 104, transform: [{ rotate: '-6deg' }] }}
      />
      <View className="max-w-full gap-1">
        <Text variant={isSingleColumn ? 'strong' : 'heading'} className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}
