import type { Result } from './result.types';
import type { ValidationIssue } from './validation.types';

export type FileFormat = 'json' | 'csv';

/** The rule that a CSV cell violates. */
export type CellIssue = ValidationIssue | { rule: 'unknownUnit' | 'currencyMismatch' | 'mixedDateOrder' };

/** Why an import or an export stopped. Stored data is unchanged after each. */
export type TransferFailure =
  | { kind: 'canceled' | 'storageFull' | 'unreadableFile' | 'tooManyRecords' }
  | { kind: 'notBackup' | 'truncated' | 'newerVersion' }
  /** `path` is written as `records[2].caffeineMg`. */
  | { kind: 'invalidJson' | 'tooDeep' | 'valueTooLarge' | 'invalidImage' | 'duplicate'; path: string }
  | { kind: 'invalidField'; path: string; issue: ValidationIssue }
  | { kind: 'notText' | 'fileTooLarge' | 'missingDate' | 'missingCaffeine' | 'missingHeader' }
  /** `rowNumber` counts from 1, as a spreadsheet does. */
  | { kind: 'invalidQuotes' | 'tooManyCells'; rowNumber: number }
  | { kind: 'invalidCell'; rowNumber: number; columnName: string; text: string; issue: CellIssue };

export type TransferResult<Value> = Result<Value, TransferFailure>;

export interface TaskOptions {
  signal?: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress?: (fraction: number) => void;
}

export interface ExportedFile {
  /** A name in `files.exports`. */
  fileName: string;
  missingPhotoCount: number;
  missingStickerCount: number;
}
