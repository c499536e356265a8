import type { Page } from '@playwright/test';

export interface Edges {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A rendered text or icon, in viewport coordinates. */
export interface ContentBox {
  /** `icon` for an icon. */
  text: string;
  lines: Edges[];
  /** The area that its ancestors allow it. It is unbounded along an axis on which an ancestor scrolls. */
  bounds: Edges;
  scrollsX: boolean;
  /** Boxes in different layers, such as a toast and the list below it, may cover each other. */
  layerIndex: number;
  /** Latin and Cyrillic words, and numbers, that continue on a second line. */
  splitWords: string[];
}

/** Runs in the page, so it cannot refer to anything outside itself. */
function collectContentBoxes(): ContentBox[] {
  const MAX_ICON_SIZE = 32;
  const WORD_PATTERN = /[\p{Script=Latin}\p{Script=Cyrillic}]+|\d+([.,:]\d+)*/gu;
  const EXCLUDED_SELECTORS = [
    '[aria-hidden="true"]:has([role="heading"])', // A covered screen.
    '[style*="translateX(-"] [role="button"]', // A row that is swiped aside.
    '[role="progressbar"]', // A spinner, whose box grows as it rotates.
  ];
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const elements = [root, ...root.querySelectorAll('*')];

  function getRangeRects(node: Text, start = 0, end = node.length): DOMRect[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function getMatchRects(node: Text, match: RegExpExecArray): DOMRect[] {
    return getRangeRects(node, match.index, match.index + match[0].length);
  }

  function getContainer(element: Element): Pick<ContentBox, 'bounds' | 'scrollsX' | 'layerIndex'> {
    const bounds = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };
    let [scrollsX, scrollsY] = [false, false];
    let layer: Element | undefined;
    for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(ancestor);
      if (display === 'contents' || display === 'inline') continue;
      const rect = ancestor.getBoundingClientRect();
      scrollsX ||= overflowX === 'auto';
      scrollsY ||= overflowY === 'auto';
      if (scrollsY || ancestor.matches('[role="alert"]:has(*)')) layer ??= ancestor;
      const isBoundary = overflowY !== 'visible' || ancestor === root || ancestor.matches('[role], button');
      if (isBoundary && !scrollsX) {
        bounds.left = Math.max(bounds.left, rect.left);
        bounds.right = Math.min(bounds.right, rect.right);
      }
      if (isBoundary && !scrollsY) {
        bounds.top = Math.max(bounds.top, rect.top);
        bounds.bottom = Math.min(bounds.bottom, rect.bottom);
      }
    }
    return { bounds, scrollsX, layerIndex: elements.indexOf(layer ?? root) };
  }

  function createTextBox(node: Text, element: Element): ContentBox {
    // A font's line box is taller than its glyphs, and trailing spaces hang outside the line.
    const lines = [...node.data.matchAll(/\S+/g)]
      .flatMap((match) => getMatchRects(node, match))
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }));
    const splitWords = [...node.data.matchAll(WORD_PATTERN)]
      .filter((match) => node.data[match.index - 1] !== '\u00AD')
      .filter((match) => new Set(getMatchRects(node, match).map(({ top }) => top)).size > 1)
      .map(([word]) => word);
    return { text: node.data, lines, splitWords, ...getContainer(element) };
  }

  return elements
    .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
    .filter((element) => !element.closest(EXCLUDED_SELECTORS.join()))
    .flatMap((element) => {
      const { left, top, right, bottom, width } = element.getBoundingClientRect();
      if (element.matches('svg') && width <= MAX_ICON_SIZE) {
        return {
          text: 'icon',
          lines: [{ left, top, right, bottom }],
          splitWords: [],
          ...getContainer(element),
        };
      }
      return [...element.childNodes]
        .filter((node) => node instanceof Text)
        .map((node) => createTextBox(node, element));
    });
}

/** Measures the open dialog, or else the current screen including what is scrolled out of view. */
export function readContentBoxes(page: Page): Promise<ContentBox[]> {
  return page.evaluate(collectContentBoxes);
}
