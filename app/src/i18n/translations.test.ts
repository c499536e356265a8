import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/lib/locale/language';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(language) {
  const text = readFileSync(path.join(__dirname, 'locales', `${language}.json`), 'utf8');
  return new Map(flattenMessages(JSON.parse(text)));
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

function readSourceText() {
  const sourceDirectory = path.join(__dirname, '..');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .join('\n');
}

/** Turns each key literal in the source into a pattern. A `${…}` in a template matches one key segment. */
function listKeyPatterns() {
  const literals = readSourceText().matchAll(/['`]([a-z]+(?:\.(?:[\w-]|\$\{.+?\})+)+)['`]/g);
  return Array.from(literals, ([, key]) => new RegExp(`^${key.replace(/\$\{.+?\}/g, '[\\w-]+')}$`));
}

const englishMessages = readMessages('en');

it('uses every English key in the source', () => {
  const patterns = listKeyPatterns();
  const keys = [...englishMessages.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

describe.each(LANGUAGES)('%s', (language) => {
  const messages = readMessages(language);

  it('has exactly the English keys, with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    // i18next accepts an optional `_zero` form in any language.
    const keys = [...messages.keys()].filter((key) => !key.endsWith('_zero'));
    expect(keys.sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the English placeholders in every message', () => {
    const mismatchedKeys = [...messages.keys()].filter((key) => {
      const englishMessage = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return listPlaceholders(messages.get(key)).join() !== listPlaceholders(englishMessage).join();
    });
    expect(mismatchedKeys).toEqual([]);
  });
});
