import { expect } from '@playwright/test';
import { provideDashboard } from './dashboard.js';
import { collectPageErrors } from './pageErrors.js';
import { createPhone } from './phone.js';
import { createTranslator } from './translator.js';

/** The fixtures of both suites. Each suite adds its own `server`. */
export const phoneFixtures = {
  /** Translates a key into the browser's language. */
  t: async ({ locale }, use) => {
    await use(await createTranslator(locale));
  },

  /** The first phone's errors. Any that is still in the list at the end fails the test. */
  pageErrors: [
    async ({ context }, use) => {
      const pageErrors = collectPageErrors(context);
      await use(pageErrors);
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  phone: async ({ server, page, t }, use) => {
    await use(createPhone({ page, server, t }));
  },

  dashboard: provideDashboard,

  /** Another installation with storage of its own, for a second member. */
  secondPhone: async ({ server, browser, t }, use) => {
    const context = await browser.newContext();
    const pageErrors = collectPageErrors(context);
    await use(createPhone({ page: await context.newPage(), server, t }));
    await context.close();
    expect(pageErrors, 'uncaught page errors on the second phone').toEqual([]);
  },
};
