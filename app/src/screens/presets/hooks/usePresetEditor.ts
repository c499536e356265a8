import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useConfirm } from '@/contexts/useConfirm';
import { useLocale } from '@/contexts/useLocale';
import { useServices } from '@/contexts/useServices';
import { useSettings } from '@/contexts/useSettings';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePresetName } from '@/hooks/usePresets';
import { useShowToast } from '@/hooks/useShowToast';
import { useTryWrite } from '@/hooks/useTryWrite';
import {
  findBuiltInPreset,
  hasPresetValues,
  parsePresetDraft,
  type PresetDraft,
  type PresetIssues,
  toPresetDraft,
} from '@/lib/presetDraft';
import type { Preset } from '@/schemas/preset.schema';
import { deletePreset, savePreset } from '@/services/preset.service';

import { useInitialPreset } from './useInitialPreset';
import { type StickerEditor, useStickerEditor } from './useStickerEditor';

interface PresetEditor {
  /** The preset as it was when the editor opened. */
  preset: Preset;
  draft: PresetDraft;
  /** Empty until the first attempt to save, and current from then on. */
  issues: PresetIssues;
  sticker: StickerEditor;
  /** True for a built-in preset whose fields differ from its shipped values. */
  canResetValues: boolean;
  editDraft: (edit: Partial<PresetDraft>) => void;
  resetValues: () => void;
  saveDraft: () => void;
  confirmDelete: () => Promise<void>;
}

/** Edits the preset `presetId`, or a new one when it is undefined. */
export function usePresetEditor(
  presetId: string | undefined,
  onInvalid: (issues: PresetIssues) => void,
): PresetEditor {
  const { t } = useTranslation();
  const services = useServices();
  const { inputFormat } = useLocale();
  const { currency } = useSettings();
  const getPresetName = usePresetName();
  const requestConfirmation = useConfirm();
  const showToast = useShowToast();
  const tryWrite = useTryWrite();

  const format = { inputFormat, defaultCurrency: currency, getPresetName };
  const preset = useInitialPreset(presetId);
  const builtInPreset = findBuiltInPreset(preset.id);
  const sticker = useStickerEditor(preset);
  const [draft, setDraft] = useState<PresetDraft>(() => ({
    ...toPresetDraft(preset, format),
    ...(presetId === undefined && { caffeineText: '', sugarText: '' }),
  }));
  const [initialDraft] = useState(draft);
  const [shouldShowIssues, setShouldShowIssues] = useState(false);

  const parsed = parsePresetDraft(draft, preset, format);
  const closeEditor = useDiscardGuard(
    JSON.stringify(draft) !== JSON.stringify(initialDraft) || !hasPresetValues(preset, sticker.changes),
  );

  function saveDraft(): void {
    Keyboard.dismiss();
    if (!parsed.ok) {
      setShouldShowIssues(true);
      onInvalid(parsed.error);
      return;
    }

    sticker.extraction.cancelExtraction();
    const changes = { ...parsed.value, ...sticker.changes };
    // An unchanged preset keeps its `updatedAt`, so it cannot win a merge against a real edit.
    const isUnchanged = hasPresetValues(preset, changes);
    if (isUnchanged || tryWrite(() => savePreset(services, { ...preset, ...changes }, Date.now())))
      closeEditor();
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('presets.deleteTitle'),
      description: t('presets.deleteDescription', { name: preset.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed || !tryWrite(() => deletePreset(services, preset.id))) return;
    showToast({ message: t('record.deleted', { name: preset.name }) });
    closeEditor();
  }

  return {
    preset,
    draft,
    issues: shouldShowIssues && !parsed.ok ? parsed.error : {},
    sticker,
    canResetValues:
      builtInPreset !== undefined && !(parsed.ok && hasPresetValues(builtInPreset, parsed.value)),
    editDraft: (edit) => setDraft((currentDraft) => ({ ...currentDraft, ...edit })),
    resetValues: () => setDraft(toPresetDraft(builtInPreset ?? preset, format)),
    saveDraft,
    confirmDelete,
  };
}
