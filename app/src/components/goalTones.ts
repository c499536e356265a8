import type { GoalLevel } from '@/lib/goal';

import type { Tone } from './Text';

export const GOAL_TONES: Record<GoalLevel, Tone> = { under: 'accent', over: 'warning', farOver: 'danger' };
