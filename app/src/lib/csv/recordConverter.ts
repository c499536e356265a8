import { drinkNameSchema, notesSchema } from '@/schemas/fields.schema';
import type { Preset } from '@/schemas/preset.schema';
import type { CoffeeRecord } from '@/schemas/record.schema';

import { createRecord } from '../records/records';
import { normalizeSearchText } from '../searchText';
import { validateValue } from '../validation';
import { detectDecimalMark, readMeasure, readPrice } from './amountCell';
import type { CsvContext, CsvRow, CsvTable } from './csv.types';
import { type DateOrder, DateReader, type DateReadings, listPossibleOrders } from './dateCell';
import { RowReader } from './rowReader';
import { readRowTime } from './rowTime';
import { splitDateTime } from './timeCell';

const AMOUNT_FIELDS = ['caffeine', 'sugar', 'size', 'price'] as const;

export interface DateOrderQuestion {
  /** A date of the file that reads differently in each of `orders`. */
  text: string;
  readings: DateReadings;
  orders: DateOrder[];
}

/** Converts rows to records. `inspectRow` must see every row first, to infer each column's format. */
export class RecordConverter {
  private readonly dateReader: DateReader;
  private readonly presetsByName = new Map<string, Preset>();
  private readonly dateTexts = new Set<string>();
  private readonly decimalMarks = new Set<string>();

  constructor(
    private readonly table: CsvTable,
    private readonly context: CsvContext,
  ) {
    this.dateReader = new DateReader(context.locale);
    // Reversed, so that the first preset in the user's order wins a shared name.
    for (const { preset, names } of [...context.presets].reverse()) {
      for (const name of names) this.presetsByName.set(normalizeSearchText(name), preset);
    }
  }

  inspectRow(csvRow: CsvRow): void {
    const row = new RowReader(csvRow, this.table.columns);
    this.dateTexts.add(splitDateTime(row.getValueText('date')).dateText);
    for (const field of AMOUNT_FIELDS) {
      const decimalMark = detectDecimalMark(row.getValueText(field));
      if (decimalMark !== undefined) this.decimalMarks.add(decimalMark);
    }
  }

  /** Returns the order of the file's dates, or the question to ask when it is ambiguous. */
  resolveDateOrder(): DateOrder | DateOrderQuestion {
    const dates = Array.from(this.dateTexts, (text) => ({
      text: text.trim(),
      readings: this.dateReader.readDate(text),
    }));
    const orders = listPossibleOrders(dates.map(({ readings }) => readings));
    const [firstOrder = 'dayFirst'] = orders;
    // No answer would make an invalid date valid, so `convertRow` reports it without a question.
    if (dates.some(({ readings }) => readings[firstOrder] === null)) return firstOrder;

    const countReadings = (readings: DateReadings): number =>
      new Set(orders.map((order) => readings[order])).size;
    const [example] = dates.sort(
      (first, second) => countReadings(second.readings) - countReadings(first.readings),
    );
    return orders.length > 1 && example !== undefined ? { ...example, orders } : firstOrder;
  }

  /** Throws a `TransferError` that names an invalid cell. */
  convertRow(csvRow: CsvRow, dateOrder: DateOrder, id: string, nowMs: number): CoffeeRecord {
    const { context, dateReader, table } = this;
    const row = new RowReader(csvRow, table.columns);
    const format = { context, delimiter: table.delimiter, decimalMark: this.resolveDecimalMark() };

    const time = readRowTime(row, { dateReader, dateOrder, timeZone: context.timeZone });
    const nameText = row.getFreeText('drink').trim() || context.defaultDrinkName;
    const drinkName = row.unwrapResult('drink', validateValue(drinkNameSchema, nameText));
    const preset = this.presetsByName.get(normalizeSearchText(drinkName));
    const { amountMinor, currency } = readPrice(row, format);
    const drink = {
      drinkName,
      cupSizeMl:
        readMeasure(row, 'size', format) ?? preset?.defaultSizeMl ?? context.settings.defaultCupSizeMl,
      caffeineMg: readMeasure(row, 'caffeine', format) ?? row.rejectCell('caffeine', { rule: 'number' }),
      sugarG: readMeasure(row, 'sugar', format) ?? 0,
      priceMinor: amountMinor,
      currency,
      presetId: preset?.id ?? null,
    };
    const notes = row.unwrapResult('notes', validateValue(notesSchema, row.getFreeText('notes')));
    return { ...createRecord(id, drink, time, nowMs), notes };
  }

  /** Returns null unless the inspected rows have exactly one decimal mark. */
  private resolveDecimalMark(): string | null {
    const [decimalMark = null] = this.decimalMarks;
    return this.decimalMarks.size === 1 ? decimalMark : null;
  }
}
