import type { BuiltInPresetId } from '@/lib/presets/builtInPresets';
import type { LocalDate, LocalTime } from '@/types/time.types';

import type { Venue } from './drinks';

/** A cup that is drunk around `time` on a day with the given `probability`. */
export interface Habit {
  time: LocalTime;
  probability: number;
  venue: Venue;
  /** An id that is repeated is drawn more often. */
  presetIds: BuiltInPresetId[];
}

export const WORKDAY_HABITS: Habit[] = [
  { time: '07:05', probability: 0.93, venue: 'home', presetIds: ['pour-over', 'pour-over', 'french-press'] },
  { time: '09:10', probability: 0.6, venue: 'cafe', presetIds: ['flat-white', 'flat-white', 'latte'] },
  { time: '13:20', probability: 0.5, venue: 'office', presetIds: ['espresso', 'espresso', 'drip'] },
  { time: '15:40', probability: 0.2, venue: 'cafe', presetIds: ['cold-brew', 'macchiato', 'americano'] },
  { time: '20:15', probability: 0.15, venue: 'home', presetIds: ['decaf', 'green-tea'] },
];

const MONDAY_HABITS: Habit[] = [
  ...WORKDAY_HABITS,
  { time: '10:50', probability: 0.65, venue: 'office', presetIds: ['double-espresso'] },
];

const WEEKEND_HABITS: Habit[] = [
  { time: '08:50', probability: 0.7, venue: 'home', presetIds: ['french-press', 'pour-over'] },
  { time: '11:30', probability: 0.55, venue: 'cafe', presetIds: ['cappuccino', 'latte', 'mocha'] },
  { time: '16:00', probability: 0.25, venue: 'home', presetIds: ['black-tea', 'decaf'] },
];

/** Every `probability` is 1, so that Home has records to show. */
export const TODAY_HABITS: Habit[] = [
  { time: '07:05', probability: 1, venue: 'home', presetIds: ['pour-over'] },
  { time: '09:10', probability: 1, venue: 'cafe', presetIds: ['latte'] },
  { time: '13:20', probability: 1, venue: 'office', presetIds: ['espresso'] },
];

export const TRIP_HABITS: Habit[] = [
  { time: '08:30', probability: 1, venue: 'cafe', presetIds: ['cappuccino'] },
  { time: '11:15', probability: 0.8, venue: 'cafe', presetIds: ['espresso', 'macchiato'] },
  { time: '14:30', probability: 0.9, venue: 'cafe', presetIds: ['espresso', 'double-espresso'] },
];

export const NOTES_BY_VENUE: Record<Venue, string[]> = {
  home: [
    'Opened a new bag.',
    'On the balcony with a book.',
    'Brewed a little too long.',
    'Best one this week.',
  ],
  office: ['Between meetings.', 'The machine is finally fixed.', 'Needed this after lunch.'],
  cafe: [
    'Window seat, and it was raining.',
    'New place by the station. Would go again.',
    'With a warm croissant.',
    'Guest roast from Ethiopia, tastes of blueberries.',
    'Long queue, worth it.',
  ],
};

export function getWeekdayHabits(date: LocalDate): Habit[] {
  const weekday = new Date(date).getUTCDay();
  if (weekday === 0 || weekday === 6) return WEEKEND_HABITS;
  return weekday === 1 ? MONDAY_HABITS : WORKDAY_HABITS;
}
