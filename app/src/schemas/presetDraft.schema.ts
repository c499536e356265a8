import * as z from 'zod/mini';

import { amountsDraftSchema } from './draft.schema';
import { idSchema } from './fields.schema';

/** The preset editor's text fields, as typed. */
const presetDraftSchema = z.object({ ...amountsDraftSchema.shape, name: z.string() });

/** The state of the preset editor while an image picker is in front of it. */
export const pendingUploadSchema = z.object({
  /** Absent for a new preset. */
  presetId: z.optional(idSchema),
  draft: presetDraftSchema,
  shouldExtract: z.boolean(),
});

export type PresetDraft = z.infer<typeof presetDraftSchema>;
export type PendingUpload = z.infer<typeof pendingUploadSchema>;
