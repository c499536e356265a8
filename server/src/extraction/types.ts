import type { Region } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** Row-major pixels of four 8-bit channels, not premultiplied. */
export interface RgbaImage extends Size {
  pixels: Uint8Array;
}

/** One row-major value per pixel, from 0 (background) to 255 (subject). */
export interface Mask extends Size {
  values: Uint8Array;
}

export interface Cutout {
  png: Uint8Array<ArrayBuffer>;
  box: Region;
}

/** A refusal is a value here, because an error loses its class and `code` when it leaves a worker thread. */
export type ExtractionResult = Cutout | { refusalCode: 'corrupt_png' | 'no_subject' };

export type ExtractSubject = (png: Uint8Array) => Promise<ExtractionResult>;

/** Returns the confidence that each pixel belongs to the subject, at the model's resolution. */
export type PredictSaliency = (image: RgbaImage) => Promise<Mask>;
