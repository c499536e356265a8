import { toJpegFile } from '../images';
import { getRow } from '../screens';
import { createFullSeed, createPhoto, CUSTOM_DRINK_NAME } from './sampleData';
import type { ScenarioDriver } from './scenarioDriver';

const SETTING_SCREENS = [
  { name: 'goal', rowKey: 'settings.goal.title', contentKey: 'settings.goal.description' },
  { name: 'bedtime', rowKey: 'caffeine.bedtime', contentKey: 'caffeine.settings.halfLife' },
  { name: 'budget', rowKey: 'stats.budget.title', contentKey: 'stats.budget.remove' },
  { name: 'cup size', rowKey: 'settings.cupSize.title', contentKey: 'settings.cupSize.description' },
  { name: 'size unit', rowKey: 'settings.volumeUnit.title', contentKey: 'settings.volumeUnit.flOz' },
  { name: 'currency', rowKey: 'common.currency', contentKey: 'settings.currency.description' },
  { name: 'week start', rowKey: 'settings.weekStart', contentKey: 'settings.weekStart' },
  { name: 'appearance', rowKey: 'settings.appearance.title', contentKey: 'settings.appearance.dark' },
  { name: 'language', rowKey: 'settings.language.title', contentKey: 'settings.language.system' },
  { name: 'privacy', rowKey: 'privacy.title', contentKey: 'privacy.summary.title' },
];

export async function openSettings(driver: ScenarioDriver): Promise<void> {
  await driver.openApp(await createFullSeed(driver.locale));
  await driver.press('settings.title', 'tab');
}

export async function visitSettings(driver: ScenarioDriver): Promise<void> {
  await openSettings(driver);
  await driver.visit('Settings', 'settings.groups.general');
  for (const { name, rowKey, contentKey } of SETTING_SCREENS) {
    await driver.press(rowKey);
    await driver.visit(`${name} setting`, contentKey);
    await driver.goBack();
  }
}

export async function visitPresets(driver: ScenarioDriver): Promise<void> {
  const { app, page } = driver;
  await openSettings(driver);
  await driver.press('presets.title');
  await driver.press('presets.hide');
  await driver.visit('preset list', 'presets.hidden');
  await driver.press('presets.reorder');
  await driver.visit('preset reordering', driver.getControl('button', 'presets.moveDown'));
  await driver.press('common.done');
  await driver.press('drinks.latte');
  await driver.fill('common.caffeine', '150');
  await driver.visit('built-in preset editor', 'presets.resetValues');
  await driver.press('common.save');

  await getRow(page, CUSTOM_DRINK_NAME).click();
  await driver.press('presets.sticker.upload');
  await driver.visit('sticker upload', 'presets.extraction.description');
  await app.chooseFile(driver.getControl('button', 'photo.library'), toJpegFile(await createPhoto()));
  await driver.visit('consent dialog', 'privacy.consent.title');
  await driver.answerDialog('privacy.consent.confirm');
  await driver.visit('cut-out choice', 'presets.sticker.extracted');

  await app.setControls({ extractorMode: 'refusal' });
  await driver.press('presets.sticker.replace');
  await app.chooseFile(driver.getControl('button', 'photo.library'), toJpegFile(await createPhoto()));
  await driver.visitToast('refused extraction', 'presets.extraction.keptOriginal');
  await app.setControls({ extractorMode: 'delay' });
  await driver.press('presets.extraction.title');
  await driver.visit('running extraction', 'presets.extraction.progress');
  await driver.press('common.delete');
  await driver.visit('delete preset dialog', 'presets.deleteTitle');
}
