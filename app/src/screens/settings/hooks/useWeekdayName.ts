import { useLocale } from '@/contexts/useLocale';
import { useToday } from '@/contexts/useSystem';
import { capitalizeFirstLetter } from '@/lib/locale/formatter';
import { getWeekRange } from '@/lib/time/dates';
import type { Weekday } from '@/types/time.types';

export function useWeekdayName(): (weekday: Weekday) => string {
  const { formatDate } = useLocale().formatter;
  const today = useToday();
  return (weekday) => capitalizeFirstLetter(formatDate(getWeekRange(today, weekday).startDate, 'weekday'));
}
