import { createPhone, readState, recordsArbitrary } from '@test/backupSupport';
import { buildRecord } from '@test/builders';
import { importCsvFile, previewCsvFile } from '@test/csvSupport';
import fc from 'fast-check';
import { parse } from 'papaparse';

import { exportCsv } from './csvExport.service';

const HEADER = 'date,time,drink,caffeine\n';
const ESPRESSO_ROW = '2027-01-13,13:10,Espresso,63\n';

async function exportCsvText(phone) {
  const { value } = await exportCsv(phone, { expectedBytes: 0 });
  return String(Buffer.from(phone.disk.exports.get(value.fileName)));
}

async function previewOnNewPhone(file, options) {
  return previewCsvFile(await createPhone(), file, options);
}

describe('export', () => {
  const records = [buildRecord({ consumedAt: '2027-01-13T08:05:30+01:00', notes: 'Warm, "sweet"' })];

  test.each([
    ['.', '2027-01-13,08:05:30,Latte,360,129.6,14.6,4.75,USD,"Warm, ""sweet""",UTC+01:00'],
    [',', '2027-01-13;08:05:30;Latte;360;129,6;14,6;4,75;USD;"Warm, ""sweet""";UTC+01:00'],
  ])('follows a region whose decimal mark is "%s"', async (decimalSeparator, expectedRow) => {
    const text = await exportCsvText(await createPhone({ records }, { decimalSeparator }));
    expect(text.split('\r\n')).toEqual([expect.stringMatching(/^\ufeffDate.Time/), expectedRow, '']);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1', '=1\n2'])(
    'keeps %j from running as a formula',
    async (notes) => {
      const text = await exportCsvText(await createPhone({ records: [buildRecord({ notes })] }));
      expect(parse(text, { header: true }).data[0].Notes).toBe(`'${notes}`);
    },
  );

  test('imports back with the same values, and adds nothing to its own log', () =>
    fc.assert(
      fc.asyncProperty(recordsArbitrary, fc.constantFrom('.', ','), async (records, decimalSeparator) => {
        const [source, target] = [await createPhone({ records }, { decimalSeparator }), await createPhone()];
        const text = await exportCsvText(source);
        await importCsvFile(target, text);

        const fields =
          'drinkName consumedAt localDate cupSizeMl caffeineMg sugarG priceMinor currency notes'.split(' ');
        const readValues = (phone) =>
          readState(phone)
            .records.map((record) => JSON.stringify(record, fields))
            .sort();
        expect(readValues(target)).toEqual(readValues(source));
        expect((await previewCsvFile(source, text)).value.newRecords).toEqual([]);
      }),
    ));
});

describe('rows that match stored records', () => {
  test('identical rows in one file are separate records', async () => {
    const { value } = await previewOnNewPhone(HEADER + ESPRESSO_ROW.repeat(2));
    expect(new Set(value.newRecords.map(({ id }) => id)).size).toBe(2);
  });

  test('each stored record skips one row', async () => {
    const phone = await createPhone();
    await importCsvFile(phone, HEADER + ESPRESSO_ROW.repeat(2));
    expect((await previewCsvFile(phone, HEADER + ESPRESSO_ROW.repeat(3))).value).toMatchObject({
      skippedRowCount: 2,
      newRecords: [{ drinkName: 'Espresso' }],
    });
  });

  test.each([
    ['seconds', { consumedAt: '2027-01-13T13:10:45-05:00' }, 1],
    ['UTC offset', { consumedAt: '2027-01-13T18:10:00Z' }, 1],
    ['minute', { consumedAt: '2027-01-13T13:11:00-05:00' }, 0],
    ['name', { drinkName: 'Ristretto' }, 0],
    ['caffeine', { caffeineMg: 64 }, 0],
  ])('a record that differs in its %s', async (_, fields, expectedCount) => {
    const record = buildRecord({
      drinkName: 'Espresso',
      caffeineMg: 63,
      consumedAt: '2027-01-13T13:10:00-05:00',
      ...fields,
    });
    const { value } = await previewCsvFile(await createPhone({ records: [record] }), HEADER + ESPRESSO_ROW);
    expect(value.skippedRowCount).toBe(expectedCount);
  });
});

describe('the table', () => {
  test.each([
    ['semicolons', 'Date;Drink;Caffeine\n2027-01-13;Mocha;64,8'],
    ['tabs', 'Date\tDrink\tCaffeine\n2027-01-13\tMocha\t64.8'],
    ['other names, case and order', 'CAFFEINE_MG,Beverage,consumedAt\n64.8,Mocha,2027-01-13'],
    [
      'a title row and empty rows',
      'Coffee, tea, and more\n\n;;\nDate;Drink;Caffeine\n;;\n2027-01-13;Mocha;64,8\n\n',
    ],
    ['a byte-order mark and mixed line endings', '\ufeffDate,Drink,Caffeine\r\n\r2027-01-13,Mocha,64.8\n'],
    ['spaces around cells', 'Date , Drink , Caffeine\n 2027-01-13 , Mocha , 64.8 '],
    ['a repeated header', 'Date,Drink,Caffeine\n2027-01-13,Mocha,64.8\nDate,Drink,Caffeine'],
    ['a column named by its unit', 'Date,Drink,Amount (mg)\n2027-01-13,Mocha,64.8'],
    ['dates in its time column', 'Time,Drink,Caffeine\n2027-01-13 08:00,Mocha,64.8'],
  ])('a file with %s is read', async (_, text) => {
    const { value } = await previewOnNewPhone(text);
    expect(value.newRecords).toMatchObject([
      { localDate: '2027-01-13', drinkName: 'Mocha', caffeineMg: 64.8 },
    ]);
  });

  test('the labels and units of the language in use are known', async () => {
    const context = {
      labels: { date: ['Дата'], caffeine: ['Кофеин'] },
      unitsByLabel: new Map([['мг', 'mg']]),
    };
    const { value } = await previewOnNewPhone('ДАТА;Кофеин, мг\n13.01.2027;80 мг', context);
    expect(value.newRecords).toMatchObject([{ localDate: '2027-01-13', caffeineMg: 80 }]);
  });

  test('every field but the date and the caffeine has a default', async () => {
    const { value } = await previewOnNewPhone('date,caffeine\n2027-01-13,80');
    expect(value.newRecords).toMatchObject([
      {
        drinkName: 'Coffee',
        consumedAt: '2027-01-13T12:00:00-05:00',
        cupSizeMl: 240,
        sugarG: 0,
        priceMinor: 0,
        currency: 'USD',
        notes: '',
        presetId: null,
      },
    ]);
  });

  test('a name that matches a preset takes its id and size', async () => {
    const { value } = await previewOnNewPhone('date,drink,caffeine\n2027-01-13,ESPRESSO,80');
    expect(value.newRecords).toMatchObject([
      { drinkName: 'ESPRESSO', presetId: 'espresso', cupSizeMl: 30, caffeineMg: 80 },
    ]);
  });

  test('the columns with data that are left out are named', async () => {
    const { value } = await previewOnNewPhone(
      'date,caffeine,Mood,Sugar (tsp),Size,Empty\n2027-01-13,80,good,2,Grande,',
    );
    expect(value.ignoredColumns.map(({ name }) => name)).toEqual(['Mood', 'Sugar (tsp)', 'Size']);
  });

  test('a title, a remark beside the table and a row of totals are counted and left out', async () => {
    const { value } = await previewOnNewPhone(
      'My log\ndate,caffeine,notes\n2027-01-13,80,\n,,tired\nTotal,80,',
    );
    expect(value).toMatchObject({ ignoredRowCount: 3, newRecords: [{ caffeineMg: 80 }] });
  });

  test('a file of many chunks keeps every row and cell', async () => {
    const notes = Array.from({ length: 3000 }, (_, index) => `${index} "é",\n${'ü'.repeat(index % 200)}`);
    const rows = notes.map((text) => `2027-01-13T08:00+01:00,1,"${text.replaceAll('"', '""')}"`);
    const { value } = await previewOnNewPhone(['date,caffeine,notes', ...rows].join('\n'));
    expect(value.newRecords.map((record) => record.notes)).toEqual(notes);
  });

  test.each([
    ['no date column', 'time,caffeine\n08:00,80', { kind: 'missingDate' }],
    ['no caffeine column', 'date,drink\n2027-01-13,Latte', { kind: 'missingCaffeine' }],
    ['no header', '2027-01-13,80', { kind: 'missingHeader' }],
    ['no content', '', { kind: 'missingHeader' }],
    [
      'another encoding',
      Buffer.from('date,caffeine,drink\n2027-01-13,80,Café', 'latin1'),
      { kind: 'notText' },
    ],
    ['an unquoted decimal comma', 'date,caffeine\n2027-01-13,64,8', { kind: 'tooManyCells', rowNumber: 2 }],
    [
      'an unclosed quote',
      'date,caffeine,notes\n2027-01-13,80,"a\n2027-01-14,80,b',
      { kind: 'invalidQuotes', rowNumber: 2 },
    ],
    ['500,001 rows', `date,caffeine\n${'1,1\n'.repeat(500_001)}`, { kind: 'tooManyRecords' }],
    [
      'a bad cell',
      'Log\n\nDate,Caffeine (mg)\n2027-01-13,80\n\n2027-01-14,1500',
      {
        kind: 'invalidCell',
        rowNumber: 6,
        columnName: 'Caffeine (mg)',
        text: '1500',
        issue: { rule: 'range', min: 0, max: 1000 },
      },
    ],
  ])('a file with %s is refused', async (_, file, expectedFailure) => {
    expect(await previewOnNewPhone(file)).toEqual({ ok: false, error: expectedFailure });
  });
});
