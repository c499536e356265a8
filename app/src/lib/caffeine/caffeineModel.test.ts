import fc from 'fast-check';

import { findPeak, getLevelMg, getTimeToPeakMs } from './caffeineModel';

const HOUR_MS = 3_600_000;
const MINUTE_MS = 60_000;

test.each([
  [100, 0.25, 4.3, 64.1],
  [100, 1, 4.3, 87.0],
  [100, 2, 4.3, 75.3],
  [100, 4, 4.3, 54.5],
  [100, 8, 4.3, 28.6],
  [100, 12, 4.3, 15.0],
  [100, 8, 9, 55.0],
  [107, 8.8, 4.3, 26.9],
  [217.5, 13.2, 4.3, 26.9],
])(
  '%p mg after %p h with a half-life of %p h leaves %p mg',
  (caffeineMg, hours, halfLifeHours, expectedMg) => {
    expect(getLevelMg([{ timeMs: 0, caffeineMg }], hours * HOUR_MS, halfLifeHours)).toBeCloseTo(
      expectedMg,
      1,
    );
  },
);

test('a dose peaks after 47.9 minutes', () => {
  expect(getTimeToPeakMs(4.3) / MINUTE_MS).toBeCloseTo(47.9, 1);
});

test('100 mg peaks at 87.9 mg', () => {
  expect(findPeak([{ timeMs: 0, caffeineMg: 100 }], 0, 4.3).levelMg).toBeCloseTo(87.9, 1);
});

test('a dose has no effect before it is taken', () => {
  expect(getLevelMg([{ timeMs: HOUR_MS, caffeineMg: 100 }], 0, 4.3)).toBe(0);
});

test('the peak without doses is zero', () => {
  expect(findPeak([], HOUR_MS, 4.3)).toEqual({ timeMs: HOUR_MS, levelMg: 0 });
});

test('the peak equals the maximum of a minute-by-minute scan', () => {
  const dose = fc.record({
    timeMs: fc.integer({ min: -600, max: 300 }).map((minute) => minute * MINUTE_MS),
    caffeineMg: fc.nat(400),
  });
  const halfLife = fc.integer({ min: 15, max: 150 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.array(dose, { maxLength: 5 }), halfLife, (doses, halfLifeHours) => {
      const levels = Array.from({ length: 420 }, (_, minute) =>
        getLevelMg(doses, minute * MINUTE_MS, halfLifeHours),
      );
      expect(Math.abs(findPeak(doses, 0, halfLifeHours).levelMg - Math.max(...levels))).toBeLessThan(0.1);
    }),
  );
});
