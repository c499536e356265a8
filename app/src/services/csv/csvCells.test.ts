import { createPhone } from '@test/backupSupport';
import { previewCsvFile } from '@test/csvSupport';
import { unparse } from 'papaparse';

/** Previews rows of named cells. A row without a date or a caffeine cell gets a valid one. */
async function previewRows(rows, { settings, ...options } = {}) {
  const hasCaffeine = Object.keys(rows[0]).some((name) => name.startsWith('caffeine'));
  const text = unparse(
    rows.map((row) => ({ date: '2027-01-13', ...(hasCaffeine ? {} : { caffeine: '80' }), ...row })),
  );
  return previewCsvFile(await createPhone({ settings }), text, options);
}

async function readRecord(row, options) {
  const { value, error, question } = await previewRows([row], options);
  expect(error ?? question).toBeUndefined();
  return value.newRecords[0];
}

describe('dates', () => {
  test.each([
    '2027/1/13',
    '13.01.2027',
    '1/13/27',
    '20270113',
    'Jan 13, 2027',
    'Wednesday, 13th January 2027',
    '13-Jan-27',
    '2027年1月13日',
    '2027. 1. 13.',
    '46400',
  ])('%s is read', async (date) => {
    expect((await readRecord({ date })).localDate).toBe('2027-01-13');
  });

  test.each([
    ['de-DE', '13. Oktober 2026'],
    ['es-ES', 'mar, 13 de oct de 2026'],
    ['ru-RU', '13 октября 2026 г.'],
  ])('a month name in %s is read', async (locale, date) => {
    expect((await readRecord({ date }, { locale })).localDate).toBe('2026-10-13');
  });

  test.each([
    ['13/02/2027', '2027-02-01'],
    ['02/13/2027', '2027-01-02'],
  ])('a later %s determines the order of the whole column', async (laterDate, expectedDate) => {
    const { value, question } = await previewRows([{ date: '01/02/2027' }, { date: laterDate }]);
    expect([question, value.newRecords[0].localDate]).toEqual([undefined, expectedDate]);
  });

  test('the order is asked when the column is ambiguous', async () => {
    const { value, question } = await previewRows([{ date: '01/01/2027' }, { date: '01/02/2027' }], {
      dateOrder: 'monthFirst',
    });
    expect(question).toMatchObject({ text: '01/02/2027', orders: ['dayFirst', 'monthFirst'] });
    expect(value.newRecords[1].localDate).toBe('2027-01-02');
  });

  test('a short year may come first where the locale writes it first', async () => {
    const { question } = await previewRows([{ date: '27/01/13' }], { locale: 'ja-JP' });
    expect(question.orders).toEqual(['dayFirst', 'yearFirst']);
  });

  test('a column that mixes both orders is refused', async () => {
    const { error } = await previewRows([{ date: '13/01/2027' }, { date: '01/14/2027' }]);
    expect(error).toMatchObject({ rowNumber: 3, issue: { rule: 'mixedDateOrder' } });
  });
});

test.each([
  [{ time: '8:05' }, '2027-01-13T08:05:00-05:00'],
  [{ time: '8.05' }, '2027-01-13T08:05:00-05:00'],
  [{ time: '14h30' }, '2027-01-13T14:30:00-05:00'],
  [{ time: '2:30:15\u202fPM' }, '2027-01-13T14:30:15-05:00'],
  [{ time: '12:10 a.m.' }, '2027-01-13T00:10:00-05:00'],
  [{ time: '12pm' }, '2027-01-13T12:00:00-05:00'],
  [{ time: '8.05 pm' }, '2027-01-13T20:05:00-05:00'],
  [{ time: '805pm' }, '2027-01-13T20:05:00-05:00'],
  [{ time: '午後2:30' }, '2027-01-13T14:30:00-05:00'],
  [{ time: '0.604166667' }, '2027-01-13T14:30:00-05:00'],
  [{ date: '2027-01-13 00:00:00', time: '1899-12-30 14:30' }, '2027-01-13T14:30:00-05:00'],
  [{ date: '1/13/2027, 2:30 PM' }, '2027-01-13T14:30:00-05:00'],
  [{ date: '13.1.2027 14.30' }, '2027-01-13T14:30:00-05:00'],
  [{ date: '2027-07-13 14:30' }, '2027-07-13T14:30:00-04:00'],
  [{ date: '2027-01-13 07:00:00 +0900' }, '2027-01-13T07:00:00+09:00'],
  [{ date: '2027-01-14T02:00:00.000Z' }, '2027-01-13T21:00:00-05:00'],
  [{ timestamp: '2027-01-14T02:00:00Z' }, '2027-01-13T21:00:00-05:00'],
  [{ 'Time (UTC)': '14:00' }, '2027-01-13T09:00:00-05:00'],
  [{ date: '1799848800000' }, '2027-01-13T09:00:00-05:00'],
  [{ date: '46400.375' }, '2027-01-13T09:00:00-05:00'],
])('the time of %j is %s', async (row, consumedAt) => {
  expect(await readRecord(row)).toMatchObject({ consumedAt, localDate: consumedAt.slice(0, 10) });
});

