import { Surface } from 'heroui-native/surface';
import Candy from 'lucide-react-native/icons/candy';
import Coffee from 'lucide-react-native/icons/coffee';
import Wallet from 'lucide-react-native/icons/wallet';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GOAL_TONES } from '@/components/goalTones';
import { Metric } from '@/components/Metric';
import { Text } from '@/components/Text';
import { useSettings } from '@/contexts/useSettings';
import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';
import { useFormatter } from '@/hooks/useFormatter';
import { getGoalStatus } from '@/lib/caffeine/goal';
import { sumRecords } from '@/lib/records/totals';
import type { CoffeeRecord } from '@/schemas/record.schema';

function getGoalSentenceKey(
  caffeineMg: number,
  goalMg: number,
): 'day.underGoal' | 'day.atGoal' | 'day.overGoal' {
  if (caffeineMg === goalMg) return 'day.atGoal';
  return caffeineMg < goalMg ? 'day.underGoal' : 'day.overGoal';
}

export function DayTotals({ records }: { records: readonly CoffeeRecord[] }): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine, formatNumber, formatSpend, formatSugar } = useFormatter();
  const goalMg = useSettings().dailyCaffeineGoalMg;
  const isSingleColumn = useIsSingleColumn();
  const orientation = isSingleColumn ? 'row' : 'column';
  const { cupCount, caffeineMg, sugarG, spend } = sumRecords(records);
  const goalStatus = getGoalStatus(caffeineMg, goalMg);

  return (
    <>
      <Surface
        className={isSingleColumn ? 'gap-3' : 'flex-row flex-wrap justify-around gap-x-2 gap-y-3 px-2'}
      >
        <Metric
          orientation={orientation}
          icon={Coffee}
          label={t('common.cups')}
          values={[formatNumber(cupCount)]}
        />
        <Metric
          orientation={orientation}
          icon={Zap}
          label={t('common.caffeine')}
          values={[formatCaffeine(caffeineMg)]}
          tone={goalStatus === 'under' ? 'foreground' : GOAL_TONES[goalStatus]}
        />
        <Metric
          orientation={orientation}
          icon={Candy}
          label={t('common.sugar')}
          values={[formatSugar(sugarG)]}
        />
        <Metric
          orientation={orientation}
          icon={Wallet}
          label={t('common.spent')}
          values={formatSpend(spend)}
        />
      </Surface>
      {cupCount > 0 && (
        <Text variant="detail" tone="muted" className="px-2">
          {t(getGoalSentenceKey(caffeineMg, goalMg), {
            amount: formatCaffeine(Math.abs(caffeineMg - goalMg)),
            goal: formatCaffeine(goalMg),
          })}
        </Text>
      )}
    </>
  );
}
