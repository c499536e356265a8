import type { FileReader, FileSystem } from '@/types/storage.types';

import { fetchBlob, readBlobBytes } from '../browser/blobs';
import type { Database } from './database';
import { createDirectory } from './directory';
import { clearTemporaryFiles, deleteTemporaryFile } from './temporaryFiles';

const FREE_BYTES = 32_000_000_000;

async function openReader(uri: string): Promise<FileReader> {
  const blob = await fetchBlob(uri);
  let offset = 0;
  return {
    sizeBytes: blob.size,
    read: (maxBytes) => {
      const chunk = blob.slice(offset, offset + maxBytes);
      offset += chunk.size;
      return readBlobBytes(chunk);
    },
    // A Blob holds no file handle.
    close: () => {},
  };
}

export function createFileSystem(database: Database): FileSystem {
  return {
    documents: createDirectory(database, 'documents'),
    exports: createDirectory(database, 'exports'),
    getFreeBytes: () => (database.isFull ? 0 : FREE_BYTES),
    openReader,
    deleteTemporaryFile,
    clearTemporaryFiles,
  };
}
