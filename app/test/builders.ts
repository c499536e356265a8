let recordCount = 0;

/** A valid record at 09:00 UTC on `localDate`, with a unique id. */
export function buildRecord(overrides = {}) {
  const localDate = overrides.localDate ?? overrides.consumedAt?.slice(0, 10) ?? '2027-01-13';
  return {
    id: `record-${recordCount++}`,
    drinkName: 'Latte',
    consumedAt: `${localDate}T09:00:00+00:00`,
    localDate,
    cupSizeMl: 360,
    caffeineMg: 129.6,
    sugarG: 14.6,
    priceMinor: 475,
    currency: 'USD',
    notes: '',
    photoUri: null,
    decoratedPhotoUri: null,
    presetId: 'latte',
    createdAt: `${localDate}T09:00:00.000Z`,
    updatedAt: `${localDate}T09:00:00.000Z`,
    ...overrides,
  };
}
