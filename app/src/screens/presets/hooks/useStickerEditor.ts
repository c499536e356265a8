import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/useServices';
import { createDefaultSticker, createUploadedSticker, type StickerDraft } from '@/lib/presets/stickerDraft';
import type { Preset } from '@/schemas/preset.schema';
import { discardImages } from '@/services/images/image.service';

import { type Extraction, useExtraction } from './useExtraction';

export type StickerVariant = 'original' | 'extracted';

export interface StickerEditor {
  /** The unsaved changes to the preset's sticker fields. */
  changes: Partial<StickerDraft>;
  extraction: Extraction;
  /** Takes ownership of the unreferenced image `fileName`. */
  applyUpload: (fileName: string, shouldExtract: boolean) => void;
  selectVariant: (variant: StickerVariant) => void;
  resetSticker: () => void;
}

/** On unmount, deletes every image that was added here and that no saved preset references. */
export function useStickerEditor(preset: Preset): StickerEditor {
  const services = useServices();
  const [changes, setChanges] = useState<Partial<StickerDraft>>({});
  const addedNamesRef = useRef<string[]>([]);

  const extraction = useExtraction((fileName) => {
    addedNamesRef.current.push(fileName);
    setChanges((current) => ({ ...current, stickerState: 'extracted', stickerExtractedUri: fileName }));
  });

  useEffect(() => {
    const addedNames = addedNamesRef.current;
    return () => discardImages(services, addedNames);
  }, [services]);

  function applyUpload(fileName: string, shouldExtract: boolean): void {
    addedNamesRef.current.push(fileName);
    setChanges(createUploadedSticker(fileName, services.createId()));
    if (shouldExtract) extraction.startExtraction(fileName);
    else extraction.cancelExtraction();
  }

  function selectVariant(stickerState: StickerVariant): void {
    setChanges((current) => ({ ...current, stickerState }));
  }

  function resetSticker(): void {
    extraction.cancelExtraction();
    setChanges(createDefaultSticker(preset.builtIn));
  }

  return { changes, extraction, applyUpload, selectVariant, resetSticker };
}
