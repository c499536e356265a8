import { openServices } from '@/services/startup.service';

export const SYSTEM_SETTINGS = {
  languageTags: ['en-US'],
  regionCode: 'US',
  currencyCode: 'USD',
  timeZone: 'America/New_York',
  weekStartsOn: 1,
  uses24HourClock: false,
  fontScale: 1,
  decimalSeparator: '.',
  groupingSeparator: ',',
};

/** The persistent state of a fake phone, with fault injection over every key and file write. */
export function createFakeDisk() {
  let shouldFail = (_writeIndex) => false;
  return {
    values: new Map(),
    documents: new Map(),
    exports: new Map(),
    temporaryFiles: new Map(),
    freeBytes: 10_000_000_000,
    writeCount: 0,
    failedWriteCount: 0,
    idCount: 0,
    /** Fails only the write that is `offset` writes from now. */
    failWrite(offset) {
      const failingIndex = this.writeCount + offset;
      shouldFail = (writeIndex) => writeIndex === failingIndex;
    },
    /** Fails every write from `offset` writes on. Followed by `clearFaults` and a reopen, this is a kill. */
    failWritesFrom(offset) {
      const firstFailingIndex = this.writeCount + offset;
      shouldFail = (writeIndex) => writeIndex >= firstFailingIndex;
    },
    clearFaults() {
      shouldFail = () => false;
    },
    beginWrite() {
      const writeIndex = this.writeCount++;
      if (!shouldFail(writeIndex)) return;
      this.failedWriteCount++;
      throw new Error(`Injected failure of write ${writeIndex}`);
    },
  };
}

function getExistingFile(files, name) {
  if (!files.has(name)) throw new Error(`File ${name} does not exist`);
  return files.get(name);
}

function createFakeDirectory(disk, directoryName) {
  const files = disk[directoryName];
  const writeFile = (fileName, bytes) => {
    disk.beginWrite();
    files.set(fileName, new Uint8Array(bytes));
  };
  return {
    getUri: (fileName) => `file:///${directoryName}/${fileName}`,
    getSizeBytes: (fileName) => files.get(fileName)?.length ?? null,
    listFileNames: () => [...files.keys()],
    readBytes: async (fileName) => getExistingFile(files, fileName),
    writeBytes: async (fileName, bytes) => writeFile(fileName, bytes),
    readBase64: async (fileName) => Buffer.from(getExistingFile(files, fileName)).toString('base64'),
    writeBase64: async (fileName, base64) => writeFile(fileName, Buffer.from(base64, 'base64')),
    openWriter(fileName) {
      writeFile(fileName, []);
      return {
        write: (bytes) => writeFile(fileName, Buffer.concat([files.get(fileName), bytes])),
        close: async () => {},
      };
    },
    async moveFrom(sourceUri, fileName) {
      writeFile(fileName, getExistingFile(disk.temporaryFiles, sourceUri));
      disk.temporaryFiles.delete(sourceUri);
    },
    deleteFile(fileName) {
      disk.beginWrite();
      files.delete(fileName);
    },
  };
}

function createFakeFileSystem(disk) {
  return {
    documents: createFakeDirectory(disk, 'documents'),
    exports: createFakeDirectory(disk, 'exports'),
    getFreeBytes: () => disk.freeBytes,
    async openReader(uri) {
      const bytes = getExistingFile(disk.temporaryFiles, uri);
      let offset = 0;
      return {
        sizeBytes: bytes.length,
        async read(maxBytes) {
          const chunk = bytes.subarray(offset, offset + maxBytes);
          offset += chunk.length;
          return chunk;
        },
        close() {},
      };
    },
    deleteTemporaryFile: (uri) => disk.temporaryFiles.delete(uri),
    clearTemporaryFiles: () => disk.temporaryFiles.clear(),
  };
}

function createFakeStorage(disk) {
  return {
    getString: (key) => disk.values.get(key),
    set(key, value) {
      disk.beginWrite();
      disk.values.set(key, value);
    },
    remove(key) {
      disk.beginWrite();
      disk.values.delete(key);
    },
    getAllKeys: () => [...disk.values.keys()],
    compact() {},
  };
}

/** Adds a file as a picker would leave it, and returns its URI. */
export function addTemporaryFile(disk, bytes) {
  const uri = `file:///temporary/${disk.idCount++}`;
  disk.temporaryFiles.set(uri, bytes);
  return uri;
}

/** Starts the app's services on `disk`. Calling it again on the same disk is a restart. */
export function openFakeServices(disk = createFakeDisk(), deviceOverrides = {}) {
  return openServices({
    storage: createFakeStorage(disk),
    files: createFakeFileSystem(disk),
    createId: () => `id-${disk.idCount++}`,
    readSystemSettings: () => SYSTEM_SETTINGS,
    encodeImage: async (uri) => addTemporaryFile(disk, getExistingFile(disk.temporaryFiles, uri)),
    ...deviceOverrides,
  });
}
