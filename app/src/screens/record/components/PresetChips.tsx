import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, type ViewProps } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { PresetSticker } from '@/components/PresetSticker';
import { usePresetName, useVisiblePresets } from '@/hooks/usePresets';
import type { Preset } from '@/schemas/preset.schema';

/** Fills the widest row. The chips past its edge mount after the form's first frame. */
const INITIAL_CHIP_COUNT = 6;

/** A chip that ends within this width is visible on every phone without scrolling. */
const MIN_ROW_WIDTH = 320;

/** Keeps part of the previous chip visible after a scroll. */
const SCROLL_MARGIN = 48;

interface PresetChipProps extends Pick<ViewProps, 'onLayout'> {
  preset: Preset;
  name: string;
  isSelected: boolean;
  onSelect: (preset: Preset) => void;
}

function PresetChip({ preset, name, isSelected, onSelect, onLayout }: PresetChipProps): ReactNode {
  return (
    <ChoiceChip
      label={name}
      leading={<PresetSticker preset={preset} size={30} />}
      isSelected={isSelected}
      onPress={() => onSelect(preset)}
      onLayout={onLayout}
    />
  );
}

interface PresetChipsProps {
  selectedPresetId: string | null;
  onSelect: (preset: Preset) => void;
}

export function PresetChips({ selectedPresetId, onSelect }: PresetChipsProps): ReactNode {
  const getPresetName = usePresetName();
  const visiblePresets = useVisiblePresets();
  const chipCount = useDeferredValue(Infinity, INITIAL_CHIP_COUNT);
  const [initialPresetId] = useState(selectedPresetId);
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.x + layout.width <= MIN_ROW_WIDTH) return;
    scrollViewRef.current?.scrollTo({ x: layout.x - SCROLL_MARGIN, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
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
          onLayout={preset.id === initialPresetId ? scrollToChip : undefined}
        />
      ))}
    </ScrollView>
  );
}
