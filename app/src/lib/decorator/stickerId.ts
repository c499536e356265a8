import type { Preset } from '@/schemas/preset.schema';

import { isBuiltInPresetId } from '../presets/builtInPresets';

export const GENERIC_CUP_STICKER_ID = 'drink/cup';

export function getDecorationStickerId(decorationId: string): string {
  return `decoration/${decorationId}`;
}

/** The id changes whenever the preset shows a different picture, and holds no file name, which a backup changes. */
export function getPresetStickerId({ id, stickerState, stickerRevision, updatedAt }: Preset): string {
  if (stickerState === 'original' || stickerState === 'extracted') {
    // `stickerRevision` is optional in a backup file.
    return `preset/${id}/${stickerRevision ?? updatedAt}/${stickerState}`;
  }
  return isBuiltInPresetId(id) ? `drink/${id}` : GENERIC_CUP_STICKER_ID;
}
