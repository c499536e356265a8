import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type DerivedValue, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlacedSticker } from '@/lib/decoration';
import {
  type CanvasLayout,
  findStickerAt,
  getHandleChange,
  getSelectionLayout,
  TOUCH_RADIUS,
} from '@/lib/stickerCanvas';
import { changePlacement, getDistance, type PlacementChange } from '@/lib/stickerPlacement';
import type { Point } from '@/types/geometry.types';

import type { Decorator } from './useDecorator';

/** The selected sticker as the UI thread shows it, which during a gesture is ahead of React's state. */
export type LiveSticker = DerivedValue<PlacedSticker | null>;

/** Lasts from the first finger down to the last finger up. */
interface Interaction {
  /** What a drag moves: the part that the first finger touched, or the sticker once it is pinched or rotated. */
  target: 'sticker' | 'handle' | 'background';
  startPoint: Point;
  startSticker: PlacedSticker;
  sticker: PlacedSticker;
}

/**
 * The gestures belong to the whole canvas, so a second finger counts wherever it lands. They run on the UI
 * thread and reach React only when an interaction begins and when it ends, which makes it one undo step.
 */
export function useStickerGestures(
  { stickers, selectedSticker, dispatch }: Decorator,
  canvas: CanvasLayout,
): { gesture: ComposedGesture; liveSticker: LiveSticker } {
  const selection = useSharedValue(selectedSticker);
  const interaction = useSharedValue<Interaction | null>(null);
  const liveSticker = useDerivedValue(() => interaction.get()?.sticker ?? selection.get());

  useEffect(() => selection.set(selectedSticker), [selection, selectedSticker]);

  function beginInteraction(startPoint: Point): void {
    'worklet';
    const selected = selection.get();
    const controls = selected && getSelectionLayout(selected, canvas);
    if (controls && getDistance(startPoint, controls.removeButton) <= TOUCH_RADIUS) return;

    const isOnHandle = controls !== null && getDistance(startPoint, controls.handle) <= TOUCH_RADIUS;
    const touchedSticker = isOnHandle ? selected : findStickerAt(startPoint, stickers, canvas);
    const sticker =
      touchedSticker === null || touchedSticker.key === selected?.key ? selected : touchedSticker;
    if (sticker === null) return;

    const touchedPart = isOnHandle ? 'handle' : 'sticker';
    const target = touchedSticker === null ? 'background' : touchedPart;
    interaction.set({ target, startPoint, startSticker: sticker, sticker });
    scheduleOnRN(dispatch, { type: 'select', key: sticker.key });
  }

  function applyChange(change: PlacementChange): void {
    'worklet';
    const current = interaction.get();
    if (current === null) return;
    interaction.set({ ...current, target: 'sticker', sticker: changePlacement(current.sticker, change) });
  }

  function applyDrag(point: Point, offset: Point): void {
    'worklet';
    const current = interaction.get();
    if (current?.target === 'sticker') {
      applyChange({ deltaX: offset.x / canvas.photoRect.width, deltaY: offset.y / canvas.photoRect.height });
    } else if (current?.target === 'handle') {
      const change = getHandleChange(current.startSticker, current.startPoint, point, canvas);
      interaction.set({ ...current, sticker: changePlacement(current.startSticker, change) });
    }
  }

  function endInteraction(): void {
    'worklet';
    const current = interaction.get();
    if (current === null) return;
    const sticker = current.target === 'background' ? null : current.sticker;
    selection.set(sticker);
    interaction.set(null);
    scheduleOnRN(dispatch, sticker === null ? { type: 'select', key: null } : { type: 'update', sticker });
  }

  const pan = Gesture.Pan()
    .minDistance(2)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      beginInteraction({ x, y });
    })
    .onStart(({ x, y, translationX, translationY, numberOfPointers }) => {
      'worklet';
      // The recognizer omits the distance that activated it, which would leave the sticker behind the finger.
      const start = interaction.get()?.startPoint;
      if (start === undefined || numberOfPointers > 1) return;
      applyDrag({ x, y }, { x: x - start.x - translationX, y: y - start.y - translationY });
    })
    .onChange(({ x, y, changeX, changeY }) => {
      'worklet';
      applyDrag({ x, y }, { x: changeX, y: changeY });
    })
    .onFinalize(endInteraction);
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    'worklet';
    // `scaleChange` is a ratio of finger distances, which is not finite when the fingers coincide.
    if (Number.isFinite(scaleChange)) applyChange({ scaleFactor: scaleChange });
  });
  const rotation = Gesture.Rotation().onChange(({ rotationChange }) => {
    'worklet';
    applyChange({ deltaRotation: rotationChange });
  });

  return { gesture: Gesture.Simultaneous(pan, pinch, rotation), liveSticker };
}
