import * as z from 'zod/mini';

export const manifestSchema = z.object({
  formatVersion: z.int(),
  /** The prefix number of the keys that hold the current data. */
  generation: z.int(),
  /** True while keys or files of another generation may exist. */
  isSweepPending: z.boolean(),
});

/** The changes of one transaction: the new text of each key, or null to remove it. */
export const journalSchema = z.record(z.string(), z.nullable(z.string()));

export const unreadableValueSchema = z.object({ key: z.string(), text: z.string() });

export type Manifest = z.infer<typeof manifestSchema>;
export type Journal = z.infer<typeof journalSchema>;
export type UnreadableValue = z.infer<typeof unreadableValueSchema>;
