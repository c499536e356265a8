import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { GoalStatus } from '@/lib/caffeine/goal';

import { GOAL_TONES } from '../goalTones';
import { ReferenceLine } from './ReferenceLine';

const BAR_WIDTH_RATIO = 0.6;
const MAX_CORNER_RADIUS = 7;
const MIN_BAR_HEIGHT = 3;
const TOP_PADDING = 6;

export interface Bar {
  value: number;
  goalStatus?: GoalStatus;
}

interface BarsProps {
  bars: readonly Bar[];
  width: number;
  height: number;
  /** Drawn as a dashed line. The scale always includes it. */
  referenceValue?: number;
  /** The other bars are dimmed. */
  selectedIndex?: number;
}

/** SVG bars in equal slots. A value of zero is a gray stub. */
export function Bars({ bars, width, height, referenceValue, selectedIndex }: BarsProps): ReactNode {
  const [stubColor, under, over, farOver] = useThemeColor([
    'default',
    GOAL_TONES.under,
    GOAL_TONES.over,
    GOAL_TONES.farOver,
  ]);
  const colorsByStatus = { under, reached: over, over, farOver };
  const slotWidth = width / bars.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const maxValue = Math.max(referenceValue ?? 0, ...bars.map(({ value }) => value));
  const toHeight = (value: number): number => (value === 0 ? 0 : (value / maxValue) * (height - TOP_PADDING));

  return (
    <>
      {bars.map(({ value, goalStatus = 'under' }, index) => {
        const barHeight = Math.max(toHeight(value), MIN_BAR_HEIGHT);
        return (
          <Rect
            key={index}
            x={index * slotWidth + (slotWidth - barWidth) / 2}
            y={height - barHeight}
            width={barWidth}
            height={barHeight}
            rx={Math.min(MAX_CORNER_RADIUS, barWidth / 3, barHeight / 2)}
            fill={value === 0 ? stubColor : colorsByStatus[goalStatus]}
            opacity={selectedIndex === undefined || selectedIndex === index ? 1 : 0.35}
          />
        );
      })}
      {referenceValue !== undefined && <ReferenceLine y={height - toHeight(referenceValue)} width={width} />}
    </>
  );
}
