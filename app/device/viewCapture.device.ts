import { Paths } from 'expo-file-system';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCaptureOptions } from '@/types/media.types';

import { captureDirectory } from './fileSystem.device';

export async function captureView(
  view: View,
  { format, widthPx, heightPx, quality }: ViewCaptureOptions,
): Promise<string> {
  // On iOS `captureRef` takes points and resolves to a path. On Android it takes pixels and resolves to a URI.
  const isIos = Platform.OS === 'ios';
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
  const location = await captureRef(view, {
    format,
    quality,
    width: widthPx / pixelsPerUnit,
    height: heightPx / pixelsPerUnit,
  });
  const uri = isIos ? `file://${location}` : location;

  // The library writes outside the cache directory, where `clearTemporaryFiles` would not find the file.
  const fileName = Paths.basename(uri);
  try {
    await captureDirectory.moveFrom(uri, fileName);
  } catch (error) {
    releaseCapture(location);
    throw error;
  }
  return captureDirectory.getUri(fileName);
}
