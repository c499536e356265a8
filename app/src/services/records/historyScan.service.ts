import { MoneyAccumulator } from '@/lib/amounts/money';
import { createDayItems, type HistoryFilter, type HistoryItem, matchesFilter } from '@/lib/records/history';
import { sumRecords, type Totals } from '@/lib/records/totals';
import type { LocalDate } from '@/types/time.types';

import type { Store } from '../store/store';
import { type DayRecords, iterateDaysDescending } from './day.service';

export interface SearchTotals extends Pick<Totals, 'cupCount' | 'spend'> {
  isFinal: boolean;
}

/**
 * One pass over the history, newest first and a day at a time. Listing and totaling have separate cursors,
 * so that a search can total every match while it lists only those that the user scrolls to.
 */
export class HistoryScan {
  readonly items: HistoryItem[] = [];
  isListComplete = false;
  isTotalComplete = false;

  private readonly listCursor: Iterator<DayRecords, undefined>;
  private totalCursor: Iterator<DayRecords, undefined> | undefined;
  private oldestTotaledDate: LocalDate | undefined;
  private cupCount = 0;
  private readonly spend = new MoneyAccumulator();

  constructor(
    private readonly store: Store,
    private readonly filter: HistoryFilter,
  ) {
    this.listCursor = iterateDaysDescending(store);
  }

  listNextDay(): void {
    const day = this.readNextMatches(this.listCursor);
    if (day === null) this.isListComplete = true;
    else this.items.push(...createDayItems(day.date, day.records, this.filter.view, this.items.at(-1)));
  }

  totalNextDay(): void {
    this.totalCursor ??= iterateDaysDescending(this.store, this.oldestTotaledDate);
    this.readNextMatches(this.totalCursor);
  }

  getTotals(): SearchTotals {
    return { cupCount: this.cupCount, spend: this.spend.listSums(), isFinal: this.isTotalComplete };
  }

  /** Returns null at the end of the history. The cursor that reaches a day first adds it to the totals. */
  private readNextMatches(cursor: Iterator<DayRecords, undefined>): DayRecords | null {
    const day = cursor.next().value;
    if (day === undefined) {
      this.isTotalComplete = true;
      return null;
    }
    const records = day.records.filter((record) => matchesFilter(record, this.filter));
    if (this.oldestTotaledDate === undefined || day.date < this.oldestTotaledDate) {
      this.oldestTotaledDate = day.date;
      this.addToTotals(sumRecords(records));
    }
    return { date: day.date, records };
  }

  private addToTotals({ cupCount, spend }: Totals): void {
    this.cupCount += cupCount;
    for (const { currency, amountMinor } of spend) this.spend.addAmount(amountMinor, currency);
  }
}