test.each([
  [{ caffeine: '64,8 mg' }, { caffeineMg: 64.8 }],
  [{ 'caffeine (g)': '0.0648' }, { caffeineMg: 64.8 }],
  [{ caffeine: '6.48E+01' }, { caffeineMg: 64.8 }],
  [{ size: '12 fl. oz' }, { cupSizeMl: 355 }],
  [{ size_oz: '8' }, { cupSizeMl: 237 }],
  [{ size: '0,3 l' }, { cupSizeMl: 300 }],
  [{ size: '1,000' }, { cupSizeMl: 1000 }],
  [
    { sugar: 'n/a', price: '-' },
    { sugarG: 0, priceMinor: 0 },
  ],
  [{ price: '$4.35' }, { priceMinor: 435, currency: 'USD' }],
  [{ price: '3,50\u00a0€' }, { priceMinor: 350, currency: 'EUR' }],
  [{ price: ' $ -   ' }, { priceMinor: 0, currency: 'USD' }],
  [{ price: 'Fr. 4.-' }, { priceMinor: 400, currency: 'CHF' }],
  [{ price: '￥1,200' }, { priceMinor: 1200, currency: 'JPY' }],
  [{ price: 'Rp 35.000' }, { priceMinor: 35_000, currency: 'IDR' }],
  [
    { price: '1.250', currency: 'kwd' },
    { priceMinor: 1250, currency: 'KWD' },
  ],
  [
    { price: '$5', currency: 'AUD' },
    { priceMinor: 500, currency: 'AUD' },
  ],
  [{ 'Price (£)': '3.2' }, { priceMinor: 320, currency: 'GBP' }],
])('the amounts of %j are %j', async (row, expectedFields) => {
  expect(await readRecord(row)).toMatchObject(expectedFields);
});

test('a shared currency sign and a size without a unit follow the settings', async () => {
  const record = await readRecord(
    { price: '$5', size: '12' },
    { settings: { currency: 'CAD', volumeUnit: 'flOz' } },
  );
  expect(record).toMatchObject({ currency: 'CAD', cupSizeMl: 355 });
});

test.each([
  [{ date: '2027-02-30' }, 'date'],
  [{ date: 'yesterday' }, 'date'],
  [{ date: '' }, 'date'],
  [{ time: '25:00' }, 'time'],
  [{ time: '13:00 PM' }, 'time'],
  [{ time: '8:05 PST' }, 'time'],
  [{ time: 'evening 8:05' }, 'time'],
  [{ caffeine: '' }, 'number'],
  [{ caffeine: '60-80' }, 'number'],
  [{ caffeine: '-5' }, 'range'],
  [{ caffeine: '1,500' }, 'ambiguousNumber'],
  [{ caffeine: '2 shots' }, 'unknownUnit'],
  [{ price: '€3', currency: 'USD' }, 'currencyMismatch'],
  [{ currency: 'XYZ' }, 'currency'],
  [{ drink: 'a'.repeat(61) }, 'maxLength'],
])('%j is refused under the rule %s', async (row, rule) => {
  const { error } = await previewRows([row]);
  expect(error).toMatchObject({
    kind: 'invalidCell',
    rowNumber: 2,
    columnName: Object.keys(row)[0],
    issue: { rule },
  });
});
