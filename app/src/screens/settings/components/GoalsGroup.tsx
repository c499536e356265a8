import { useNavigation } from '@react-navigation/native';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BedtimeRow } from '@/components/settings/BedtimeRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useSettings } from '@/contexts/useSettings';
import { useFormatter } from '@/hooks/useFormatter';

export function GoalsGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCaffeine, formatMoney } = useFormatter();
  const { dailyCaffeineGoalMg, monthlyBudget } = useSettings();

  return (
    <SettingsGroup title={t('settings.groups.goals')}>
      <SettingsRow
        icon={Target}
        title={t('settings.goal.title')}
        value={formatCaffeine(dailyCaffeineGoalMg)}
        onPress={() => navigation.navigate('Goal')}
      />
      <BedtimeRow />
      <SettingsRow
        icon={PiggyBank}
        title={t('stats.budget.title')}
        value={monthlyBudget === null ? t('common.off') : formatMoney(monthlyBudget)}
        onPress={() => navigation.navigate('Budget')}
      />
    </SettingsGroup>
  );
}
