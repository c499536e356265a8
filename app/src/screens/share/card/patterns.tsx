import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/types/geometry.types';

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

const BEAN_SPACING = 64;
/** The two halves of a bean, around its center. */
const BEAN_PATH = 'M-1-12C-12-11-12 11-1 12C-5 4 2-4-1-12ZM1-12C12-11 12 11 1 12C-3 4 4-4 1-12Z';
/** Turning each bean by the golden angle keeps neighbors from pointing the same way. */
const GOLDEN_ANGLE_DEGREES = 137.5;

/** Lists evenly spaced positions that are centered in `length` and leave room for a whole bean. */
function listBeanPositions(length: number): number[] {
  const count = Math.round(length / BEAN_SPACING);
  return Array.from({ length: count }, (_, index) => ((index + 0.5) * length) / count);
}

/** Covers its parent, which measures `width` by `height`, with staggered rows of coffee beans. */
export function Beans({ color, width, height }: Size & { color: string }): ReactNode {
  const columns = listBeanPositions(width);
  const staggeredColumns = columns.slice(1).map((x) => x - width / columns.length / 2);
  const transforms = listBeanPositions(height)
    .flatMap((y, rowIndex) => (rowIndex % 2 === 0 ? columns : staggeredColumns).map((x) => `${x} ${y}`))
    .map((position, index) => `translate(${position}) rotate(${index * GOLDEN_ANGLE_DEGREES})`);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      {transforms.map((transform, index) => (
        <Path key={index} d={BEAN_PATH} transform={transform} fill={color} />
      ))}
    </Svg>
  );
}
