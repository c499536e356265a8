import { expect } from './support';
import { findContentOutsideColumn, findLayoutDefects } from './support/audits/layoutAudit';
import { installPhoneFont } from './support/phoneFont';
import { SCENARIOS, test } from './support/scenarios';
import { LONG_NOTE } from './support/scenarios/sampleData';
import { createTranslate } from './support/scenarios/translations';
import { getButton } from './support/screens';
import { waitForStableLayout } from './support/stableLayout';

const NARROW_PHONE = { width: 320, height: 568 };
const TABLET = { width: 1024, height: 1366 };

test.beforeEach(({ page }) => installPhoneFont(page));

for (const locale of ['de-DE', 'ru-RU', 'ja-JP']) {
  test.describe(`on a narrow phone in ${locale}`, () => {
    test.use({ locale, viewport: NARROW_PHONE });

    for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
      test(`${scenarioName}: every state fits with text at 100% and 200%`, async ({
        app,
        page,
        runScenario,
      }) => {
        await runScenario(scenario, async (stateName) => {
          // The scenario continues at 200%, so every control that it presses is reachable at that size.
          for (const fontScale of [1, 2]) {
            await app.setFontScale(fontScale);
            await waitForStableLayout(page);
            const message = `${stateName} at ${fontScale * 100}%`;
            await expect.soft
              .poll(() => findLayoutDefects(page, [LONG_NOTE]), { message, timeout: 5000 })
              .toEqual([]);
          }
        });
      });
    }

    test('Save stays on screen at the end of the form, with text at 200% and a keyboard', async ({
      app,
      page,
    }) => {
      const translate = createTranslate(locale);
      await app.open({ controls: { fontScale: 2 } });
      await getButton(page, translate('common.addRecord')).last().click();
      await page.setViewportSize({ ...NARROW_PHONE, height: 310 });
      await page.getByRole('textbox', { name: translate('record.notes') }).click();

      await expect(getButton(page, translate('common.save'))).toBeInViewport({ ratio: 1 });
    });
  });
}

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
    test(`${scenarioName}: every state keeps a readable width`, async ({ page, runScenario }) => {
      await runScenario(scenario, async (stateName) => {
        expect.soft(await findContentOutsideColumn(page), stateName).toEqual([]);
      });
    });
  }

  test('the audit reports text at the edge of the screen', async ({ page }) => {
    await page.setContent('<p>Latte</p>');

    expect(await findContentOutsideColumn(page)).toEqual(['outside the column: Latte']);
  });
});

test.describe('the audit reports', () => {
  const DEFECTS = {
    'cut off: Low box': '<p style="height: 8px; overflow: hidden">Low box</p>',
    'cut off: Ellipsis': '<p style="width: 30px; overflow: hidden; text-overflow: ellipsis">Ellipsis</p>',
    'cut off: Overflow': '<div role="button" style="width: 30px">Overflow</div>',
    'cut off: Placeholder': '<input placeholder="Placeholder" style="width: 30px">',
    'overlap: Latte and Mocha': '<div>Latte</div><div style="margin-top: -16px">Mocha</div>',
    'split word: Espresso': '<p style="width: 30px; overflow-wrap: break-word">Espresso</p>',
    'scrolls sideways: html': '<hr style="width: 2000px">',
    'scrolls sideways: div': '<div style="overflow: auto"><hr style="width: 2000px"></div>',
  };

  for (const [defect, html] of Object.entries(DEFECTS)) {
    test(defect, async ({ page }) => {
      await page.setContent(`<!doctype html>${html}`);

      expect(await findLayoutDefects(page)).toEqual([defect]);
    });
  }
});
