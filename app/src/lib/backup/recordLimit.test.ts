import { buildBackup, recordsArbitrary } from '@test/backupSupport';
import fc from 'fast-check';

import { BackupParser } from './backupParser';
import { RecordCounter } from './recordCounter';

test('the quick count equals the number of records wherever the chunks split', () => {
  fc.assert(
    fc.property(recordsArbitrary, fc.integer({ min: 1, max: 50 }), (records, chunkSize) => {
      const bytes = Buffer.from(
        JSON.stringify(buildBackup({ records, comment: 'a "consumedAt" in a text' })),
      );
      const counter = new RecordCounter();
      for (let offset = 0; offset < bytes.length; offset += chunkSize)
        counter.writeChunk(bytes.subarray(offset, offset + chunkSize));
      expect(counter.recordCount).toBe(records.length);
    }),
  );
});

test('the parser takes 500,000 items and refuses the next', () => {
  const parser = new BackupParser();
  parser.writeChunk(Buffer.from(`{"records":[${'null,'.repeat(500_000)}`));
  expect(parser.failure).toBeNull();
  parser.writeChunk(Buffer.from('null'));
  expect(parser.failure).toEqual({ kind: 'tooManyRecords' });
});
