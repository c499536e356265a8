import * as z from 'zod/mini';

import { currencySchema } from './currency.schema';
import {
  caffeineMgSchema,
  drinkNameSchema,
  idSchema,
  imageFileNameSchema,
  priceMinorSchema,
  sizeMlSchema,
  sugarGSchema,
  timestampSchema,
} from './fields.schema';

export const presetSchema = z.object({
  id: idSchema,
  name: drinkNameSchema,
  builtIn: z.boolean(),
  defaultSizeMl: sizeMlSchema,
  caffeineMg: caffeineMgSchema,
  sugarG: sugarGSchema,
  /** The last edit of the size, caffeine or sugar. `updatedAt` also changes with the order or the sticker. */
  amountsUpdatedAt: z.optional(timestampSchema),
  priceMinor: z.nullable(priceMinorSchema),
  /** The currency of `priceMinor`. */
  currency: z.optional(currencySchema),
  sortOrder: z.int(),
  isHidden: z.optional(z.boolean()),
  stickerState: z.enum(['builtin', 'original', 'extracted', 'none']),
  stickerOriginalUri: z.nullable(imageFileNameSchema),
  stickerExtractedUri: z.nullable(imageFileNameSchema),
  /** Identifies one upload. Unlike the file names, it survives a backup, so placements can refer to it. */
  stickerRevision: z.optional(idSchema),
  updatedAt: timestampSchema,
});

export type Preset = z.infer<typeof presetSchema>;
