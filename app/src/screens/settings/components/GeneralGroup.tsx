import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useSettings } from '@/contexts/useSettings';
import { LANGUAGE_NAMES, matchLanguage } from '@/lib/locale/language';

export function GeneralGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const language = matchLanguage(settings.language);

  return (
    <SettingsGroup title={t('settings.groups.general')}>
      <SettingsRow
        icon={SunMoon}
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${settings.appearance}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <SettingsRow
        icon={Languages}
        title={t('settings.language.title')}
        value={language === undefined ? t('settings.language.system') : LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <SettingsRow
        icon={ShieldCheck}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SettingsGroup>
  );
}
