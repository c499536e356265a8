import { currencySchema } from '@/schemas/currency.schema';
import { type Settings, settingsSchema } from '@/schemas/settings.schema';
import { DEFAULT_SHARE_CARD_OPTIONS } from '@/schemas/shareCard.schema';
import type { SystemSettings } from '@/types/device.types';

import { createChange, defineFieldsEntry, defineValueEntry } from './store/entry';
import type { Store } from './store/store';

/** Only the settings that the user has changed. The others follow their defaults. */
export const CHANGED_SETTINGS_ENTRY = defineFieldsEntry('settings', settingsSchema.shape);

/** The region's currency at first start. It stays the default when the region changes later. */
const INITIAL_CURRENCY_ENTRY = defineValueEntry('initialCurrency', currencySchema);

function getRegionCurrency(system: SystemSettings): string {
  return currencySchema.safeParse(system.currencyCode).data ?? 'USD';
}

export function storeInitialCurrency(store: Store, system: SystemSettings): void {
  if (store.read(INITIAL_CURRENCY_ENTRY) !== null) return;
  store.write([createChange(INITIAL_CURRENCY_ENTRY, getRegionCurrency(system))]);
}

export function readSettings(store: Store, system: SystemSettings): Settings {
  return {
    dailyCaffeineGoalMg: 400,
    defaultCupSizeMl: 240,
    currency: store.read(INITIAL_CURRENCY_ENTRY) ?? getRegionCurrency(system),
    appearance: 'system',
    language: 'system',
    weekStartsOn: system.weekStartsOn,
    aiExtractionConsent: false,
    volumeUnit: 'ml',
    isBedtimeEstimateEnabled: true,
    bedtime: '23:00',
    halfLifeHours: 4.3,
    monthlyBudget: null,
    shareCard: DEFAULT_SHARE_CARD_OPTIONS,
    ...store.read(CHANGED_SETTINGS_ENTRY),
  };
}

export function updateSettings(store: Store, changes: Partial<Settings>): void {
  store.write([createChange(CHANGED_SETTINGS_ENTRY, { ...store.read(CHANGED_SETTINGS_ENTRY), ...changes })]);
}
