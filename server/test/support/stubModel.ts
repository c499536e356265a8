import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

// Protocol Buffers encoding for values and lengths below 128. The field numbers are those of onnx.proto.
const encodeInteger = (field, value) => [field << 3, value];
const encodeMessage = (field, ...parts) => [(field << 3) | 2, parts.flat().length, ...parts.flat()];
const encodeString = (field, text) => encodeMessage(field, [...Buffer.from(text)]);

function encodeNode(operator, inputs, output) {
  const inputFields = inputs.flatMap((input) => encodeString(1, input));
  return encodeMessage(1, inputFields, encodeString(2, output), encodeString(4, operator));
}

function encodeFloatTensorInfo(field, name) {
  return encodeMessage(field, encodeString(1, name), encodeMessage(2, encodeMessage(1, encodeInteger(1, 1))));
}

/** Encodes y = relu(sign(sum of x over the channel axis)), which marks bright pixels as the subject. */
function encodeStubModel() {
  const int64Type = 7;
  const channelAxis = encodeMessage(
    5,
    encodeInteger(1, 1),
    encodeInteger(2, int64Type),
    encodeInteger(7, 1),
    encodeString(8, 'axis'),
  );
  const graph = encodeMessage(
    7,
    encodeNode('ReduceSum', ['x', 'axis'], 'sum'),
    encodeNode('Sign', ['sum'], 'sign'),
    encodeNode('Relu', ['sign'], 'y'),
    channelAxis,
    encodeFloatTensorInfo(11, 'x'),
    encodeFloatTensorInfo(12, 'y'),
  );
  const irVersion = encodeInteger(1, 7);
  const operatorSet = encodeMessage(8, encodeInteger(2, 13));
  return Buffer.from([...irVersion, ...graph, ...operatorSet]);
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'cupfolio-'));
  after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Writes a minimal ONNX model, so that process tests run without the U²-Net file. Returns its path. */
export async function writeStubModel() {
  const modelPath = path.join(await createTemporaryDirectory(), 'stub.onnx');
  await writeFile(modelPath, encodeStubModel());
  return modelPath;
}
