import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';

/** Returns one message per failure. */
export type Audit = (page: Page) => Promise<string[]>;

const CONTROL_SELECTOR =
  '#phone :is(input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab])' +
  ':not([aria-hidden=true] *)';

export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include('#phone')
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `axe ${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n    ')}`,
    );
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
              `touch target "${ariaLabel ?? innerText}" is ${offsetWidth} x ${offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}

/** Reports each word that is too wide for its container and wraps between two letters. */
export function findSplitWords(page: Page): Promise<string[]> {
  return page.locator('#phone').evaluate((phone) => {
    const failures: string[] = [];
    const walker = document.createTreeWalker(phone, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.nodeValue?.matchAll(/[^ \n/-]+/g) ?? []) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          failures.push(`word "${word}" is split across lines`);
        }
      }
    }
    return failures;
  });
}

/** A modal or sheet hides the tab bar from screen readers, and must then contain the focus. */
export async function findFocusOutsideModal(page: Page): Promise<string[]> {
  const isModalOpen = (await page.locator('[aria-hidden=true] [role=tablist]').count()) > 0;
  const hasFocus = (await page.locator('#phone :focus:not([aria-hidden=true] *)').count()) > 0;
  return isModalOpen && !hasFocus ? ['focus is outside the top modal'] : [];
}
