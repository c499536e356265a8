import {
  type Journal,
  type Manifest,
  type UnreadableValue,
  unreadableValueSchema,
} from '@/schemas/store.schema';
import type { KeyValueStorage } from '@/types/storage.types';

import { createChange, decodeText, defineListEntry, type StoreChange, type StoreEntry } from './entry';
import { JOURNAL_ENTRY, JournaledStorage } from './journaledStorage';
import { getKeyPrefix, readManifest, writeManifest } from './manifest';

/** Holds the days of two years, which is the most that one screen reads. */
const MAX_CACHED_VALUES = 1000;

/** Copies of the unreadable values, made before their keys are written again. */
export const UNREADABLE_VALUES_ENTRY = defineListEntry('unreadableValues', unreadableValueSchema);

/** The one store: validated and cached reads, atomic writes, and change notifications. */
export class Store {
  private manifest: Manifest;
  private isManifestStored: boolean;
  private journaledStorage: JournaledStorage;
  private readonly cachedValues = new Map<string, unknown>();
  /** Unreadable values that reads have found and that have no copy yet. */
  private readonly unreadableTexts = new Map<string, string>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: KeyValueStorage) {
    const { manifest, isStored } = readManifest(storage);
    this.manifest = manifest;
    this.isManifestStored = isStored;
    this.journaledStorage = new JournaledStorage(storage, getKeyPrefix(manifest.generation));
    // Reports a journal that could not be replayed.
    this.read(JOURNAL_ENTRY);
  }

  read<Value>(entry: StoreEntry<Value>): Value {
    if (this.cachedValues.has(entry.key)) return this.cachedValues.get(entry.key) as Value;
    const text = this.readText(entry.key);
    if (text === undefined) return entry.emptyValue;

    const { value, isComplete } = decodeText(entry, text);
    if (!isComplete) this.reportUnreadable(entry.key, text);
    this.cacheValue(entry.key, value);
    return value;
  }

  readText(key: string): string | undefined {
    return this.journaledStorage.getText(key);
  }

  /** Linear in the length of the history. */
  listKeys(): string[] {
    return this.journaledStorage.listKeys();
  }

  /** Stores all of `changes`, or throws and stores none. */
  write(changes: readonly StoreChange[]): void {
    if (!this.isManifestStored) this.updateManifest({});
    // Finds any unreadable value among those that are about to be overwritten.
    changes.forEach(({ entry }) => this.read(entry));
    const allChanges = [...changes];
    if (this.unreadableTexts.size > 0) {
      allChanges.push(createChange(UNREADABLE_VALUES_ENTRY, this.listUnreadableValues()));
    }

    const journal: Journal = {};
    for (const { entry, value } of allChanges)
      journal[entry.key] = value === null ? null : JSON.stringify(value);
    this.journaledStorage.commit(journal);

    this.unreadableTexts.clear();
    for (const { entry, value } of allChanges) this.cacheValue(entry.key, value ?? entry.emptyValue);
    this.notifyListeners();
  }

  listUnreadableValues(): UnreadableValue[] {
    const copiedValues = this.read(UNREADABLE_VALUES_ENTRY);
    const newValues = Array.from(this.unreadableTexts, ([key, text]) => ({ key, text })).filter(
      ({ key, text }) => !copiedValues.some((copy) => copy.key === key && copy.text === text),
    );
    return [...copiedValues, ...newValues];
  }

  getManifest(): Manifest {
    return this.manifest;
  }

  /** A change of `generation` replaces all data with this one write. */
  updateManifest(changes: Partial<Manifest>): void {
    const manifest = { ...this.manifest, ...changes };
    writeManifest(this.storage, manifest);
    const isNewGeneration = manifest.generation !== this.manifest.generation;
    this.manifest = manifest;
    this.isManifestStored = true;
    if (!isNewGeneration) return;

    this.journaledStorage = new JournaledStorage(this.storage, getKeyPrefix(manifest.generation));
    this.cachedValues.clear();
    this.unreadableTexts.clear();
    this.notifyListeners();
  }

  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private cacheValue(key: string, value: unknown): void {
    if (this.cachedValues.size >= MAX_CACHED_VALUES) this.cachedValues.clear();
    this.cachedValues.set(key, value);
  }

  private reportUnreadable(key: string, text: string): void {
    if (this.unreadableTexts.has(key)) return;
    this.unreadableTexts.set(key, text);
    // Deferred, because reads happen during rendering.
    void Promise.resolve().then(() => this.notifyListeners());
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
