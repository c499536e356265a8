import type { Page } from '@playwright/test';

import type { AppDriver } from './appDriver';
import { confirmDialog, getButton, getRow, openSetting, openTab } from './screens';

type FormatName = 'JSON' | 'CSV';

export function toPickedFile(content: Buffer | string): { name: string; mimeType: string; buffer: Buffer } {
  return { name: 'coffee-log', mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function openImport(
  app: AppDriver,
  page: Page,
  format: FormatName,
  content: Buffer | string,
): Promise<void> {
  await openTab(page, 'Settings');
  await app.chooseFile(getRow(page, `Import ${format}`), toPickedFile(content));
}

/** Presses Import on the preview, then each of `dialogButtonNames`. */
export async function confirmImport(page: Page, ...dialogButtonNames: string[]): Promise<void> {
  await getButton(page, 'Import').click();
  for (const buttonName of dialogButtonNames) await confirmDialog(page, buttonName);
}

/** Resolves to the exported file, and returns to Settings. */
export async function exportFile(app: AppDriver, page: Page, format: FormatName): Promise<Buffer> {
  await openSetting(page, `Export ${format}`);
  const { buffer } = await app.downloadFile(getButton(page, 'Export'));
  await getButton(page, 'Back').click();
  return buffer;
}
