import { SHARE_CARD_THEMES } from '../../../app/src/schemas/shareCard.schema';
import { getRow } from '../screens';
import { createFullSeed, CUSTOM_DRINK_NAME, TODAY } from './sampleData';
import type { ScenarioDriver } from './scenarioDriver';

export function openCalendarDay({ page }: ScenarioDriver, daysFromToday = 0): Promise<void> {
  const dayOfMonth = String(Number(TODAY.slice(8)) + daysFromToday);
  return page.getByRole('button').getByText(dayOfMonth, { exact: true }).click();
}

export async function visitEmptyScreens(driver: ScenarioDriver): Promise<void> {
  await driver.openApp();
  await driver.visit('empty Home', 'home.empty.title');
  await openCalendarDay(driver, -1);
  await driver.visit('empty past day', 'day.emptyPast');
  await driver.goBack();
  await openCalendarDay(driver, 3);
  await driver.visit('future day', 'day.tooFarAhead');
  await driver.goBack();
  await driver.press('history.title');
  await driver.visit('empty History', 'history.noCups.title');
  await driver.goBack();
  await driver.press('caffeine.atBedtime');
  await driver.visit('empty caffeine estimate', 'caffeine.inBodyNow');
  await driver.press('caffeine.bedtime');
  await driver.press('caffeine.settings.isEnabled', 'switch');
  await driver.press('common.save');
  await driver.visit('disabled caffeine estimate', 'caffeine.disabled.title');
  await driver.goBack();
  await driver.press('stats.title', 'tab');
  await driver.visit('empty Stats', 'stats.empty.title');
}

export async function visitRecordForm(driver: ScenarioDriver): Promise<void> {
  await driver.openApp();
  await driver.press('common.addRecord');
  await driver.visit('blank form', 'record.drinkName');
  await driver.press('common.currency');
  await driver.visit('currency modal', driver.page.getByRole('radio').first());
  await driver.answerDialog('common.cancel');

  await driver.app.setControls({ cameraPermission: 'denied', libraryPermission: 'denied' });
  await driver.fill('common.caffeine', '5000');
  await driver.fill('common.sugar', 'x');
  await driver.press('common.save');
  await driver.visit('form with errors and denied permissions', 'photo.denied.both');
  await driver.goBack();
  await driver.visit('discard dialog', 'common.discard.title');
  await driver.answerDialog('common.discard.cancel');

  await driver.press('drinks.latte');
  await driver.app.setControls({
    cameraPermission: 'granted',
    libraryPermission: 'granted',
    isDiskFull: true,
  });
  await driver.press('common.save');
  await driver.visitToast('failed save toast', 'common.writeFailed');
}

export async function visitDay(driver: ScenarioDriver): Promise<void> {
  await driver.openApp(await createFullSeed(driver.locale));
  await driver.visit('Home', driver.getControl('group', 'home.usuals.title'));
  await driver.getControl('group', 'home.usuals.title').getByRole('button').first().click();
  await driver.visitToast('logged toast', 'record.logged');
  await driver.press('home.previousMonth');
  await driver.visit('Home in a past month', driver.getControl('button', 'home.currentMonth'));
  await driver.press('home.currentMonth');

  await openCalendarDay(driver);
  const row = getRow(driver.page, CUSTOM_DRINK_NAME);
  await driver.visit('day', row);
  await driver.app.touch.swipe(row, { x: -140 });
  await driver.visit('swiped row', 'record.logAgain');
  await driver.press('common.delete');
  await driver.visit('delete record dialog', 'record.deleteTitle');
  await driver.answerDialog('common.delete');
  await driver.visitToast('deleted toast', 'record.deleted');
}

export async function visitPhotoScreens(driver: ScenarioDriver): Promise<void> {
  await driver.openApp(await createFullSeed(driver.locale));
  await openCalendarDay(driver);
  await getRow(driver.page, CUSTOM_DRINK_NAME).click();
  await driver.visit('form with a photo', driver.getControl('img', 'photo.preview'));
  await driver.press('photo.decorate');
  await driver.visit('decorator', 'decorator.hint.empty');
  await driver.press('decorator.addSticker');
  await driver.visit('decorator with a sticker', driver.getControl('button', 'decorator.removeSticker'));
  await driver.press('common.done');

  await driver.press('record.shareCard');
  for (const theme of SHARE_CARD_THEMES) {
    await driver.press(`share.themes.${theme}`, 'radio');
    await driver.visit(`${theme} share card`, driver.getControl('img', 'share.preview'));
  }
  await driver.app.setControls({ saveToPhotosPermission: 'denied' });
  await driver.press('share.saveToPhotos');
  await driver.visitToast('denied Photos toast', 'share.saveDenied');
}
