import { useSystemSettings } from '@/contexts/useSystem';
import { useFormatter } from '@/hooks/useFormatter';
import { getTimePart, toLocalDateTime } from '@/lib/time/timeZone';

/** Returns a function that writes an instant as a time of day in the device's zone. */
export function useFormatInstant(): (instantMs: number) => string {
  const { formatTime } = useFormatter();
  const { timeZone } = useSystemSettings();
  return (instantMs) => formatTime(getTimePart(toLocalDateTime(instantMs, timeZone)));
}
