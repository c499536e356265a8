import Cloud from 'lucide-react-native/icons/cloud';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Text } from '@/components/Text';
import { MainLayout } from '@/layouts/Main.layout';

import { ConsentSwitch } from './components/ConsentSwitch';
import { PrivacySection } from './components/PrivacySection';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MainLayout title={t('privacy.title')}>
      <View className="gap-1 px-1 py-2">
        <Text role="heading" aria-level={2} variant="title">
          {t('privacy.summary.title')}
        </Text>
        <Text tone="muted">{t('privacy.summary.description')}</Text>
      </View>
      <PrivacySection
        icon={Smartphone}
        title={t('privacy.storage.title')}
        description={t('privacy.storage.description')}
      />
      <PrivacySection
        icon={Scissors}
        title={t('privacy.extraction.title')}
        description={t('privacy.extraction.description')}
      >
        <ConsentSwitch />
      </PrivacySection>
      <PrivacySection
        icon={Cloud}
        title={t('privacy.deviceBackup.title')}
        description={
          Platform.OS === 'android' ? t('privacy.deviceBackup.android') : t('privacy.deviceBackup.ios')
        }
      />
      <PrivacySection
        icon={Share}
        title={t('privacy.exports.title')}
        description={t('privacy.exports.description')}
      />
      <PrivacySection
        icon={Trash}
        title={t('privacy.deletion.title')}
        description={t('privacy.deletion.description')}
      />
    </MainLayout>
  );
}
