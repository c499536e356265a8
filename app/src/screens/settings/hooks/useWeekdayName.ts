import { useLocale } from '@/contexts/useLocale';
import { useToday } from '@/contexts/useSystem';
import { getWeekRange } from '@/lib/dates';
import { capitalizeFirstLetter } from '@/lib/formatter';
import type { Weekday } from '@/types/time.types';

export function useWeekdayName(): (weekday: Weekday) => string {
  const { formatDate } = useLocale().formatter;
  const today = useToday();
  return (weekday) => capitalizeFirstLetter(formatDate(getWeekRange(today, weekday).startDate, 'weekday'));
}
