import '@formatjs/intl-pluralrules/polyfill-force.js';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Formatter } from '@/lib/locale/formatter';
import type { Language } from '@/lib/locale/language';

import { loadLanguage } from './loadLanguage';

/** Returns an initialized instance that holds only `language`. */
export function createI18n(language: Language, formatter: Formatter): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: loadLanguage(language) } },
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  // `{{count, number}}` follows the device's region, like every other number.
  i18n.services.formatter?.add('number', (value: number) => formatter.formatNumber(value, 3));
  return i18n;
}
