/** The PNG signature, then the length and type of the IHDR chunk. Its width and height follow. */
const HEADER = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52];
/** The type and checksum of the IEND chunk. */
const TRAILER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function hasBytesAt(bytes: Uint8Array, offset: number, expectedBytes: readonly number[]): boolean {
  return expectedBytes.every((byte, index) => bytes[offset + index] === byte);
}

/** True for a PNG that is not truncated and whose edges are at most `maxEdgePx`. Decodes no pixels. */
export function isCompletePng(bytes: Uint8Array, maxEdgePx: number): boolean {
  if (!hasBytesAt(bytes, 0, HEADER) || !hasBytesAt(bytes, bytes.length - TRAILER.length, TRAILER))
    return false;
  const view = new DataView(bytes.buffer, bytes.byteOffset + HEADER.length);
  return [view.getUint32(0), view.getUint32(4)].every((edgePx) => edgePx > 0 && edgePx <= maxEdgePx);
}
