import type { Language } from '@/lib/locale/language';

/** Each loader evaluates only its own language. Plural rules register themselves with the polyfill. */
const LOADERS: Record<Language, () => [pluralRules: unknown, translation: object]> = {
  en: () => [require('@formatjs/intl-pluralrules/locale-data/en.js'), require('./locales/en.json')],
  de: () => [require('@formatjs/intl-pluralrules/locale-data/de.js'), require('./locales/de.json')],
  es: () => [require('@formatjs/intl-pluralrules/locale-data/es.js'), require('./locales/es.json')],
  fr: () => [require('@formatjs/intl-pluralrules/locale-data/fr.js'), require('./locales/fr.json')],
  it: () => [require('@formatjs/intl-pluralrules/locale-data/it.js'), require('./locales/it.json')],
  nl: () => [require('@formatjs/intl-pluralrules/locale-data/nl.js'), require('./locales/nl.json')],
  'pt-BR': () => [require('@formatjs/intl-pluralrules/locale-data/pt.js'), require('./locales/pt-BR.json')],
  ru: () => [require('@formatjs/intl-pluralrules/locale-data/ru.js'), require('./locales/ru.json')],
  ja: () => [require('@formatjs/intl-pluralrules/locale-data/ja.js'), require('./locales/ja.json')],
  ko: () => [require('@formatjs/intl-pluralrules/locale-data/ko.js'), require('./locales/ko.json')],
  'zh-Hans': () => [
    require('@formatjs/intl-pluralrules/locale-data/zh.js'),
    require('./locales/zh-Hans.json'),
  ],
  'zh-Hant': () => [
    require('@formatjs/intl-pluralrules/locale-data/zh.js'),
    require('./locales/zh-Hant.json'),
  ],
};

export function loadLanguage(language: Language): object {
  const [, translation] = LOADERS[language]();
  return translation;
}
