import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { PresetSticker } from '@/components/PresetSticker';
import { usePresetName, usePresets } from '@/hooks/usePresets';
import type { Preset } from '@/schemas/preset.schema';

interface PresetChipsProps {
  selectedPresetId: string | null;
  onSelect: (preset: Preset) => void;
}

export function PresetChips({ selectedPresetId, onSelect }: PresetChipsProps): ReactNode {
  const getPresetName = usePresetName();
  const visiblePresets = usePresets().filter(({ isHidden }) => !isHidden);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {visiblePresets.map((preset) => (
        <ChoiceChip
          key={preset.id}
          label={getPresetName(preset)}
          leading={<PresetSticker preset={preset} size={30} />}
          isSelected={preset.id === selectedPresetId}
          onPress={() => onSelect(preset)}
        />
      ))}
    </ScrollView>
  );
}
