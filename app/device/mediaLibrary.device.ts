import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

const ANDROID_11_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  // From Android 11, `Asset.create` inserts through MediaStore, which requires no permission.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const { granted } = await requestPermissionsAsync(/* writeOnly */ true);
  return granted;
}

export async function saveToPhotos(uri: string): Promise<'saved' | 'denied'> {
  if (!(await requestWriteAccess())) return 'denied';
  await Asset.create(uri);
  return 'saved';
}
