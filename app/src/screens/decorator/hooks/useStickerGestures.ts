import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlacedSticker } from '@/lib/decorator/decoration';
import type { CanvasLayout } from '@/lib/decorator/stickerCanvas';
import { beginGesture, type StickerGesture, updateGesture } from '@/lib/decorator/stickerGesture';

import type { Decorator } from './useDecorator';

/** The selected sticker as the UI thread shows it, which during a gesture is ahead of React's state. */
export type LiveSticker = DerivedValue<PlacedSticker | null>;

/**
 * One recognizer on the whole canvas tracks every finger, so a second finger counts wherever it lands.
 * Separate pinch and rotation recognizers would each skip the movement that activates them, and the sticker
 * would slip. React is reached only when a gesture begins and when it ends, which makes it one undo step.
 */
export function useStickerGestures(
  { stickers, selectedSticker, dispatch }: Decorator,
  canvas: CanvasLayout,
): { gesture: PanGesture; liveSticker: LiveSticker } {
  const selection = useSharedValue(selectedSticker);
  const activeGesture = useSharedValue<StickerGesture | null>(null);
  const liveSticker = useDerivedValue(() => activeGesture.get()?.sticker ?? selection.get());

  useEffect(() => selection.set(selectedSticker), [selection, selectedSticker]);

  const gesture = Gesture.Pan()
    .minDistance(1)
    .onTouchesDown(({ changedTouches, allTouches }) => {
      'worklet';
      const [touch] = changedTouches;
      const current =
        activeGesture.get() ?? (touch && beginGesture(touch, stickers, selection.get(), canvas));
      if (!current) return;
      activeGesture.set({ ...current, touches: allTouches });
      scheduleOnRN(dispatch, { type: 'select', key: current.sticker.key });
    })
    .onTouchesMove(({ allTouches }) => {
      'worklet';
      const current = activeGesture.get();
      if (current !== null) activeGesture.set(updateGesture(current, allTouches, canvas.photoRect));
    })
    .onFinalize(() => {
      'worklet';
      const current = activeGesture.get();
      if (current === null) return;
      const sticker = current.keepsSelection ? current.sticker : null;
      selection.set(sticker);
      activeGesture.set(null);
      scheduleOnRN(dispatch, sticker === null ? { type: 'select', key: null } : { type: 'update', sticker });
    });

  return { gesture, liveSticker };
}
