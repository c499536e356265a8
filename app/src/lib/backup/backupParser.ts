import { JSONParser, type ParsedElementInfo, type ParsedTokenInfo, TokenType } from '@streamparser/json';

import { backupHeaderSchema } from '@/schemas/backup.schema';
import type { TransferFailure } from '@/types/transfer.types';

import { MAX_NESTING_DEPTH, MAX_RECORD_COUNT, MAX_VALUE_BYTES, MAX_VALUE_TOKEN_COUNT } from './limits';
import { formatPath, TransferError } from './transferError';

const FIELD_NAMES = Object.keys(backupHeaderSchema.shape);
const LIST_NAMES = ['presets', 'records'];
const MAX_REPORTED_NAME_LENGTH = 60;

export interface ListItem {
  listName: string;
  index: number;
  value: unknown;
}

/** Splits the bytes of a backup file into its header and its list items, and enforces the file's limits. */
export class BackupParser {
  /** The known top-level fields that have been read so far. The lists stay empty. */
  readonly header: Record<string, unknown> = {};
  /** Set by the first syntax error or exceeded limit. The caller then stops writing. */
  failure: TransferFailure | null = null;

  private readonly parser = new JSONParser({
    paths: FIELD_NAMES.map((name) => (LIST_NAMES.includes(name) ? `$.${name}.*` : `$.${name}`)),
    keepStack: false,
  });
  private readonly items: ListItem[] = [];
  private previousToken: ParsedTokenInfo | null = null;
  private fieldName = '';
  /** Null unless the current top-level field is one of the lists. */
  private itemIndex: number | null = null;
  private depth = 0;
  private byteCount = 0;
  private valueOffset = 0;
  private valueTokenCount = 0;

  constructor() {
    this.parser.onToken = (token) => this.handleToken(token);
    this.parser.onValue = (element) => this.handleValue(element);
  }

  /** Returns the list items that end in `chunk`, up to any failure. */
  writeChunk(chunk: Uint8Array): ListItem[] {
    try {
      this.parser.write(chunk);
      this.byteCount += chunk.length;
      if (this.depth > 0) this.checkValueSize(this.byteCount);
    } catch (error) {
      if (error instanceof TransferError) this.failure = error.failure;
      else if (this.fieldName === '') this.failure = { kind: 'notBackup' };
      else this.failure = { kind: 'invalidJson', path: this.getPath() };
    }
    return this.items.splice(0);
  }

  endInput(): void {
    if (!this.parser.isEnded) this.failure ??= { kind: this.depth === 0 ? 'notBackup' : 'truncated' };
  }

  private handleToken(tokenInfo: ParsedTokenInfo): void {
    const { token, offset } = tokenInfo;
    if (this.depth === 0 && token !== TokenType.LEFT_BRACE) throw new TransferError({ kind: 'notBackup' });
    this.valueTokenCount += 1;
    this.checkValueSize(offset);

    if (this.depth === 1) {
      if (token === TokenType.COLON) this.startField(String(this.previousToken?.value));
      else if (this.previousToken?.token === TokenType.COLON) this.startFieldValue(token);
      this.previousToken = tokenInfo;
    }
    if (this.depth === 1 || (this.depth === 2 && this.itemIndex !== null)) {
      this.valueOffset = offset;
      this.valueTokenCount = 0;
    }

    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    if (this.depth > MAX_NESTING_DEPTH) throw new TransferError({ kind: 'tooDeep', path: this.getPath() });
  }

  private startField(fieldName: string): void {
    if (Object.hasOwn(this.header, fieldName))
      throw new TransferError({ kind: 'duplicate', path: fieldName });
    this.fieldName = fieldName;
    this.itemIndex = null;
  }

  private startFieldValue(firstToken: TokenType): void {
    if (!LIST_NAMES.includes(this.fieldName)) return;
    if (firstToken !== TokenType.LEFT_BRACKET)
      throw new TransferError({ kind: 'invalidField', path: this.fieldName, issue: { rule: 'invalid' } });
    this.header[this.fieldName] = [];
    this.itemIndex = 0;
  }

  private handleValue({ value }: ParsedElementInfo): void {
    if (this.itemIndex === null) {
      this.header[this.fieldName] = value;
      return;
    }
    if (this.itemIndex === MAX_RECORD_COUNT) throw new TransferError({ kind: 'tooManyRecords' });
    this.items.push({ listName: this.fieldName, index: this.itemIndex, value });
    this.itemIndex += 1;
  }

  private checkValueSize(offset: number): void {
    if (offset - this.valueOffset > MAX_VALUE_BYTES || this.valueTokenCount > MAX_VALUE_TOKEN_COUNT)
      throw new TransferError({ kind: 'valueTooLarge', path: this.getPath() });
  }

  private getPath(): string {
    const fieldName = this.fieldName.slice(0, MAX_REPORTED_NAME_LENGTH);
    return this.itemIndex === null || this.depth < 2 ? fieldName : formatPath([fieldName, this.itemIndex]);
  }
}
