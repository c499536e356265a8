import { fitFontSize, LINE_HEIGHT_RATIO } from './fontFit';

const BOX = { maxFontSize: 42, width: 476, height: 96 };

test('a short name keeps the largest size', () => {
  expect(fitFontSize('Latte', BOX)).toBe(42);
});

test('60 full-width characters fit the box at a legible size', () => {
  const fontSize = fitFontSize('珈'.repeat(60), BOX);
  const lineCount = Math.ceil(60 / Math.floor(BOX.width / fontSize));
  expect(lineCount * fontSize * LINE_HEIGHT_RATIO).toBeLessThanOrEqual(BOX.height);
  expect(fontSize).toBeGreaterThanOrEqual(20);
});

test('a long word shrinks instead of breaking', () => {
  const tallBox = { ...BOX, height: 500 };
  expect(fitFontSize('Haselnuss karamell milchkaffee', tallBox)).toBe(42);
  expect(fitFontSize('Haselnusskaramellmilchkaffee', tallBox)).toBeLessThan(30);
});

test('a box without a height holds one line', () => {
  expect(fitFontSize('珈'.repeat(20), { maxFontSize: 42, width: 400 })).toBeLessThanOrEqual(20);
});
