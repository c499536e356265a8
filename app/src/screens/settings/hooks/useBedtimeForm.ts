import { useState } from 'react';

import { useLocale } from '@/contexts/useLocale';
import { useSettings } from '@/contexts/useSettings';
import { parseNumberInput } from '@/lib/amounts/amountInput';
import { toDecimalText } from '@/lib/amounts/decimal';
import { type Settings, settingsSchema } from '@/schemas/settings.schema';
import type { LocalTime } from '@/types/time.types';
import type { ValidationIssue } from '@/types/validation.types';

import { useSettingsEditor } from './useSettingsEditor';

interface BedtimeDraft {
  isEnabled: boolean;
  bedtime: LocalTime;
  halfLifeText: string;
}

interface BedtimeForm {
  draft: BedtimeDraft;
  halfLifeIssue: ValidationIssue | undefined;
  editDraft: (edit: Partial<BedtimeDraft>) => void;
  saveDraft: () => void;
}

export function useBedtimeForm(): BedtimeForm {
  const settings = useSettings();
  const { inputFormat } = useLocale();
  const [draft, setDraft] = useState<BedtimeDraft>({
    isEnabled: settings.isBedtimeEstimateEnabled,
    bedtime: settings.bedtime,
    halfLifeText: toDecimalText(settings.halfLifeHours, inputFormat),
  });
  const halfLife = parseNumberInput(draft.halfLifeText, inputFormat, settingsSchema.shape.halfLifeHours);

  // Unchanged settings are not stored, so that a merged backup can still fill them.
  const changes: Partial<Settings> = {
    ...(draft.isEnabled !== settings.isBedtimeEstimateEnabled && {
      isBedtimeEstimateEnabled: draft.isEnabled,
    }),
    ...(draft.bedtime !== settings.bedtime && { bedtime: draft.bedtime }),
    ...(halfLife.ok && halfLife.value !== settings.halfLifeHours && { halfLifeHours: halfLife.value }),
  };
  const saveChanges = useSettingsEditor(!halfLife.ok || Object.keys(changes).length > 0);

  function saveDraft(): void {
    // The half-life field is hidden while the estimate is off, so it cannot block the save.
    if (halfLife.ok || !draft.isEnabled) saveChanges(changes);
  }

  return {
    draft,
    halfLifeIssue: halfLife.ok ? undefined : halfLife.error,
    editDraft: (edit) => setDraft((previousDraft) => ({ ...previousDraft, ...edit })),
    saveDraft,
  };
}
