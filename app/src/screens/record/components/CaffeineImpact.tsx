import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GOAL_TONES } from '@/components/goalTones';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLocale } from '@/contexts/useLocale';
import { useSettings } from '@/contexts/useSettings';
import { useToday } from '@/contexts/useSystem';
import { useBedtimeModel } from '@/hooks/useBedtimeModel';
import { useDayRecords } from '@/hooks/useDays';
import { useFormatter } from '@/hooks/useFormatter';
import { parseNumberInput } from '@/lib/amounts/amountInput';
import { addDose, getBedtimeLevelMg, roundLevelMg, toDose } from '@/lib/caffeine/bedtime';
import { getGoalPercent, getGoalStatus } from '@/lib/caffeine/goal';
import { sumRecords } from '@/lib/records/totals';
import type { RecordDraft } from '@/schemas/draft.schema';
import { caffeineMgSchema } from '@/schemas/fields.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';

type ImpactLineProps = Pick<CoffeeRecord, 'id' | 'consumedAt' | 'localDate' | 'caffeineMg'>;

/** The stored version of an edited record is excluded by its `id`, so the cup counts once. */
function ImpactLine({ id, consumedAt, localDate, caffeineMg }: ImpactLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatCaffeine, formatPercent } = useFormatter();
  const { dailyCaffeineGoalMg, isBedtimeEstimateEnabled } = useSettings();
  const dayKey = localDate === useToday() ? 'today' : 'otherDay';
  const dose = toDose({ consumedAt, caffeineMg });
  const model = useBedtimeModel(dose.timeMs, id);
  const otherRecords = useDayRecords(localDate).filter((record) => record.id !== id);

  const dayTotalMg = sumRecords(otherRecords).caffeineMg + caffeineMg;
  const sentence = t(`caffeine.impact.${dayKey}${isBedtimeEstimateEnabled ? 'WithBedtime' : ''}`, {
    percent: formatPercent(getGoalPercent(dayTotalMg, dailyCaffeineGoalMg)),
    amount: formatCaffeine(roundLevelMg(getBedtimeLevelMg(addDose(model, dose)))),
  });

  return (
    <View className="flex-row gap-2 px-1">
      <View className="pt-0.5">
        <Icon icon={Zap} color={GOAL_TONES[getGoalStatus(dayTotalMg, dailyCaffeineGoalMg)]} size={16} />
      </View>
      <Text variant="detail" tone="muted" className="flex-1">
        {sentence}
      </Text>
    </View>
  );
}

/** What the cup does to its day's goal and to bedtime. Hidden while the caffeine field is blank or invalid. */
export function CaffeineImpact({ draft }: { draft: RecordDraft }): ReactNode {
  const { inputFormat } = useLocale();
  const caffeine = parseNumberInput(draft.caffeineText, inputFormat, caffeineMgSchema);
  if (!caffeine.ok) return null;
  return (
    <ImpactLine
      id={draft.id}
      consumedAt={draft.consumedAt}
      localDate={draft.localDate}
      caffeineMg={caffeine.value}
    />
  );
}
