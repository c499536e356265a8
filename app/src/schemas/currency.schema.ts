import * as z from 'zod/mini';

import { createRule } from './fields.schema';

/**
 * Stored amounts depend on this table, so a code may be added but its digit count must never change.
 * The counts are those of ISO 4217, except 0 where ISO's would put a cup of coffee near the price limit.
 */
const CODES_BY_FRACTION_DIGITS = {
  0: `BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF
      ARS CDF COP IDR IQD IRR KHR LAK LBP MGA MMK MNT NGN SOS SYP TZS UZS`,
  2: `AED AFN ALL AMD ANG AOA AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CHF CNY
      CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL HRK HTG HUF
      ILS INR JMD KES KGS KPW KYD KZT LKR LRD LSL MAD MDL MKD MOP MRU MUR MVR MWK MXN MYR MZN NAD NIO NOK
      NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SRD SSP STN SVC SZL
      THB TJS TMT TOP TRY TTD TWD UAH USD UYU VED VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD JOD KWD LYD OMR TND',
};

export const FRACTION_DIGITS_BY_CURRENCY: ReadonlyMap<string, number> = new Map(
  Object.entries(CODES_BY_FRACTION_DIGITS).flatMap(([digitCount, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(digitCount)] as const),
  ),
);

export const currencySchema = z.string().check(
  z.toUpperCase(),
  createRule((code) => FRACTION_DIGITS_BY_CURRENCY.has(code), { rule: 'currency' }),
);
