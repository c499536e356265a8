import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from './Text';

interface ProgressBarProps {
  /** Values above 1 fill the bar. */
  fraction: number;
  /** Without a label the bar is decorative. */
  label?: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'accent' }: ProgressBarProps): ReactNode {
  const backgroundColor = useThemeColor(tone);
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-default"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
