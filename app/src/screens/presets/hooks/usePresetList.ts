import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/useServices';
import { usePresetName, usePresets } from '@/hooks/usePresets';
import { useTryWrite } from '@/hooks/useTryWrite';
import type { PresetMove } from '@/lib/presets/presetOrder';
import type { Preset } from '@/schemas/preset.schema';
import { movePreset, savePreset } from '@/services/presets/preset.service';

interface PresetListState {
  presets: Preset[];
  failedMoveCount: number;
  applyMove: (move: PresetMove) => void;
  toggleHidden: (preset: Preset) => void;
}

export function usePresetList(): PresetListState {
  const { t } = useTranslation();
  const services = useServices();
  const presets = usePresets();
  const getPresetName = usePresetName();
  const tryWrite = useTryWrite();
  const [failedMoveCount, setFailedMoveCount] = useState(0);

  function applyMove(move: PresetMove): void {
    const preset = presets[move.fromIndex];
    if (preset === undefined || !tryWrite((store) => movePreset(store, move, Date.now()))) {
      setFailedMoveCount((count) => count + 1);
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      t('presets.moved', { name: getPresetName(preset), position: move.toIndex + 1, total: presets.length }),
    );
  }

  function toggleHidden(preset: Preset): void {
    tryWrite(() => savePreset(services, { ...preset, isHidden: !preset.isHidden }, Date.now()));
  }

  return { presets, failedMoveCount, applyMove, toggleHidden };
}
