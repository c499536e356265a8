import sharp, { type Sharp } from 'sharp';

export const TRANSPARENT = '#00000000';

export function createCanvas(size: number, channels: 3 | 4, background: string): Sharp {
  return sharp({ create: { width: size, height: size, channels, background } });
}
