interface MarkerBox {
  centerX: number;
  width: number;
}

/** Returns the left edges that result from moving each box right until it clears the one before it. */
function packBoxes(boxes: readonly MarkerBox[], rowWidth: number): number[] {
  const lastWidth = boxes.at(-1)?.width ?? 0;
  const leadingWidth = boxes.slice(0, -1).reduce((sum, { width }) => sum + width, 0);
  const advanceRatio = leadingWidth === 0 ? 1 : Math.min((rowWidth - lastWidth) / leadingWidth, 1);

  let minLeft = 0;
  let maxLeft = rowWidth - lastWidth - leadingWidth * advanceRatio;
  return boxes.map(({ centerX, width }) => {
    const left = Math.max(Math.min(centerX - width / 2, maxLeft), minLeft);
    minLeft = left + width * advanceRatio;
    maxLeft += width * advanceRatio;
    return left;
  });
}

/**
 * Returns a left edge for each of `boxes`, which are sorted by `centerX`, so that all are inside `rowWidth` and
 * none overlap. Boxes that are together wider than the row overlap evenly.
 */
export function layOutMarkers(boxes: readonly MarkerBox[], rowWidth: number): number[] {
  const mirroredBoxes = boxes.map(({ centerX, width }) => ({ centerX: rowWidth - centerX, width })).reverse();
  const leftInsets = packBoxes(boxes, rowWidth);
  const rightInsets = packBoxes(mirroredBoxes, rowWidth).reverse();
  // The mean of packing from each side moves colliding boxes apart symmetrically.
  return boxes.map(
    ({ width }, index) => ((leftInsets[index] ?? 0) + rowWidth - (rightInsets[index] ?? 0) - width) / 2,
  );
}
