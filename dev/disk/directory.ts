import type { FileDirectory, FileWriter } from '@/types/storage.types';

import { createBlob, decodeBase64, fetchBlob, readBlobBase64, readBlobBytes } from '../browser/blobs';
import type { DirectoryName } from '../preview.types';
import type { Database } from './database';
import { deleteTemporaryFile } from './temporaryFiles';

/** Returns the name in a URI from `getUri`, and an empty string for a temporary file. */
export function getFileName(uri: string): string {
  return decodeURIComponent(new URL(uri).hash.slice(1));
}

export function createDirectory(database: Database, directoryName: DirectoryName): FileDirectory {
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(fileName: string): void {
    URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
    objectUrls.delete(fileName);
  }

  /** A missing file gets the URI of an empty blob, which fails to load as an image. */
  function getUri(fileName: string): string {
    const objectUrl =
      objectUrls.get(fileName) ?? URL.createObjectURL(database.get(directoryName, fileName) ?? new Blob());
    objectUrls.set(fileName, objectUrl);
    return `${objectUrl}#${encodeURIComponent(fileName)}`;
  }

  function getBlob(fileName: string): Blob {
    const blob = database.get(directoryName, fileName);
    if (blob === undefined) throw new Error(`File ${directoryName}/${fileName} does not exist`);
    return blob;
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    database.set(directoryName, fileName, blob);
    revokeObjectUrl(fileName);
    await database.flushWrites();
  }

  /** Each chunk becomes a Blob at once, which moves its bytes out of the JavaScript heap. */
  function openWriter(fileName: string): FileWriter {
    const chunks: Blob[] = [];
    database.set(directoryName, fileName, new Blob());
    return {
      write: (bytes) => {
        database.assertWritable();
        chunks.push(createBlob(bytes));
      },
      close: () => writeBlob(fileName, new Blob(chunks)),
    };
  }

  return {
    getUri,
    openWriter,
    getSizeBytes: (fileName) => database.get(directoryName, fileName)?.size ?? null,
    listFileNames: () => database.listKeys(directoryName),
    readBytes: async (fileName) => readBlobBytes(getBlob(fileName)),
    writeBytes: (fileName, bytes) => writeBlob(fileName, createBlob(bytes)),
    readBase64: async (fileName) => readBlobBase64(getBlob(fileName)),
    writeBase64: async (fileName, base64) => writeBlob(fileName, createBlob(decodeBase64(base64))),
    moveFrom: async (sourceUri, fileName) => {
      await writeBlob(fileName, await fetchBlob(sourceUri));
      deleteTemporaryFile(sourceUri);
    },
    deleteFile: (fileName) => {
      database.delete(directoryName, fileName);
      revokeObjectUrl(fileName);
    },
  };
}
