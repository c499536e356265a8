import { existsSync } from 'node:fs';

const MODEL_URL = 'https://github.com/danielgatis/rembg/releases/download/v0.0.0/u2netp.onnx';

export function assertModelExists(modelPath: string): void {
  if (existsSync(modelPath)) return;
  throw new Error(
    `No model file at ${modelPath}. Download it (4.6 MB) with:\n\n` +
      `  curl -fL --create-dirs -o "${modelPath}" ${MODEL_URL}\n`,
  );
}
