import type { Preset } from '@/schemas/preset.schema';
import type { Settings } from '@/schemas/settings.schema';
import type { Result } from '@/types/result.types';
import type { CellIssue } from '@/types/transfer.types';

export type CsvField =
  'date' | 'time' | 'utcOffset' | 'drink' | 'size' | 'caffeine' | 'sugar' | 'price' | 'currency' | 'notes';

/** The app's labels for each field in the language in use. */
type CsvLabels = Partial<Record<CsvField, string[]>>;

export interface CsvColumn {
  index: number;
  /** As written in the header row. */
  name: string;
  /** The unit or currency that the header names, or an empty string. */
  unit: string;
}

export type CsvColumns = Partial<Record<CsvField, CsvColumn>>;

export interface CsvRow {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  delimiter: string;
  columns: CsvColumns;
  /** The rows that each stand for a record. */
  rows: CsvRow[];
  /** The rows that hold text but no record, such as a title or totals. The header is not counted. */
  ignoredRowCount: number;
  /** The columns that hold data and are not imported. */
  ignoredColumns: Pick<CsvColumn, 'index' | 'name'>[];
}

/** What reading a CSV file needs to know of the device and the user. */
export interface CsvContext {
  labels: CsvLabels;
  /** Maps the app's unit labels in the language in use to `mg`, `g`, `ml` and `floz`. */
  unitsByLabel: ReadonlyMap<string, string>;
  /** A BCP 47 tag. */
  locale: string;
  timeZone: string;
  settings: Pick<Settings, 'currency' | 'defaultCupSizeMl' | 'volumeUnit'>;
  defaultDrinkName: string;
  /** Each preset with the names that it is matched by. */
  presets: readonly { preset: Preset; names: string[] }[];
}

export type CellResult<Value> = Result<Value, CellIssue>;
