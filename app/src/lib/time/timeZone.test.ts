import fc from 'fast-check';

import { getConsumedDateTime, toInstantMs, toLocalDateTime, toZonedTimestamp } from './timeZone';

const timeZones = fc.constantFrom(
  'UTC',
  'America/St_Johns',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
const wholeSecondInstants = fc
  .integer({ min: 1_000_000_000, max: 2_000_000_000 })
  .map((seconds) => seconds * 1000);

describe('toZonedTimestamp', () => {
  it.each([
    ['2026-02-01T04:25:00Z', 'America/Los_Angeles', '2026-01-31T20:25:00-08:00'],
    ['2026-01-31T18:30:00Z', 'Asia/Kolkata', '2026-02-01T00:00:00+05:30'],
    ['2026-01-31T12:00:00Z', 'UTC', '2026-01-31T12:00:00+00:00'],
  ])('writes %s in %s as %s', (instant, timeZone, expected) => {
    expect(toZonedTimestamp(Date.parse(instant), timeZone)).toBe(expected);
  });

  it('denotes the same instant in any zone', () => {
    fc.assert(
      fc.property(wholeSecondInstants, timeZones, (instantMs, timeZone) => {
        expect(Date.parse(toZonedTimestamp(instantMs, timeZone))).toBe(instantMs);
      }),
    );
  });
});

describe('toInstantMs', () => {
  it('moves a time that a clock change skips forward', () => {
    expect(toInstantMs('2026-03-29T02:30', 'Europe/Berlin')).toBe(Date.parse('2026-03-29T03:30:00+02:00'));
  });

  it('takes the first occurrence of a time that a clock change repeats', () => {
    expect(toInstantMs('2026-10-25T02:30', 'Europe/Berlin')).toBe(Date.parse('2026-10-25T02:30:00+02:00'));
  });

  it('keeps any local time that exists', () => {
    fc.assert(
      fc.property(wholeSecondInstants, timeZones, (instantMs, timeZone) => {
        const dateTime = toLocalDateTime(instantMs, timeZone);
        expect(toLocalDateTime(toInstantMs(dateTime, timeZone), timeZone)).toBe(dateTime);
      }),
    );
  });
});

describe('getConsumedDateTime', () => {
  it('shows a timestamp with an offset at its own clock time', () => {
    expect(getConsumedDateTime('2027-01-13T07:00:00+09:00', 'America/New_York')).toBe('2027-01-13T07:00');
  });

  it("shows a Z timestamp in the device's zone", () => {
    expect(getConsumedDateTime('2027-01-13T12:00:00.000Z', 'America/New_York')).toBe('2027-01-13T07:00');
  });
});
