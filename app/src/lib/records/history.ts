import type { CoffeeRecord } from '@/schemas/record.schema';
import type { LocalDate } from '@/types/time.types';

import { listRecordImages } from '../images/imageNames';
import { normalizeSearchText } from '../searchText';

export type HistoryView = 'cups' | 'photos';

export interface HistoryFilter {
  view: HistoryView;
  /** Normalized. A record matches when each term occurs in its name or its notes. */
  terms: readonly string[];
}

/** A list item only refers to its data, so the item array retains no records. */
export type HistoryItem =
  { type: 'header'; date: LocalDate } | { type: 'record'; date: LocalDate; recordId: string };

export function matchesFilter(record: CoffeeRecord, { view, terms }: HistoryFilter): boolean {
  if (view === 'photos' && listRecordImages(record).length === 0) return false;
  if (terms.length === 0) return true;
  const text = normalizeSearchText(`${record.drinkName}\n${record.notes}`);
  return terms.every((term) => text.includes(term));
}

/** Cups are grouped by day. Photos are grouped by month, because a day rarely fills a row of the grid. */
function getSectionDate(date: LocalDate, view: HistoryView): LocalDate {
  return view === 'cups' ? date : `${date.slice(0, 7)}-01`;
}

/** Returns the items of one day's time-sorted `records`, newest first, to follow `previousItem`. */
export function createDayItems(
  date: LocalDate,
  records: readonly CoffeeRecord[],
  view: HistoryView,
  previousItem: HistoryItem | undefined,
): HistoryItem[] {
  const items = records.map(({ id }): HistoryItem => ({ type: 'record', date, recordId: id })).reverse();
  const sectionDate = getSectionDate(date, view);
  const isSameSection = previousItem !== undefined && getSectionDate(previousItem.date, view) === sectionDate;
  return items.length === 0 || isSameSection ? items : [{ type: 'header', date: sectionDate }, ...items];
}
