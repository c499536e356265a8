import { Piscina } from 'piscina';

import type { ExtractSubject } from '../extraction/types';

export interface WorkerPool {
  extractSubject: ExtractSubject;
  close(): Promise<void>;
}

/**
 * Resolves when the model at `modelPath` has completed one inference. The pool has one worker, because one
 * inference already uses several cores and each further worker would need its own 300 MB of tensor memory.
 */
export async function startWorkerPool(modelPath: string): Promise<WorkerPool> {
  // ONNX Runtime reads the native environment, which only the main thread can write.
  process.env.ORT_DISABLE_TELEMETRY = '1';

  const pool = new Piscina({
    filename: new URL('../extraction/workerLoader.mjs', import.meta.url).href,
    name: 'runExtractionTask',
    workerData: { modelPath },
    minThreads: 1,
    maxThreads: 1,
    // A worker that blocks in Atomics.wait between tasks never runs the finalizers of its image buffers.
    atomics: 'disabled',
    // A small young generation is collected often, which frees those buffers sooner.
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });

  try {
    await pool.run(undefined, { name: 'warmUpModel' });
  } catch (error) {
    await pool.destroy();
    throw new Error(`${modelPath} is not a usable U²-Net model. ${error}`);
  }

  return { extractSubject: (png) => pool.run(png), close: () => pool.close() };
}
