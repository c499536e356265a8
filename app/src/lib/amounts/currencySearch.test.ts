import { createFormatter } from '../locale/formatter';
import { searchCurrencies } from './currencySearch';

const { formatCurrencyName } = createFormatter('en-US', false);

it('finds a currency by its name, ignoring case and accents', () => {
  expect(searchCurrencies('CORDOBA', 'USD', formatCurrencyName)).toEqual(['NIO']);
});
