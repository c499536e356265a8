import countryToCurrency from 'country-to-currency';

import { createDemoYear } from '../../../dev/demo/demoYear';
import { createJpeg } from '../images';
import { parseInstantMs, type PartialSeed } from '../seed';
import { createTranslate } from './translations';

/** A weekday and a month whose names are long in most languages. */
export const NOW = '2027-09-22T16:30';
export const TODAY = NOW.slice(0, 10);
export const TIME_ZONE = 'America/New_York';

export const CUSTOM_DRINK_NAME = 'Yirgacheffe V60';
export const LONG_NOTE = 'Washed beans from the market, with jasmine, lemon and a long sweet finish';

const PHOTO_NAME = 'image-photo.jpg';
const CURRENCY_BY_REGION: Record<string, string> = countryToCurrency;

export function createPhoto(): Promise<Buffer> {
  return createJpeg(400, 300, [
    [196, 164, 132],
    [111, 78, 55],
  ]);
}

/** The demo year in the language and currency of `locale`, with a budget, a custom preset and a photo. */
export async function createFullSeed(locale: string): Promise<PartialSeed> {
  const translate = createTranslate(locale);
  const currency = CURRENCY_BY_REGION[new Intl.Locale(locale).region ?? ''] ?? 'USD';
  const demoRecords = createDemoYear({
    nowMs: parseInstantMs(NOW, TIME_ZONE),
    timeZone: TIME_ZONE,
    currency,
  });
  const priceMinor = Math.max(...demoRecords.map((record) => record.priceMinor));
  const customDrink = { presetId: 'custom', drinkName: CUSTOM_DRINK_NAME, caffeineMg: 212.5 };

  return {
    records: [
      ...demoRecords.map((record) => ({
        ...record,
        drinkName: translate(`drinks.${record.presetId}`),
        notes: '',
      })),
      {
        ...customDrink,
        consumedAt: `${TODAY}T06:05`,
        priceMinor,
        currency,
        notes: LONG_NOTE,
        photoUri: PHOTO_NAME,
      },
    ],
    presets: [{ id: 'custom', name: CUSTOM_DRINK_NAME, priceMinor, currency, sortOrder: 1 }],
    settings: { monthlyBudget: { amountMinor: priceMinor * 20, currency } },
    images: { [PHOTO_NAME]: await createPhoto() },
  };
}
