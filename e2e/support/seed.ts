import { BUILT_IN_PRESETS, findBuiltInPreset } from '../../app/src/lib/presets/builtInPresets';
import { SORT_ORDER_STEP } from '../../app/src/lib/presets/presetOrder';
import { toInstantMs, toZonedTimestamp } from '../../app/src/lib/time/timeZone';
import type { Preset } from '../../app/src/schemas/preset.schema';
import type { CoffeeRecord } from '../../app/src/schemas/record.schema';
import { buildCustomPreset, buildRecord } from '../../app/test/builders';
import type { Seed } from '../../dev/preview.types';

export interface PartialSeed extends Omit<Seed, 'records' | 'presets'> {
  /** `consumedAt` may omit its offset, and defaults to 09:00 on `localDate`, which defaults to today. */
  records?: Partial<CoffeeRecord>[];
  /** Changes to a built-in preset when `id` names one, otherwise a custom preset. */
  presets?: Partial<Preset>[];
}

const LOCAL_DATE_TIME_PATTERN = /^(.{10}T\d\d:\d\d)(?::(\d\d))?$/;

/** Parses an ISO timestamp. One without an offset is a clock time in `timeZone`. */
export function parseInstantMs(timestamp: string, timeZone: string): number {
  const [, dateTime, seconds = 0] = LOCAL_DATE_TIME_PATTERN.exec(timestamp) ?? [];
  return dateTime ? toInstantMs(dateTime, timeZone) + Number(seconds) * 1000 : Date.parse(timestamp);
}

function completeRecord(record: Partial<CoffeeRecord>, today: string, timeZone: string): CoffeeRecord {
  const timestamp = record.consumedAt ?? `${record.localDate ?? today}T09:00`;
  const consumedAt = LOCAL_DATE_TIME_PATTERN.test(timestamp)
    ? toZonedTimestamp(parseInstantMs(timestamp, timeZone), timeZone)
    : timestamp;
  return buildRecord({ ...record, consumedAt });
}

function completePreset(preset: Partial<Preset>, index: number): Preset {
  const sortOrder = (BUILT_IN_PRESETS.length + index) * SORT_ORDER_STEP;
  const defaults = findBuiltInPreset(preset.id) ?? buildCustomPreset({ id: `preset-${index}`, sortOrder });
  return { ...defaults, ...preset };
}

export function completeSeed(seed: PartialSeed, nowMs: number, timeZone: string): Seed {
  const today = toZonedTimestamp(nowMs, timeZone).slice(0, 10);
  return {
    ...seed,
    records: seed.records?.map((record) => completeRecord(record, today, timeZone)),
    presets: seed.presets?.map(completePreset),
    // Playwright would serialize a Buffer through its `toJSON`.
    images: Object.fromEntries(
      Object.entries(seed.images ?? {}).map(([name, bytes]) => [name, new Uint8Array(bytes)]),
    ),
    controls: { extractorMode: 'success', ...seed.controls },
  };
}
