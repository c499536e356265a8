import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { CARD_HEIGHT, CARD_WIDTH } from '../card.config';

interface GridProps {
  color: string;
  spacing: number;
  lineWidth: number;
}

/** Covers the card with crossing lines. Thin lines give graph paper, and wide translucent ones gingham. */
export function Grid({ color, spacing, lineWidth }: GridProps): ReactNode {
  const offsets = Array.from(
    { length: Math.ceil(CARD_HEIGHT / spacing) },
    (_, index) => (index + 0.5) * spacing,
  );
  const columnsPath = offsets.map((offset) => `M${offset} 0V${CARD_HEIGHT}`).join('');
  const rowsPath = offsets.map((offset) => `M0 ${offset}H${CARD_WIDTH}`).join('');
  return (
    <Svg width={CARD_WIDTH} height={CARD_HEIGHT} style={StyleSheet.absoluteFill}>
      <Path d={columnsPath} stroke={color} strokeWidth={lineWidth} />
      <Path d={rowsPath} stroke={color} strokeWidth={lineWidth} />
    </Svg>
  );
}

const RAY_COUNT = 16;

/** Covers its parent, which measures `width` by `height`, with rays around a disc. */
export function Sunburst({
  color,
  width,
  height,
}: {
  color: string;
  width: number;
  height: number;
}): ReactNode {
  function getRayCorner(turn: number): string {
    const angle = (2 * Math.PI * turn) / RAY_COUNT;
    return `${CARD_HEIGHT * Math.cos(angle)} ${CARD_HEIGHT * Math.sin(angle)}`;
  }
  const rays = Array.from(
    { length: RAY_COUNT },
    (_, index) => `M0 0L${getRayCorner(index - 0.25)}L${getRayCorner(index + 0.25)}Z`,
  );
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <Path d={rays.join('')} fill={color} />
      <Circle r={Math.min(width, height) * 0.36} fill={color} />
    </Svg>
  );
}
