import { randomUUID } from 'expo-crypto';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Linking } from 'react-native';

import type { Device } from '@/types/device.types';

import { DateTimePicker } from './dateTimePicker.device';
import { pickDocument } from './documentPicker.device';
import { files } from './fileSystem.device';
import { encodeImage } from './imageEncoder.device';
import { imagePicker } from './imagePicker.device';
import { saveToPhotos } from './mediaLibrary.device';
import { isOnline } from './network.device';
import { shareFile } from './sharing.device';
import { storage } from './storage.device';
import { createHttpSubjectExtractor } from './subjectExtractor.device';
import { readSystemSettings } from './systemSettings.device';
import { setRootBackgroundColor } from './systemUi.device';
import { captureView } from './viewCapture.device';

/** An undefined or empty `extractionServerUrl` disables subject extraction. */
export function createPhoneDevice(extractionServerUrl: string | undefined): Device {
  return {
    storage,
    files,
    imagePicker,
    subjectExtractor: extractionServerUrl ? createHttpSubjectExtractor(extractionServerUrl) : null,
    DateTimePicker,
    createId: randomUUID,
    readSystemSettings,
    encodeImage,
    captureView,
    shareFile,
    saveToPhotos,
    pickDocument,
    isOnline,
    openSystemSettings: () => Linking.openSettings(),
    setRootBackgroundColor,
    hideSplashScreen,
  };
}
