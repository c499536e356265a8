import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AxisLabels } from '@/components/chart/AxisLabels';
import { Bars } from '@/components/chart/Bars';
import { ChartCanvas } from '@/components/chart/ChartCanvas';
import { ChartLegend } from '@/components/chart/ChartLegend';
import type { Measure } from '@/lib/stats/measures';

import { type PeriodBar, useChartSeries } from '../hooks/useChartSeries';
import type { PeriodData } from '../hooks/usePeriodData';
import type { StatsPeriod } from '../hooks/useStatsPeriod';
import { BarDetails } from './BarDetails';

const PLOT_HEIGHT = 132;

interface PeriodChartProps {
  period: StatsPeriod;
  data: PeriodData;
  measure: Measure;
}

/** A tap or a drag selects a bar. A tap on the selected bar or on its details opens its day or month. */
export function PeriodChart({ period, data, measure }: PeriodChartProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bars, reference } = useChartSeries(period.unit, data, measure);
  const [selection, setSelection] = useState<{ periodKey: string; index: number } | null>(null);
  const periodKey = `${period.unit}/${period.range.startDate}`;
  const selectedIndex = selection?.periodKey === periodKey ? selection.index : undefined;
  const selectedBar = selectedIndex === undefined ? undefined : bars[selectedIndex];
  const axisLabels = bars.flatMap(({ axisText, isCurrent }, index) =>
    axisText === null
      ? []
      : { text: axisText, fraction: (index + 0.5) / bars.length, isEmphasized: isCurrent },
  );

  function selectBar(index: number): void {
    if (index !== selectedIndex) setSelection({ periodKey, index });
  }

  function openBar({ range }: PeriodBar): void {
    if (period.unit === 'year') period.showPeriod('month', range.startDate);
    else navigation.navigate('Day', { date: range.startDate });
  }

  return (
    <View className="gap-1.5 px-2.5 pb-1">
      <ChartLegend
        caption={t(period.unit === 'year' ? 'stats.chart.monthly' : 'stats.chart.daily')}
        referenceLabel={reference?.label}
      />
      <ChartCanvas
        height={PLOT_HEIGHT}
        onScrub={(fraction) => selectBar(Math.min(Math.floor(fraction * bars.length), bars.length - 1))}
        renderPlot={(width) => (
          <Bars
            bars={bars}
            width={width}
            height={PLOT_HEIGHT}
            referenceValue={reference?.value}
            selectedIndex={selectedIndex}
          />
        )}
      >
        <View className="flex-1 flex-row">
          {bars.map((bar, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={`${bar.title}, ${bar.valueText}`}
              aria-expanded={index === selectedIndex}
              onPress={() => (index === selectedIndex ? openBar(bar) : selectBar(index))}
              className="flex-1 rounded-lg active:bg-foreground/5"
            />
          ))}
        </View>
      </ChartCanvas>
      <AxisLabels labels={axisLabels} />
      {selectedBar && <BarDetails bar={selectedBar} measure={measure} onPress={() => openBar(selectedBar)} />}
    </View>
  );
}
