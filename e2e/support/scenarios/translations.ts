import { readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveLanguage } from '../../../app/src/lib/locale/language';

interface Translation {
  [key: string]: Translation | string;
}

/** Returns the text of a dotted key, with its placeholders unfilled. */
export type Translate = (key: string) => string;

const LOCALES_DIRECTORY = path.join(__dirname, '../../../app/src/i18n/locales');

export function createTranslate(locale: string): Translate {
  const filePath = path.join(LOCALES_DIRECTORY, `${resolveLanguage('system', [locale])}.json`);
  const translation: Translation = JSON.parse(readFileSync(filePath, 'utf8'));

  return (key) => {
    let value: Translation | string | undefined = translation;
    for (const segment of key.split('.')) value = typeof value === 'object' ? value[segment] : undefined;
    if (typeof value !== 'string') throw new Error(`Translation key ${key} does not exist for ${locale}`);
    return value;
  };
}

/** Returns the source of a regular expression that matches `text` with any value in its placeholders. */
export function toPatternSource(text: string): string {
  return text
    .split(/\{\{.*?\}\}/)
    .map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s'))
    .join('.+');
}
