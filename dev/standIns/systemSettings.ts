import { readSystemSettings } from '@cupfolio/app/device/systemSettings.device';
import countryToCurrency from 'country-to-currency';

import type { SystemSettings } from '@/types/device.types';
import type { Weekday } from '@/types/time.types';

const DEFAULT_FONT_SIZE_PX = 16;
const MONDAY = 1;
const CURRENCY_BY_REGION: Record<string, string> = countryToCurrency;

/** `firstDay` runs from 1 for Monday to 7 for Sunday. Firefox has no `getWeekInfo`. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** The real adapter's settings, with those that browsers lack derived from the browser's locale. */
export function readPreviewSystemSettings(): SystemSettings {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language).maximize();
  return {
    ...readSystemSettings(),
    currencyCode: CURRENCY_BY_REGION[locale.region ?? ''] ?? null,
    weekStartsOn: ((locale.getWeekInfo?.().firstDay ?? MONDAY) % 7) as Weekday,
    uses24HourClock: !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions()
      .hour12,
    fontScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE_PX,
  };
}
