import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/theme/tokens';

const CONTROL_SELECTOR =
  '#phone :is(input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab])' +
  ':not([aria-hidden=true] *)';

async function findAxeViolations(page: Page): Promise<string[]> {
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

function findSmallTargets(page: Page): Promise<string[]> {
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

/** Returns axe-core's serious and critical violations, and the controls below 44 points. */
export async function auditAccessibility(page: Page): Promise<string[]> {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
