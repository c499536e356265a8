import { MAX_IMAGE_DIMENSION } from '../config/limits.config';
import { RefusalError } from '../refusal';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const IEND_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');

// Byte offsets in IHDR, which the PNG specification requires as the first chunk.
const IHDR_TYPE_OFFSET = 12;
const IHDR_WIDTH_OFFSET = 16;
const IHDR_HEIGHT_OFFSET = 20;
const IHDR_END_OFFSET = 33;

/**
 * Checks the signature, dimensions and end marker of `bytes` without a decoder, so that an invalid upload is
 * refused before the queue and no other image format reaches libvips.
 */
export function validatePng(bytes: Buffer): void {
  if (!bytes.subarray(0, SIGNATURE.length).equals(SIGNATURE)) throw new RefusalError('not_png');

  const firstChunkType = bytes.toString('latin1', IHDR_TYPE_OFFSET, IHDR_WIDTH_OFFSET);
  if (firstChunkType !== 'IHDR' || bytes.length < IHDR_END_OFFSET) throw new RefusalError('corrupt_png');

  const width = bytes.readUInt32BE(IHDR_WIDTH_OFFSET);
  const height = bytes.readUInt32BE(IHDR_HEIGHT_OFFSET);
  if (Math.max(width, height) > MAX_IMAGE_DIMENSION) throw new RefusalError('image_too_large');

  if (bytes.lastIndexOf(IEND_CHUNK) === -1) throw new RefusalError('corrupt_png');
}
