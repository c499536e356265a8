import { Surface } from 'heroui-native/surface';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';

interface ProgressCardProps {
  label: string;
  fraction: number;
  hint?: string;
}

export function ProgressCard({ label, fraction, hint }: ProgressCardProps): ReactNode {
  const { formatPercent } = useFormatter();
  return (
    <Surface className="gap-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="strong" className="max-w-full">
          {label}
        </Text>
        <Text tone="muted">{formatPercent(Math.floor(fraction * 100))}</Text>
      </View>
      <ProgressBar fraction={fraction} label={label} />
      {hint !== undefined && (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      )}
    </Surface>
  );
}
