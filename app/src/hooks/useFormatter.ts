import { useTranslation } from 'react-i18next';

import { useLocale } from '@/contexts/useLocale';
import { useSettings } from '@/contexts/useSettings';
import { useToday } from '@/contexts/useSystem';
import type { Money } from '@/lib/amounts/money';
import { toDisplayVolume } from '@/lib/amounts/volume';
import { capitalizeFirstLetter, type Formatter } from '@/lib/locale/formatter';
import { shiftDate } from '@/lib/time/dates';
import type { LocalDate } from '@/types/time.types';

interface AppFormatter extends Formatter {
  formatCaffeine(caffeineMg: number, maxFractionDigits?: number): string;
  formatSugar(sugarG: number): string;
  /** In the user's volume unit. */
  formatSize(sizeMl: number): string;
  /** One line for each currency, or zero in the current currency. */
  formatSpend(spend: readonly Money[]): string[];
  /** Capitalized, and with the year unless it is the current one. */
  formatDay(date: LocalDate, style: 'long' | 'medium' | 'short'): string;
  /** "Today", "Yesterday" or the date. */
  formatRelativeDay(date: LocalDate): string;
  /** Two letters in languages that abbreviate so, such as German and Russian, else one. */
  formatWeekdayInitials(date: LocalDate): string;
}

export function useFormatter(): AppFormatter {
  const { t } = useTranslation();
  const { formatter } = useLocale();
  const { currency, volumeUnit } = useSettings();
  const today = useToday();

  function formatAmount(value: number, unit: 'mg' | 'g' | 'ml' | 'flOz', maxFractionDigits?: number): string {
    return t('units.amount', {
      value: formatter.formatNumber(value, maxFractionDigits),
      unit: t(`units.${unit}`),
    });
  }

  function formatDay(date: LocalDate, style: 'long' | 'medium' | 'short'): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return capitalizeFirstLetter(formatter.formatDate(date, isCurrentYear ? style : `${style}WithYear`));
  }

  function formatRelativeDay(date: LocalDate): string {
    if (date === today) return t('common.today');
    return date === shiftDate(today, -1) ? t('common.yesterday') : formatDay(date, 'medium');
  }

  function formatWeekdayInitials(date: LocalDate): string {
    const shortName = formatter.formatDate(date, 'shortWeekday');
    return shortName.length <= 2
      ? capitalizeFirstLetter(shortName)
      : formatter.formatDate(date, 'narrowWeekday');
  }

  return {
    ...formatter,
    formatCaffeine: (caffeineMg, maxFractionDigits) => formatAmount(caffeineMg, 'mg', maxFractionDigits),
    formatSugar: (sugarG) => formatAmount(sugarG, 'g'),
    formatSize: (sizeMl) => formatAmount(toDisplayVolume(sizeMl, volumeUnit), volumeUnit),
    formatSpend: (spend) =>
      (spend.length === 0 ? [{ amountMinor: 0, currency }] : spend).map(formatter.formatMoney),
    formatDay,
    formatRelativeDay,
    formatWeekdayInitials,
  };
}
