import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSingleColumn } from '@/hooks/useEffectiveWidth';

import { Text, type Tone } from './Text';

interface StatTileProps {
  title: string;
  /** One line each. */
  values: string[];
  footnotes?: string[];
  tone?: Tone;
}

/** Lays out its tiles in two columns, or in one under large text. */
export function StatTileGrid({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

/** A title, a large value and footnotes, announced as one element. */
export function StatTile({ title, values, footnotes = [], tone }: StatTileProps): ReactNode {
  const isSingleColumn = useIsSingleColumn();
  return (
    <Surface
      accessible
      role="group"
      aria-label={[title, ...values, ...footnotes].join(', ')}
      className={isSingleColumn ? 'w-full gap-0.5' : 'grow basis-2/5 gap-0.5'}
    >
      <Text variant="label">{title}</Text>
      {values.map((value) => (
        <Text key={value} variant="title" tone={tone}>
          {value}
        </Text>
      ))}
      {footnotes.map((footnote) => (
        <Text key={footnote} variant="footnote" tone="muted">
          {footnote}
        </Text>
      ))}
    </Surface>
  );
}
