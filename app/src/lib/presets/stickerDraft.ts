import type { Preset } from '@/schemas/preset.schema';

/** The fields of a preset that its sticker slot edits. */
export type StickerDraft = Pick<
  Preset,
  'stickerState' | 'stickerOriginalUri' | 'stickerExtractedUri' | 'stickerRevision'
>;

/** Returns the sticker fields of a preset without an upload. */
export function createDefaultSticker(isBuiltIn: boolean): StickerDraft {
  return {
    stickerState: isBuiltIn ? 'builtin' : 'none',
    stickerOriginalUri: null,
    stickerExtractedUri: null,
    stickerRevision: undefined,
  };
}

export function createUploadedSticker(fileName: string, stickerRevision: string): StickerDraft {
  return {
    stickerState: 'original',
    stickerOriginalUri: fileName,
    stickerExtractedUri: null,
    stickerRevision,
  };
}
