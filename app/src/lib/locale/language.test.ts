import { getFormatLocale, resolveLanguage } from './language';

it.each([
  [['sv-SE', 'de-AT', 'en-US'], 'de'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
  [['sv-SE'], 'en'],
])('resolves the device languages %j to %s', (languageTags, expected) => {
  expect(resolveLanguage('system', languageTags)).toBe(expected);
});

it('prefers the chosen language to the device languages', () => {
  expect(resolveLanguage('ja', ['de-DE'])).toBe('ja');
});

it.each([
  ['en', 'GB', 'en-GB'],
  ['pt-BR', 'PT', 'pt-PT'],
  ['zh-Hant', 'HK', 'zh-Hant-HK'],
  ['pt-BR', null, 'pt-BR'],
])('formats %s in the region %s as %s', (language, regionCode, expected) => {
  expect(getFormatLocale(language, regionCode)).toBe(expected);
});
