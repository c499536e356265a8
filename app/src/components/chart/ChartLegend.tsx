import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { DenseText } from '../Text';
import { ReferenceLine } from './ReferenceLine';

interface ChartLegendProps {
  caption: string;
  referenceLabel?: string;
}

/** Names the plot and its reference line above the plot, where no bar or curve can cover the text. */
export function ChartLegend({ caption, referenceLabel }: ChartLegendProps): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <DenseText size="xs" tone="muted" className="max-w-full">
        {caption}
      </DenseText>
      {referenceLabel !== undefined && (
        <View className="max-w-full flex-row items-center gap-1.5">
          <Svg aria-hidden width={20} height={3}>
            <ReferenceLine y={1.5} width={20} />
          </Svg>
          <DenseText size="xs" tone="muted" className="shrink">
            {referenceLabel}
          </DenseText>
        </View>
      )}
    </View>
  );
}
