import { US_FORMAT } from '@test/builders';
import fc from 'fast-check';

import { parseMoneyInput, parseSizeInput, toMoneyText } from './amountInput';

const GERMAN_FORMAT = { decimalSeparator: ',', groupingSeparator: '.', volumeUnit: 'ml' };
const OUNCE_FORMAT = { ...US_FORMAT, volumeUnit: 'flOz' };

describe('parseMoneyInput', () => {
  it.each([
    ['3,50', 'EUR', 350],
    ['4.35', 'USD', 435],
    ['480', 'JPY', 480],
    ['1.250', 'KWD', 1250],
    ['35,000', 'IDR', 35000],
  ])('reads %s %s as %d minor units', (text, currency, expected) => {
    expect(parseMoneyInput(text, currency, US_FORMAT).value).toBe(expected);
  });

  it('states the limit in major units', () => {
    expect(parseMoneyInput('10000', 'USD', US_FORMAT).error).toEqual({ rule: 'range', min: 0, max: 9999.99 });
  });

  it('reads back any price that toMoneyText wrote', () => {
    const currencies = fc.constantFrom('USD', 'JPY', 'KWD', 'IDR');
    const formats = fc.constantFrom(US_FORMAT, GERMAN_FORMAT);
    fc.assert(
      fc.property(fc.nat(999_999), currencies, formats, (priceMinor, currency, format) => {
        expect(parseMoneyInput(toMoneyText(priceMinor, currency, format), currency, format).value).toBe(
          priceMinor,
        );
      }),
    );
  });
});

describe('parseSizeInput', () => {
  it('converts fluid ounces to whole milliliters', () => {
    expect(parseSizeInput('12', OUNCE_FORMAT).value).toBe(355);
  });

  it('states the limit in fluid ounces', () => {
    expect(parseSizeInput('100', OUNCE_FORMAT).error).toEqual({ rule: 'range', min: 0.1, max: 67.6 });
  });

  it('rejects a fraction of a milliliter', () => {
    expect(parseSizeInput('30.5', US_FORMAT).error).toEqual({ rule: 'integer' });
  });
});
