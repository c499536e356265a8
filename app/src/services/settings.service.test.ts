import { createFakeDisk, openFakeServices, SYSTEM_SETTINGS } from '@test/fakeDevice';

import { readSettings } from './settings.service';

function readCurrencyAfterStart(disk, currencyCode) {
  const system = { ...SYSTEM_SETTINGS, currencyCode };
  return readSettings(openFakeServices(disk, { readSystemSettings: () => system }).store, system).currency;
}

it("takes the first currency from the device's region", () => {
  expect(readCurrencyAfterStart(createFakeDisk(), 'EUR')).toBe('EUR');
});

it('takes USD when the region has no currency', () => {
  expect(readCurrencyAfterStart(createFakeDisk(), null)).toBe('USD');
});

it('keeps the first currency when the region changes', () => {
  const disk = createFakeDisk();
  readCurrencyAfterStart(disk, 'EUR');
  expect(readCurrencyAfterStart(disk, 'JPY')).toBe('EUR');
});
