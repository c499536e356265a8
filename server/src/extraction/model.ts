import { availableParallelism } from 'node:os';

import { InferenceSession, Tensor } from 'onnxruntime-node';

import { createModelInput, MODEL_SIZE } from './modelInput';
import type { PredictSaliency } from './types';

const MAX_THREAD_COUNT = 4;

/** Loads the U²-Net model at `modelPath`. Its inference blocks the calling thread. */
export async function loadModel(modelPath: string): Promise<PredictSaliency> {
  const session = await InferenceSession.create(modelPath, {
    intraOpNumThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT),
    // A memory pattern allocates a second set of tensors beside the arena and is no faster.
    enableMemPattern: false,
    // Spinning threads would compete with sharp between inferences.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  const [inputName] = session.inputNames;
  const [outputName] = session.outputNames;

  return async (image) => {
    const input = new Tensor(await createModelInput(image), [1, 3, MODEL_SIZE, MODEL_SIZE]);
    const outputs = await session.run({ [inputName]: input }, [outputName]);
    const probabilities = outputs[outputName].data as Float32Array;
    const values = new Uint8Array(probabilities.map((probability) => Math.round(probability * 255)));
    return { values, width: MODEL_SIZE, height: MODEL_SIZE };
  };
}
