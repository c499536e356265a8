import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/contexts/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { OptionsLayout } from '@/layouts/Options.layout';
import { LANGUAGE_NAMES, LANGUAGES, matchLanguage } from '@/lib/locale/language';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const options = [
    { value: 'system', label: t('settings.language.system') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <OptionsLayout
      label={t('settings.language.title')}
      options={options}
      value={matchLanguage(settings.language) ?? 'system'}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
