import type { Locator, Page } from '@playwright/test';

/** A string matches the whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Matches a row or calendar day by the start of its accessible name. */
export function getRow(page: Page, namePrefix: string): Locator {
  return getButton(page, new RegExp(`^${namePrefix}(,|$)`));
}

/** Matches a stat tile or a metric by its title, or by its title and value: "Records, 3". */
export function getTile(page: Page, namePrefix: string): Locator {
  return page.getByRole('group', { name: new RegExp(`^${namePrefix}(, |$)`) });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: new RegExp(`^${label}`) });
}

export function getRing(page: Page): Locator {
  return page.getByRole('img', { name: / of [\d,]+ mg/ });
}

/** `monthAndDay` is written as in "January 13". */
export function getCalendarDay(page: Page, monthAndDay: string): Locator {
  return getRow(page, `\\w+, ${monthAndDay}`);
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export function openTab(page: Page, name: string): Promise<void> {
  return getTab(page, name).click();
}

export function confirmDialog(page: Page, buttonName: string): Promise<void> {
  return getButton(page.getByRole('dialog'), buttonName).click();
}

/** Presses Delete and confirms the dialog. */
export async function deleteItem(page: Page): Promise<void> {
  await getButton(page, 'Delete').click();
  await confirmDialog(page, 'Delete');
}

export async function openPresetForm(page: Page, presetName: string): Promise<void> {
  await getButton(page, 'Add record').click();
  await getButton(page, presetName).click();
}

export async function logPreset(page: Page, presetName: string): Promise<void> {
  await openPresetForm(page, presetName);
  await getButton(page, 'Save').click();
}

/** Goes from Home to the edit form of a record. */
export async function openRecord(page: Page, drinkName = 'Latte', monthAndDay = 'January 13'): Promise<void> {
  await getCalendarDay(page, monthAndDay).click();
  await getRow(page, drinkName).click();
}

export async function pickDateTime(page: Page, dateTime: string): Promise<void> {
  await getRow(page, 'Date and time').click();
  await page.getByLabel('Date and time', { exact: true }).fill(dateTime);
}

export async function openSetting(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await getRow(page, title).click();
}

/** Types `text` into a field of the open editor and presses Save. */
export async function saveField(page: Page, label: string, text: string): Promise<void> {
  await getField(page, label).fill(text);
  await getButton(page, 'Save').click();
}
