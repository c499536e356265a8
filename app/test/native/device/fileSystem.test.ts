import { Directory, File, Paths } from 'expo-file-system';

import { pickDocument } from '../../../device/documentPicker.device';
import { files } from '../../../device/fileSystem.device';
import { encodeImage } from '../../../device/imageEncoder.device';
import { imagePicker } from '../../../device/imagePicker.device';
import { storage } from '../../../device/storage.device';
import { STORAGE_CONTRACT } from '../../storageContract';
import { createCacheFile } from '../support/nativeModules';

const BYTES = Uint8Array.of(1, 2, 3);
const LONGER_BYTES = Uint8Array.of(9, 9, 9, 9, 9);

beforeEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test.each(STORAGE_CONTRACT)('$name', async ({ readResult, expected }) => {
  expect(await readResult({ storage, files })).toEqual(expected);
});

describe.each(['documents', 'exports'])('the %s directory', (directoryName) => {
  const directory = files[directoryName];

  test('is empty before the first write', () => {
    expect(directory.listFileNames()).toEqual([]);
  });

  test('replaces a file with a moved temporary file', async () => {
    const sourceUri = createCacheFile('ImageManipulator', 'jpg');
    await directory.writeBytes('a.jpg', LONGER_BYTES);
    await directory.moveFrom(sourceUri, 'a.jpg');
    expect(await new File(directory.getUri('a.jpg')).bytes()).toEqual(BYTES);
    expect(new File(sourceUri).exists).toBe(false);
  });

  test('rejects a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await expect(directory.writeBytes('a.jpg', BYTES)).rejects.toThrow('No space left on device');
  });
});

test("omits MMKV's directory from the documents", () => {
  new Directory(Paths.document, 'mmkv').create();
  expect(files.documents.listFileNames()).toEqual([]);
});

test('reads a picked file in chunks up to an empty one', async () => {
  const reader = await files.openReader(createCacheFile('DocumentPicker', 'json'));
  expect(reader.sizeBytes).toBe(3);
  expect(await reader.read(2)).toEqual(Uint8Array.of(1, 2));
  expect(await reader.read(2)).toEqual(Uint8Array.of(3));
  expect(await reader.read(2)).toHaveLength(0);
  reader.close();
});

test('deletes a temporary file', () => {
  const uri = createCacheFile('ImagePicker', 'jpg');
  files.deleteTemporaryFile(uri);
  expect(new File(uri).exists).toBe(false);
});

test('ignores the deletion of a missing temporary file', () => {
  expect(() => files.deleteTemporaryFile('file:///missing.jpg')).not.toThrow();
});

test('clears the files of the pickers and the encoder', async () => {
  const { uri } = await imagePicker.pickImage('camera');
  await encodeImage(uri, { format: 'jpg', maxEdgePx: 1600, quality: 0.8 });
  await pickDocument();
  files.clearTemporaryFiles();
  expect(Paths.cache.list()).toEqual([]);
});
