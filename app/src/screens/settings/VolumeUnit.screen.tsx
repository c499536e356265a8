import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/contexts/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { OptionsLayout } from '@/layouts/Options.layout';
import { settingsSchema } from '@/schemas/settings.schema';

export function VolumeUnitScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const options = settingsSchema.shape.volumeUnit.options.map((value) => ({
    value,
    label: t(`settings.volumeUnit.${value}`),
    description: t(`units.${value}`),
  }));

  return (
    <OptionsLayout
      label={t('settings.volumeUnit.title')}
      options={options}
      value={settings.volumeUnit}
      onChange={(volumeUnit) => updateSettings({ volumeUnit })}
    />
  );
}
