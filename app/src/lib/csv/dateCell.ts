import { localDateSchema } from '@/schemas/fields.schema';
import type { LocalDate } from '@/types/time.types';

import { normalizeSearchText } from '../searchText';
import { padDigits } from './timeCell';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a cell means in each order, or null where it means none. */
export type DateReadings = Record<DateOrder, LocalDate | null>;

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
const WORD_PATTERN = /[^\d\s.,/-]+/g;
const YEAR_FIRST_LOCALE_PATTERN = /^(ja|ko|zh)\b/;

function buildDate(yearText: string, month: string | number, day: string): LocalDate | null {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const date = `${year}-${padDigits(month)}-${padDigits(day)}`;
  return year >= MIN_YEAR && year <= MAX_YEAR && localDateSchema.safeParse(date).success ? date : null;
}

function toFixedReadings(date: LocalDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function listWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Maps the long and short month names of English and of `locale` to 1–12. */
function createMonthIndex(locale: string): Map<string, number> {
  const formats = ['en-US', 'en-GB', locale].flatMap((tag) =>
    (['long', 'short'] as const).map(
      (month) =>
        new Intl.DateTimeFormat(tag, { month, day: 'numeric', timeZone: 'UTC', calendar: 'gregory' }),
    ),
  );
  const wordsByMonth = Array.from({ length: 12 }, (_, index) =>
    formats.flatMap((format) => listWords(format.format(Date.UTC(2000, index, 1)))),
  );
  // A word that every month has is a particle, such as "de".
  const isMonthName = (word: string): boolean => !wordsByMonth.every((words) => words.includes(word));
  return new Map(
    wordsByMonth.flatMap((words, index) => words.filter(isMonthName).map((word) => [word, index + 1])),
  );
}

/** Reads the date part of cells, and caches the readings because most dates occur in several rows. */
export class DateReader {
  private readonly readingsByText = new Map<string, DateReadings>();
  private monthsByName: Map<string, number> | undefined;

  constructor(private readonly locale: string) {}

  readDate(text: string): DateReadings {
    const readings = this.readingsByText.get(text) ?? this.parseDate(text);
    this.readingsByText.set(text, readings);
    return readings;
  }

  private parseDate(text: string): DateReadings {
    const numbers: string[] = /^(\d{4})(\d\d)(\d\d)\D*$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
    const [first = '', second = '', third = ''] = numbers;
    if (numbers.length === 2) return toFixedReadings(this.parseNamedMonthDate(text, first, second));
    if (numbers.length !== 3) return toFixedReadings(null);
    if (first.length === 4) return toFixedReadings(buildDate(first, second, third));

    const canStartWithYear = text.includes('-') || YEAR_FIRST_LOCALE_PATTERN.test(this.locale);
    return {
      dayFirst: buildDate(third, second, first),
      monthFirst: buildDate(third, first, second),
      yearFirst: canStartWithYear ? buildDate(first, second, third) : null,
    };
  }

  private parseNamedMonthDate(text: string, first: string, second: string): LocalDate | null {
    const monthsByName = (this.monthsByName ??= createMonthIndex(this.locale));
    // The last match, because a weekday comes first and can be spelled like a month: "mar, 3 nov 2026".
    const month = listWords(text)
      .map((word) => monthsByName.get(word))
      .filter((candidate) => candidate !== undefined)
      .at(-1);
    if (month === undefined) return null;
    return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
  }
}

/**
 * Returns the orders in which the most dates of a column are valid, without those that read every date as an
 * earlier one does. More than one remains when the column's order is ambiguous.
 */
export function listPossibleOrders(column: readonly DateReadings[]): DateOrder[] {
  const validCounts = DATE_ORDERS.map(
    (order) => column.filter((readings) => readings[order] !== null).length,
  );
  const bestOrders = DATE_ORDERS.filter((_, index) => validCounts[index] === Math.max(...validCounts));
  return bestOrders.filter((order, index) =>
    bestOrders
      .slice(0, index)
      .every((earlier) => column.some((readings) => readings[earlier] !== readings[order])),
  );
}
