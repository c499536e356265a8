import fc from 'fast-check';

import { toInstantMs, toLocalDateTime } from '../time/timeZone';
import {
  addDose,
  findLatestDoseTimeMs,
  getBedtimeBand,
  getBedtimeLevelMg,
  getBedtimeWindow,
  getDoseDateRange,
  roundLevelMg,
} from './bedtime';
import { getLevelMg } from './caffeineModel';

const TIME_ZONE = 'Europe/Berlin';
const HOUR_MS = 3_600_000;
const MINUTE_MS = 60_000;

const parseTime = (dateTime) => toInstantMs(dateTime, TIME_ZONE);
const getWindow = (dateTime, bedtime = '23:00') => getBedtimeWindow(parseTime(dateTime), bedtime, TIME_ZONE);

/** A model for 23:00 on 2027-01-13. */
function buildModel(caffeineByDateTime = {}, halfLifeHours = 4.3) {
  const doses = Object.entries(caffeineByDateTime).map(([dateTime, caffeineMg]) => ({
    timeMs: parseTime(dateTime),
    caffeineMg,
  }));
  return { timeWindow: getWindow('2027-01-13T12:00'), doses, halfLifeHours };
}

describe('getBedtimeWindow', () => {
  test.each([
    ['2027-01-13T09:00', '23:00', '2027-01-13T23:00'],
    ['2027-01-13T23:30', '23:00', '2027-01-13T23:00'],
    ['2027-01-14T03:59', '23:00', '2027-01-13T23:00'],
    ['2027-01-14T04:00', '23:00', '2027-01-14T23:00'],
    ['2027-01-13T09:00', '00:00', '2027-01-14T00:00'],
    ['2027-01-13T09:00', '01:30', '2027-01-14T01:30'],
    ['2027-01-14T00:30', '01:30', '2027-01-14T01:30'],
    ['2027-01-13T22:00', '08:00', '2027-01-14T08:00'],
  ])('at %s, a bedtime of %s means %s', (now, bedtime, expected) => {
    expect(toLocalDateTime(getWindow(now, bedtime).bedtimeMs, TIME_ZONE)).toBe(expected);
  });

  test('a bedtime that the clock change skips moves forward', () => {
    expect(toLocalDateTime(getWindow('2026-03-28T20:00', '02:30').bedtimeMs, TIME_ZONE)).toBe(
      '2026-03-29T03:30',
    );
  });

  test.each([
    ['2026-03-29T12:00', 23],
    ['2026-10-25T12:00', 25],
  ])('the window after the clock change of %s lasts %i hours', (now, expectedHours) => {
    const { startMs, endMs } = getWindow(now);
    expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
  });

  test('windows cover every instant without gaps, across clock changes', () => {
    const instant = fc
      .tuple(fc.constantFrom('2026-03-28', '2026-04-04', '2026-09-05', '2026-10-24'), fc.nat(48 * 6))
      .map(([date, step]) => Date.parse(date) + step * 10 * MINUTE_MS);
    const bedtimes = fc.constantFrom('00:00', '00:30', '02:30', '09:00', '21:30', '23:30');
    const timeZones = fc.constantFrom(TIME_ZONE, 'America/Nuuk', 'America/Santiago', 'Australia/Lord_Howe');
    fc.assert(
      fc.property(instant, bedtimes, timeZones, (instantMs, bedtime, timeZone) => {
        const { startMs, endMs } = getBedtimeWindow(instantMs, bedtime, timeZone);
        expect(instantMs).toBeGreaterThanOrEqual(startMs);
        expect(instantMs).toBeLessThan(endMs);
        expect(getBedtimeWindow(endMs, bedtime, timeZone).startMs).toBe(endMs);
      }),
    );
  });
});

describe('getBedtimeLevelMg', () => {
  test('doses add up', () => {
    const model = buildModel({ '2027-01-13T07:00': 96, '2027-01-13T10:00': 126, '2027-01-13T13:30': 63 });
    expect(getBedtimeLevelMg(model)).toBeCloseTo(37.8, 1);
  });

  test.each(['2027-01-13T22:59', '2027-01-14T01:00'])('a dose at %s counts at its peak', (dateTime) => {
    expect(getBedtimeLevelMg(buildModel({ [dateTime]: 100 }))).toBeCloseTo(87.9, 1);
  });
});

describe('getDoseDateRange', () => {
  test.each([1.5, 4.3, 15])(
    'with a half-life of %p h, 1,000 mg before the range leaves under 0.1 mg',
    (halfLifeHours) => {
      const timeWindow = getWindow('2027-01-13T12:00', '01:00');
      const { startDate } = getDoseDateRange(timeWindow, halfLifeHours);
      const dose = { timeMs: parseTime(`${startDate}T00:00`), caffeineMg: 1000 };
      expect(getLevelMg([dose], timeWindow.startMs, halfLifeHours)).toBeLessThan(0.1);
    },
  );
});

describe('bands', () => {
  test.each([
    [26.9, 'low'],
    [27, 'moderate'],
    [60, 'moderate'],
    [60.1, 'high'],
  ])('%p mg is %s', (levelMg, expected) => {
    expect(getBedtimeBand(levelMg)).toBe(expected);
  });

  test.each([
    [0.2, 0],
    [26.9, 26],
    [37.8, 38],
    [60.1, 61],
  ])('%p mg rounds to %p, in the same band', (levelMg, expected) => {
    expect(roundLevelMg(levelMg)).toBe(expected);
  });
});

describe('findLatestDoseTimeMs', () => {
  test('after 96 mg at 07:00, the last minute for 63 mg is 15:27', () => {
    expect(findLatestDoseTimeMs(buildModel({ '2027-01-13T07:00': 96 }), 63)).toBe(
      parseTime('2027-01-13T15:27'),
    );
  });

  test('a decaf fits until bedtime', () => {
    expect(findLatestDoseTimeMs(buildModel(), 2.4)).toBe(parseTime('2027-01-13T23:00'));
  });

  test('no time fits when the level is already over the limit', () => {
    expect(findLatestDoseTimeMs(buildModel({ '2027-01-13T18:00': 150 }), 63)).toBeNull();
  });

  test('no time fits a large dose with a long half-life', () => {
    expect(findLatestDoseTimeMs(buildModel({}, 15), 126)).toBeNull();
  });

  test('a drink without caffeine fits at any level', () => {
    expect(findLatestDoseTimeMs(buildModel({ '2027-01-13T18:00': 150 }), 0)).toBe(
      parseTime('2027-01-13T23:00'),
    );
  });

  test('a small dose that fits at bedtime, but not an hour before it, gets an earlier time', () => {
    const model = buildModel({ '2027-01-13T15:00': 90 });
    expect(
      getBedtimeLevelMg(addDose(model, { timeMs: model.timeWindow.bedtimeMs, caffeineMg: 2.4 })),
    ).toBeLessThan(27);
    expect(findLatestDoseTimeMs(model, 2.4)).toBeLessThan(parseTime('2027-01-13T22:00'));
  });
});
