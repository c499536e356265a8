import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PresetSticker } from '@/components/PresetSticker';
import { SectionCard } from '@/components/SectionCard';
import { Text, type Tone } from '@/components/Text';
import { useNowMs } from '@/contexts/useSystem';
import { useFormatLevel } from '@/hooks/useFormatLevel';
import { useFormatter } from '@/hooks/useFormatter';
import { usePreset } from '@/hooks/usePresets';
import { useUsuals } from '@/hooks/useUsuals';
import {
  addDose,
  type BedtimeModel,
  findLatestDoseTimeMs,
  getBedtimeLevelMg,
  LOW_LEVEL_LIMIT_MG,
} from '@/lib/caffeine/bedtime';
import type { DrinkValues } from '@/schemas/record.schema';

import { useFormatInstant } from '../hooks/useFormatInstant';

function useLatestTime(model: BedtimeModel, caffeineMg: number): { text: string; tone: Tone } {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const nowMs = useNowMs();
  const latestMs = findLatestDoseTimeMs(model, caffeineMg);
  if (latestMs === null) return { text: t('caffeine.latest.none'), tone: 'muted' };
  if (latestMs === model.timeWindow.bedtimeMs) return { text: t('caffeine.latest.anyTime'), tone: 'accent' };
  const time = formatInstant(latestMs);
  return nowMs < latestMs + millisecondsInMinute
    ? { text: t('caffeine.latest.upcoming', { time }), tone: 'accent' }
    : { text: t('caffeine.latest.passed', { time }), tone: 'muted' };
}

function LatestTimeRow({ model, drink }: { model: BedtimeModel; drink: DrinkValues }): ReactNode {
  const { t } = useTranslation();
  const formatLevel = useFormatLevel();
  const nowMs = useNowMs();
  const { drinkName, caffeineMg, presetId } = drink;
  const preset = usePreset(presetId);
  const { text, tone } = useLatestTime(model, caffeineMg);
  const levelMg = getBedtimeLevelMg(addDose(model, { timeMs: nowMs, caffeineMg }));
  const footnoteKey = nowMs < model.timeWindow.bedtimeMs ? 'ifNow' : 'ifNowAfterBedtime';
  const footnote = t(`caffeine.latest.${footnoteKey}`, { amount: formatLevel(levelMg) });

  return (
    <View
      accessible
      role="group"
      aria-label={[drinkName, text, footnote].join(', ')}
      className="flex-row items-center gap-3"
    >
      <PresetSticker preset={preset} size={44} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="max-w-full">
            {drinkName}
          </Text>
          <Text variant="label" tone={tone} className="max-w-full">
            {text}
          </Text>
        </View>
        <Text variant="footnote" tone="muted">
          {footnote}
        </Text>
      </View>
    </View>
  );
}

/** For each usual, the latest time at which it still leaves a low level at bedtime. */
export function LatestTimesCard({ model }: { model: BedtimeModel }): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine } = useFormatter();
  const usuals = useUsuals();
  if (usuals.length === 0) return null;

  return (
    <SectionCard title={t('caffeine.latest.title')}>
      <Text variant="footnote" tone="muted" className="-mt-2.5">
        {t('caffeine.latest.description', { amount: formatCaffeine(LOW_LEVEL_LIMIT_MG) })}
      </Text>
      {usuals.map((drink, index) => (
        <LatestTimeRow key={index} model={model} drink={drink} />
      ))}
    </SectionCard>
  );
}
