import '@formatjs/intl-pluralrules/locale-data/en.js';

import type { Language } from '@/lib/language';

import { en } from './locales/en';

export function loadLanguage(_language: Language): object {
  return en;
}
