import * as z from 'zod/mini';

import { currencySchema } from './currency.schema';
import { recordSchema } from './record.schema';

/** The number fields that the record form and the preset editor share, as typed. */
export const amountsDraftSchema = z.object({
  sizeText: z.string(),
  /** The size that `sizeText` was written from, until it is edited. Fluid ounces would round it. */
  exactSizeMl: z.nullable(z.number()),
  caffeineText: z.string(),
  sugarText: z.string(),
  priceText: z.string(),
  currency: currencySchema,
});

/** The preset's values that caffeine and sugar scale from. A null amount no longer scales. */
const scalingBaseSchema = z.object({
  sizeMl: z.number(),
  caffeineMg: z.nullable(z.number()),
  sugarG: z.nullable(z.number()),
});

export const recordDraftSchema = z.object({
  ...amountsDraftSchema.shape,
  ...z.pick(recordSchema, {
    id: true,
    consumedAt: true,
    localDate: true,
    presetId: true,
    hasPresetName: true,
    photoUri: true,
    decoratedPhotoUri: true,
    stickerPlacements: true,
  }).shape,
  drinkName: z.string(),
  notes: z.string(),
  scalingBase: z.nullable(scalingBaseSchema),
  /** The record that is being edited, or null for a new one. */
  storedRecord: z.nullable(recordSchema),
});

export type AmountsDraft = z.infer<typeof amountsDraftSchema>;
export type RecordDraft = z.infer<typeof recordDraftSchema>;
