import { FRACTION_DIGITS_BY_CURRENCY } from '@/schemas/currency.schema';

import { toMilliliters } from '../amounts/volume';
import { normalizeSearchText } from '../searchText';
import type { CsvContext } from './csv.types';

export type MeasuredField = 'caffeine' | 'sugar' | 'size';

type UnitConverter = (value: number) => number;

/** `toPrecision` removes the binary rounding error of the product: 0.0648 g is 64.8 mg. */
function createConverter(factor: number): UnitConverter {
  return factor === 1 ? (value) => value : (value) => Number((value * factor).toPrecision(15));
}

function convertFluidOunces(value: number): number {
  return toMilliliters(value, 'flOz');
}

/** For each field, the conversions from a unit to the stored one. */
const CONVERTERS: Record<MeasuredField, [RegExp, UnitConverter][]> = {
  caffeine: [
    [/^(mg|milligrams?)$/, createConverter(1)],
    [/^(g|grams?)$/, createConverter(1000)],
  ],
  sugar: [
    [/^(g|grams?)$/, createConverter(1)],
    [/^(mg|milligrams?)$/, createConverter(0.001)],
  ],
  size: [
    [/^(ml|cc|millilit(er|re)s?)$/, createConverter(1)],
    [/^(us)?(fl|fluid)?(oz|ounces?)$/, convertFluidOunces],
    [/^cl$/, createConverter(10)],
    [/^dl$/, createConverter(100)],
    [/^(l|lit(er|re)s?)$/, createConverter(1000)],
  ],
};

/** The currencies that each sign can stand for, the most common first. */
const CURRENCIES_BY_SIGN: ReadonlyMap<string, string[]> = new Map([
  ['$', 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP JMD TTD BBD BSD BZD FJD NAD XCD'.split(' ')],
  ['€', ['EUR']],
  ['euro', ['EUR']],
  ['euros', ['EUR']],
  ['£', ['GBP', 'EGP']],
  ['¥', ['JPY', 'CNY']],
  ['円', ['JPY']],
  ['元', ['CNY', 'TWD', 'HKD']],
  ['₩', ['KRW']],
  ['원', ['KRW']],
  ['₹', ['INR']],
  ['rs', ['INR', 'PKR', 'LKR', 'NPR']],
  ['₽', ['RUB']],
  ['руб', ['RUB', 'BYN']],
  ['r$', ['BRL']],
  ['us$', ['USD']],
  ['a$', ['AUD']],
  ['au$', ['AUD']],
  ['c$', ['CAD']],
  ['ca$', ['CAD']],
  ['nz$', ['NZD']],
  ['hk$', ['HKD']],
  ['nt$', ['TWD']],
  ['s$', ['SGD']],
  ['mx$', ['MXN']],
  ['cn¥', ['CNY']],
  ['jp¥', ['JPY']],
  ['kr', ['SEK', 'NOK', 'DKK', 'ISK']],
  ['zł', ['PLN']],
  ['kc', ['CZK']],
  ['ft', ['HUF']],
  ['lei', ['RON']],
  ['fr', ['CHF']],
  ['₺', ['TRY']],
  ['₴', ['UAH']],
  ['₪', ['ILS']],
  ['₫', ['VND']],
  ['฿', ['THB']],
  ['₱', ['PHP']],
  ['₦', ['NGN']],
  ['rp', ['IDR']],
  ['rm', ['MYR']],
  ['r', ['ZAR']],
]);

export function normalizeUnit(text: string): string {
  return text === '' ? text : normalizeSearchText(text).replace(/[\s.]/g, '');
}

/** `unit` must be normalized. Returns undefined when `field` cannot be measured in it. */
export function findUnitConverter(
  field: MeasuredField,
  unit: string,
  { unitsByLabel }: CsvContext,
): UnitConverter | undefined {
  const standardUnit = unitsByLabel.get(unit) ?? unit;
  return CONVERTERS[field].find(([pattern]) => pattern.test(standardUnit))?.[1];
}

/** Returns the currencies that a normalized code or sign can stand for. */
export function listCurrencies(unit: string): string[] {
  const code = unit.toUpperCase();
  return FRACTION_DIGITS_BY_CURRENCY.has(code) ? [code] : (CURRENCIES_BY_SIGN.get(unit) ?? []);
}
