import fc from 'fast-check';

import { getLocaleSeparators } from '../locale/formatter';
import { parseDecimal, toDecimalText } from './decimal';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'id-ID', 'ru-RU'];

describe('parseDecimal', () => {
  it.each([
    ['3,50', 'de-DE', 2, 3.5],
    ['3,50', 'en-US', 2, 3.5],
    ['4.35', 'de-DE', 2, 4.35],
    ['.5', 'en-US', 2, 0.5],
    ['5,', 'de-DE', 2, 5],
    [' 12 ', 'en-US', 0, 12],
    ['۱۲۰', 'en-US', 0, 120],
    ['٣٫٥', 'en-US', 2, 3.5],
    ['१२०', 'en-IN', 0, 120],
    ['１２．５', 'en-US', 2, 12.5],
    ['35.000', 'id-ID', 0, 35000],
    ['1,200', 'en-US', 0, 1200],
    ['1 200,50', 'fr-FR', 2, 1200.5],
    ['1.200,50', 'en-US', 2, 1200.5],
    ['1.250', 'en-US', 3, 1.25],
    ['480.00', 'en-US', 0, 480],
    ['-5', 'en-US', 0, -5],
  ])('reads %j in %s with %d fraction digits as %d', (text, locale, maxFractionDigits, expected) => {
    expect(parseDecimal(text, getLocaleSeparators(locale), maxFractionDigits)).toEqual({
      ok: true,
      value: expected,
    });
  });

  it.each([
    ['', 2, 'required'],
    ['abc', 2, 'number'],
    ['.', 2, 'number'],
    ['1e3', 2, 'number'],
    ['1.2.3', 2, 'number'],
    ['3 50', 2, 'number'],
    ['1.5x', 2, 'number'],
    ['35.000', 0, 'ambiguousNumber'],
    ['4.350', 2, 'ambiguousNumber'],
    ['4.5', 0, 'integer'],
    ['4.3567', 2, 'maxFractionDigits'],
  ])('rejects %j with %d fraction digits by the rule %s', (text, maxFractionDigits, expectedRule) => {
    expect(parseDecimal(text, getLocaleSeparators('en-US'), maxFractionDigits).error.rule).toBe(expectedRule);
  });

  it('reads any amount as its locale formats it', () => {
    fc.assert(
      fc.property(fc.constantFrom(...LOCALES), fc.nat(99_999_999), (locale, cents) => {
        const text = new Intl.NumberFormat(locale).format(cents / 100);
        expect(parseDecimal(text, getLocaleSeparators(locale), 2)).toEqual({ ok: true, value: cents / 100 });
      }),
    );
  });

  it('reads back any value that toDecimalText wrote', () => {
    const values = fc.oneof(
      fc.double({ min: 0.001, max: 1000, noNaN: true }),
      fc.nat(1_000_000).map((thousandths) => thousandths / 1000),
    );
    fc.assert(
      fc.property(fc.constantFrom(...LOCALES), values, (locale, value) => {
        const separators = getLocaleSeparators(locale);
        expect(parseDecimal(toDecimalText(value, separators), separators)).toEqual({ ok: true, value });
      }),
    );
  });
});
