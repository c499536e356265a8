import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AxisLabels } from '@/components/chart/AxisLabels';
import { ChartCanvas } from '@/components/chart/ChartCanvas';
import { ChartLegend } from '@/components/chart/ChartLegend';
import { MarkerRow } from '@/components/chart/MarkerRow';
import { PresetSticker } from '@/components/PresetSticker';
import { useNowMs } from '@/contexts/useSystem';
import type { StoredBedtimeModel } from '@/hooks/useBedtimeModel';
import { useFormatter } from '@/hooks/useFormatter';
import { usePreset } from '@/hooks/usePresets';
import { LOW_LEVEL_LIMIT_MG } from '@/lib/caffeine/bedtime';
import { toWindowFraction, toWindowTimeMs } from '@/lib/caffeine/levelCurve';

import { useLevelSeries } from '../hooks/useLevelSeries';
import { LevelPlot } from './LevelPlot';

const PLOT_HEIGHT = 156;

function CupSticker({ presetId }: { presetId: string | null }): ReactNode {
  const preset = usePreset(presetId);
  return <PresetSticker preset={preset} size={28} />;
}

/** The day's curve with its cups, now and bedtime. A drag reads the level at any time. */
export function LevelChart({ model }: { model: StoredBedtimeModel }): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine } = useFormatter();
  const nowMs = useNowMs();
  const { pastSamples, futureSamples, axisLabels, caption, accessibleName, describeLevel } =
    useLevelSeries(model);
  const [scrubTimeMs, setScrubTimeMs] = useState<number | null>(null);
  const { timeWindow, records } = model;
  const cursorMs = scrubTimeMs ?? nowMs;

  const timeLabels = [
    { text: scrubTimeMs === null ? t('caffeine.now') : describeLevel(scrubTimeMs), timeMs: cursorMs },
    { text: t('caffeine.bedtime'), timeMs: timeWindow.bedtimeMs },
  ].map(({ text, timeMs }) => ({ text, fraction: toWindowFraction(timeWindow, timeMs), isEmphasized: true }));
  const cupMarkers = records.map(({ consumedAt, presetId }) => ({
    fraction: toWindowFraction(timeWindow, Date.parse(consumedAt)),
    content: <CupSticker presetId={presetId} />,
  }));

  return (
    <View accessible role="img" aria-label={accessibleName} className="gap-3">
      <ChartLegend
        caption={caption}
        referenceLabel={t('caffeine.chart.lowLimit', { amount: formatCaffeine(LOW_LEVEL_LIMIT_MG) })}
      />
      <View className="gap-0.5">
        <AxisLabels labels={timeLabels} />
        <ChartCanvas
          height={PLOT_HEIGHT}
          onScrub={(fraction) => setScrubTimeMs(toWindowTimeMs(timeWindow, fraction))}
          onScrubEnd={() => setScrubTimeMs(null)}
          renderPlot={(width) => (
            <LevelPlot
              model={model}
              pastSamples={pastSamples}
              futureSamples={futureSamples}
              cursorMs={cursorMs}
              width={width}
              height={PLOT_HEIGHT}
            />
          )}
        />
        <MarkerRow markers={cupMarkers} />
        <AxisLabels labels={axisLabels} />
      </View>
    </View>
  );
}
