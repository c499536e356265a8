import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderField } from '@/components/form/SliderField';
import { useLocale } from '@/contexts/useLocale';
import { useSettings } from '@/contexts/useSettings';
import { SettingEditorLayout } from '@/layouts/SettingEditor.layout';
import { parseNumberInput } from '@/lib/amounts/amountInput';
import { GOAL_MG_RANGE, settingsSchema } from '@/schemas/settings.schema';

import { useNumberSetting } from './hooks/useNumberSetting';

const SLIDER_RANGE = { min: 10, max: GOAL_MG_RANGE.max, step: 10 };

export function GoalScreen(): ReactNode {
  const { t } = useTranslation();
  const { inputFormat } = useLocale();
  const { dailyCaffeineGoalMg } = useSettings();
  const { fieldProps, saveSetting } = useNumberSetting(
    'dailyCaffeineGoalMg',
    String(dailyCaffeineGoalMg),
    (text) => parseNumberInput(text, inputFormat, settingsSchema.shape.dailyCaffeineGoalMg, 0),
  );

  return (
    <SettingEditorLayout
      title={t('settings.groups.goals')}
      description={t('settings.goal.description')}
      onSave={saveSetting}
    >
      <SliderField
        label={t('settings.goal.title')}
        unit={t('units.mg')}
        inputMode="numeric"
        range={SLIDER_RANGE}
        {...fieldProps}
      />
    </SettingEditorLayout>
  );
}
