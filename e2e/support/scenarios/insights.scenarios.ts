import { getRow } from '../screens';
import { createFullSeed, CUSTOM_DRINK_NAME } from './sampleData';
import type { ScenarioDriver } from './scenarioDriver';

export async function visitStats(driver: ScenarioDriver): Promise<void> {
  await driver.openApp(await createFullSeed(driver.locale));
  await driver.press('caffeine.atBedtime');
  await driver.visit('caffeine estimate', 'caffeine.latest.title');
  await driver.goBack();

  await driver.press('stats.title', 'tab');
  for (const unit of ['week', 'month', 'year']) {
    await driver.press(`stats.units.${unit}`, 'tab');
    await driver.page
      .getByRole('button', { expanded: false })
      .and(driver.page.locator('[aria-expanded]'))
      .nth(1)
      .click();
    await driver.visit(
      `Stats ${unit} with a selected bar`,
      driver.page.getByRole('button', { expanded: true }),
    );
  }
  await driver.press('stats.units.month', 'tab');
  await driver.press('stats.previousPeriod');
  await driver.press('stats.spend', 'radio');
  await driver.press('stats.topDrinks.bySpend', 'radio');
  await driver.visit('Stats spend in two currencies', driver.getControl('radiogroup', 'common.currency'));
}

export async function visitHistory(driver: ScenarioDriver): Promise<void> {
  await driver.openApp(await createFullSeed(driver.locale));
  await driver.press('history.title');
  await driver.visit('History list', getRow(driver.page, CUSTOM_DRINK_NAME));
  await driver.page.getByRole('textbox').fill(CUSTOM_DRINK_NAME);
  await driver.visit('History search', 'history.spent');
  await driver.page.getByRole('textbox').fill('xyz');
  await driver.visit('History search without a match', 'history.noMatch.cups');
  await driver.press('common.clearSearch');
  await driver.press('history.photos', 'tab');
  await driver.visit('History grid', getRow(driver.page, CUSTOM_DRINK_NAME));
}
