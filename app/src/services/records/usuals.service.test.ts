import { buildRecord } from '@test/builders';
import { createFakeDisk, openFakeServices } from '@test/fakeDevice';

import { BUILT_IN_PRESETS } from '@/lib/presets/builtInPresets';

import { deleteRecord, saveRecord } from './record.service';
import { readUsuals, saveUsualsOrder } from './usuals.service';

const TODAY = '2027-01-13';

let disk;
let store;

beforeEach(() => {
  disk = createFakeDisk();
  store = openFakeServices(disk).store;
});

function logCups(count, overrides = {}) {
  const records = Array.from({ length: count }, () => buildRecord({ localDate: '2027-01-10', ...overrides }));
  records.forEach((record) => saveRecord(store, record));
  return records;
}

/** Reads the usuals and pins their order, as Home does. */
function showUsuals({ today = TODAY, currency = 'USD', presetChanges = {} } = {}) {
  const presets = BUILT_IN_PRESETS.map((preset) => ({
    ...preset,
    displayName: preset.name,
    ...presetChanges[preset.id],
  }));
  const { drinks, unsavedOrder } = readUsuals(store, today, presets, currency);
  if (unsavedOrder !== null) saveUsualsOrder(store, unsavedOrder);
  return drinks;
}

function showNames(options) {
  return showUsuals(options).map(({ drinkName }) => drinkName);
}

describe('choice of drinks', () => {
  test('ranks by cup count and fills up from the presets', () => {
    logCups(1, { drinkName: 'Espresso' });
    logCups(2, { drinkName: 'Cortado', presetId: null });
    expect(showNames()).toEqual(['Cortado', 'Espresso', 'Latte']);
  });

  test('ranks the drink logged last higher in a tie', () => {
    logCups(1, { drinkName: 'Mocha', localDate: '2027-01-11' });
    logCups(1, { drinkName: 'Decaf', localDate: '2027-01-12' });
    expect(showNames()).toEqual(['Decaf', 'Mocha', 'Espresso']);
  });

  test('counts the last 30 days only', () => {
    logCups(1, { drinkName: 'Mocha', localDate: '2026-12-15' });
    logCups(5, { drinkName: 'Decaf', localDate: '2026-12-14' });
    expect(showNames()).toEqual(['Mocha', 'Espresso', 'Latte']);
  });

  test('treats names that differ in case or accents as one drink', () => {
    logCups(1, { drinkName: 'Café crème' });
    logCups(1, { drinkName: 'cafe creme' });
    expect(showNames()).toEqual(['Café crème', 'Espresso', 'Latte']);
  });

  test('names a preset in the current language', () => {
    logCups(1);
    expect(showNames({ presetChanges: { latte: { displayName: 'ラテ' } } })).toEqual([
      'ラテ',
      'Espresso',
      'Americano',
    ]);
  });

  test('follows a preset that has been renamed', () => {
    logCups(2, { hasPresetName: true });
    const latte = { name: 'Oat latte', displayName: 'Oat latte' };
    expect(showNames({ presetChanges: { latte } })[0]).toBe('Oat latte');
  });

  test('does not fill up from a hidden preset', () => {
    expect(showNames({ presetChanges: { espresso: { isHidden: true } } })).not.toContain('Espresso');
  });
});

describe('values', () => {
  test('takes the most logged size and the most logged price of that size', () => {
    logCups(3, { cupSizeMl: 240, priceMinor: 300 });
    logCups(2, { cupSizeMl: 480, priceMinor: 550, caffeineMg: 172.8 });
    logCups(1, { cupSizeMl: 480, priceMinor: 575, caffeineMg: 172.8 });
    logCups(1, { cupSizeMl: 480, priceMinor: 650, caffeineMg: 240 });
    expect(showUsuals()[0]).toMatchObject({ cupSizeMl: 480, priceMinor: 550, caffeineMg: 172.8 });
  });

  test('prefers the cups paid in the current currency', () => {
    logCups(3, { currency: 'JPY', priceMinor: 680, cupSizeMl: 240 });
    logCups(1);
    expect(showUsuals()[0]).toMatchObject({ cupSizeMl: 360, priceMinor: 475, currency: 'USD' });
  });

  test('never relabels a price in another currency', () => {
    logCups(3);
    expect(showUsuals({ currency: 'EUR' })[0]).toMatchObject({
      drinkName: 'Latte',
      priceMinor: 0,
      currency: 'EUR',
    });
  });

  test('follows a later correction of the preset', () => {
    logCups(3, { cupSizeMl: 180, caffeineMg: 64.8 });
    const latte = { caffeineMg: 200, amountsUpdatedAt: '2027-01-12T00:00:00Z' };
    expect(showUsuals({ presetChanges: { latte } })[0]).toMatchObject({ cupSizeMl: 180, caffeineMg: 100 });
  });

  test('keeps a correction of the preset when an earlier record is edited', () => {
    logCups(1, { notes: 'Edited later', updatedAt: '2027-01-13T00:00:00Z' });
    const latte = { caffeineMg: 200, amountsUpdatedAt: '2027-01-12T00:00:00Z' };
    expect(showUsuals({ presetChanges: { latte } })[0].caffeineMg).toBe(200);
  });

  test('keeps the logged amounts when the preset was only moved', () => {
    logCups(3, { caffeineMg: 225 });
    const latte = { sortOrder: -1, updatedAt: '2027-01-12T00:00:00Z' };
    expect(showUsuals({ presetChanges: { latte } })[0].caffeineMg).toBe(225);
  });

  test('ignores the amounts of another preset with the same name', () => {
    logCups(3);
    const mocha = { name: 'Latte', displayName: 'Latte', amountsUpdatedAt: '2027-01-12T00:00:00Z' };
    expect(showUsuals({ presetChanges: { mocha } })[0].caffeineMg).toBe(129.6);
  });

  test('keeps the logged amounts when the corrected preset scales past the limit', () => {
    logCups(3);
    const latte = { defaultSizeMl: 30, amountsUpdatedAt: '2027-01-12T00:00:00Z' };
    expect(showUsuals({ presetChanges: { latte } })[0].caffeineMg).toBe(129.6);
  });
});

describe('order during a day', () => {
  let cortado;

  beforeEach(() => {
    logCups(2);
    [cortado] = logCups(1, { drinkName: 'Cortado', presetId: null });
    showUsuals();
  });

  test.each([TODAY, '2027-01-12'])('holds after cups are added to %s and the app restarts', (localDate) => {
    logCups(5, { drinkName: 'Mocha', localDate });
    store = openFakeServices(disk).store;
    expect(showNames()).toEqual(['Latte', 'Cortado', 'Espresso']);
  });

  test('is ranked again on the next day', () => {
    logCups(5, { drinkName: 'Mocha' });
    expect(showNames({ today: '2027-01-14' })).toEqual(['Mocha', 'Latte', 'Cortado']);
  });

  test('replaces a drink that no longer exists without moving the others', () => {
    deleteRecord(store, cortado);
    expect(showNames()).toEqual(['Latte', 'Americano', 'Espresso']);
  });

  test('is written once', () => {
    const { writeCount } = disk;
    showUsuals();
    expect(disk.writeCount).toBe(writeCount);
  });
});

test('the first cup of an empty log becomes the first usual', () => {
  showUsuals();
  logCups(1, { drinkName: 'Mocha', localDate: TODAY });
  expect(showNames()[0]).toBe('Mocha');
});
