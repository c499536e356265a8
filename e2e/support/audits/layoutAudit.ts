import type { Page } from '@playwright/test';

import { type ContentBox, type Edges, readContentBoxes } from './contentBoxes';

const TOLERANCE = 1;
/** A longer word may be wider than the whole screen at 200%, and then has to be split. */
const MAX_UNSPLIT_WORD_LENGTH = 12;
const MAX_CONTENT_WIDTH = 640;

function isInside(inner: Edges, outer: Edges): boolean {
  const overflows = [
    outer.left - inner.left,
    outer.top - inner.top,
    inner.right - outer.right,
    inner.bottom - outer.bottom,
  ];
  return Math.max(...overflows) <= TOLERANCE;
}

function isIntersecting(first: Edges, second: Edges): boolean {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.min(width, height) > TOLERANCE;
}

function findClippedContent(boxes: ContentBox[]): string[] {
  return boxes
    .filter(({ lines, bounds }) => lines.some((line) => !isInside(line, bounds)))
    .map(({ text }) => `cut off: ${text}`);
}

function findOverlaps(boxes: ContentBox[]): string[] {
  return boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter(({ layerIndex }) => layerIndex === box.layerIndex)
      .filter(({ lines }) => lines.some((line) => box.lines.some((other) => isIntersecting(line, other))))
      .map(({ text }) => `overlap: ${box.text} and ${text}`),
  );
}

function findSplitWords(boxes: ContentBox[]): string[] {
  return boxes
    .flatMap(({ splitWords }) => splitWords)
    .filter((word) => word.length <= MAX_UNSPLIT_WORD_LENGTH)
    .map((word) => `split word: ${word}`);
}

function findClippedPlaceholders(page: Page): Promise<string[]> {
  return page.locator('input:placeholder-shown:visible').evaluateAll((inputs: HTMLInputElement[]) =>
    inputs.flatMap((input) => {
      const { font, paddingLeft, paddingRight } = getComputedStyle(input);
      const context = Object.assign(new OffscreenCanvas(0, 0).getContext('2d')!, { font });
      const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      return context.measureText(input.placeholder).width > availableWidth
        ? `cut off: ${input.placeholder}`
        : [];
    }),
  );
}

/** A row of chips, which are toggle buttons, scrolls sideways by design. */
function findHorizontalScrolling(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('html, div')]
      .filter((element) => element.scrollWidth > element.clientWidth + 1)
      .filter((element) => element.matches('html') || getComputedStyle(element).overflowX === 'auto')
      .filter((element) => !element.querySelector(':scope > div > [aria-pressed]'))
      .map((element) => `scrolls sideways: ${element.localName}`),
  );
}

/** `truncatableTexts` are the user's own texts, which may end in an ellipsis. */
export async function findLayoutDefects(page: Page, truncatableTexts: string[] = []): Promise<string[]> {
  const boxes = (await readContentBoxes(page)).filter(({ text }) => !truncatableTexts.includes(text));
  return [
    ...findClippedContent(boxes),
    ...findOverlaps(boxes),
    ...findSplitWords(boxes),
    ...(await findClippedPlaceholders(page)),
    ...(await findHorizontalScrolling(page)),
  ];
}

/** Finds the content that lies outside a centered column of readable width. */
export async function findContentOutsideColumn(page: Page): Promise<string[]> {
  const left = ((await page.evaluate(() => innerWidth)) - MAX_CONTENT_WIDTH) / 2;
  const column = { left, right: left + MAX_CONTENT_WIDTH, top: -Infinity, bottom: Infinity };
  const boxes = await readContentBoxes(page);
  return boxes
    .filter(({ lines, scrollsX }) => !scrollsX && lines.some((line) => !isInside(line, column)))
    .map(({ text }) => `outside the column: ${text}`);
}
