import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ImagePicker, ImagePickResult, ImageSourceKind, PermissionStatus } from '@/types/media.types';

const SOURCES = {
  camera: {
    getPermission: getCameraPermissionsAsync,
    requestPermission: requestCameraPermissionsAsync,
    launchPicker: launchCameraAsync,
  },
  library: {
    getPermission: getMediaLibraryPermissionsAsync,
    requestPermission: requestMediaLibraryPermissionsAsync,
    launchPicker: launchImageLibraryAsync,
  },
};

/** Android's photo picker grants access to the picked image alone, so the app requests none to the library. */
function requiresPermission(source: ImageSourceKind): boolean {
  return source === 'camera' || Platform.OS !== 'android';
}

/** Before Android 10, `launchCameraAsync` also requests storage access and rejects when that is denied. */
function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

async function getPermissionStatus(source: ImageSourceKind): Promise<PermissionStatus> {
  if (!requiresPermission(source)) return 'granted';
  const { granted, canAskAgain } = await SOURCES[source].getPermission();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function pickImage(source: ImageSourceKind): Promise<ImagePickResult> {
  const { requestPermission, launchPicker } = SOURCES[source];
  if (requiresPermission(source) && !(await requestPermission()).granted) return { status: 'denied' };
  try {
    // `encodeImage` compresses the result, so the picker must not.
    const { assets } = await launchPicker({ mediaTypes: ['images'], quality: 1 });
    return assets?.[0] ? { status: 'picked', uri: assets[0].uri } : { status: 'canceled' };
  } catch (error) {
    if (isPermissionError(error)) return { status: 'denied' };
    throw error;
  }
}

async function getPendingImageUri(): Promise<string | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}

export const imagePicker: ImagePicker = { getPermissionStatus, pickImage, getPendingImageUri };
