import { expect } from './support';
import {
  findAxeViolations,
  findContentBehindDialog,
  findControlDefects,
} from './support/audits/accessibilityAudit';
import { SCENARIOS, test } from './support/scenarios';
import {
  getButton,
  getCalendarDay,
  getField,
  logPreset,
  openRecord,
  openSetting,
  openTab,
} from './support/screens';
import { waitForStableLayout } from './support/stableLayout';

async function toggleTheme(page) {
  const colorScheme = (await page.locator('html.dark').count()) === 0 ? 'dark' : 'light';
  await page.emulateMedia({ colorScheme });
  await page.locator(`html.${colorScheme}`).waitFor();
  await waitForStableLayout(page);
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`${scenarioName}: every state is accessible in both themes`, async ({ page, runScenario }) => {
    await runScenario(scenario, async (stateName) => {
      expect.soft(await findControlDefects(page), stateName).toEqual([]);
      expect.soft(await findContentBehindDialog(page), stateName).toEqual([]);
      expect.soft(await findAxeViolations(page), stateName).toEqual([]);

      // The themes differ only in color.
      await toggleTheme(page);
      expect.soft(await findAxeViolations(page, ['color-contrast']), stateName).toEqual([]);
    });
  });
}

test('each error of a form is announced once', async ({ app, page }) => {
  await app.open();
  await getButton(page, 'Add record').click();
  await getField(page, 'Caffeine').fill('5000');
  await getButton(page, 'Save').click();
  await getField(page, 'Notes').fill('Oat milk');

  expect(await app.listSpokenTexts()).toEqual([
    'Drink name: Required',
    'Caffeine: Must be between 0 and 1,000',
  ]);
});

test('a toast is announced once', async ({ app, page }) => {
  await app.open();
  await app.setControls({ isDiskFull: true });
  await logPreset(page, 'Latte');
  await expect(page.getByRole('alert')).toBeVisible();

  expect(await app.listSpokenTexts()).toEqual(['Couldn’t save. Free up some storage and try again.']);
});

test('a dialog moves the screen reader to its title', async ({ app, page }) => {
  await app.open();
  await openSetting(page, 'Delete all data');

  await expect.poll(() => app.listSpokenTexts()).toEqual(['Delete all data?']);
});

test('a change of the calendar month or the Stats period is announced', async ({ app, page }) => {
  await app.open();
  await getButton(page, 'Previous month').click();
  await openTab(page, 'Stats');
  await openTab(page, 'Year');

  await expect.poll(() => app.listSpokenTexts()).toEqual(['December 2026', '2027']);
});

test('the ring and the charts read out their values', async ({ app, page }) => {
  await app.open({ records: [{ caffeineMg: 100 }] });
  await expect(page.getByRole('img', { name: '100 of 400 mg, 25%' })).toBeVisible();

  await getButton(page, /^At bedtime/).click();
  await expect(page.getByRole('img', { name: /\d+ mg at \d/ })).toBeVisible();

  await getButton(page, 'Back').click();
  await openTab(page, 'Stats');
  await expect(getButton(page, /Jan\w* 13, 100 mg$/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^9:00\sAM, 1 cup$/ })).toBeVisible();
});

test('days under, over and well over the goal differ in more than color', async ({ app, page }) => {
  const days = [
    { day: 11, caffeineMg: 100 },
    { day: 12, caffeineMg: 450 },
    { day: 13, caffeineMg: 900 },
  ];
  await app.open({
    records: days.map(({ day, caffeineMg }) => ({ localDate: `2027-01-${day}`, caffeineMg })),
  });
  await expect(page.getByText('Well over goal')).toBeVisible();

  const dotShapes = await Promise.all(
    days.map(({ day }) =>
      getCalendarDay(page, `January ${day}`)
        .locator('div')
        .last()
        .evaluate((dot) => {
          const { borderRadius, rotate, transform } = getComputedStyle(dot);
          return [borderRadius, rotate, transform].join();
        }),
    ),
  );
  expect(new Set(dotShapes).size).toBe(3);
});

test('the swipe actions of a row are also buttons on its form', async ({ app, page }) => {
  await app.open({ records: [{}] });
  await openRecord(page);

  await expect(getButton(page, /^(Log again|Share card|Delete)$/)).toHaveCount(3);
});

test('the contrast check reports pale text, also in a button', async ({ app, page }) => {
  await app.open();
  await page.addStyleTag({ content: '[dir="auto"] { color: #999 !important }' });

  expect(await findAxeViolations(page)).toEqual(
    expect.arrayContaining([
      expect.stringMatching(/^color-contrast:.*>Cups today</),
      expect.stringMatching(/^color-contrast:.*>Add</),
    ]),
  );
});

test.describe('the audit reports', () => {
  const SIZE = 'style="width: 44px; height: 44px"';
  const DEFECTS = {
    'no role: Save': `<div tabindex="0" ${SIZE}>Save</div>`,
    'no name: button': `<button ${SIZE}></button>`,
    'no state: Dark': `<div role="radio" ${SIZE}>Dark</div>`,
    'small target: Narrow': '<button style="width: 43px; height: 44px">Narrow</button>',
    'small target: Low': '<button style="width: 44px; height: 43px">Low</button>',
    'exposed behind a dialog: Home': '<div id="root"><h1>Home</h1><div role="dialog">Delete?</div></div>',
  };

  for (const [defect, html] of Object.entries(DEFECTS)) {
    test(defect, async ({ page }) => {
      await page.setContent(html);

      expect([...(await findControlDefects(page)), ...(await findContentBehindDialog(page))]).toEqual([
        defect,
      ]);
    });
  }
});
