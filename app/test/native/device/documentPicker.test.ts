import { pickDocument } from '../../../device/documentPicker.device';
import { createCodedError, expoModules } from '../support/nativeModules';

const { getDocumentAsync } = expoModules.ExpoDocumentPicker;

test('resolves to the copy and the original name', async () => {
  expect(await pickDocument()).toEqual({
    uri: expect.stringContaining('/DocumentPicker/'),
    name: 'backup.json',
  });
});

test('requests a copy of one file of any type', async () => {
  await pickDocument();
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: true, multiple: false }),
  );
});

test('resolves to null on a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});

test('rejects when the file cannot be copied', async () => {
  getDocumentAsync.mockRejectedValue(createCodedError('ERR_FAILED_TO_READ_DOCUMENT'));
  await expect(pickDocument()).rejects.toThrow('ERR_FAILED_TO_READ_DOCUMENT');
});
