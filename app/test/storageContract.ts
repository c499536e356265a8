/**
 * The behavior that the phone's storage adapters and their stand-ins share. Each `readResult` refers to nothing
 * outside itself, so that a browser test can run it in the page.
 */
export const STORAGE_CONTRACT = [
  {
    name: 'reads the last value of a key',
    readResult: ({ storage }) => {
      storage.set('key', 'first');
      storage.set('key', 'second');
      return storage.getString('key');
    },
    expected: 'second',
  },
  {
    name: 'reads a key that was removed twice as undefined',
    readResult: ({ storage }) => {
      storage.set('key', 'value');
      storage.remove('key');
      storage.remove('key');
      return storage.getString('key');
    },
    expected: undefined,
  },
  {
    name: 'replaces a file in writeBytes',
    readResult: async ({ files: { documents } }) => {
      await documents.writeBytes('a.jpg', Uint8Array.of(9, 9, 9));
      await documents.writeBytes('a.jpg', Uint8Array.of(1, 2));
      return [...(await documents.readBytes('a.jpg'))];
    },
    expected: [1, 2],
  },
  {
    name: 'replaces a file with the chunks of a writer',
    readResult: async ({ files }) => {
      await files.exports.writeBytes('a.json', Uint8Array.of(9, 9, 9, 9));
      const writer = files.exports.openWriter('a.json');
      writer.write(Uint8Array.of(1, 2));
      writer.write(Uint8Array.of(3));
      await writer.close();
      return [...(await files.exports.readBytes('a.json'))];
    },
    expected: [1, 2, 3],
  },
  {
    name: 'distinguishes the size of an empty file from that of a missing file',
    readResult: async ({ files: { documents } }) => {
      await documents.writeBytes('empty.jpg', new Uint8Array());
      return [documents.getSizeBytes('empty.jpg'), documents.getSizeBytes('missing.jpg')];
    },
    expected: [0, null],
  },
  {
    name: 'deletes only the named file and ignores a missing one',
    readResult: async ({ files: { documents } }) => {
      await documents.writeBytes('a.jpg', Uint8Array.of(1));
      await documents.writeBytes('b.jpg', Uint8Array.of(2));
      documents.deleteFile('a.jpg');
      documents.deleteFile('missing.jpg');
      return documents.listFileNames();
    },
    expected: ['b.jpg'],
  },
  {
    name: 'rejects a read of a missing file',
    readResult: async ({ files: { documents } }) => {
      const [outcome] = await Promise.allSettled([documents.readBytes('missing.jpg')]);
      return outcome.status;
    },
    expected: 'rejected',
  },
  {
    name: 'keeps exports when it clears temporary files',
    readResult: async ({ files }) => {
      await files.exports.writeBytes('backup.json', Uint8Array.of(1));
      files.clearTemporaryFiles();
      return files.exports.listFileNames();
    },
    expected: ['backup.json'],
  },
];
