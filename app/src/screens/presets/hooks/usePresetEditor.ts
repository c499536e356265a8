import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocale } from '@/contexts/useLocale';
import { useServices } from '@/contexts/useServices';
import { useSettings } from '@/contexts/useSettings';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePresetName } from '@/hooks/usePresets';
import { useTryWrite } from '@/hooks/useTryWrite';
import { findBuiltInPreset } from '@/lib/presets/builtInPresets';
import {
  applyPresetChanges,
  hasPresetValues,
  parsePresetDraft,
  type PresetIssues,
  toPresetDraft,
} from '@/lib/presets/presetDraft';
import type { Preset } from '@/schemas/preset.schema';
import type { PresetDraft } from '@/schemas/presetDraft.schema';
import { readPendingUpload } from '@/services/presets/pendingUpload.service';
import { savePreset } from '@/services/presets/preset.service';

import { useInitialPreset } from './useInitialPreset';
import { type StickerEditor, useStickerEditor } from './useStickerEditor';
import { type StickerUpload, useStickerUpload } from './useStickerUpload';

interface PresetEditor {
  /** The preset as it was when the editor opened. */
  preset: Preset;
  draft: PresetDraft;
  /** Empty until the first attempt to save, and current from then on. */
  issues: PresetIssues;
  sticker: StickerEditor;
  upload: StickerUpload;
  /** True for a built-in preset whose fields differ from its shipped values. */
  canResetValues: boolean;
  editDraft: (edit: Partial<PresetDraft>) => void;
  resetValues: () => void;
  saveDraft: () => void;
  closeEditor: () => void;
}

/** Edits the preset `presetId`, or a new one when it is undefined. */
export function usePresetEditor(
  presetId: string | undefined,
  onInvalid: (issues: PresetIssues) => void,
): PresetEditor {
  const services = useServices();
  const { inputFormat } = useLocale();
  const { currency } = useSettings();
  const getPresetName = usePresetName();
  const tryWrite = useTryWrite();

  const format = { inputFormat, defaultCurrency: currency, getPresetName };
  const preset = useInitialPreset(presetId);
  const builtInPreset = findBuiltInPreset(preset.id);
  const [initialDraft] = useState<PresetDraft>(() => ({
    ...toPresetDraft(preset, format),
    ...(presetId === undefined && { caffeineText: '', sugarText: '' }),
  }));
  const [restoredUpload] = useState(() => {
    const pendingUpload = readPendingUpload(services.store);
    return pendingUpload?.presetId === presetId ? pendingUpload : null;
  });
  const [draft, setDraft] = useState(restoredUpload?.draft ?? initialDraft);
  const [shouldShowIssues, setShouldShowIssues] = useState(false);
  const sticker = useStickerEditor(preset);
  const upload = useStickerUpload({ presetId, draft, restoredUpload, onUpload: sticker.applyUpload });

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
    const isSaved =
      isUnchanged ||
      tryWrite(() => {
        const nowMs = Date.now();
        savePreset(services, applyPresetChanges(preset, changes, nowMs), nowMs);
      });
    if (isSaved) closeEditor();
  }

  return {
    preset,
    draft,
    issues: shouldShowIssues && !parsed.ok ? parsed.error : {},
    sticker,
    upload,
    canResetValues:
      builtInPreset !== undefined && !(parsed.ok && hasPresetValues(builtInPreset, parsed.value)),
    editDraft: (edit) => setDraft((currentDraft) => ({ ...currentDraft, ...edit })),
    resetValues: () => setDraft(toPresetDraft(builtInPreset ?? preset, format)),
    saveDraft,
    closeEditor,
  };
}
