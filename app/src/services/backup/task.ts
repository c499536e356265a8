import { TransferError } from '@/lib/backup/transferError';
import type { TaskOptions, TransferResult } from '@/types/transfer.types';

/** How long a task blocks the JavaScript thread before it yields to input and rendering. */
const TIME_SLICE_MS = 40;

/** The progress, cancellation and scheduling of one long operation. */
export class Task {
  private sliceStartMs = Date.now();
  private phaseStart = 0;
  private phaseEnd = 1;

  constructor(private readonly options: TaskOptions) {}

  /** Maps the fractions that are reported from now on to this part of the overall progress. */
  startPhase(phaseStart: number, phaseEnd: number): void {
    this.phaseStart = phaseStart;
    this.phaseEnd = phaseEnd;
  }

  /** Yields to the event loop when the time slice has expired, and throws when the task has been canceled. */
  async reportProgress(fraction: number): Promise<void> {
    if (this.isSliceExpired()) {
      this.options.onProgress?.(this.phaseStart + fraction * (this.phaseEnd - this.phaseStart));
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      this.sliceStartMs = Date.now();
    }
    if (this.options.signal?.aborted) throw new TransferError({ kind: 'canceled' });
  }

  /** Calls `visitItem` for each of `items` in order, and reports the progress through them. */
  async visitItems<Item>(items: readonly Item[], visitItem: (item: Item) => void): Promise<void> {
    let visitedCount = 0;
    for (const item of items) {
      visitItem(item);
      visitedCount += 1;
      if (this.isSliceExpired()) await this.reportProgress(visitedCount / items.length);
    }
    await this.reportProgress(1);
  }

  private isSliceExpired(): boolean {
    return Math.abs(Date.now() - this.sliceStartMs) >= TIME_SLICE_MS;
  }
}

export async function runTask<Value>(
  options: TaskOptions,
  operation: (task: Task) => Promise<Value>,
): Promise<TransferResult<Value>> {
  try {
    return { ok: true, value: await operation(new Task(options)) };
  } catch (error) {
    // The platforms have no error code for a full disk, so any failed write counts as one.
    return { ok: false, error: error instanceof TransferError ? error.failure : { kind: 'storageFull' } };
  }
}
