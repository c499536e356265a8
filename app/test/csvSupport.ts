import { addRecords, previewCsv } from '@/services/csv/csvImport.service';
import { readPresets } from '@/services/presets/preset.service';
import { readSettings } from '@/services/settings.service';

import { addTemporaryFile, SYSTEM_SETTINGS } from './fakeDevice';

/** `file` is a Buffer or a text. The result has `question` when the order of the dates was asked. */
export async function previewCsvFile(phone, file, { dateOrder = 'dayFirst', ...contextOverrides } = {}) {
  let question;
  const result = await previewCsv(phone, addTemporaryFile(phone.disk, Buffer.from(file)), {
    context: {
      labels: {},
      unitsByLabel: new Map(),
      locale: 'en-US',
      timeZone: SYSTEM_SETTINGS.timeZone,
      settings: readSettings(phone.store, SYSTEM_SETTINGS),
      defaultDrinkName: 'Coffee',
      presets: readPresets(phone.store).map((preset) => ({ preset, names: [preset.name] })),
      ...contextOverrides,
    },
    askDateOrder: async (askedQuestion) => {
      question = askedQuestion;
      return dateOrder;
    },
  });
  return { ...result, question };
}

export async function importCsvFile(phone, file) {
  const preview = await previewCsvFile(phone, file);
  return preview.ok ? addRecords(phone, preview.value.newRecords, {}) : preview;
}
