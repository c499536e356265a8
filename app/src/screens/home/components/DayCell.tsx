import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { DenseText } from '@/components/Text';
import type { GoalStatus } from '@/lib/caffeine/goal';
import type { LocalDate } from '@/types/time.types';

/** A day at or over the goal differs in shape as well as in color. */
const DOT_CLASSES: Record<GoalStatus, string> = {
  under: 'rounded-full bg-accent',
  reached: 'rotate-45 rounded-xs bg-warning',
  over: 'rotate-45 rounded-xs bg-warning',
  farOver: 'rounded-xs bg-danger',
};

const CELL_CLASSES = 'min-h-11 flex-1 items-center justify-center rounded-2xl active:bg-default';

function getDotSize(cupCount: number): number {
  return 3.5 + Math.min(cupCount, 5) * 1.5;
}

interface DayCellProps {
  date: LocalDate;
  today: LocalDate;
  cupCount: number;
  goalStatus: GoalStatus;
  /** The texts come from functions, so that a write formats only those of the cell that changed. */
  getLabel: (date: LocalDate, cupCount: number) => string;
  getHint: (goalStatus: GoalStatus) => string | undefined;
  onPress: (date: LocalDate) => void;
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { date, today, cupCount, goalStatus, getLabel, getHint, onPress } = props;
  const isToday = date === today;
  const dotSize = getDotSize(cupCount);

  return (
    <Pressable
      role="button"
      aria-label={getLabel(date, cupCount)}
      accessibilityHint={getHint(goalStatus)}
      accessibilityState={{ selected: isToday }}
      onPress={() => onPress(date)}
      className={isToday ? `${CELL_CLASSES} bg-default` : CELL_CLASSES}
    >
      <DenseText tone={date > today ? 'muted' : 'foreground'} className={isToday ? 'font-bold' : undefined}>
        {Number(date.slice(8))}
      </DenseText>
      <View className="h-3.5 justify-center">
        {cupCount > 0 && (
          <View className={DOT_CLASSES[goalStatus]} style={{ width: dotSize, height: dotSize }} />
        )}
      </View>
    </Pressable>
  );
});
