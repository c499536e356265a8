import { pickDocument } from '@cupfolio/app/device/documentPicker.device';
import { imagePicker } from '@cupfolio/app/device/imagePicker.device';

import type { Device } from '@/types/device.types';
import type { ImagePicker } from '@/types/media.types';

import { readControls, updateControls } from '../controls';
import { trackTemporaryFile } from '../disk/temporaryFiles';
import { getPermissionStatus, requestPermission } from './permissions';

/** The real adapter, which opens the browser's file chooser, behind the simulated permissions. */
export const previewImagePicker: ImagePicker = {
  getPermissionStatus: async (source) => getPermissionStatus(source),
  pickImage: async (source) => {
    if (!requestPermission(source)) return { status: 'denied' };
    const result = await imagePicker.pickImage(source);
    if (result.status === 'picked') trackTemporaryFile(result.uri);
    return result;
  },
  getPendingImageUri: async () => {
    const { pendingImageUri } = readControls();
    updateControls({ pendingImageUri: null });
    return pendingImageUri;
  },
};

export async function pickPreviewDocument(): ReturnType<Device['pickDocument']> {
  const pickedDocument = await pickDocument();
  if (pickedDocument !== null) trackTemporaryFile(pickedDocument.uri);
  return pickedDocument;
}
