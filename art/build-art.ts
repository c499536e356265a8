import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { renderSticker } from './render-sticker';

const STICKER_SOURCE_DIRECTORY = 'art/stickers';
const STICKER_OUTPUT_DIRECTORY = 'app/src/assets/stickers';

async function buildStickers(): Promise<void> {
  const entries = await readdir(STICKER_SOURCE_DIRECTORY, { recursive: true });
  for (const svgPath of entries.filter((entry) => entry.endsWith('.svg'))) {
    const sticker = await renderSticker(path.join(STICKER_SOURCE_DIRECTORY, svgPath));
    const outputPath = path.join(STICKER_OUTPUT_DIRECTORY, `${path.parse(svgPath).name}.png`);
    await sticker.png({ palette: true, dither: 0, compressionLevel: 9 }).toFile(outputPath);
  }
}

void buildStickers();
