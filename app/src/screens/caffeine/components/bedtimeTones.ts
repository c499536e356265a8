import type { Tone } from '@/components/Text';
import type { BedtimeBand } from '@/lib/caffeine/bedtime';

export const BEDTIME_TONES: Record<BedtimeBand, Tone> = {
  low: 'accent',
  moderate: 'warning',
  high: 'danger',
};
