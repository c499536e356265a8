import * as z from 'zod/mini';

import { currencySchema } from './currency.schema';
import {
  createIntegerSchema,
  createNumberSchema,
  idSchema,
  type NumberRange,
  sizeMlSchema,
} from './fields.schema';
import { shareCardOptionsSchema } from './shareCard.schema';

export const GOAL_MG_RANGE: NumberRange = { min: 1, max: 1000 };
export const HALF_LIFE_HOURS_RANGE: NumberRange = { min: 1.5, max: 15 };

export const budgetMinorSchema = createIntegerSchema({ min: 1, max: 99_999_999 });

export const settingsSchema = z.object({
  dailyCaffeineGoalMg: createIntegerSchema(GOAL_MG_RANGE),
  defaultCupSizeMl: sizeMlSchema,
  currency: currencySchema,
  appearance: z.enum(['system', 'light', 'dark']),
  /** `system` or a BCP 47 tag. A tag without a translation behaves as `system`. */
  language: idSchema,
  weekStartsOn: z.literal([0, 1, 2, 3, 4, 5, 6]),
  aiExtractionConsent: z.boolean(),
  volumeUnit: z.enum(['ml', 'flOz']),
  isBedtimeEstimateEnabled: z.boolean(),
  bedtime: z.iso.time({ precision: -1 }),
  halfLifeHours: createNumberSchema(HALF_LIFE_HOURS_RANGE),
  monthlyBudget: z.nullable(z.object({ amountMinor: budgetMinorSchema, currency: currencySchema })),
  shareCard: shareCardOptionsSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type VolumeUnit = Settings['volumeUnit'];
