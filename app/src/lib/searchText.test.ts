import { getSearchExcerpt, normalizeSearchText, toSearchTerms } from './searchText';

test.each([
  ['Café Crème', 'cafe creme'],
  ['Cà phê sữa đá', 'ca phe sua da'],
  ['Großer Brauner', 'grosser brauner'],
  ['KØBENHAVN', 'kobenhavn'],
  ['İstanbul Kadıköy', 'istanbul kadikoy'],
  ['Joe’s', "joe's"],
  ['ＬＡＴＴＥ', 'latte'],
  ['ﾌﾞﾚﾝﾄﾞ', 'ブレンド'],
  ['Чёрный', 'ЧЕРНЫЙ'],
  ['ΚΑΦΕΣ', 'καφές'],
])('%s is found by %s', (text, query) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(query));
});

test('voiced kana and Hangul syllables stay whole', () => {
  expect(normalizeSearchText('ブレンド 라떼')).toBe('ブレンド 라떼');
});

test('a query splits at any white space and keeps punctuation as text', () => {
  expect(toSearchTerms(' Latte\u3000(.*) ')).toEqual(['latte', '(.*)']);
});

test('an excerpt starts at a match that one line would not reach', () => {
  expect(getSearchExcerpt('A long walk by the river, then Éthiopie beans', ['ethio'])).toBe(
    '…Éthiopie beans',
  );
});

test.each([[['walk']], [['latte']], [[]]])('an excerpt keeps the beginning for the terms %j', (terms) => {
  expect(getSearchExcerpt('A long walk by the river, then home', terms)).toBe(
    'A long walk by the river, then home',
  );
});
