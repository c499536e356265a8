import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useNowMs } from '@/contexts/useSystem';
import { useBedtimeModel } from '@/hooks/useBedtimeModel';
import { useFormatter } from '@/hooks/useFormatter';
import { LOW_LEVEL_LIMIT_MG, MODERATE_LEVEL_LIMIT_MG } from '@/lib/caffeine/bedtime';

import { BedtimeSummary } from './BedtimeSummary';
import { LatestTimesCard } from './LatestTimesCard';
import { LevelChart } from './LevelChart';
import { LevelTiles } from './LevelTiles';

export function EstimateDetails(): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine } = useFormatter();
  const model = useBedtimeModel(useNowMs());

  return (
    <>
      <LevelTiles model={model} />
      <Surface className="gap-3">
        <BedtimeSummary model={model} />
        <LevelChart model={model} />
      </Surface>
      <LatestTimesCard model={model} />
      <Text variant="footnote" tone="muted" className="px-4">
        {t('caffeine.disclaimer', {
          halfLife: model.halfLifeHours,
          low: formatCaffeine(LOW_LEVEL_LIMIT_MG),
          high: formatCaffeine(MODERATE_LEVEL_LIMIT_MG),
        })}
      </Text>
    </>
  );
}
