/** The part of Papa Parse that the app uses. @types/papaparse would declare Node's globals, which Hermes lacks. */
declare module 'papaparse' {
  export interface ParseResult {
    data: string[][];
    /** `row` is an index into `data`. */
    errors: { row?: number }[];
    meta: { cursor: number };
  }

  interface ParseConfig {
    delimiter: string;
    newline: '\n';
    preview?: number;
    chunkSize?: number;
    chunk?(result: ParseResult, parser: { pause(): void; resume(): void }): void;
    complete?(): void;
  }

  interface UnparseConfig {
    delimiter: string;
    escapeFormulae: RegExp;
    quotes(cell: string): boolean;
  }

  export function parse(text: string, config: ParseConfig): ParseResult;
  export function unparse(rows: string[][], config: UnparseConfig): string;
}
