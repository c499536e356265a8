import { DRINK_STICKER_ASSETS, GENERIC_CUP_ASSET } from '@/assets/stickers';
import type { Preset } from '@/schemas/preset.schema';

import { isBuiltInPresetId } from './builtInPresets';

export type PresetStickerFields = Pick<
  Preset,
  'id' | 'stickerState' | 'stickerOriginalUri' | 'stickerExtractedUri'
>;

/** Returns the file name of the preset's uploaded sticker, else its bundled asset. */
export function getPresetStickerSource(preset: PresetStickerFields | undefined): string | number {
  if (preset === undefined) return GENERIC_CUP_ASSET;
  if (preset.stickerState === 'extracted' && preset.stickerExtractedUri !== null)
    return preset.stickerExtractedUri;
  if (preset.stickerState === 'original' && preset.stickerOriginalUri !== null)
    return preset.stickerOriginalUri;
  return isBuiltInPresetId(preset.id) ? DRINK_STICKER_ASSETS[preset.id] : GENERIC_CUP_ASSET;
}
