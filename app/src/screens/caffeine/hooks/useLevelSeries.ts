import { useTranslation } from 'react-i18next';

import type { AxisLabel } from '@/components/chart/AxisLabels';
import { useNowMs, useSystemSettings } from '@/contexts/useSystem';
import type { StoredBedtimeModel } from '@/hooks/useBedtimeModel';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { useFormatLevel } from '@/hooks/useFormatLevel';
import { findPeak, getLevelMg, type LevelSample } from '@/lib/caffeine/caffeineModel';
import { listClockInstants, sampleLevels, toWindowFraction } from '@/lib/caffeine/levelCurve';

import { useFormatInstant } from './useFormatInstant';

const AXIS_TIMES = ['00:00', '06:00', '12:00', '18:00'];
const LARGE_TEXT_AXIS_TIMES = ['00:00', '08:00', '16:00'];
const ANNOUNCED_TIMES = ['00:00', '03:00', '06:00', '09:00', '12:00', '15:00', '18:00', '21:00'];

interface LevelSeries {
  pastSamples: LevelSample[];
  futureSamples: LevelSample[];
  axisLabels: AxisLabel[];
  /** Includes the peak level, if any, because the plot has no vertical axis. */
  caption: string;
  /** The level every three hours, and then each cup with its time. */
  accessibleName: string;
  describeLevel: (timeMs: number) => string;
}

export function useLevelSeries(model: StoredBedtimeModel): LevelSeries {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const formatLevel = useFormatLevel();
  const { timeZone } = useSystemSettings();
  const nowMs = useNowMs();
  const axisTimes = useIsSingleColumn() ? LARGE_TEXT_AXIS_TIMES : AXIS_TIMES;
  const { timeWindow, doses, halfLifeHours, records } = model;
  const peakMg = findPeak(doses, timeWindow.startMs, halfLifeHours).levelMg;

  function describeReading(value: string, timeMs: number): string {
    return t('caffeine.chart.reading', { value, time: formatInstant(timeMs) });
  }

  function describeLevel(timeMs: number): string {
    return describeReading(formatLevel(getLevelMg(doses, timeMs, halfLifeHours)), timeMs);
  }

  return {
    pastSamples: sampleLevels(model, timeWindow.startMs, nowMs),
    futureSamples: sampleLevels(model, nowMs, timeWindow.endMs),
    axisLabels: listClockInstants(timeWindow, axisTimes, timeZone).map((timeMs) => ({
      text: formatInstant(timeMs),
      fraction: toWindowFraction(timeWindow, timeMs),
    })),
    caption:
      peakMg < 1 ? t('caffeine.chart.title') : t('caffeine.chart.peak', { amount: formatLevel(peakMg) }),
    accessibleName: [
      t('caffeine.chart.title'),
      ...listClockInstants(timeWindow, ANNOUNCED_TIMES, timeZone).map(describeLevel),
      ...records.map(({ drinkName, consumedAt }) => describeReading(drinkName, Date.parse(consumedAt))),
    ].join(', '),
    describeLevel,
  };
}
