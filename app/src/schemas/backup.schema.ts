import * as z from 'zod/mini';

import { timestampSchema } from './fields.schema';
import { presetSchema } from './preset.schema';
import { recordSchema } from './record.schema';
import { settingsSchema } from './settings.schema';

export const BACKUP_SCHEMA_VERSION = 1;

/** Base64 data, or a URI of the exporting device. A URI only tells that an image existed, and is never opened. */
const imageFieldSchema = z.nullish(z.string());

const requiredSettingsSchema = z.pick(settingsSchema, {
  dailyCaffeineGoalMg: true,
  defaultCupSizeMl: true,
  currency: true,
  appearance: true,
  language: true,
  weekStartsOn: true,
});

/** The file without the items of its two lists, which are validated one at a time as they are read. */
export const backupHeaderSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: timestampSchema,
  includesPhotos: z.optional(z.boolean()),
  settings: z.extend(z.partial(settingsSchema), requiredSettingsSchema.shape),
  presets: z.array(z.never()),
  records: z.array(z.never()),
});

export const backupRecordSchema = z.compile(
  z.extend(recordSchema, {
    presetId: z.optional(recordSchema.shape.presetId),
    photoUri: imageFieldSchema,
    decoratedPhotoUri: imageFieldSchema,
    hasPhoto: z.optional(z.boolean()),
    photoBase64: imageFieldSchema,
    decoratedPhotoBase64: imageFieldSchema,
  }),
);

export const backupPresetSchema = z.extend(presetSchema, {
  priceMinor: z.optional(presetSchema.shape.priceMinor),
  stickerOriginalUri: imageFieldSchema,
  stickerExtractedUri: imageFieldSchema,
  stickerOriginalBase64: imageFieldSchema,
  stickerExtractedBase64: imageFieldSchema,
});

export type BackupHeader = z.infer<typeof backupHeaderSchema>;
export type BackupRecord = z.infer<typeof backupRecordSchema>;
export type BackupPreset = z.infer<typeof backupPresetSchema>;
