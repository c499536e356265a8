import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatTile, StatTileGrid } from '@/components/StatTile';
import { useNowMs } from '@/contexts/useSystem';
import { useFormatLevel } from '@/hooks/useFormatLevel';
import { type BedtimeModel, getBedtimeBand } from '@/lib/caffeine/bedtime';
import { findPeak, getLevelMg } from '@/lib/caffeine/caffeineModel';
import { getLevelTrend } from '@/lib/caffeine/levelCurve';

import { useFormatInstant } from '../hooks/useFormatInstant';
import { BEDTIME_TONES } from './bedtimeTones';

export function LevelTiles({ model }: { model: BedtimeModel }): ReactNode {
  const { t } = useTranslation();
  const formatLevel = useFormatLevel();
  const formatInstant = useFormatInstant();
  const nowMs = useNowMs();
  const { timeWindow, doses, halfLifeHours } = model;
  const trend = getLevelTrend(model, nowMs);
  const peak = findPeak(doses, timeWindow.bedtimeMs, halfLifeHours);
  const band = getBedtimeBand(peak.levelMg);
  const peakFootnotes =
    peak.timeMs > timeWindow.bedtimeMs ? [t('caffeine.peakTime', { time: formatInstant(peak.timeMs) })] : [];

  return (
    <StatTileGrid>
      <StatTile
        title={t('caffeine.inBodyNow')}
        values={[formatLevel(getLevelMg(doses, nowMs, halfLifeHours))]}
        footnotes={trend === null ? [] : [t(`caffeine.${trend}`)]}
      />
      <StatTile
        title={t('caffeine.atBedtime')}
        values={[formatLevel(peak.levelMg)]}
        footnotes={[t(`caffeine.bands.${band}`), ...peakFootnotes]}
        tone={BEDTIME_TONES[band]}
      />
    </StatTileGrid>
  );
}
