import { toZonedTimestamp } from '../time/timeZone';
import { getBedtimeWindow } from './bedtime';
import { getLevelTrend, listClockInstants, sampleLevels } from './levelCurve';

const MINUTE_MS = 60_000;
const model = { doses: [{ timeMs: 0, caffeineMg: 100 }], halfLifeHours: 4.3 };

test('samples include both ends of the span', () => {
  expect(sampleLevels(model, 0, 12 * MINUTE_MS).map(({ timeMs }) => timeMs / MINUTE_MS)).toEqual([
    0, 5, 10, 12,
  ]);
});

test('axis instants follow the clock across a clock change', () => {
  const timeWindow = getBedtimeWindow(Date.parse('2026-03-28T12:00Z'), '01:30', 'Europe/Berlin');
  const instants = listClockInstants(timeWindow, ['06:00', '18:00'], 'Europe/Berlin');
  expect(instants.map((instantMs) => toZonedTimestamp(instantMs, 'Europe/Berlin'))).toEqual([
    '2026-03-28T18:00:00+01:00',
    '2026-03-29T06:00:00+02:00',
  ]);
});

test.each([
  [-60, null],
  [0, 'rising'],
  [120, 'falling'],
  [3000, null],
])('the trend %i minutes after a dose is %s', (minute, expected) => {
  expect(getLevelTrend(model, minute * MINUTE_MS)).toBe(expected);
});
