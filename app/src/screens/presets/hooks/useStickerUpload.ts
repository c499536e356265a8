import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/useServices';
import { type ImagePickerState, useImagePicker } from '@/hooks/useImagePicker';
import { useIsMounted } from '@/hooks/useIsMounted';
import type { PendingUpload } from '@/schemas/presetDraft.schema';
import { STICKER_ENCODING } from '@/services/images/pickedImage.service';
import { readExtractionConsent } from '@/services/presets/extraction.service';
import { writePendingUpload } from '@/services/presets/pendingUpload.service';
import type { ImageSourceKind } from '@/types/media.types';

export interface StickerUpload {
  picker: ImagePickerState;
  isPanelOpen: boolean;
  /** True from the opening of a picker until its image is stored. */
  isBusy: boolean;
  shouldExtract: boolean;
  setShouldExtract: (shouldExtract: boolean) => void;
  openPanel: () => void;
  closePanel: () => void;
  uploadImage: (source: ImageSourceKind) => void;
}

interface StickerUploadOptions extends Omit<PendingUpload, 'shouldExtract'> {
  /** The upload during which the system killed the app. */
  restoredUpload: PendingUpload | null;
  /** Takes ownership of the unreferenced image `fileName`. */
  onUpload: (fileName: string, shouldExtract: boolean) => void;
}

export function useStickerUpload({
  presetId,
  draft,
  restoredUpload,
  onUpload,
}: StickerUploadOptions): StickerUpload {
  const { store } = useServices();
  const navigation = useNavigation();
  const picker = useImagePicker(STICKER_ENCODING);
  const isMounted = useIsMounted();
  const [isPanelOpen, setIsPanelOpen] = useState(restoredUpload !== null);
  const [shouldExtract, setShouldExtract] = useState(restoredUpload?.shouldExtract ?? false);

  function finishUpload(fileName: string | null): void {
    // Android unmounts the editor when it destroys the activity behind the picker. The next mount resumes.
    if (!isMounted()) return;
    writePendingUpload(store, null);
    if (fileName === null) return;
    onUpload(fileName, shouldExtract);
    setIsPanelOpen(false);
  }

  function uploadImage(source: ImageSourceKind): void {
    writePendingUpload(store, { presetId, draft, shouldExtract });
    void picker.pickImage(source).then(finishUpload);
  }

  function openPanel(): void {
    // Off after a refusal, so that an upload does not ask for consent again.
    setShouldExtract(readExtractionConsent(store) ?? true);
    setIsPanelOpen(true);
  }

  const resumeUpload = useEffectEvent(() => picker.collectPendingImage().then(finishUpload));
  useEffect(() => {
    if (restoredUpload !== null) void resumeUpload();
  }, [restoredUpload]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => writePendingUpload(store, null)),
    [navigation, store],
  );

  return {
    picker,
    isPanelOpen,
    isBusy: picker.activeSource !== null,
    shouldExtract,
    setShouldExtract,
    openPanel,
    closePanel: () => setIsPanelOpen(false),
    uploadImage,
  };
}
