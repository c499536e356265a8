import type { ImageFormat } from '@/types/media.types';

/** Returns the format whose file signature `base64` starts with, or null for any other data. */
export function detectImageFormat(base64: string): ImageFormat | null {
  if (base64.startsWith('/9j/')) return 'jpg';
  return base64.startsWith('iVBORw0KGg') ? 'png' : null;
}

/** The platforms' decoders skip invalid characters, which would silently damage an image. */
export function isValidBase64(text: string): boolean {
  return text.length % 4 === 0 && /^[A-Za-z0-9+/]*={0,2}$/.test(text);
}
