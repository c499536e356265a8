import { CommonActions, useNavigation } from '@react-navigation/native';
import { type Dispatch, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useShowToast } from '@/hooks/useShowToast';
import {
  createDecoration,
  type DecorationAction,
  type PlacedSticker,
  reduceDecoration,
  toPlacement,
} from '@/lib/decorator/decoration';
import { createPlacement } from '@/lib/decorator/stickerPlacement';
import { createUndecoratedPhoto } from '@/lib/records/recordPhoto';
import type { RecordPhoto, StickerPlacement } from '@/schemas/record.schema';
import type { Size } from '@/types/geometry.types';
import type { StackParamList } from '@/types/navigation.types';

import type { FlattenResult } from '../components/PhotoFlattener';
import type { Sticker, StickerCatalog } from './useStickerCatalog';

/** Bounds the memory of flattening, which decodes every sticker at its full size. */
const MAX_STICKER_COUNT = 40;

export interface Decorator {
  /** Ordered back to front. */
  stickers: readonly PlacedSticker[];
  selectedSticker: PlacedSticker | null;
  /** The number of stored placements whose sticker has been replaced or deleted. */
  droppedCount: number;
  canUndo: boolean;
  /** The placements that Done is flattening, or null while the user is editing. */
  flattenedPlacements: StickerPlacement[] | null;
  dispatch: Dispatch<DecorationAction>;
  addSticker: (sticker: Sticker) => void;
  finishEditing: () => void;
  finishFlattening: (result: FlattenResult) => void;
}

export function useDecorator(
  { photoUri, decoratedPhotoUri, stickerPlacements = [], formRouteKey }: StackParamList['Decorator'],
  photoSize: Size | undefined,
  catalog: StickerCatalog,
): Decorator {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();

  const availablePlacements = stickerPlacements.filter(({ stickerId }) => catalog.findSticker(stickerId));
  const droppedCount = stickerPlacements.length - availablePlacements.length;
  const [decoration, dispatch] = useReducer(reduceDecoration, availablePlacements, createDecoration);
  const [flattenedPlacements, setFlattenedPlacements] = useState<StickerPlacement[] | null>(null);
  const { stickers, selectedKey, undoStack } = decoration;
  const isDirty = undoStack.length > 0;
  const closeScreen = useDiscardGuard(isDirty);

  function addSticker({ id, name }: Sticker): void {
    if (photoSize === undefined) return;
    if (stickers.length >= MAX_STICKER_COUNT) {
      showToast({ message: t('decorator.limitReached') });
      return;
    }
    dispatch({ type: 'add', placement: createPlacement(id, stickers, photoSize) });
    AccessibilityInfo.announceForAccessibility(t('decorator.stickerAdded', { name }));
  }

  function returnPhoto(decoratorResult: RecordPhoto): void {
    navigation.dispatch({ ...CommonActions.setParams({ decoratorResult }), source: formRouteKey });
    closeScreen();
  }

  function finishEditing(): void {
    const isFlattenedAlready = decoratedPhotoUri !== null && !isDirty && droppedCount === 0;
    if (stickers.length === 0) returnPhoto(createUndecoratedPhoto(photoUri));
    else if (isFlattenedAlready) closeScreen();
    else setFlattenedPlacements(stickers.map(toPlacement));
  }

  function finishFlattening(result: FlattenResult): void {
    if (result.ok) {
      returnPhoto(result.value);
      return;
    }
    setFlattenedPlacements(null);
    showToast({ message: t(`decorator.${result.error}`), isError: true });
  }

  return {
    stickers,
    selectedSticker: stickers.find(({ key }) => key === selectedKey) ?? null,
    droppedCount,
    canUndo: isDirty,
    flattenedPlacements,
    dispatch,
    addSticker,
    finishEditing,
    finishFlattening,
  };
}
