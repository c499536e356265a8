import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { runCatching } from '@/lib/result';
import type { FileReader, FileSystem } from '@/types/storage.types';

import { createFileDirectory } from './fileDirectory.device';

const CAPTURE_DIRECTORY_NAME = 'ViewCapture';

/** Subdirectories of the cache. The Expo modules of the same names write to the first three. */
const TEMPORARY_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  CAPTURE_DIRECTORY_NAME,
];

async function openReader(uri: string): Promise<FileReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    read: async (maxBytes) => handle.readBytes(maxBytes),
    close: () => handle.close(),
  };
}

function deleteTemporaryFile(uri: string): void {
  runCatching(() => new File(uri).delete());
}

function clearTemporaryFiles(): void {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const captureDirectory = createFileDirectory(new Directory(Paths.cache, CAPTURE_DIRECTORY_NAME));

export const files: FileSystem = {
  documents: createFileDirectory(Paths.document),
  exports: createFileDirectory(new Directory(Paths.cache, 'Exports')),
  getFreeBytes: () => Paths.availableDiskSpace,
  openReader,
  deleteTemporaryFile,
  clearTemporaryFiles,
};
