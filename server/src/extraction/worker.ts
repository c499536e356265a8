import { workerData } from 'piscina';
import sharp from 'sharp';

import { RGBA_CHANNEL_COUNT } from './image';
import { loadModel } from './model';
import { extractSubject } from './pipeline';
import type { ExtractionResult, PredictSaliency } from './types';

// The libvips operation cache would retain pixels after the response.
sharp.cache(false);

let model: Promise<PredictSaliency> | undefined;

function getModel(): Promise<PredictSaliency> {
  model ??= loadModel(workerData.modelPath);
  return model;
}

export async function warmUpModel(): Promise<void> {
  const predictSaliency = await getModel();
  await predictSaliency({ pixels: new Uint8Array(RGBA_CHANNEL_COUNT), width: 1, height: 1 });
}

export async function runExtractionTask(png: Uint8Array): Promise<ExtractionResult> {
  return extractSubject(png, await getModel());
}
