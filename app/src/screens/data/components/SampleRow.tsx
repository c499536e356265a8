import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailLine } from '@/components/DetailLine';
import { PresetSticker } from '@/components/PresetSticker';
import { Text } from '@/components/Text';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { usePreset } from '@/hooks/usePresets';
import { getTimePart } from '@/lib/time/timeZone';
import type { CoffeeRecord } from '@/schemas/record.schema';

/** Shows every value that was read from a row, so that a misread column is seen before the import. */
export function SampleRow({ record }: { record: CoffeeRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine, formatDate, formatMoney, formatSize, formatSugar, formatTime } = useFormatter();
  const preset = usePreset(record.presetId);
  const isSingleColumn = useIsSingleColumn();

  const lines = [
    [formatDate(record.localDate, 'mediumWithYear'), formatTime(getTimePart(record.consumedAt))].join(' · '),
    t('csv.import.sampleAmounts', {
      caffeine: formatCaffeine(record.caffeineMg),
      sugar: formatSugar(record.sugarG),
    }),
    [
      formatSize(record.cupSizeMl),
      formatMoney({ amountMinor: record.priceMinor, currency: record.currency }),
    ].join(' · '),
  ];

  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      {!isSingleColumn && <PresetSticker preset={preset} size={44} />}
      <View className="flex-1">
        <Text variant="strong">{record.drinkName}</Text>
        {lines.map((line) => (
          <DetailLine key={line}>{line}</DetailLine>
        ))}
        {record.notes !== '' && (
          <Text variant="detail" tone="muted" className="italic">
            {record.notes}
          </Text>
        )}
      </View>
    </View>
  );
}
