import { useState } from 'react';

import { useToday } from '@/contexts/useSystem';
import { getMonthRange, shiftPeriod } from '@/lib/time/dates';
import type { DateRange } from '@/types/time.types';

interface CalendarMonth {
  range: DateRange;
  isCurrentMonth: boolean;
  shiftMonth: (monthCount: number) => void;
  showCurrentMonth: () => void;
}

/** The month is kept as an offset from today, so the calendar follows today into a new month. */
export function useCalendarMonth(): CalendarMonth {
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  return {
    range: getMonthRange(shiftPeriod('month', today, monthOffset)),
    isCurrentMonth: monthOffset === 0,
    shiftMonth: (monthCount) => setMonthOffset((offset) => offset + monthCount),
    showCurrentMonth: () => setMonthOffset(0),
  };
}
