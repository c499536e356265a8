import { createFormatter } from '@/lib/locale/formatter';
import { LANGUAGES } from '@/lib/locale/language';

const NodePluralRules = Intl.PluralRules;

/** Starts i18n from fresh modules on an engine that, like Hermes, has no plural rules of its own. */
function createTranslate(language) {
  delete Intl.PluralRules;
  delete Intl.Locale;
  jest.resetModules();
  return require('./createI18n').createI18n(language, createFormatter(language, true)).t;
}

it.each([
  [1, '1 чашка'],
  [2, '2 чашки'],
  [5, '5 чашек'],
  [21, '21 чашка'],
])('writes %d cups in Russian as "%s"', (count, expected) => {
  expect(createTranslate('ru')('common.cupCount', { count })).toBe(expected);
});

it.each(LANGUAGES)('selects the same plural forms as Node in %s', (language) => {
  const t = createTranslate(language);
  const counts = [1, 2, 2.5, 5, 21, 1_000_000];
  const rules = new NodePluralRules(language);
  expect(counts.map((count) => t('common.cupCount', { count, returnDetails: true }).exactUsedKey)).toEqual(
    counts.map((count) => `common.cupCount_${rules.select(count)}`),
  );
});

it('evaluates only the language in use', () => {
  const loadGerman = jest.fn(() => ({}));
  jest.doMock('./locales/de.json', loadGerman);

  createTranslate('en');
  expect(loadGerman).not.toHaveBeenCalled();
  createTranslate('de');
  expect(loadGerman).toHaveBeenCalled();
  jest.dontMock('./locales/de.json');
});
