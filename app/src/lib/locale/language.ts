/** Each language by its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** Returns the translation for a BCP 47 tag, or undefined when there is none. */
export function matchLanguage(languageTag: string): Language | undefined {
  const [code, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (code !== 'zh') return LANGUAGES.find((language) => language.split('-')[0] === code);
  if (subtags.includes('hans')) return 'zh-Hans';
  return subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the chosen language, else the first of the device's languages that has a translation. */
export function resolveLanguage(languageSetting: string, deviceLanguageTags: readonly string[]): Language {
  return (
    [languageSetting, ...deviceLanguageTags].map(matchLanguage).find((match) => match !== undefined) ?? 'en'
  );
}

/** Combines the app's language with the device's region, so English in Britain gets British dates. */
export function getFormatLocale(language: Language, regionCode: string | null): string {
  if (regionCode === null || !/^([A-Z]{2}|\d{3})$/.test(regionCode)) return language;
  return `${language.replace(/-[A-Z]{2}$/, '')}-${regionCode}`;
}
