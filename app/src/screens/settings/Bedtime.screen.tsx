import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components/form/PickerField';
import { SliderField } from '@/components/form/SliderField';
import { RowGroup } from '@/components/settings/SettingsGroup';
import { SwitchRow } from '@/components/settings/SwitchRow';
import { useFormatter } from '@/hooks/useFormatter';
import { SettingEditorLayout } from '@/layouts/SettingEditor.layout';
import { getTimePart } from '@/lib/time/timeZone';
import { HALF_LIFE_HOURS_RANGE } from '@/schemas/settings.schema';

import { useBedtimeForm } from './hooks/useBedtimeForm';

const SLIDER_RANGE = { ...HALF_LIFE_HOURS_RANGE, step: 0.1 };

/** The picker needs a date. This one has no clock change, so every time of day exists on it. */
const PICKER_DATE = '2025-01-08';

export function BedtimeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { draft, halfLifeIssue, editDraft, saveDraft } = useBedtimeForm();

  return (
    <SettingEditorLayout
      title={t('caffeine.bedtime')}
      description={t(draft.isEnabled ? 'caffeine.settings.description' : 'caffeine.disabled.description')}
      onSave={saveDraft}
    >
      <RowGroup>
        <SwitchRow
          label={t('caffeine.settings.isEnabled')}
          description={t('caffeine.settings.isEnabledDescription')}
          isSelected={draft.isEnabled}
          onChange={(isEnabled) => editDraft({ isEnabled })}
        />
      </RowGroup>
      {draft.isEnabled && (
        <>
          <PickerField
            mode="time"
            label={t('caffeine.bedtime')}
            value={`${PICKER_DATE}T${draft.bedtime}`}
            valueText={formatTime(draft.bedtime)}
            onChange={(dateTime) => editDraft({ bedtime: getTimePart(dateTime) })}
          />
          <SliderField
            label={t('caffeine.settings.halfLife')}
            unit={t('caffeine.settings.hourUnit')}
            range={SLIDER_RANGE}
            value={draft.halfLifeText}
            issue={halfLifeIssue}
            onChangeText={(halfLifeText) => editDraft({ halfLifeText })}
          />
        </>
      )}
    </SettingEditorLayout>
  );
}
