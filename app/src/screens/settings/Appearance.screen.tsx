import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/contexts/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { OptionsLayout } from '@/layouts/Options.layout';
import { settingsSchema } from '@/schemas/settings.schema';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const options = settingsSchema.shape.appearance.options.map((value) => ({
    value,
    label: t(`settings.appearance.${value}`),
  }));

  return (
    <OptionsLayout
      label={t('settings.appearance.title')}
      options={options}
      value={settings.appearance}
      onChange={(appearance) => updateSettings({ appearance })}
    />
  );
}
