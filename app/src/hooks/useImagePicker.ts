import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useServices } from '@/contexts/useServices';
import { discardImages } from '@/services/images/image.service';
import {
  type PickedImageFailure,
  storePendingImage,
  storePickedImage,
} from '@/services/images/pickedImage.service';
import type { ImageEncodeOptions, ImageSourceKind } from '@/types/media.types';
import type { Result } from '@/types/result.types';

import { useImagePermissions } from './useImagePermissions';
import { useIsMounted } from './useIsMounted';
import { useShowToast } from './useShowToast';

export interface ImagePickerState {
  deniedSources: ImageSourceKind[];
  /** The source whose picker is open or whose image is being stored. */
  activeSource: ImageSourceKind | null;
}

interface ImagePickerControls extends ImagePickerState {
  /**
   * Resolves to the name of a new unreferenced image, which the caller saves an owner for or discards.
   * Resolves to null on cancel, after a failure that the user has been told of, and after unmount.
   */
  pickImage: (source: ImageSourceKind) => Promise<string | null>;
  /** Like `pickImage`, for a photo that was taken while the system had killed the app. */
  collectPendingImage: () => Promise<string | null>;
}

export function useImagePicker(encoding: ImageEncodeOptions): ImagePickerControls {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useShowToast();
  const { deniedSources, reportRefusal } = useImagePermissions();
  const [activeSource, setActiveSource] = useState<ImageSourceKind | null>(null);
  const isMounted = useIsMounted();

  function showFailure(failure: PickedImageFailure | 'camera'): null {
    showToast({ message: t(`photo.failure.${failure}`), isError: true });
    return null;
  }

  function unwrapStoredImage(stored: Result<string, PickedImageFailure>): string | null {
    if (!stored.ok) return showFailure(stored.error);
    if (isMounted()) return stored.value;
    discardImages(services, [stored.value]);
    return null;
  }

  async function pickAndStoreImage(source: ImageSourceKind): Promise<string | null> {
    const picked = await services.imagePicker.pickImage(source).catch(() => null);
    if (picked === null) return showFailure(source === 'camera' ? 'camera' : 'unreadable');
    if (picked.status === 'denied') reportRefusal(source);
    if (picked.status !== 'picked') return null;
    return unwrapStoredImage(await storePickedImage(services, picked.uri, encoding));
  }

  function pickImage(source: ImageSourceKind): Promise<string | null> {
    Keyboard.dismiss();
    setActiveSource(source);
    return pickAndStoreImage(source).finally(() => setActiveSource(null));
  }

  async function collectPendingImage(): Promise<string | null> {
    setActiveSource('camera');
    const stored = await storePendingImage(services, encoding);
    setActiveSource(null);
    return stored && unwrapStoredImage(stored);
  }

  return { deniedSources, activeSource, pickImage, collectPendingImage };
}
