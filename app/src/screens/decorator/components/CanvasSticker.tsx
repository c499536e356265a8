import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { LocalImage } from '@/components/LocalImage';
import type { DecorationAction, PlacedSticker } from '@/lib/decorator/decoration';
import { changePlacement, getStickerSquare } from '@/lib/decorator/stickerPlacement';
import type { Size } from '@/types/geometry.types';

import { MOVE_ADJUSTMENTS, TRANSFORM_ADJUSTMENTS } from '../adjustments';
import type { Sticker } from '../hooks/useStickerCatalog';
import type { LiveSticker } from '../hooks/useStickerGestures';

const ADJUSTMENTS = [...MOVE_ADJUSTMENTS, ...TRANSFORM_ADJUSTMENTS];

/** The layout size is fixed and a transform scales it, so a gesture causes neither layout nor decoding. */
const LAYOUT_EDGE = 192;
const LAYOUT_STYLE = {
  position: 'absolute',
  left: -LAYOUT_EDGE / 2,
  top: -LAYOUT_EDGE / 2,
  width: LAYOUT_EDGE,
  height: LAYOUT_EDGE,
} as const;

interface CanvasStickerProps extends Pick<Sticker, 'name' | 'source'> {
  sticker: PlacedSticker;
  liveSticker: LiveSticker;
  /** In points. */
  photoSize: Size;
  zIndex: number;
  isSelected: boolean;
  dispatch: Dispatch<DecorationAction>;
}

export function CanvasSticker({
  name,
  source,
  sticker,
  liveSticker,
  photoSize,
  zIndex,
  isSelected,
  dispatch,
}: CanvasStickerProps): ReactNode {
  const { t } = useTranslation();

  const transformStyle = useAnimatedStyle(() => {
    const live = liveSticker.get();
    const placement = live?.key === sticker.key ? live : sticker;
    const { center, edge } = getStickerSquare(placement, { ...photoSize, x: 0, y: 0 });
    return {
      transform: [
        { translateX: center.x },
        { translateY: center.y },
        { rotate: `${placement.rotation}rad` },
        { scale: edge / LAYOUT_EDGE },
      ],
    };
  });

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const change = ADJUSTMENTS.find((adjustment) => adjustment.name === actionName)?.change ?? {};
    if (actionName === 'remove') dispatch({ type: 'remove', key: sticker.key });
    else dispatch({ type: 'update', sticker: changePlacement(sticker, change) });
  }

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={t('decorator.placedSticker', {
        name,
        x: Math.round(sticker.x * 100),
        y: Math.round(sticker.y * 100),
        size: Math.round(sticker.scale * 100),
        degrees: (Math.round((sticker.rotation * 180) / Math.PI) + 360) % 360,
      })}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      accessibilityActions={[
        { name: 'activate', label: t('decorator.selectSticker') },
        ...ADJUSTMENTS.map((adjustment) => ({
          name: adjustment.name,
          label: t(`decorator.adjustments.${adjustment.name}`),
        })),
        { name: 'remove', label: t('decorator.removeSticker') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={[LAYOUT_STYLE, { zIndex }, transformStyle]}
    >
      <View className="pointer-events-none flex-1">
        <LocalImage source={source} contentFit="contain" style={{ flex: 1 }} />
      </View>
    </Animated.View>
  );
}
