import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile, StatTileGrid } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { getDailyAverage, type Measure } from '@/lib/stats/measures';
import { listSpendPerCup } from '@/lib/stats/patterns';
import type { PeriodUnit } from '@/types/time.types';

import { useComparison } from '../hooks/useComparison';
import type { PeriodData } from '../hooks/usePeriodData';
import { useStatsFormatter } from '../hooks/useStatsFormatter';

const CUPS: Measure = { kind: 'cups' };
const CAFFEINE: Measure = { kind: 'caffeine' };
const SUGAR: Measure = { kind: 'sugar' };

export function SummaryTiles({ unit, data }: { unit: PeriodUnit; data: PeriodData }): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine, formatMoney, formatNumber, formatSpend, formatSugar } = useFormatter();
  const { formatMeasure } = useStatsFormatter();
  const { compareAverage, compareSpend, compareTotal, isComparable, period } = useComparison(unit, data);
  const { totals, elapsedDayCount } = data;

  function describeDailyAverage(measure: Measure): string[] {
    const average = getDailyAverage(data, measure) ?? 0;
    return average === 0 ? [] : [t('stats.perDay', { amount: formatMeasure(average, measure) })];
  }

  const perCupFootnotes = listSpendPerCup(data.records).map((money) =>
    t('stats.tiles.perCup', { amount: formatMoney(money) }),
  );
  const divisorFootnote =
    elapsedDayCount === 0
      ? t('stats.tiles.notStarted')
      : t('stats.tiles.divisor', { count: elapsedDayCount });

  return (
    <>
      {isComparable && (
        <Text variant="footnote" tone="muted" className="-mb-1.5 px-4">
          {t('stats.comparison.caption', { period })}
        </Text>
      )}
      <StatTileGrid>
        <StatTile
          title={t('common.cups')}
          values={[formatNumber(totals.cupCount)]}
          footnotes={describeDailyAverage(CUPS)}
          changes={compareTotal(CUPS)}
        />
        <StatTile
          title={t('stats.tiles.totalSpend')}
          values={formatSpend(totals.spend)}
          footnotes={perCupFootnotes}
          changes={compareSpend()}
        />
        <StatTile
          title={t('stats.tiles.totalCaffeine')}
          values={[formatCaffeine(totals.caffeineMg)]}
          footnotes={[
            t('stats.tiles.perCup', { amount: formatCaffeine(totals.caffeineMg / totals.cupCount) }),
          ]}
          changes={compareTotal(CAFFEINE)}
        />
        <StatTile
          title={t('stats.tiles.averageCaffeine')}
          values={[formatMeasure(getDailyAverage(data, CAFFEINE), CAFFEINE)]}
          footnotes={[divisorFootnote]}
          changes={compareAverage(CAFFEINE)}
        />
        <StatTile
          title={t('stats.tiles.totalSugar')}
          values={[formatSugar(totals.sugarG)]}
          footnotes={describeDailyAverage(SUGAR)}
          changes={compareTotal(SUGAR)}
        />
      </StatTileGrid>
      {!isComparable && elapsedDayCount > 0 && (
        <Text variant="footnote" tone="muted" className="px-4">
          {t('stats.comparison.unavailable', { period })}
        </Text>
      )}
    </>
  );
}
