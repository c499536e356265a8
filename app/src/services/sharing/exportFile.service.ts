import { millisecondsInHour } from 'date-fns/constants';

import type { FileSystem } from '@/types/storage.types';

const TIMESTAMP_PATTERN = /(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z/;

/** Names a file for `files.exports`, such as `cupfolio-backup-2027-01-13T094500Z.json`. */
export function createExportFileName(kind: string, extension: string, nowMs: number): string {
  const timestamp = new Date(nowMs).toISOString().slice(0, 19).replaceAll(':', '');
  return `cupfolio-${kind}-${timestamp}Z.${extension}`;
}

/** The app that receives a shared file may read it long after the share sheet has closed. */
export function isRecentExport(fileName: string, nowMs: number): boolean {
  const match = TIMESTAMP_PATTERN.exec(fileName);
  if (match === null) return false;
  const [, date, hour, minute, second] = match;
  return Math.abs(nowMs - Date.parse(`${date}T${hour}:${minute}:${second}Z`)) < millisecondsInHour;
}

export function deleteExpiredExports(files: FileSystem, nowMs: number): void {
  for (const fileName of files.exports.listFileNames()) {
    if (!isRecentExport(fileName, nowMs)) files.exports.deleteFile(fileName);
  }
}
