import { type BuiltInPresetId, findBuiltInPreset } from '@/lib/presets/builtInPresets';
import type { DrinkValues } from '@/schemas/record.schema';

export interface DemoContext {
  nowMs: number;
  timeZone: string;
  currency: string;
}

export type Venue = 'home' | 'office' | 'cafe';

/** In minor units, which makes them plausible in dollars, euros, pounds and yen alike. */
const CAFE_PRICES: Record<BuiltInPresetId, number> = {
  espresso: 300,
  latte: 525,
  americano: 375,
  cappuccino: 450,
  'pour-over': 550,
  'cold-brew': 500,
  'flat-white': 475,
  'double-espresso': 350,
  macchiato: 375,
  mocha: 575,
  drip: 275,
  'french-press': 425,
  instant: 150,
  decaf: 350,
  'black-tea': 300,
  'green-tea': 300,
};

const PRICE_FACTORS: Record<Venue, number> = { home: 0.2, office: 0, cafe: 1 };

export function createDrink(presetId: BuiltInPresetId, venue: Venue, currency: string): DrinkValues {
  const preset = findBuiltInPreset(presetId);
  if (preset === undefined) throw new Error(`No built-in preset has the id ${presetId}`);
  return {
    presetId,
    drinkName: preset.name,
    cupSizeMl: preset.defaultSizeMl,
    caffeineMg: preset.caffeineMg,
    sugarG: preset.sugarG,
    priceMinor: Math.round(CAFE_PRICES[presetId] * PRICE_FACTORS[venue]),
    currency,
  };
}
