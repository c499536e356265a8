import * as z from 'zod/mini';

import { type Manifest, manifestSchema } from '@/schemas/store.schema';
import type { KeyValueStorage } from '@/types/storage.types';

import { decodeText, defineValueEntry } from './entry';

const STORE_FORMAT_VERSION = 1;
const MANIFEST_ENTRY = defineValueEntry('manifest', manifestSchema);
const VERSION_ENTRY = defineValueEntry('manifest', z.pick(manifestSchema, { formatVersion: true }));

/** The last key written to a staged generation. It identifies the current one if the manifest is lost. */
export const COMPLETION_KEY = 'complete';

export class UnsupportedStoreVersionError extends Error {
  constructor(formatVersion: number) {
    super(`Store formatVersion ${formatVersion} is newer than the supported version ${STORE_FORMAT_VERSION}`);
  }
}

export function getKeyPrefix(generation: number): string {
  return `${generation}/`;
}

/** Returns null for a key that belongs to no generation. */
export function parseGeneration(key: string): number | null {
  const match = /^(\d+)\//.exec(key);
  return match === null ? null : Number(match[1]);
}

function listGenerations(keys: readonly string[]): number[] {
  const generations = new Set(keys.map(parseGeneration).filter((generation) => generation !== null));
  return [...generations].sort((first, second) => first - second);
}

/** Picks the newest complete generation, else the oldest one that has any key. */
function inferManifest(storage: KeyValueStorage): Manifest {
  const keys = storage.getAllKeys();
  const completionKeys = keys.filter((key) => key.endsWith(`/${COMPLETION_KEY}`));
  const generation = listGenerations(completionKeys).at(-1) ?? listGenerations(keys).at(0) ?? 0;
  return { formatVersion: STORE_FORMAT_VERSION, generation, isSweepPending: false };
}

/** `isStored` is false when the manifest was missing or unreadable and has been inferred from the keys. */
export function readManifest(storage: KeyValueStorage): { manifest: Manifest; isStored: boolean } {
  const text = storage.getString(MANIFEST_ENTRY.key);
  const formatVersion = decodeText(VERSION_ENTRY, text).value?.formatVersion ?? STORE_FORMAT_VERSION;
  if (formatVersion > STORE_FORMAT_VERSION) throw new UnsupportedStoreVersionError(formatVersion);
  const storedManifest = decodeText(MANIFEST_ENTRY, text).value;
  return { manifest: storedManifest ?? inferManifest(storage), isStored: storedManifest !== null };
}

export function writeManifest(storage: KeyValueStorage, manifest: Manifest): void {
  storage.set(MANIFEST_ENTRY.key, JSON.stringify(manifest));
}
