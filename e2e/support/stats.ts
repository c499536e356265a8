import type { Locator, Page } from '@playwright/test';

/** Matches a stat tile, or any other figure that is announced as one element, by its title. */
export function getTile(page: Page, title: string): Locator {
  return page.getByRole('group', { name: new RegExp(`^${title},`) });
}
