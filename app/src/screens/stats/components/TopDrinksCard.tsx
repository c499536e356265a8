import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PresetSticker } from '@/components/PresetSticker';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { useNamedPresets, usePreset } from '@/hooks/usePresets';
import type { Measure } from '@/lib/stats/measures';
import { rankDrinks, type RankedDrink } from '@/lib/stats/patterns';

import type { PeriodData } from '../hooks/usePeriodData';
import { useStatsFormatter } from '../hooks/useStatsFormatter';
import { PillGroup } from './PillGroup';

const MAX_DRINK_COUNT = 5;

interface DrinkRowProps {
  drink: RankedDrink;
  valueText: string;
  fraction: number;
}

function DrinkRow({ drink, valueText, fraction }: DrinkRowProps): ReactNode {
  const preset = usePreset(drink.presetId);
  return (
    <View
      accessible
      role="group"
      aria-label={`${drink.drinkName}, ${valueText}`}
      className="flex-row items-center gap-3"
    >
      <PresetSticker preset={preset} size={40} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" className="max-w-full">
            {drink.drinkName}
          </Text>
          <Text variant="detail" tone="muted" className="max-w-full">
            {valueText}
          </Text>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
    </View>
  );
}

function DrinkRanking({ data, measure }: { data: PeriodData; measure: Measure }): ReactNode {
  const { formatMeasure } = useStatsFormatter();
  const drinks = rankDrinks(data.records, measure, useNamedPresets()).slice(0, MAX_DRINK_COUNT);
  const maxValue = Math.max(...drinks.map(({ value }) => value));
  return (
    <View className="gap-2.5">
      {measure.kind === 'spend' && data.totals.spend.length > 1 && (
        <Text variant="overline" tone="muted">
          {measure.currency}
        </Text>
      )}
      {drinks.map((drink) => (
        <DrinkRow
          key={drink.drinkName}
          drink={drink}
          valueText={formatMeasure(drink.value, measure)}
          fraction={drink.value / maxValue}
        />
      ))}
    </View>
  );
}

/** Ranks drinks by cups, or by spend with one ranking for each currency. */
export function TopDrinksCard({ data }: { data: PeriodData }): ReactNode {
  const { t } = useTranslation();
  const [kind, setKind] = useState<'cups' | 'spend'>('cups');
  const measures: Measure[] =
    kind === 'cups' ? [{ kind }] : data.totals.spend.map(({ currency }) => ({ kind, currency }));
  const options = [
    { value: 'cups', label: t('stats.topDrinks.byCups') },
    { value: 'spend', label: t('stats.topDrinks.bySpend') },
  ] as const;

  return (
    <SectionCard
      title={t('stats.topDrinks.title')}
      trailing={
        <PillGroup label={t('stats.topDrinks.ranking')} options={options} value={kind} onChange={setKind} />
      }
    >
      {measures.map((measure, index) => (
        <DrinkRanking key={index} data={data} measure={measure} />
      ))}
      {measures.length === 0 && (
        <Text variant="detail" tone="muted">
          {t('stats.topDrinks.noSpend')}
        </Text>
      )}
    </SectionCard>
  );
}
