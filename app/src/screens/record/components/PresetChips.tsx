import { type ReactNode, useDeferredValue } from 'react';
import { ScrollView } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { PresetSticker } from '@/components/PresetSticker';
import { usePresetName, usePresets } from '@/hooks/usePresets';
import type { Preset } from '@/schemas/preset.schema';

/** Fills the widest row. The chips past its edge mount after the form's first frame. */
const INITIAL_CHIP_COUNT = 6;

interface PresetChipProps {
  preset: Preset;
  name: string;
  isSelected: boolean;
  onSelect: (preset: Preset) => void;
}

function PresetChip({ preset, name, isSelected, onSelect }: PresetChipProps): ReactNode {
  return (
    <ChoiceChip
      label={name}
      leading={<PresetSticker preset={preset} size={30} />}
      isSelected={isSelected}
      onPress={() => onSelect(preset)}
    />
  );
}

interface PresetChipsProps {
  selectedPresetId: string | null;
  onSelect: (preset: Preset) => void;
}

export function PresetChips({ selectedPresetId, onSelect }: PresetChipsProps): ReactNode {
  const getPresetName = usePresetName();
  const visiblePresets = usePresets().filter(({ isHidden }) => !isHidden);
  const chipCount = useDeferredValue(Infinity, INITIAL_CHIP_COUNT);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {visiblePresets.slice(0, chipCount).map((preset) => (
        <PresetChip
          key={preset.id}
          preset={preset}
          name={getPresetName(preset)}
          isSelected={preset.id === selectedPresetId}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}
