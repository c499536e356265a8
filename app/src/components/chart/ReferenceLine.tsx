import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';

/** A dashed horizontal line for a goal, an average or a limit. */
export function ReferenceLine({ y, width }: { y: number; width: number }): ReactNode {
  const color = useThemeColor('muted');
  return <Line x1={0} x2={width} y1={y} y2={y} stroke={color} strokeWidth={1} strokeDasharray="4 4" />;
}
