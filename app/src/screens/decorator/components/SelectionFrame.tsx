import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import type { PlacedSticker } from '@/lib/decorator/decoration';
import { type CanvasLayout, getSelectionLayout, TOUCH_RADIUS } from '@/lib/decorator/stickerCanvas';

import type { LiveSticker } from '../hooks/useStickerGestures';

const OUTLINE_STYLE = { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } as const;
const CONTROL_STYLE = { position: 'absolute', left: -TOUCH_RADIUS, top: -TOUCH_RADIUS, zIndex: 1 } as const;

interface SelectionFrameProps {
  sticker: PlacedSticker;
  liveSticker: LiveSticker;
  canvas: CanvasLayout;
  onRemove: () => void;
}

/** The selected sticker's outline, remove button and handle. The canvas's gesture operates the handle. */
export function SelectionFrame({ sticker, liveSticker, canvas, onRemove }: SelectionFrameProps): ReactNode {
  const { t } = useTranslation();
  const layout = useDerivedValue(() => {
    const placement = liveSticker.get() ?? sticker;
    return { ...getSelectionLayout(placement, canvas), rotate: `${placement.rotation}rad` };
  });

  const outlineStyle = useAnimatedStyle(() => {
    const { center, frameEdge, rotate } = layout.get();
    return {
      width: frameEdge,
      height: frameEdge,
      transform: [
        { translateX: center.x - frameEdge / 2 },
        { translateY: center.y - frameEdge / 2 },
        { rotate },
      ],
    };
  });
  const handleStyle = useAnimatedStyle(() => {
    const { handle, rotate } = layout.get();
    return { transform: [{ translateX: handle.x }, { translateY: handle.y }, { rotate }] };
  });
  const removeButtonStyle = useAnimatedStyle(() => {
    const { removeButton } = layout.get();
    return { transform: [{ translateX: removeButton.x }, { translateY: removeButton.y }] };
  });

  return (
    <>
      <Animated.View style={[OUTLINE_STYLE, outlineStyle]}>
        <View className="flex-1 rounded-xl border border-black/40">
          <View className="flex-1 rounded-[11px] border-2 border-white" />
        </View>
      </Animated.View>
      <Animated.View testID="sticker-handle" style={[CONTROL_STYLE, { pointerEvents: 'none' }, handleStyle]}>
        <View className="m-1.5 size-8 items-center justify-center rounded-full border-2 border-white bg-accent">
          <Icon icon={MoveDiagonal2} color="accent-foreground" size={16} strokeWidth={2.5} />
        </View>
      </Animated.View>
      <Animated.View style={[CONTROL_STYLE, removeButtonStyle]}>
        <Pressable
          role="button"
          aria-label={t('decorator.removeSticker')}
          onPress={onRemove}
          className="p-1.5 active:opacity-60"
        >
          <View className="size-8 items-center justify-center rounded-full border-2 border-white bg-danger">
            <Icon icon={X} color="danger-foreground" size={16} strokeWidth={2.5} />
          </View>
        </Pressable>
      </Animated.View>
    </>
  );
}
