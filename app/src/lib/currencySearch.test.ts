import { searchCurrencies } from './currencySearch';
import { createFormatter } from './formatter';

const { formatCurrencyName } = createFormatter('en-US', false);

it('finds a currency by its name, ignoring case and accents', () => {
  expect(searchCurrencies('CORDOBA', 'USD', formatCurrencyName)).toEqual(['NIO']);
});
