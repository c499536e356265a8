import type { ReactNode } from 'react';

import { getPresetStickerSource, type PresetStickerFields } from '@/lib/presets/presetSticker';

import { LocalImage } from './LocalImage';

interface PresetStickerProps {
  /** Undefined shows the generic cup. */
  preset: PresetStickerFields | undefined;
  size: number;
}

export function PresetSticker({ preset, size }: PresetStickerProps): ReactNode {
  return (
    <LocalImage
      source={getPresetStickerSource(preset)}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}
