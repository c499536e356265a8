/** Characters that Unicode does not decompose, with what people type in their place. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}\u0300-\u036f]`, 'g');
const ASCII_PATTERN = /^[\n -~]*$/;

/** Removes case, width and accent differences, so that "creme" finds "Crème". */
export function normalizeSearchText(text: string): string {
  // On Hermes, `normalize` calls into the platform, and a search runs this for every record.
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? '')
    .normalize('NFC');
}

export function toSearchTerms(query: string): string[] {
  return normalizeSearchText(query).match(/\S+/g) ?? [];
}

/** The length of text that a one-line excerpt is sure to show. */
const VISIBLE_EXCERPT_LENGTH = 24;

/** Drops the words before the first that has one of `terms`, when one line would not reach that word. */
export function getSearchExcerpt(text: string, terms: readonly string[]): string {
  const words = text.split(/\s+/);
  const index = words.findIndex((word) => terms.some((term) => normalizeSearchText(word).includes(term)));
  const isVisible = index <= 0 || words.slice(0, index + 1).join(' ').length <= VISIBLE_EXCERPT_LENGTH;
  return isVisible ? words.join(' ') : `…${words.slice(index).join(' ')}`;
}
