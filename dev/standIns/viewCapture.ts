import { domToCanvas } from 'modern-screenshot';
import type { View } from 'react-native';

import type { ViewCaptureOptions } from '@/types/media.types';

import { trackTemporaryFile } from '../disk/temporaryFiles';

export async function captureView(view: View, options: ViewCaptureOptions): Promise<string> {
  const { format, widthPx, heightPx, quality } = options;
  // In react-native-web, a View's ref is its DOM element.
  const element = view as unknown as HTMLElement;
  // The layout size, which unlike the bounding box ignores transforms, as a native capture does.
  const { width, height } = getComputedStyle(element);
  const rendering = await domToCanvas(element, {
    width: parseFloat(width),
    height: parseFloat(height),
    scale: widthPx / parseFloat(width),
    style: { transform: 'none' },
    font: false,
  });

  // The rendering's size is rounded, so it is drawn again at the exact size.
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  canvas.getContext('2d')?.drawImage(rendering, 0, 0, widthPx, heightPx);
  const blob = await canvas.convertToBlob({ type: format === 'png' ? 'image/png' : 'image/jpeg', quality });
  return trackTemporaryFile(URL.createObjectURL(blob));
}
