import { buildRecord } from '@test/builders';
import { createFakeDisk, openFakeServices } from '@test/fakeDevice';

import { listDates } from '@/lib/time/dates';

import { createDayChange, iterateDaysDescending } from '../records/day.service';
import { StagedGeneration } from './generation.service';

/** More days than one batch of a sweep removes. */
const DATES = listDates({ startDate: '2023-01-01', endDate: '2026-12-31' });

function stageDays(services) {
  const generation = new StagedGeneration(services);
  DATES.forEach((localDate) => generation.write(createDayChange(localDate, [buildRecord({ localDate })])));
  return generation;
}

function countDayKeys(disk) {
  return [...disk.values.keys()].filter((key) => key.includes('/day/')).length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('removes a large generation in background batches', () => {
  const disk = createFakeDisk();
  stageDays(openFakeServices(disk)).abort();
  expect(countDayKeys(disk)).toBeGreaterThan(0);

  jest.runAllTimers();
  expect(countDayKeys(disk)).toBe(0);
});

it('finishes a sweep that a kill interrupted at the next start', () => {
  const disk = createFakeDisk();
  stageDays(openFakeServices(disk)).abort();
  jest.clearAllTimers();

  openFakeServices(disk);
  jest.runAllTimers();
  expect(countDayKeys(disk)).toBe(0);
});

it('removes no key of a generation that is staged during a sweep', () => {
  const services = openFakeServices();
  stageDays(services).abort();
  const generation = stageDays(services);

  jest.runAllTimers();
  generation.commit([]);
  expect([...iterateDaysDescending(services.store)]).toHaveLength(DATES.length);
});
