import { runCatching } from '@/lib/result';
import { type Journal, journalSchema } from '@/schemas/store.schema';
import type { KeyValueStorage } from '@/types/storage.types';

import { decodeText, defineValueEntry } from './entry';

export const JOURNAL_ENTRY = defineValueEntry('journal', journalSchema);

/**
 * Adds atomic multi-key writes to the keys of `storage` that start with `prefix`. A transaction is committed
 * by one write to the journal key and then applied. Until it is fully applied, reads take its values from the
 * journal and later transactions extend it.
 */
export class JournaledStorage {
  private journal: Journal | null;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {
    this.journal = decodeText(JOURNAL_ENTRY, storage.getString(prefix + JOURNAL_ENTRY.key)).value;
    this.applyJournal();
  }

  getText(key: string): string | undefined {
    if (this.journal !== null && key in this.journal) return this.journal[key] ?? undefined;
    return this.storage.getString(this.prefix + key);
  }

  listKeys(): string[] {
    const storedKeys = this.storage
      .getAllKeys()
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
    const keys = new Set([...storedKeys, ...Object.keys(this.journal ?? {})]);
    return [...keys].filter((key) => key !== JOURNAL_ENTRY.key && this.journal?.[key] !== null);
  }

  /** Stores all of `changes`, or throws and stores none. */
  commit(changes: Journal): void {
    if (this.journal === null && Object.keys(changes).length === 1) {
      this.writeChanges(changes);
      return;
    }
    const journal = { ...this.journal, ...changes };
    this.storage.set(this.prefix + JOURNAL_ENTRY.key, JSON.stringify(journal));
    this.journal = journal;
    this.applyJournal();
  }

  /** A failure loses nothing: the journal stays, and the next commit or start applies it again. */
  private applyJournal(): void {
    const { journal } = this;
    if (journal === null) return;
    runCatching(() => {
      this.writeChanges(journal);
      this.storage.remove(this.prefix + JOURNAL_ENTRY.key);
      this.journal = null;
    });
  }

  private writeChanges(changes: Journal): void {
    for (const [key, text] of Object.entries(changes)) {
      if (text === null) this.storage.remove(this.prefix + key);
      else this.storage.set(this.prefix + key, text);
    }
  }
}
