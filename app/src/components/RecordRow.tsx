import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps, View } from 'react-native';

import { useSystemSettings } from '@/contexts/useSystem';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { usePreset } from '@/hooks/usePresets';
import { getDisplayedPhotoName } from '@/lib/records/recordPhoto';
import { getConsumedTime } from '@/lib/time/timeZone';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { DetailLine } from './DetailLine';
import { LocalImage } from './LocalImage';
import { PresetSticker } from './PresetSticker';
import { Text } from './Text';

function RecordThumbnail({ record, size }: { record: CoffeeRecord; size: number }): ReactNode {
  const preset = usePreset(record.presetId);
  const photoName = getDisplayedPhotoName(record);
  const [failedPhotoName, setFailedPhotoName] = useState<string | null>(null);
  if (photoName === null || photoName === failedPhotoName)
    return <PresetSticker preset={preset} size={size} />;
  return (
    <LocalImage
      source={photoName}
      recyclingKey={photoName}
      enforceEarlyResizing
      onError={() => setFailedPhotoName(photoName)}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}

interface RecordRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onPress'
> {
  record: CoffeeRecord;
}

/** An outlined row. A tap opens the record for editing unless `onPress` is given. */
export function RecordRow({ record, ...pressableProps }: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useSystemSettings();
  const { formatCaffeine, formatMoney, formatNumber, formatSize, formatTime } = useFormatter();
  const isSingleColumn = useIsSingleColumn();

  const caffeine = formatCaffeine(record.caffeineMg);
  const details = [
    formatTime(getConsumedTime(record.consumedAt, timeZone)),
    formatSize(record.cupSizeMl),
    ...(record.priceMinor > 0
      ? [formatMoney({ amountMinor: record.priceMinor, currency: record.currency })]
      : []),
  ];

  return (
    <Pressable
      role="button"
      aria-label={[record.drinkName, ...details, caffeine].join(', ')}
      onPress={() => navigation.navigate('Record', { mode: 'edit', record })}
      className="flex-row items-center gap-3 rounded-3xl border border-border bg-background py-3 pr-4 pl-3 active:bg-surface"
      {...pressableProps}
    >
      <RecordThumbnail record={record} size={isSingleColumn ? 32 : 52} />
      <View className="flex-1">
        <Text variant="strong">{record.drinkName}</Text>
        <DetailLine>{details.join(' · ')}</DetailLine>
        {isSingleColumn && <Text variant="label">{caffeine}</Text>}
        {record.notes !== '' && (
          <Text variant="detail" tone="muted" numberOfLines={1}>
            {record.notes}
          </Text>
        )}
      </View>
      {!isSingleColumn && (
        <View className="items-end">
          <Text variant="heading" className="leading-tight">
            {formatNumber(record.caffeineMg)}
          </Text>
          <Text variant="overline" tone="muted">
            {t('units.mg')}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
