import { createFormatter } from './formatter';

const usFormatter = createFormatter('en-US', false);

it.each([
  [480, 'JPY', '¥480'],
  [1250, 'KWD', 'KWD\u00a01.250'],
  [35000, 'IDR', 'IDR\u00a035,000'],
  [350, 'EUR', '€3.50'],
])('formats %d minor units of %s as %s', (amountMinor, currency, expected) => {
  expect(usFormatter.formatMoney({ amountMinor, currency })).toBe(expected);
});

it('orders a date as the region does', () => {
  expect(createFormatter('en-GB', true).formatDate('2027-01-13', 'short')).toBe('13 Jan');
});

it("follows the device's 24-hour clock in a 12-hour region", () => {
  expect(createFormatter('en-US', true).formatTime('15:05')).toBe('15:05');
});
