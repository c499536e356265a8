import { FRACTION_DIGITS_BY_CURRENCY } from '@/schemas/currency.schema';

import { normalizeSearchText } from '../searchText';

/** Returns the codes that start with `query`, then those whose name contains it. */
export function searchCurrencies(
  query: string,
  firstCode: string,
  getName: (code: string) => string,
): string[] {
  const codes = [...new Set([firstCode, ...[...FRACTION_DIGITS_BY_CURRENCY.keys()].sort()])];
  const searchText = normalizeSearchText(query).trim();
  if (searchText === '') return codes;

  const codeMatches = codes.filter((code) => code.toLowerCase().startsWith(searchText));
  const nameMatches = codes.filter((code) => normalizeSearchText(getName(code)).includes(searchText));
  return [...new Set([...codeMatches, ...nameMatches])];
}
