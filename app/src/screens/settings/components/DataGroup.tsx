import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useUnreadableValues } from '@/hooks/useUnreadableValues';

export function DataGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnreadableValues = useUnreadableValues().length > 0;

  return (
    <SettingsGroup title={t('settings.groups.data')}>
      {hasUnreadableValues && (
        <SettingsRow
          icon={TriangleAlert}
          title={t('unreadable.title')}
          onPress={() => navigation.navigate('UnreadableData')}
        />
      )}
    </SettingsGroup>
  );
}
