import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export const test = baseTest.extend({
  /** Query parameters for every page that `app.open` loads. */
  defaultQuery: [{}, { option: true }],

  /** Fails the test on any uncaught page error. */
  page: async ({ page }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
    await provide(page);
    expect(uncaughtErrors, 'Uncaught page errors').toEqual([]);
  },

  app: ({ page, defaultQuery }, provide) => provide(new AppDriver(page, defaultQuery)),
});

export { expect };
