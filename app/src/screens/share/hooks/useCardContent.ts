import { useTranslation } from 'react-i18next';

import { useSystemSettings } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { usePreset } from '@/hooks/usePresets';
import { getPresetStickerSource } from '@/lib/presets/presetSticker';
import { getConsumedTime } from '@/lib/time/timeZone';
import type { CoffeeRecord } from '@/schemas/record.schema';
import type { ShareCardField } from '@/schemas/shareCard.schema';

import type { CardContent, CardPhoto } from '../card.types';

export function useCardContent(
  record: CoffeeRecord,
  photo: CardPhoto | null,
  shownFields: readonly ShareCardField[],
): CardContent {
  const { t } = useTranslation();
  const { timeZone } = useSystemSettings();
  const { formatCaffeine, formatDay, formatMoney, formatSize, formatSugar, formatTime } = useFormatter();
  const preset = usePreset(record.presetId);

  const time = {
    date: formatDay(record.localDate, 'long'),
    timeOfDay: formatTime(getConsumedTime(record.consumedAt, timeZone)),
  };
  const metrics = [
    { field: 'size', value: formatSize(record.cupSizeMl) },
    { field: 'caffeine', value: formatCaffeine(record.caffeineMg) },
    { field: 'sugar', value: formatSugar(record.sugarG) },
    { field: 'price', value: formatMoney({ amountMinor: record.priceMinor, currency: record.currency }) },
  ] as const;

  return {
    photo: shownFields.includes('photo') ? photo : null,
    stickerSource: getPresetStickerSource(preset),
    name: shownFields.includes('name') ? record.drinkName : null,
    time: shownFields.includes('time') ? time : null,
    metrics: metrics
      .filter(({ field }) => shownFields.includes(field))
      .map((metric) => ({ ...metric, label: t(`share.fields.${metric.field}`) })),
  };
}
