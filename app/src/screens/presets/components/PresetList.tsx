import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItemInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Text } from '@/components/Text';
import { usePresetName } from '@/hooks/usePresets';
import type { Preset } from '@/schemas/preset.schema';

import { usePresetList } from '../hooks/usePresetList';
import { DragHandle } from './DragHandle';
import { MoveButtons } from './MoveButtons';
import { PresetRow } from './PresetRow';
import { VisibilityButton } from './VisibilityButton';

export function PresetList({ hasMoveButtons }: { hasMoveButtons: boolean }): ReactNode {
  const { t } = useTranslation();
  const getPresetName = usePresetName();
  const { presets, failedMoveCount, applyMove, toggleHidden } = usePresetList();
  // Vertical only, which leaves the system's back swipe alone.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));

  function renderPreset({ item: preset, index }: ListRenderItemInfo<Preset>): ReactElement {
    const name = getPresetName(preset);
    return (
      <PresetRow preset={preset} name={name}>
        {hasMoveButtons ? (
          <MoveButtons name={name} index={index} presetCount={presets.length} onMove={applyMove} />
        ) : (
          <>
            <VisibilityButton name={name} isHidden={preset.isHidden} onPress={() => toggleHidden(preset)} />
            <DragHandle />
          </>
        )}
      </PresetRow>
    );
  }

  return (
    <ReorderableList
      // A dropped row stays where it was dropped, so a move that could not be stored remounts the list.
      key={failedMoveCount}
      data={presets}
      keyExtractor={({ id }) => id}
      renderItem={renderPreset}
      onReorder={({ from, to }) => applyMove({ fromIndex: from, toIndex: to })}
      panGesture={panGesture}
      contentContainerStyle={{ paddingHorizontal: 16 }}
      ListHeaderComponent={
        <Text variant="detail" tone="muted" className="px-1 py-3">
          {t('presets.description')}
        </Text>
      }
    />
  );
}
