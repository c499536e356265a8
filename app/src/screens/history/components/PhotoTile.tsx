import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { LocalImage } from '@/components/LocalImage';
import { DenseText } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getDisplayedPhotoName } from '@/lib/records/recordPhoto';
import type { CoffeeRecord } from '@/schemas/record.schema';

export function PhotoTile({ record, onPress }: { record: CoffeeRecord; onPress: () => void }): ReactNode {
  const { formatDate, formatDay } = useFormatter();
  const photoName = getDisplayedPhotoName(record);
  return (
    <Pressable
      role="button"
      aria-label={`${record.drinkName}, ${formatDay(record.localDate, 'short')}`}
      onPress={onPress}
      className="aspect-square items-start justify-end overflow-hidden rounded-2xl bg-default p-1.5 active:opacity-60"
    >
      {photoName !== null && (
        <LocalImage
          source={photoName}
          recyclingKey={photoName}
          enforceEarlyResizing
          style={StyleSheet.absoluteFill}
        />
      )}
      <View className="rounded-full bg-surface px-2 py-0.5">
        <DenseText size="xs" className="font-semibold">
          {formatDate(record.localDate, 'short')}
        </DenseText>
      </View>
    </Pressable>
  );
}
