import sharp from 'sharp';

export type Rgb = [red: number, green: number, blue: number];

export const RED: Rgb = [220, 30, 30];
export const GREEN: Rgb = [30, 200, 30];
export const BLUE: Rgb = [30, 30, 220];
export const GRAY: Rgb = [128, 128, 128];

/** The largest difference in one channel that still counts as the same color after JPEG compression. */
const COLOR_TOLERANCE = 40;

/** Draws `colors` as vertical stripes of equal width, from left to right. */
export function drawStripes(width: number, height: number, colors: Rgb[]): sharp.Sharp {
  const raw = { width: colors.length, height: 1, channels: 3 } as const;
  return sharp(Buffer.from(colors.flat()), { raw }).resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

export function createJpeg(width: number, height: number, colors: Rgb[] = [GRAY]): Promise<Buffer> {
  return drawStripes(width, height, colors).jpeg({ quality: 95 }).toBuffer();
}

export function createPng(width: number, height: number, colors: Rgb[] = [GRAY]): Promise<Buffer> {
  return drawStripes(width, height, colors).png().toBuffer();
}

/** Wraps a JPEG for `app.chooseFile`. */
export function toJpegFile(buffer: Buffer): { name: string; mimeType: string; buffer: Buffer } {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export function isSameColor(first: Rgb, second: Rgb): boolean {
  return first.every((value, channel) => Math.abs(value - (second[channel] ?? 0)) <= COLOR_TOLERANCE);
}

interface ColorRegion {
  pixelCount: number;
  /** The centroid, in pixels. */
  x: number;
  y: number;
}

interface DecodedImage {
  width: number;
  height: number;
  getPixel(x: number, y: number): Rgb;
  findColor(color: Rgb): ColorRegion;
}

/** Decodes the pixels as they are stored, without applying an EXIF orientation. */
export async function decodeImage(buffer: Buffer): Promise<DecodedImage> {
  const { data, info } = await sharp(buffer).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  function getPixel(x: number, y: number): Rgb {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
    return [data.readUInt8(offset), data.readUInt8(offset + 1), data.readUInt8(offset + 2)];
  }

  function findColor(color: Rgb): ColorRegion {
    const sums = { pixelCount: 0, x: 0, y: 0 };
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        if (!isSameColor(getPixel(x, y), color)) continue;
        sums.pixelCount++;
        sums.x += x;
        sums.y += y;
      }
    }
    return { pixelCount: sums.pixelCount, x: sums.x / sums.pixelCount, y: sums.y / sums.pixelCount };
  }

  return { width, height, getPixel, findColor };
}
