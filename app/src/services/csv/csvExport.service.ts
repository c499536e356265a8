import { formatCsvHeader, formatCsvRecords } from '@/lib/csv/csvWriter';
import type { ExportedFile, TaskOptions, TransferResult } from '@/types/transfer.types';

import { assertFreeSpace, writeExportFile } from '../backup/fileStreams';
import { listStoredDates } from '../backup/snapshot';
import { runTask } from '../backup/task';
import { readDayRecords } from '../records/day.service';
import type { Services } from '../services.types';
import { createExportFileName } from '../sharing/exportFile.service';

/** Writes every record to a CSV file in `files.exports`, oldest first. */
export function exportCsv(
  services: Services,
  options: TaskOptions & { expectedBytes: number },
): Promise<TransferResult<ExportedFile>> {
  const { store, files } = services;
  const region = services.readSystemSettings();
  const fileName = createExportFileName('records', 'csv', Date.now());

  return runTask(options, async (task) => {
    assertFreeSpace(files, options.expectedBytes);
    await writeExportFile(files, fileName, (writeText) => {
      writeText(formatCsvHeader(region));
      return task.visitItems(listStoredDates(store), (date) =>
        writeText(formatCsvRecords(readDayRecords(store, date), region)),
      );
    });
    return { fileName, missingPhotoCount: 0, missingStickerCount: 0 };
  });
}
