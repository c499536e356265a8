import { TransferError } from '@/lib/backup/transferError';
import { runCatching } from '@/lib/result';
import type { FileSystem } from '@/types/storage.types';

import type { Task } from './task';

/** Small enough to be parsed within one time slice or two. */
const READ_CHUNK_BYTES = 128 * 1024;
const WRITE_BUFFER_LENGTH = 256 * 1024;

/** Left free for the store, which must still be able to write. */
const RESERVED_BYTES = 1_000_000;

function throwUnreadableFile(): never {
  throw new TransferError({ kind: 'unreadableFile' });
}

export function assertFreeSpace(files: FileSystem, requiredBytes: number): void {
  if (files.getFreeBytes() < requiredBytes + RESERVED_BYTES) throw new TransferError({ kind: 'storageFull' });
}

export async function readFileSize(files: FileSystem, uri: string): Promise<number> {
  const reader = await files.openReader(uri).catch(throwUnreadableFile);
  reader.close();
  return reader.sizeBytes;
}

/** Passes the picked file at `uri` to `handleChunk` in order, and reports the progress through it. */
export async function readChunks(
  files: FileSystem,
  uri: string,
  task: Task,
  handleChunk: (chunk: Uint8Array) => void | Promise<void>,
): Promise<void> {
  const reader = await files.openReader(uri).catch(throwUnreadableFile);
  const readChunk = (): Promise<Uint8Array> => reader.read(READ_CHUNK_BYTES).catch(throwUnreadableFile);
  try {
    let byteCount = 0;
    for (let chunk = await readChunk(); chunk.length > 0; chunk = await readChunk()) {
      await handleChunk(chunk);
      byteCount += chunk.length;
      await task.reportProgress(byteCount / reader.sizeBytes);
    }
  } finally {
    reader.close();
  }
}

/** Streams text to a new file in `files.exports`, and deletes the file when that fails. */
export async function writeExportFile(
  files: FileSystem,
  fileName: string,
  produceText: (writeText: (text: string) => void) => Promise<void>,
): Promise<void> {
  try {
    const writer = files.exports.openWriter(fileName);
    let bufferedText = '';
    const flushBuffer = (): void => {
      writer.write(new TextEncoder().encode(bufferedText));
      bufferedText = '';
    };
    try {
      await produceText((text) => {
        bufferedText += text;
        if (bufferedText.length >= WRITE_BUFFER_LENGTH) flushBuffer();
      });
      flushBuffer();
    } finally {
      await writer.close();
    }
  } catch (error) {
    runCatching(() => files.exports.deleteFile(fileName));
    throw error;
  }
}
