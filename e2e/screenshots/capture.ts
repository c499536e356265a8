import sharp from 'sharp';

import { expect, test } from '../support';
import { getButton, getRow, openRecord, openTab } from '../support/screens';

const OUTPUT_PATH = 'docs/images/screens.webp';
const GAP_PX = 24;

async function captureScreen(page) {
  await page.mouse.move(0, 0);
  // Lets images fade in and pressed buttons return to rest.
  await page.waitForTimeout(1000);
  const screenshot = sharp(await page.screenshot());
  const { width, height } = await screenshot.metadata();
  const createFrame = (attributes) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="64" ${attributes}/></svg>`,
    );
  return screenshot
    .composite([
      { input: createFrame('fill="none" stroke="#808080" stroke-width="6"') },
      { input: createFrame(''), blend: 'dest-in' },
    ])
    .toBuffer();
}

test(`writes ${OUTPUT_PATH}`, async ({ app, page }) => {
  const screens = [];
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.open({ demo: 'year', now: '2027-01-27T15:30' });
  screens.push(await captureScreen(page));

  await page.emulateMedia({ colorScheme: 'light' });
  await openTab(page, 'Stats');
  await getButton(page, 'Previous period').click();
  screens.push(await captureScreen(page));

  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab(page, 'Home');
  await getRow(page, 'At bedtime').click();
  screens.push(await captureScreen(page));

  await page.emulateMedia({ colorScheme: 'light' });
  await getButton(page, 'Back').click();
  const { drinkName } = (await app.readRecords()).at(-1);
  await openRecord(page, drinkName, 'January 27');
  screens.push(await captureScreen(page));

  await page.emulateMedia({ colorScheme: 'dark' });
  await getButton(page, 'Share card').click();
  screens.push(await captureScreen(page));

  const join = { across: screens.length, shim: GAP_PX, background: 'transparent' };
  const { width } = await sharp(screens, { join }).webp({ quality: 88 }).toFile(OUTPUT_PATH);
  expect(width).toBe(5 * 780 + 4 * GAP_PX);
});
