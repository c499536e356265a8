import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useSettings } from '@/contexts/useSettings';
import { useFormatter } from '@/hooks/useFormatter';

export function GoalsGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCaffeine } = useFormatter();
  const { dailyCaffeineGoalMg } = useSettings();

  return (
    <SettingsGroup title={t('settings.groups.goals')}>
      <SettingsRow
        icon={Target}
        title={t('settings.goal.title')}
        value={formatCaffeine(dailyCaffeineGoalMg)}
        onPress={() => navigation.navigate('Goal')}
      />
    </SettingsGroup>
  );
}
