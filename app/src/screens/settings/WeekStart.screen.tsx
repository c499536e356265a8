import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '@/contexts/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { OptionsLayout } from '@/layouts/Options.layout';
import type { Weekday } from '@/types/time.types';

import { useWeekdayName } from './hooks/useWeekdayName';

const WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export function WeekStartScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const getWeekdayName = useWeekdayName();

  return (
    <OptionsLayout
      label={t('settings.weekStart')}
      options={WEEKDAYS.map((value) => ({ value, label: getWeekdayName(value) }))}
      value={settings.weekStartsOn}
      onChange={(weekStartsOn) => updateSettings({ weekStartsOn })}
    />
  );
}
