import type { ReactNode } from 'react';

import { DenseText } from '../Text';
import { MarkerRow } from './MarkerRow';

export interface AxisLabel {
  /** From 0 at the left edge to 1 at the right. */
  fraction: number;
  text: string;
  isEmphasized?: boolean;
}

export function AxisLabels({ labels }: { labels: readonly AxisLabel[] }): ReactNode {
  const markers = labels.map(({ fraction, text, isEmphasized }) => ({
    fraction,
    content: (
      <DenseText
        size="xs"
        tone={isEmphasized ? 'foreground' : 'muted'}
        className={isEmphasized ? 'px-1.5 font-bold' : 'px-0.5'}
      >
        {text}
      </DenseText>
    ),
  }));
  return <MarkerRow markers={markers} />;
}
