import { fillPinholes, removeIslands } from './components';
import { applyMatte, findVisibleBox } from './cutout';
import { removeFringe } from './fringe';
import { decodePng, encodePng } from './image';
import { createMatte } from './matte';
import { equalizeConfidence, hardenMask, hasSubject } from './saliency';
import type { ExtractionResult, PredictSaliency } from './types';

export async function extractSubject(
  png: Uint8Array,
  predictSaliency: PredictSaliency,
): Promise<ExtractionResult> {
  const image = await decodePng(png);
  if (!image) return { refusalCode: 'corrupt_png' };

  const saliency = await predictSaliency(image);
  if (!hasSubject(saliency)) return { refusalCode: 'no_subject' };

  const mask = fillPinholes(removeIslands(equalizeConfidence(saliency), saliency));
  const matte = await createMatte(hardenMask(mask), image);
  const cutout = applyMatte(removeFringe(image, matte), matte);

  const box = findVisibleBox(cutout);
  if (!box) return { refusalCode: 'no_subject' };
  return { png: await encodePng(cutout, box), box };
}
