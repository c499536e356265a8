import { useTranslation } from 'react-i18next';

import { DECORATION_STICKER_ASSETS, GENERIC_CUP_ASSET } from '@/assets/stickers';
import { usePresetName, usePresets } from '@/hooks/usePresets';
import {
  GENERIC_CUP_STICKER_ID,
  getDecorationStickerId,
  getPresetStickerId,
} from '@/lib/decorator/stickerId';
import { indexById } from '@/lib/grouping';
import { getPresetStickerSource } from '@/lib/presets/presetSticker';

export interface Sticker {
  id: string;
  name: string;
  /** A bundled asset, or the name of a file in the document directory. */
  source: number | string;
}

export interface StickerCatalog {
  decorations: Sticker[];
  drinks: Sticker[];
  findSticker: (stickerId: string) => Sticker | undefined;
}

const DECORATION_IDS = Object.keys(DECORATION_STICKER_ASSETS) as (keyof typeof DECORATION_STICKER_ASSETS)[];

export function useStickerCatalog(): StickerCatalog {
  const { t } = useTranslation();
  const getPresetName = usePresetName();

  const decorations = DECORATION_IDS.map((decorationId) => ({
    id: getDecorationStickerId(decorationId),
    name: t(`decorator.stickers.${decorationId}`),
    source: DECORATION_STICKER_ASSETS[decorationId],
  }));
  const presetStickers = usePresets().map((preset) => ({
    id: getPresetStickerId(preset),
    name: getPresetName(preset),
    source: getPresetStickerSource(preset),
  }));
  // The generic cup is listed once, however many presets have no sticker of their own.
  const drinks = [
    ...presetStickers.filter(({ id }) => id !== GENERIC_CUP_STICKER_ID),
    { id: GENERIC_CUP_STICKER_ID, name: t('decorator.stickers.cup'), source: GENERIC_CUP_ASSET },
  ];
  const stickersById = indexById([...decorations, ...drinks]);

  return { decorations, drinks, findSticker: (stickerId) => stickersById.get(stickerId) };
}
