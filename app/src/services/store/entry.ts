import type * as z from 'zod/mini';

import { runCatching } from '@/lib/result';

export interface Decoded<Value> {
  /** The part of the stored value that is valid. */
  value: Value;
  isComplete: boolean;
}

/** A key of the store and the way to read its JSON value. */
export interface StoreEntry<Value> {
  key: string;
  emptyValue: Value;
  decode(json: unknown): Decoded<Value>;
}

export interface StoreChange {
  entry: StoreEntry<unknown>;
  /** Null removes the key. */
  value: unknown;
}

export function createChange<Value>(entry: StoreEntry<Value>, value: NoInfer<Value> | null): StoreChange {
  return { entry, value };
}

export function decodeText<Value>(entry: StoreEntry<Value>, text: string | undefined): Decoded<Value> {
  if (text === undefined) return { value: entry.emptyValue, isComplete: true };
  const json = runCatching((): unknown => JSON.parse(text));
  return json.ok ? entry.decode(json.value) : { value: entry.emptyValue, isComplete: false };
}

/** A value that is valid as a whole or reads as null. */
export function defineValueEntry<Value>(key: string, schema: z.ZodMiniType<Value>): StoreEntry<Value | null> {
  return {
    key,
    emptyValue: null,
    decode: (json) => {
      const parsed = schema.safeParse(json);
      return { value: parsed.data ?? null, isComplete: parsed.success };
    },
  };
}

/** An array whose invalid items are dropped when it is read. */
export function defineListEntry<Item>(
  key: string,
  itemSchema: z.ZodMiniType<Item>,
): StoreEntry<readonly Item[]> {
  return {
    key,
    emptyValue: [],
    decode: (json) => {
      if (!Array.isArray(json)) return { value: [], isComplete: false };
      const items = json.map((item) => itemSchema.safeParse(item).data).filter((item) => item !== undefined);
      return { value: items, isComplete: items.length === json.length };
    },
  };
}

/** An object of optional fields whose invalid fields are dropped when it is read. */
export function defineFieldsEntry<Shape extends Record<string, z.ZodMiniType>>(
  key: string,
  shape: Shape,
): StoreEntry<{ [Field in keyof Shape]?: z.infer<Shape[Field]> }> {
  return {
    key,
    emptyValue: {},
    decode: (json) => {
      if (typeof json !== 'object' || json === null) return { value: {}, isComplete: false };
      const value = {};
      for (const [field, fieldSchema] of Object.entries(shape)) {
        const parsed = fieldSchema.safeParse(Reflect.get(json, field));
        if (parsed.success) Reflect.set(value, field, parsed.data);
      }
      return { value, isComplete: Object.keys(value).length === Object.keys(json).length };
    },
  };
}
