import { test as baseTest, expect } from '@playwright/test';
import { collectPageErrors } from '../../scripts/browser/openPreview';

/** Playwright's `test`, which also fails on a console error or an uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = collectPageErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
