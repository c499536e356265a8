import { encodeImage } from '../../../device/imageEncoder.device';
import { createCodedError, imageCodec } from '../support/nativeModules';

const SOURCE_URI = 'file:///picked.heic';
const OPTIONS = { format: 'jpg', maxEdgePx: 1600, quality: 0.8 };

test.each([
  ['limits the height of a portrait image', [3024, 4032], [1200, 1600]],
  ['limits the width of a landscape image', [4000, 2251], [1600, 900]],
  ['never enlarges an image', [640, 480], [640, 480]],
  ['keeps the short edge at one pixel or more', [9000, 1], [1600, 1]],
])('%s', async (_name, [width, height], [expectedWidth, expectedHeight]) => {
  imageCodec.decode.mockResolvedValue({ width, height });
  await encodeImage(SOURCE_URI, OPTIONS);
  expect(imageCodec.encode).toHaveBeenCalledWith(
    expect.objectContaining({ width: expectedWidth, height: expectedHeight }),
  );
});

test.each([
  ['jpg', 'jpeg'],
  ['png', 'png'],
])('encodes format %s as the native format %s', async (format, nativeFormat) => {
  await encodeImage(SOURCE_URI, { ...OPTIONS, format });
  expect(imageCodec.encode).toHaveBeenCalledWith(
    expect.objectContaining({ format: nativeFormat, compress: 0.8 }),
  );
});

test('resolves to the encoded file', async () => {
  imageCodec.encode.mockResolvedValue('file:///encoded.jpg');
  expect(await encodeImage(SOURCE_URI, OPTIONS)).toBe('file:///encoded.jpg');
});

test('releases every bitmap', async () => {
  await encodeImage(SOURCE_URI, OPTIONS);
  expect(imageCodec.unreleasedObjects.size).toBe(0);
});

test.each([
  ['decode', 'ERR_IMAGE_LOADING_FAILED'],
  ['encode', 'ERR_IMAGE_WRITE_FAILED'],
])('rejects and releases every bitmap when the %s step fails', async (step, code) => {
  imageCodec[step].mockRejectedValue(createCodedError(code));
  await expect(encodeImage(SOURCE_URI, OPTIONS)).rejects.toThrow(code);
  expect(imageCodec.unreleasedObjects.size).toBe(0);
});
