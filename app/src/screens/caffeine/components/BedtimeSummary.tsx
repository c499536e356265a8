import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useNowMs } from '@/contexts/useSystem';
import { type BedtimeModel, getBedtimeBand } from '@/lib/caffeine/bedtime';
import { findPeak } from '@/lib/caffeine/caffeineModel';

import { useFormatInstant } from '../hooks/useFormatInstant';

/** States the band of the peak level after bedtime, or after now when bedtime has passed. */
export function BedtimeSummary({ model }: { model: BedtimeModel }): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const nowMs = useNowMs();
  const { bedtimeMs } = model.timeWindow;
  const band = getBedtimeBand(findPeak(model.doses, Math.max(bedtimeMs, nowMs), model.halfLifeHours).levelMg);
  const timingKey = nowMs < bedtimeMs ? 'beforeBedtime' : 'afterBedtime';
  return (
    <Text variant="strong">{t(`caffeine.${timingKey}.${band}`, { time: formatInstant(bedtimeMs) })}</Text>
  );
}
