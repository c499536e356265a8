export const US_FORMAT = { decimalSeparator: '.', groupingSeparator: ',', volumeUnit: 'ml' };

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

export function buildCustomPreset(overrides = {}) {
  return {
    id: 'house-blend',
    name: 'House blend',
    builtIn: false,
    defaultSizeMl: 220,
    caffeineMg: 90,
    sugarG: 0,
    priceMinor: null,
    sortOrder: 100_000,
    stickerState: 'none',
    stickerOriginalUri: null,
    stickerExtractedUri: null,
    updatedAt: '2027-01-10T09:00:00.000Z',
    ...overrides,
  };
}

/** By default, centered and half as wide as the photo's short edge. */
export function buildPlacement(overrides = {}) {
  return { stickerId: 'decoration/heart', x: 0.5, y: 0.5, scale: 0.5, rotation: 0, ...overrides };
}
