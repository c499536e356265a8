import type { HistoryFilter, HistoryItem } from '@/lib/records/history';

import type { Store } from '../store/store';
import { HistoryScan, type SearchTotals } from './historyScan.service';

const PAGE_ITEM_COUNT = 60;
/** Half a frame, which leaves the other half for input and rendering. */
const TIME_SLICE_MS = 8;

export interface HistorySnapshot {
  items: readonly HistoryItem[];
  /** True when `items` reaches the oldest match. */
  isListComplete: boolean;
  /** Null without search terms, since totals take a pass over the whole history. */
  totals: SearchTotals | null;
}

/** The history's items for one filter: loaded by the page, in time slices, and again after every write. */
export class HistoryFeed {
  private scan: HistoryScan;
  private requestedItemCount = PAGE_ITEM_COUNT;
  /** True while a rescan has yet to reach the end of the published items. */
  private isSnapshotStale = false;
  private snapshot: HistorySnapshot = { items: [], isListComplete: false, totals: null };
  private listener: (() => void) | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  /** Runs the first time slice, so that the first render has content. */
  constructor(
    private readonly store: Store,
    readonly filter: HistoryFilter,
  ) {
    this.scan = new HistoryScan(store, filter);
    this.runTimeSlice();
  }

  getSnapshot = (): HistorySnapshot => this.snapshot;

  /** The feed works only while it has a listener, and has at most one. Returns the unsubscribe function. */
  subscribe = (listener: () => void): (() => void) => {
    this.listener = listener;
    const unsubscribeFromStore = this.store.subscribe(() => this.restartScan());
    this.scheduleTimeSlice();
    return () => {
      this.listener = undefined;
      clearTimeout(this.timer);
      unsubscribeFromStore();
    };
  };

  loadNextPage = (): void => {
    this.requestedItemCount = this.snapshot.items.length + PAGE_ITEM_COUNT;
    this.scheduleTimeSlice();
  };

  /** The old items stay until the new ones reach as far, so the list keeps its scroll position. */
  private restartScan(): void {
    this.scan = new HistoryScan(this.store, this.filter);
    this.requestedItemCount = Math.max(this.requestedItemCount, this.snapshot.items.length);
    this.isSnapshotStale = true;
    this.scheduleTimeSlice();
  }

  private needsItems(): boolean {
    return !this.scan.isListComplete && this.scan.items.length < this.requestedItemCount;
  }

  private hasWork(): boolean {
    return this.needsItems() || (this.filter.terms.length > 0 && !this.scan.isTotalComplete);
  }

  private scheduleTimeSlice(): void {
    clearTimeout(this.timer);
    if (this.listener !== undefined && this.hasWork()) this.timer = setTimeout(() => this.runTimeSlice(), 0);
  }

  private runTimeSlice(): void {
    const deadlineMs = Date.now() + TIME_SLICE_MS;
    while (this.hasWork() && Date.now() < deadlineMs) {
      if (this.needsItems()) this.scan.listNextDay();
      else this.scan.totalNextDay();
    }
    if (!this.isSnapshotStale || !this.needsItems()) this.publishSnapshot();
    this.scheduleTimeSlice();
  }

  private publishSnapshot(): void {
    const { items, isListComplete } = this.scan;
    // Reusing the array avoids a render of the list while only the totals change.
    const hasSameItems = !this.isSnapshotStale && items.length === this.snapshot.items.length;
    this.snapshot = {
      items: hasSameItems ? this.snapshot.items : [...items],
      isListComplete,
      totals: this.filter.terms.length > 0 ? this.scan.getTotals() : null,
    };
    this.isSnapshotStale = false;
    this.listener?.();
  }
}
