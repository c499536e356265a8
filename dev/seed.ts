import type { CoffeeRecord } from '@/schemas/record.schema';
import { openServices } from '@/services/startup.service';

import { replaceControls } from './controls';
import { createDemoYear } from './demo/demoYear';
import { createHistory } from './demo/history';
import { writeDataset } from './demo/writeDataset';
import type { Disk } from './disk/disk';
import type { Demo, Seed } from './preview.types';
import { createPreviewDevice } from './standIns/device';
import { readPreviewSystemSettings } from './standIns/systemSettings';

function createDemoRecords(demo: Demo): CoffeeRecord[] {
  const { timeZone, currencyCode } = readPreviewSystemSettings();
  const context = { nowMs: Date.now(), timeZone, currency: currencyCode ?? 'USD' };
  return demo === 'year' ? createDemoYear(context) : createHistory(demo, context);
}

/** Replaces everything on `disk`. The app must not be running. */
export async function installSeed(disk: Disk, seed: Seed): Promise<void> {
  const { demo, presets, settings, images = {}, controls } = seed;
  const records = [...(demo === undefined ? [] : createDemoRecords(demo)), ...(seed.records ?? [])];

  disk.database.clear();
  if (controls) replaceControls(controls);
  if (records.length > 0 || presets || settings) {
    writeDataset(openServices(createPreviewDevice(disk)), { records, presets, settings });
  }
  await Promise.all(
    Object.entries(images).map(([fileName, bytes]) => disk.files.documents.writeBytes(fileName, bytes)),
  );
  await disk.database.flushWrites();
}
