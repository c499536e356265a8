import { buildRecord, US_FORMAT } from '@test/builders';

import { findBuiltInPreset } from '../presets/builtInPresets';
import { editDraftAmounts, parseRecordDraft, toRecordDraft } from './recordDraft';

const NOW_MS = Date.parse('2027-01-13T12:00:00Z');
const LATTE = findBuiltInPreset('latte');

function createDraft(overrides = {}, preset = LATTE, format = US_FORMAT) {
  return toRecordDraft(buildRecord(overrides), preset, format);
}

function typeSize(draft, sizeText) {
  return editDraftAmounts(draft, { sizeText, exactSizeMl: null }, US_FORMAT);
}

function parseEditedDraft(edit) {
  return parseRecordDraft({ ...createDraft(), ...edit }, US_FORMAT, NOW_MS);
}

describe('size scaling', () => {
  it('scales caffeine and sugar but not the price', () => {
    expect(typeSize(createDraft(), '180')).toMatchObject({
      caffeineText: '64.8',
      sugarText: '7.3',
      priceText: '4.75',
    });
  });

  it('rounds half up in tenths', () => {
    const draft = createDraft({ sugarG: 4.1 }, { ...LATTE, sugarG: 4.1 });
    expect(typeSize(draft, '540').sugarText).toBe('6.2');
  });

  it('scales from the preset and not from the previous result', () => {
    expect(typeSize(typeSize(createDraft(), '1'), '360').sugarText).toBe('14.6');
  });

  it('stops scaling only the field that was typed in', () => {
    const draft = editDraftAmounts(createDraft(), { caffeineText: '90' }, US_FORMAT);
    expect(typeSize(draft, '180')).toMatchObject({ caffeineText: '90', sugarText: '7.3' });
  });

  it('keeps a stored amount that differs from the scaled preset value', () => {
    expect(typeSize(createDraft({ caffeineMg: 150 }), '180').caffeineText).toBe('150');
  });

  it('keeps the amounts while the size is invalid', () => {
    expect(typeSize(createDraft(), '').caffeineText).toBe('129.6');
  });

  it('reports a scaled amount past its limit instead of clamping it', () => {
    const espresso = findBuiltInPreset('espresso');
    const draft = typeSize(createDraft({ cupSizeMl: 30, caffeineMg: 63 }, espresso), '600');
    expect(draft.caffeineText).toBe('1260');
    expect(parseRecordDraft(draft, US_FORMAT, NOW_MS).error).toEqual({
      caffeineMg: { rule: 'range', min: 0, max: 1000 },
    });
  });
});

describe('parseRecordDraft', () => {
  it('parses blank amounts as 0', () => {
    const { value } = parseEditedDraft({ caffeineText: '', sugarText: ' ', priceText: '' });
    expect(value).toMatchObject({ caffeineMg: 0, sugarG: 0, priceMinor: 0 });
  });

  it('trims the name', () => {
    expect(parseEditedDraft({ drinkName: '  Cortado ' }).value.drinkName).toBe('Cortado');
  });

  it('counts the length of the name in code points', () => {
    expect(parseEditedDraft({ drinkName: '🥤'.repeat(60) }).ok).toBe(true);
    expect(parseEditedDraft({ drinkName: '🥤'.repeat(61) }).error.drinkName).toEqual({
      rule: 'maxLength',
      max: 60,
    });
  });

  it('reports every invalid field', () => {
    const { error } = parseEditedDraft({
      drinkName: ' ',
      sizeText: '0',
      exactSizeMl: null,
      sugarText: '201',
    });
    expect(error).toEqual({
      drinkName: { rule: 'required' },
      cupSizeMl: { rule: 'range', min: 1, max: 2000 },
      sugarG: { rule: 'range', min: 0, max: 200 },
    });
  });

  it('accepts a time exactly 24 hours ahead', () => {
    expect(parseEditedDraft({ consumedAt: '2027-01-14T12:00:00+00:00' }).ok).toBe(true);
  });

  it('rejects a time more than 24 hours ahead', () => {
    expect(parseEditedDraft({ consumedAt: '2027-01-14T12:01:00+00:00' }).error).toEqual({
      consumedAt: { rule: 'future' },
    });
  });

  it('accepts an unedited stored time that is far ahead', () => {
    const storedRecord = buildRecord({ localDate: '2027-06-01' });
    expect(parseEditedDraft({ storedRecord, consumedAt: storedRecord.consumedAt }).ok).toBe(true);
  });

  it('keeps the milliliters of a size that is shown in fluid ounces and not edited', () => {
    const format = { ...US_FORMAT, volumeUnit: 'flOz' };
    const draft = createDraft({ cupSizeMl: 360 }, LATTE, format);
    expect(draft.sizeText).toBe('12.2');
    expect(parseRecordDraft(draft, format, NOW_MS).value.cupSizeMl).toBe(360);
  });
});
