import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

const FONT_DIRECTORY = path.join(require.resolve('@fontsource-variable/roboto/package.json'), '../files');
const SUBSETS = ['latin', 'latin-ext', 'cyrillic', 'math'];

/** Sets every later page load in Roboto, Android's font, so that text widths do not depend on the machine. */
export async function installPhoneFont(page: Page): Promise<void> {
  const fonts = SUBSETS.map((subset) => ({
    family: `roboto-${subset}`,
    base64: readFileSync(path.join(FONT_DIRECTORY, `roboto-${subset}-wght-normal.woff2`), 'base64'),
  }));

  await page.addInitScript((encodedFonts) => {
    for (const { family, base64 } of encodedFonts) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      document.fonts.add(new FontFace(family, bytes, { weight: '100 900' }));
    }
    const families = encodedFonts.map(({ family }) => family).join();
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(
      `* { font-family: ${families}, sans-serif !important; text-rendering: geometricPrecision }`,
    );
    document.adoptedStyleSheets.push(styleSheet);
  }, fonts);
}
