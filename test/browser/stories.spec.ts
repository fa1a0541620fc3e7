import { expect, type Locator } from '@playwright/test';
import { getButton, openPreview, pressButtons } from '../../scripts/browser/openPreview';
import { test } from './previewTest';

async function dragFromCenter(target: Locator, offsetX: number) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await target.evaluate((element) =>
    element.getBoundingClientRect().toJSON(),
  );
  await mouse.down();
  await mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 8 });
  await mouse.up();
}

for (const { direction, offsetX, expectedPage } of [
  { direction: 'left', offsetX: -110, expectedPage: 'Page 3 of 8' },
  { direction: 'right', offsetX: 110, expectedPage: 'Page 1 of 8' },
]) {
  test(`a swipe to the ${direction} turns a story by one page`, async ({ page }) => {
    await openPreview(page, { scenario: 'glp1' });
    await pressButtons(page, /^From the start/, 'Next page');

    await dragFromCenter(getButton(page, 'Next page'), offsetX);

    await expect(page.getByRole('img', { name: /^Page/ })).toHaveAccessibleName(expectedPage);
  });
}

test('a drag past the edge stops the compare slider at its end', async ({ page }) => {
  await openPreview(page, { scenario: 'glp1' });
  await pressButtons(page, 'Compare');
  await page.getByRole('radio', { name: 'Slider' }).click();

  await dragFromCenter(page.getByRole('slider'), 150);
  await dragFromCenter(page.getByRole('slider'), 150);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '100');
});
