import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocale } from '@/contexts/useLocale';
import { useServices } from '@/contexts/useServices';
import { useNowMs } from '@/contexts/useSystem';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDismissLogUndo } from '@/hooks/useLogCup';
import { usePresetName } from '@/hooks/usePresets';
import { useTryWrite } from '@/hooks/useTryWrite';
import {
  editDraftAmounts,
  parseRecordDraft,
  type RecordIssues,
  toDrinkDraft,
} from '@/lib/records/recordDraft';
import type { AmountsDraft, RecordDraft } from '@/schemas/draft.schema';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';
import { readPresetDrink } from '@/services/presets/presetDrink.service';
import { saveDraftRecord } from '@/services/records/draft.service';
import type { RecordFormSource } from '@/types/navigation.types';

import { useInitialDraft } from './useInitialDraft';

interface RecordForm {
  draft: RecordDraft;
  /** Empty until the first attempt to save, and current from then on. */
  issues: RecordIssues;
  editDraft: (edit: Partial<RecordDraft>) => void;
  editAmounts: (edit: Partial<AmountsDraft>) => void;
  applyPreset: (preset: Preset) => void;
  /** Returns the record that the draft describes, or shows the issues and returns null. */
  validateDraft: () => CoffeeRecord | null;
  saveDraft: () => void;
  closeForm: () => void;
}

export function useRecordForm(
  source: RecordFormSource,
  onInvalid: (issues: RecordIssues) => void,
): RecordForm {
  const services = useServices();
  const { inputFormat } = useLocale();
  const nowMs = useNowMs();
  const getPresetName = usePresetName();
  const tryWrite = useTryWrite();
  const isSavedRef = useRef(false);
  const isPricePrefilledRef = useRef(source.mode === 'create');

  const initialDraft = useInitialDraft(source);
  const [draft, setDraft] = useState(initialDraft);
  const [shouldShowIssues, setShouldShowIssues] = useState(false);
  const isDirty = source.mode === 'restore' || JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const closeForm = useDiscardGuard(isDirty);
  useDismissLogUndo(draft.id);

  function editDraft(edit: Partial<RecordDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...edit }));
  }

  // Read outside the handlers, which then keep their identity, so that typing renders no preset chip.
  const { currency } = draft;

  function editAmounts(edit: Partial<AmountsDraft>): void {
    if (edit.priceText !== undefined) isPricePrefilledRef.current = false;
    // A prefilled price is an amount of its own currency, so it must not be relabeled.
    const isNewCurrency = edit.currency !== undefined && edit.currency !== currency;
    if (isNewCurrency && isPricePrefilledRef.current) editDraft({ priceText: '' });
    setDraft((currentDraft) => editDraftAmounts(currentDraft, edit, inputFormat));
  }

  function applyPreset(preset: Preset): void {
    const drink = readPresetDrink(services.store, preset, getPresetName(preset), currency);
    isPricePrefilledRef.current = true;
    editDraft(toDrinkDraft(drink, preset, inputFormat));
  }

  function validateDraft(): CoffeeRecord | null {
    const parsed = parseRecordDraft(draft, inputFormat, Date.now());
    Keyboard.dismiss();
    if (parsed.ok) return parsed.value;
    setShouldShowIssues(true);
    onInvalid(parsed.error);
    return null;
  }

  function saveDraft(): void {
    const record = validateDraft();
    if (record === null || isSavedRef.current) return;
    // An unchanged record keeps its `updatedAt`, so it cannot win a merge against a real edit.
    const isUnchanged = draft.storedRecord !== null && !isDirty;
    isSavedRef.current = isUnchanged || tryWrite(() => saveDraftRecord(services, record, draft.storedRecord));
    if (isSavedRef.current) closeForm();
  }

  const validation = shouldShowIssues ? parseRecordDraft(draft, inputFormat, nowMs) : null;
  const issues = validation?.ok === false ? validation.error : {};
  return {
    draft,
    issues,
    editDraft,
    editAmounts,
    applyPreset,
    validateDraft,
    saveDraft,
    closeForm,
  };
}
