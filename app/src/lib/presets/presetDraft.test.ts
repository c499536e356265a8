import { findBuiltInPreset, hasBuiltInName } from './builtInPresets';
import { applyPresetChanges, hasPresetValues, parsePresetDraft, toPresetDraft } from './presetDraft';

const GREEN_TEA = findBuiltInPreset('green-tea');
const GERMAN_FORMAT = {
  inputFormat: { decimalSeparator: ',', groupingSeparator: '.', volumeUnit: 'ml' },
  defaultCurrency: 'EUR',
  getPresetName: (preset) => (hasBuiltInName(preset) ? 'Grüner Tee' : preset.name),
};

function parseEditedDraft(edit, preset = GREEN_TEA, format = GERMAN_FORMAT) {
  return parsePresetDraft({ ...toPresetDraft(preset, format), ...edit }, preset, format);
}

describe('name', () => {
  it('shows the translation of a built-in name', () => {
    expect(toPresetDraft(GREEN_TEA, GERMAN_FORMAT).name).toBe('Grüner Tee');
  });

  it('keeps the English name when a built-in preset is saved in another language', () => {
    expect(parseEditedDraft({ caffeineText: '30' }).value.name).toBe('Green tea');
  });

  it('stores a new name trimmed', () => {
    expect(parseEditedDraft({ name: ' Sencha ' }).value.name).toBe('Sencha');
  });

  it('returns to the English name when the translation is typed again', () => {
    const renamedPreset = { ...GREEN_TEA, name: 'Sencha' };
    expect(parseEditedDraft({ name: 'Grüner Tee' }, renamedPreset).value.name).toBe('Green tea');
  });

  it('keeps a chosen name that equals the translation', () => {
    expect(parseEditedDraft({}, { ...GREEN_TEA, name: 'Grüner Tee' }).value.name).toBe('Grüner Tee');
  });
});

describe('price', () => {
  it('parses a blank price as null without a currency', () => {
    expect(parseEditedDraft({ priceText: ' ' }).value).toMatchObject({
      priceMinor: null,
      currency: undefined,
    });
  });

  it('gives a typed price the default currency', () => {
    expect(parseEditedDraft({ priceText: '3,50' }).value).toMatchObject({ priceMinor: 350, currency: 'EUR' });
  });

  it.each([
    { priceMinor: 0, currency: 'EUR' },
    { priceMinor: 480, currency: 'JPY' },
  ])('round-trips $priceMinor $currency', (price) => {
    expect(parseEditedDraft({}, { ...GREEN_TEA, ...price }).value).toMatchObject(price);
  });
});

it('reports the issue of every invalid field', () => {
  expect(parseEditedDraft({ name: ' ', caffeineText: '1500' }).error).toEqual({
    name: { rule: 'required' },
    caffeineMg: { rule: 'range', min: 0, max: 1000 },
  });
});

it('changes nothing when an unedited draft in fluid ounces is parsed', () => {
  const format = { ...GERMAN_FORMAT, inputFormat: { ...GERMAN_FORMAT.inputFormat, volumeUnit: 'flOz' } };
  expect(hasPresetValues(GREEN_TEA, parseEditedDraft({}, GREEN_TEA, format).value)).toBe(true);
});

describe('amountsUpdatedAt', () => {
  const NOW = '2027-01-13T14:45:00.000Z';

  it.each(['defaultSizeMl', 'caffeineMg', 'sugarG'])('is set by a change of %s', (field) => {
    expect(applyPresetChanges(GREEN_TEA, { [field]: 50 }, Date.parse(NOW)).amountsUpdatedAt).toBe(NOW);
  });

  it('is not set by a change of the price', () => {
    const changes = parseEditedDraft({ priceText: '3' }).value;
    expect(applyPresetChanges(GREEN_TEA, changes, Date.parse(NOW)).amountsUpdatedAt).toBeUndefined();
  });
});
