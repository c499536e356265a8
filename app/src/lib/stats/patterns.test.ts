import { buildRecord } from '@test/builders';

import { countCupsByHour, listSpendPerCup, rankDrinks } from './patterns';

const records = [
  buildRecord({ drinkName: 'Drip', priceMinor: 0 }),
  buildRecord({ drinkName: 'Drip', priceMinor: 100 }),
  buildRecord({ drinkName: 'Mocha', priceMinor: 500 }),
  buildRecord({ drinkName: 'Matcha', priceMinor: 900, currency: 'JPY' }),
];

describe('rankDrinks', () => {
  test('ranks by cups, and the latest drink wins a tie', () => {
    expect(rankDrinks(records, { kind: 'cups' }, [])).toMatchObject([
      { drinkName: 'Drip', value: 2 },
      { drinkName: 'Matcha', value: 1 },
      { drinkName: 'Mocha', value: 1 },
    ]);
  });

  test('ranks by spend within one currency', () => {
    expect(rankDrinks(records, { kind: 'spend', currency: 'USD' }, [])).toMatchObject([
      { drinkName: 'Mocha', value: 500 },
      { drinkName: 'Drip', value: 100 },
    ]);
  });

  test('counts a preset logged in two languages as one drink under its current name', () => {
    const lattes = ['Латте', 'ラテ'].map((drinkName) => buildRecord({ drinkName, hasPresetName: true }));
    const presets = [{ id: 'latte', name: 'Latte', displayName: 'Caffellatte' }];
    expect(rankDrinks(lattes, { kind: 'cups' }, presets)).toMatchObject([
      { drinkName: 'Caffellatte', value: 2 },
    ]);
  });

  test('merges spellings of one name under the latest', () => {
    const spellings = ['cafe creme', 'Café Crème'].map((drinkName) => buildRecord({ drinkName }));
    expect(rankDrinks(spellings, { kind: 'cups' }, [])).toMatchObject([
      { drinkName: 'Café Crème', value: 2 },
    ]);
  });
});

describe('countCupsByHour', () => {
  test('uses the clock of the zone in which a cup was drunk', () => {
    expect(
      countCupsByHour([buildRecord({ consumedAt: '2027-01-13T07:59:00+09:00' })], 'America/New_York')[7],
    ).toBe(1);
  });

  test('uses the device zone for a UTC timestamp', () => {
    expect(
      countCupsByHour([buildRecord({ consumedAt: '2027-01-13T14:00:00Z' })], 'America/New_York')[9],
    ).toBe(1);
  });
});

test('spend per cup divides by the cups of the same currency', () => {
  expect(listSpendPerCup(records)).toEqual([
    { amountMinor: 900, currency: 'JPY' },
    { amountMinor: 200, currency: 'USD' },
  ]);
});
