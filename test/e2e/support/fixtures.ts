import { test as baseTest } from '@playwright/test';

import { TestCenter } from './center';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** A center as `traymark create-center` leaves it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures from this pattern.
  emptyCenter: async ({}, provide) => provide(await TestCenter.create()),

  /** A center with one department, material and template. */
  center: async ({ emptyCenter }, provide) => {
    await emptyCenter.addCatalog();
    await provide(emptyCenter);
  },

  /** Fails the test when the app throws. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    if (errors.length > 0) throw errors[0];
  },

  /** Another device, with its own storage and network. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
