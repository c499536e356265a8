import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { layOutMarkers } from '@/lib/layout/markerLayout';

interface Marker {
  /** The position of the marker's center, from 0 at the left edge to 1 at the right. */
  fraction: number;
  content: ReactNode;
}

/** A decorative row of labels or pictures along a chart's width. Neighbors are moved apart until they fit. */
export function MarkerRow({ markers }: { markers: readonly Marker[] }): ReactNode {
  const [rowWidth, setRowWidth] = useState(0);
  const [widthsByIndex, setWidthsByIndex] = useState<Record<number, number>>({});
  const sortedMarkers = [...markers].sort((first, second) => first.fraction - second.fraction);
  const leftEdges = layOutMarkers(
    sortedMarkers.map(({ fraction }, index) => ({
      centerX: fraction * rowWidth,
      width: widthsByIndex[index] ?? 0,
    })),
    rowWidth,
  );

  function storeMarkerWidth(index: number, event: LayoutChangeEvent): void {
    const { width } = event.nativeEvent.layout;
    setWidthsByIndex((widths) => ({ ...widths, [index]: width }));
  }

  return (
    <View aria-hidden className="flex-row" onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
      {sortedMarkers.map(({ content }, index) => (
        // The layers share one origin but stay in the flow, so the tallest marker sets the row's height.
        <View key={index} className="w-full items-start" style={{ marginRight: -rowWidth }}>
          <View
            onLayout={(event) => storeMarkerWidth(index, event)}
            style={{ opacity: rowWidth > 0 ? 1 : 0, transform: [{ translateX: leftEdges[index] ?? 0 }] }}
          >
            {content}
          </View>
        </View>
      ))}
    </View>
  );
}
