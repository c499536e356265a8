import fc from 'fast-check';

import { layOutMarkers } from './markerLayout';

test('a marker with room is centered on its position', () => {
  expect(layOutMarkers([{ centerX: 100, width: 40 }], 300)).toEqual([80]);
});

test('two markers at one position move apart symmetrically', () => {
  expect(layOutMarkers(Array(2).fill({ centerX: 100, width: 40 }), 300)).toEqual([60, 100]);
});

test('markers that are wider than the row overlap evenly', () => {
  expect(layOutMarkers(Array(4).fill({ centerX: 50, width: 40 }), 100)).toEqual([0, 20, 40, 60]);
});

test('markers that fit stay inside the row and never overlap', () => {
  const box = fc.record({ centerX: fc.nat(300), width: fc.integer({ min: 1, max: 60 }) });
  fc.assert(
    fc.property(fc.array(box, { maxLength: 5 }), (unsortedBoxes) => {
      const boxes = [...unsortedBoxes].sort((first, second) => first.centerX - second.centerX);
      const leftEdges = layOutMarkers(boxes, 300);
      leftEdges.forEach((left, index) => {
        expect(left).toBeGreaterThanOrEqual(0);
        expect(left + boxes[index].width).toBeLessThanOrEqual(leftEdges[index + 1] ?? 300);
      });
    }),
  );
});
