import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text, type Tone } from '@/components/Text';

interface ProgressSummaryProps {
  value: string;
  /** Shown beside `value`. */
  detail?: string;
  fraction: number;
  footnotes: string[];
  tone?: Tone;
}

/** A large value over a progress bar and footnotes, announced as one element. */
export function ProgressSummary({
  value,
  detail,
  fraction,
  footnotes,
  tone,
}: ProgressSummaryProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={[value, detail, ...footnotes].filter(Boolean).join(', ')}
      className="-mt-2 gap-2"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="title" tone={tone} className="max-w-full">
          {value}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" tone="muted" className="max-w-full">
            {detail}
          </Text>
        )}
      </View>
      <ProgressBar fraction={fraction} tone={tone} />
      {footnotes.map((footnote) => (
        <Text key={footnote} variant="footnote" tone="muted">
          {footnote}
        </Text>
      ))}
    </View>
  );
}
