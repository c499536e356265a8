import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { clampNumber } from '@/lib/layout/geometry';

interface ChartCanvasProps {
  height: number;
  /** Returns the SVG elements. */
  renderPlot: (width: number) => ReactNode;
  /** Called during a horizontal drag with the finger's position, from 0 at the left edge to 1 at the right. */
  onScrub?: (fraction: number) => void;
  onScrubEnd?: () => void;
  /** Views that are laid over the plot. */
  children?: ReactNode;
}

/** An SVG drawing area that fills the available width. */
export function ChartCanvas({
  height,
  renderPlot,
  onScrub,
  onScrubEnd,
  children,
}: ChartCanvasProps): ReactNode {
  const [width, setWidth] = useState(0);
  const scrubGesture = Gesture.Pan()
    .enabled(onScrub !== undefined)
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-16, 16])
    .onUpdate(({ x }) => onScrub?.(clampNumber(x / width, 0, 1)))
    .onEnd(() => onScrubEnd?.());

  return (
    <GestureDetector gesture={scrubGesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={{ height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden className="absolute inset-0">
          {width > 0 && (
            <Svg width={width} height={height}>
              {renderPlot(width)}
            </Svg>
          )}
        </View>
        {children}
      </View>
    </GestureDetector>
  );
}
