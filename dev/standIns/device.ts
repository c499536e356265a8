import { encodeImage } from '@cupfolio/app/device/imageEncoder.device';
import { setRootBackgroundColor } from '@cupfolio/app/device/systemUi.device';

import type { Device } from '@/types/device.types';

import { cycleAppState } from '../browser/appState';
import type { Disk } from '../disk/disk';
import { trackTemporaryFile } from '../disk/temporaryFiles';
import { countCall } from './callCounts';
import { DateTimePicker } from './DateTimePicker';
import { saveToPhotos, shareFile } from './downloads';
import { isPreviewOnline } from './network';
import { pickPreviewDocument, previewImagePicker } from './pickers';
import { createPreviewExtractor } from './subjectExtractor';
import { readPreviewSystemSettings } from './systemSettings';
import { captureView } from './viewCapture';

export function createPreviewDevice({ storage, files }: Disk): Device {
  return {
    storage,
    files,
    imagePicker: previewImagePicker,
    subjectExtractor: createPreviewExtractor(),
    DateTimePicker,
    createId: () => crypto.randomUUID(),
    readSystemSettings: readPreviewSystemSettings,
    encodeImage: async (sourceUri, options) => trackTemporaryFile(await encodeImage(sourceUri, options)),
    captureView,
    shareFile,
    saveToPhotos,
    pickDocument: pickPreviewDocument,
    isOnline: isPreviewOnline,
    openSystemSettings: async () => {
      countCall('openSystemSettings');
      cycleAppState();
    },
    setRootBackgroundColor,
    hideSplashScreen: () => document.documentElement.setAttribute('data-app-ready', ''),
  };
}
