import type { GoalStatus } from '@/lib/caffeine/goal';

import type { Tone } from './Text';

export const GOAL_TONES: Record<GoalStatus, Tone> = {
  under: 'accent',
  reached: 'warning',
  over: 'warning',
  farOver: 'danger',
};
