import { addTemporaryFile, createFakeDisk, openFakeServices } from '@test/fakeDevice';

import { saveCardImage, shareCardImage } from './shareCard.service';

const NOW_MS = Date.parse('2027-01-13T09:45:00Z');
const FILE_NAME = 'cupfolio-card-2027-01-13T094500Z.png';

function createCapture(deviceOverrides) {
  const disk = createFakeDisk();
  const services = openFakeServices(disk, deviceOverrides);
  return { disk, services, captureUri: addTemporaryFile(disk, Uint8Array.of(1)) };
}

test('a shared card stays in the exports for the receiving app', async () => {
  const { disk, services, captureUri } = createCapture({ shareFile: jest.fn() });
  await shareCardImage(services, captureUri, NOW_MS);
  expect(services.shareFile).toHaveBeenCalledWith(`file:///exports/${FILE_NAME}`, 'image/png');
  expect([...disk.exports.keys()]).toEqual([FILE_NAME]);
});

test.each(['saved', 'denied'])('saving to Photos leaves no file when the outcome is %s', async (outcome) => {
  const { disk, services, captureUri } = createCapture({ saveToPhotos: async () => outcome });
  await expect(saveCardImage(services, captureUri, NOW_MS)).resolves.toBe(outcome);
  expect(disk.exports.size + disk.temporaryFiles.size).toBe(0);
});

test('a failed write rejects and deletes the capture', async () => {
  const { disk, services, captureUri } = createCapture();
  disk.failWrite(0);
  await expect(shareCardImage(services, captureUri, NOW_MS)).rejects.toThrow('Injected failure');
  expect(disk.temporaryFiles.size).toBe(0);
});
