import Move from 'lucide-react-native/icons/move';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/Button';
import { DenseText } from '@/components/Text';
import { changePlacement } from '@/lib/decorator/stickerPlacement';

import { MOVE_ADJUSTMENTS, TRANSFORM_ADJUSTMENTS } from '../adjustments';
import type { Decorator } from '../hooks/useDecorator';

/** Undo, and a button for everything that a gesture does to the selected sticker. */
export function StickerToolbar({ decorator }: { decorator: Decorator }): ReactNode {
  const { t } = useTranslation();
  const [isMoveMode, setIsMoveMode] = useState(false);
  const { stickers, selectedSticker, canUndo, dispatch } = decorator;

  return (
    <View className="min-h-14 flex-row items-center justify-between gap-2 px-4 pb-3">
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={!canUndo}
        onPress={() => dispatch({ type: 'undo' })}
      />
      {selectedSticker === null ? (
        <DenseText size="sm" tone="muted" className="mr-13 flex-1 text-center">
          {stickers.length === 0 ? t('decorator.hint.empty') : t('decorator.hint.unselected')}
        </DenseText>
      ) : (
        <>
          <View className="flex-row rounded-full bg-surface px-1">
            {(isMoveMode ? MOVE_ADJUSTMENTS : TRANSFORM_ADJUSTMENTS).map(({ name, icon, change }) => (
              <IconButton
                key={name}
                variant="ghost"
                icon={icon}
                label={t(`decorator.adjustments.${name}`)}
                onPress={() =>
                  dispatch({ type: 'update', sticker: changePlacement(selectedSticker, change) })
                }
              />
            ))}
          </View>
          <IconButton
            variant={isMoveMode ? 'primary' : 'tertiary'}
            icon={Move}
            label={isMoveMode ? t('decorator.showTransformControls') : t('decorator.showMoveControls')}
            onPress={() => setIsMoveMode(!isMoveMode)}
          />
        </>
      )}
    </View>
  );
}
