import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import type { InputFormat } from '@/lib/amounts/amountInput';
import { createFormatter, type Formatter, getLocaleSeparators, is24HourLocale } from '@/lib/locale/formatter';
import { getFormatLocale, resolveLanguage } from '@/lib/locale/language';

import { createRequiredContext } from './createRequiredContext';
import { useSettings } from './useSettings';
import { useSystemSettings } from './useSystem';

interface LocaleValue {
  /** The BCP 47 tag that numbers and dates are formatted with. */
  locale: string;
  uses24HourClock: boolean;
  formatter: Formatter;
  inputFormat: InputFormat;
}

const [LocaleContext, useLocale] = createRequiredContext<LocaleValue>('LocaleContext');

function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const system = useSystemSettings();
  const { language: languageSetting, volumeUnit } = useSettings();
  const language = resolveLanguage(languageSetting, system.languageTags);

  const value = useMemo((): LocaleValue => {
    const locale = getFormatLocale(language, system.regionCode);
    const uses24HourClock = system.uses24HourClock ?? is24HourLocale(locale);
    const isSystemLanguage = language === resolveLanguage('system', system.languageTags);
    const { decimalSeparator, groupingSeparator } = isSystemLanguage ? system : getLocaleSeparators(locale);
    return {
      locale,
      uses24HourClock,
      formatter: createFormatter(locale, uses24HourClock),
      inputFormat: { decimalSeparator, groupingSeparator, volumeUnit },
    };
  }, [language, system, volumeUnit]);
  const i18n = useMemo(() => createI18n(language, value.formatter), [language, value.formatter]);

  return (
    <LocaleContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export { LocaleProvider, useLocale };
