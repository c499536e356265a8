import { toPickedFile } from '../transfer';
import { openCalendarDay } from './logging.scenarios';
import { TODAY } from './sampleData';
import type { ScenarioDriver } from './scenarioDriver';
import { openSettings } from './settings.scenarios';

const BACKUP_PATH = require.resolve('../../../app/test/fixtures/version1/backup.json');
const INVALID_CSV = 'Date,Caffeine\n2027-01-13,1500';
const AMBIGUOUS_CSV = 'My cups\nDate,Caffeine,Price,Mood\n03/04/2026,80,4,good\n04/04/2026,120,5,good';

function chooseFile(driver: ScenarioDriver, buttonKey: string, content: string): Promise<void> {
  return driver.app.chooseFile(driver.getControl('button', buttonKey), toPickedFile(content));
}

export async function visitBackup(driver: ScenarioDriver): Promise<void> {
  await openSettings(driver);
  await driver.press('backup.export.title');
  await driver.visit('JSON export', 'backup.export.kilobytes');
  await driver.app.downloadFile(driver.getControl('button', 'backup.export.action'));
  await driver.visitToast('finished export toast', 'backup.export.done');
  await driver.goBack();

  await chooseFile(driver, 'backup.import.title', 'Not JSON');
  await driver.visit('JSON import failure', 'backup.import.failedTitle');
  await driver.app.chooseFile(driver.getControl('button', 'backup.import.chooseAnother'), BACKUP_PATH);
  await driver.visit('JSON import preview', 'backup.import.conflicts');
  await driver.press('backup.import.action');
  await driver.visit('merge dialog', 'backup.import.mergeTitle');
  await driver.answerDialog('common.cancel');
  await driver.press('backup.import.replace', 'radio');
  await driver.press('backup.import.action');
  await driver.visit('replace dialog', 'backup.import.replaceTitle');
  await driver.answerDialog('backup.import.replace');
  await driver.visit('final replace dialog', 'backup.import.replaceFinalTitle');
}

export async function visitCsvAndDeletion(driver: ScenarioDriver): Promise<void> {
  await openSettings(driver);
  await driver.press('csv.export.title');
  await driver.visit('CSV export', 'backup.export.kilobytes');
  await driver.goBack();

  await chooseFile(driver, 'csv.import.title', INVALID_CSV);
  await driver.visit('CSV import failure', 'backup.import.failedTitle');
  await chooseFile(driver, 'backup.import.chooseAnother', AMBIGUOUS_CSV);
  await driver.visit('CSV date order question', 'csv.import.dateOrderDescription');
  await driver.page.getByRole('button', { name: '2026' }).first().click();
  await driver.visit('CSV import preview', 'csv.import.sample');
  await driver.press('backup.import.action');
  await driver.visit('CSV import dialog', 'csv.import.confirmTitle');
  await driver.answerDialog('common.cancel');
  await driver.goBack();

  await driver.press('backup.deleteAll.title');
  await driver.getControl('button', 'common.delete').click({ trial: true });
  await driver.visit('delete all dialog', 'backup.deleteAll.exportFirst');
  await driver.answerDialog('common.delete');
  await driver.visit('final delete all dialog', 'backup.deleteAll.finalTitle');
  await driver.answerDialog('backup.deleteAll.finalAction');
  await driver.visitToast('all data deleted toast', 'backup.deleteAll.done');
}

export async function visitUnreadableData(driver: ScenarioDriver): Promise<void> {
  await driver.openApp({ records: [{}] });
  await driver.app.writeStoredValue(`day/${TODAY}`, '[{"id":');
  await driver.restartApp();
  await driver.visit('Home with unreadable data', 'unreadable.notice');
  await openCalendarDay(driver);
  await driver.visit('unreadable day', 'common.sugar');
  await driver.press('unreadable.details');
  await driver.visit('unreadable data', 'unreadable.description');

  await driver.app.writeStoredValue('manifest', '{"formatVersion":2}');
  await driver.restartApp();
  await driver.visit('crash fallback', 'common.crash.title');
}
