import { type Directory, File, FileMode } from 'expo-file-system';

import type { FileDirectory, FileWriter } from '@/types/storage.types';

export function createFileDirectory(directory: Directory): FileDirectory {
  function getFile(fileName: string): File {
    return new File(directory, fileName);
  }

  /** The system can delete a cache directory at any time, so every write creates `directory` if needed. */
  function prepareFile(fileName: string): File {
    directory.create({ idempotent: true, intermediates: true });
    return getFile(fileName);
  }

  function getSizeBytes(fileName: string): number | null {
    const file = getFile(fileName);
    return file.exists ? file.size : null;
  }

  function listFileNames(): string[] {
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  }

  function openWriter(fileName: string): FileWriter {
    const file = prepareFile(fileName);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  }

  function deleteFile(fileName: string): void {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  }

  return {
    getUri: (fileName) => getFile(fileName).uri,
    getSizeBytes,
    listFileNames,
    readBytes: async (fileName) => getFile(fileName).bytes(),
    writeBytes: async (fileName, bytes) => prepareFile(fileName).write(bytes),
    readBase64: async (fileName) => getFile(fileName).base64(),
    writeBase64: async (fileName, base64) => prepareFile(fileName).write(base64, { encoding: 'base64' }),
    openWriter,
    moveFrom: async (sourceUri, fileName) =>
      new File(sourceUri).move(prepareFile(fileName), { overwrite: true }),
    deleteFile,
  };
}
