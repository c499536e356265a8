import { buildRecord } from '@test/builders';
import { openFakeServices } from '@test/fakeDevice';

import { findBuiltInPreset } from '@/lib/presets/builtInPresets';

import { saveRecord } from '../records/record.service';
import { readPresetDrink } from './presetDrink.service';

const LATTE = findBuiltInPreset('latte');

function readUsdPrice(preset, records = []) {
  const { store } = openFakeServices();
  records.forEach((record) => saveRecord(store, buildRecord(record)));
  return readPresetDrink(store, preset, 'Latte', 'USD').priceMinor;
}

it("uses the preset's price when its currency matches", () => {
  expect(readUsdPrice({ ...LATTE, priceMinor: 500, currency: 'USD' }, [{ priceMinor: 450 }])).toBe(500);
});

it("ignores the preset's price in another currency", () => {
  expect(readUsdPrice({ ...LATTE, priceMinor: 500, currency: 'JPY' })).toBe(0);
});

it('uses the price last paid for the preset in that currency', () => {
  const records = [
    { localDate: '2026-12-01', priceMinor: 400 },
    { localDate: '2026-12-02', priceMinor: 450 },
    { localDate: '2027-01-01', priceMinor: 0 },
    { localDate: '2027-01-02', priceMinor: 380, currency: 'EUR' },
    { localDate: '2027-01-03', priceMinor: 250, presetId: 'espresso' },
  ];
  expect(readUsdPrice(LATTE, records)).toBe(450);
});
