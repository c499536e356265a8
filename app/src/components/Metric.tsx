import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconDisc } from './Icon';
import { Text, type Tone } from './Text';

interface MetricProps {
  icon: LucideIcon;
  label: string;
  /** One line each. */
  values: string[];
  tone?: Tone;
  orientation?: 'row' | 'column';
}

/** An icon disc with a bold value over a small capital label, announced as one element. */
export function Metric({ icon, label, values, tone, orientation = 'row' }: MetricProps): ReactNode {
  const isRow = orientation === 'row';
  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...values].join(', ')}
      className={isRow ? 'flex-row items-center gap-2.5' : 'items-center gap-1.5'}
    >
      <IconDisc icon={icon} />
      <View className={isRow ? 'shrink' : 'items-center'}>
        {values.map((value) => (
          <Text key={value} variant="heading" tone={tone} className="leading-tight">
            {value}
          </Text>
        ))}
        <Text variant="overline" tone="muted">
          {label}
        </Text>
      </View>
    </View>
  );
}
