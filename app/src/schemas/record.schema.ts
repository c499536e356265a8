import * as z from 'zod/mini';

import { currencySchema } from './currency.schema';
import {
  caffeineMgSchema,
  createMaxLengthRule,
  createNumberSchema,
  drinkNameSchema,
  idSchema,
  imageFileNameSchema,
  localDateSchema,
  notesSchema,
  priceMinorSchema,
  sizeMlSchema,
  sugarGSchema,
  timestampSchema,
} from './fields.schema';

const stickerPlacementSchema = z.object({
  stickerId: z.string().check(createMaxLengthRule(320)),
  /** The sticker's center as a fraction of the photo's width. */
  x: createNumberSchema({ min: 0, max: 1 }),
  /** The sticker's center as a fraction of the photo's height. */
  y: createNumberSchema({ min: 0, max: 1 }),
  /** The sticker's edge length as a fraction of the photo's short edge. */
  scale: createNumberSchema({ min: 0.01, max: 4 }),
  /** Clockwise, in radians. */
  rotation: z.number(),
});

export const recordSchema = z.object({
  id: idSchema,
  drinkName: drinkNameSchema,
  consumedAt: timestampSchema,
  localDate: localDateSchema,
  cupSizeMl: sizeMlSchema,
  caffeineMg: caffeineMgSchema,
  sugarG: sugarGSchema,
  priceMinor: priceMinorSchema,
  currency: currencySchema,
  notes: notesSchema,
  photoUri: z.nullable(imageFileNameSchema),
  decoratedPhotoUri: z.nullable(imageFileNameSchema),
  stickerPlacements: z.optional(z.array(stickerPlacementSchema)),
  presetId: z.nullable(idSchema),
  /** True when `drinkName` came from the preset and was not typed. */
  hasPresetName: z.optional(z.boolean()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type StickerPlacement = z.infer<typeof stickerPlacementSchema>;
export type CoffeeRecord = z.infer<typeof recordSchema>;

/** The fields that say what was drunk, as opposed to when. */
export type DrinkValues = Pick<
  CoffeeRecord,
  | 'drinkName'
  | 'cupSizeMl'
  | 'caffeineMg'
  | 'sugarG'
  | 'priceMinor'
  | 'currency'
  | 'presetId'
  | 'hasPresetName'
>;

export type RecordPhoto = Pick<CoffeeRecord, 'photoUri' | 'decoratedPhotoUri' | 'stickerPlacements'>;
