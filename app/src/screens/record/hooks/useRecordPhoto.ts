import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useServices } from '@/contexts/useServices';
import { type ImagePickerState, useImagePicker } from '@/hooks/useImagePicker';
import { createUndecoratedPhoto } from '@/lib/records/recordPhoto';
import type { RecordDraft } from '@/schemas/draft.schema';
import type { RecordPhoto } from '@/schemas/record.schema';
import { PHOTO_ENCODING } from '@/services/images/pickedImage.service';
import { refreshStoredDraft, storeDraft, storeDraftPhoto } from '@/services/records/draft.service';
import type { ImageSourceKind } from '@/types/media.types';
import type { StackParamList } from '@/types/navigation.types';

export interface PhotoEditor {
  picker: ImagePickerState;
  pickPhoto: (source: ImageSourceKind) => void;
  removePhoto: () => void;
  openDecorator: () => void;
}

/** The form's photo actions. From the first of them on, the draft is stored, so it survives a kill. */
export function useRecordPhoto(draft: RecordDraft, onChange: (photo: RecordPhoto) => void): PhotoEditor {
  const services = useServices();
  const navigation = useNavigation();
  const { key: formRouteKey, params } = useRoute<RouteProp<StackParamList, 'Record'>>();
  const picker = useImagePicker(PHOTO_ENCODING);
  // The user can go on typing while a picked photo is encoded.
  const latestDraftRef = useRef(draft);

  useEffect(() => {
    latestDraftRef.current = draft;
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') refreshStoredDraft(services.store, latestDraftRef.current);
    });
    return () => subscription.remove();
  }, [services]);

  function changePhoto(photo: RecordPhoto): void {
    storeDraftPhoto(services, latestDraftRef.current, photo);
    onChange(photo);
  }

  function applyPickedImage(fileName: string | null): void {
    if (fileName !== null) changePhoto(createUndecoratedPhoto(fileName));
  }

  const collectPendingPhoto = useEffectEvent(() => picker.collectPendingImage().then(applyPickedImage));
  useEffect(() => {
    if (params.mode === 'restore') void collectPendingPhoto();
  }, [params.mode]);

  const applyDecoratorResult = useEffectEvent(changePhoto);
  useEffect(() => {
    if (params.decoratorResult !== undefined) applyDecoratorResult(params.decoratorResult);
  }, [params.decoratorResult]);

  function pickPhoto(source: ImageSourceKind): void {
    storeDraft(services.store, draft);
    void picker.pickImage(source).then(applyPickedImage);
  }

  function openDecorator(): void {
    const { photoUri, decoratedPhotoUri, stickerPlacements } = draft;
    if (photoUri === null) return;
    Keyboard.dismiss();
    navigation.navigate('Decorator', { photoUri, decoratedPhotoUri, stickerPlacements, formRouteKey });
  }

  return { picker, pickPhoto, removePhoto: () => changePhoto(createUndecoratedPhoto(null)), openDecorator };
}
