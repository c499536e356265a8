import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Coins from 'lucide-react-native/icons/coins';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Ruler from 'lucide-react-native/icons/ruler';
import Sticker from 'lucide-react-native/icons/sticker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PresetSticker } from '@/components/PresetSticker';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { useSettings } from '@/contexts/useSettings';
import { useFormatter } from '@/hooks/useFormatter';
import { useVisiblePresets } from '@/hooks/usePresets';

import { useWeekdayName } from '../hooks/useWeekdayName';

const PREVIEW_STICKER_COUNT = 3;

function PresetsPreview(): ReactNode {
  const visiblePresets = useVisiblePresets();
  return (
    <View className="flex-row gap-0.5">
      {visiblePresets.slice(0, PREVIEW_STICKER_COUNT).map((preset) => (
        <PresetSticker key={preset.id} preset={preset} size={28} />
      ))}
    </View>
  );
}

export function RecordPreferencesGroup(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatSize } = useFormatter();
  const getWeekdayName = useWeekdayName();
  const { defaultCupSizeMl, volumeUnit, currency, weekStartsOn } = useSettings();

  return (
    <SettingsGroup title={t('settings.groups.recordPreferences')}>
      <SettingsRow
        icon={CupSoda}
        title={t('settings.cupSize.title')}
        value={formatSize(defaultCupSizeMl)}
        onPress={() => navigation.navigate('CupSize')}
      />
      <SettingsRow
        icon={Ruler}
        title={t('settings.volumeUnit.title')}
        value={t(`units.${volumeUnit}`)}
        onPress={() => navigation.navigate('VolumeUnit')}
      />
      <SettingsRow
        icon={Coins}
        title={t('common.currency')}
        value={currency}
        onPress={() => navigation.navigate('Currency')}
      />
      <SettingsRow
        icon={CalendarRange}
        title={t('settings.weekStart')}
        value={getWeekdayName(weekStartsOn)}
        onPress={() => navigation.navigate('WeekStart')}
      />
      <SettingsRow
        icon={Sticker}
        title={t('presets.title')}
        trailing={<PresetsPreview />}
        onPress={() => navigation.navigate('Presets')}
      />
    </SettingsGroup>
  );
}
