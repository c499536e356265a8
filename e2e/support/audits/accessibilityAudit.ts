import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'button, input, textarea',
  ...['button', 'radio', 'slider', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join();

/** Runs all of axe's default rules, or only `ruleIds`. */
export async function findAxeViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // axe skips the contrast of a label that lies under a button's transparent press highlight.
  await page.addStyleTag({ content: '.pressable-feedback__highlight { display: none !important }' });
  // The app has no frames, and the default mode opens a second page to merge their results.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
    ),
  );
}

/** Checks the role, name, state and target size of everything that can be pressed or focused. */
export function findControlDefects(page: Page): Promise<string[]> {
  return page.locator(`${CONTROL_SELECTOR}, [tabindex="0"]`).evaluateAll(
    (elements, { controlSelector, minSize }) => {
      /** A calendar day or a bar is one of seven or more equal columns that fill their row. */
      function isFullColumn(element: Element, width: number): boolean {
        const row = element.parentElement!;
        return row.childElementCount >= 7 && Math.abs(width * row.childElementCount - row.clientWidth) < 2;
      }

      return elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        if (height === 0 || element.closest('[aria-hidden="true"]')) return [];
        const name = element.ariaLabel ?? element.textContent;
        const hasState = element.matches('[aria-checked], [aria-selected]');
        const isWideEnough = Math.round(width) >= minSize || isFullColumn(element, width);
        return [
          !element.matches(controlSelector) && `no role: ${name}`,
          !name && `no name: ${element.role ?? element.localName}`,
          ['radio', 'switch', 'tab'].includes(element.role ?? '') && !hasState && `no state: ${name}`,
          (!isWideEnough || Math.round(height) < minSize) && `small target: ${name}`,
        ].filter((defect) => defect !== false);
      });
    },
    { controlSelector: CONTROL_SELECTOR, minSize: MIN_TARGET_SIZE },
  );
}

/**
 * TalkBack has no modal flag, so whatever lies behind a dialog must itself be hidden. A `Modal` renders outside
 * the root and is exempt, because on a phone it is a window of its own.
 */
export async function findContentBehindDialog(page: Page): Promise<string[]> {
  if ((await page.locator('#root').getByRole('dialog').count()) === 0) return [];
  return page
    .getByRole('heading')
    .evaluateAll((headings) =>
      headings
        .filter((heading) => !heading.closest('[role="dialog"]'))
        .map((heading) => `exposed behind a dialog: ${heading.textContent}`),
    );
}
