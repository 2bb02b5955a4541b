import { test as baseTest } from '@playwright/test';
import { startTestServer } from '../../dev/server/testServer.mjs';
import { phoneFixtures } from './phoneFixtures.js';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  ...phoneFixtures,

  /** One server and temporary database per worker; tests are isolated by their desks. */
  server: [
    async ({}, use) => {
      const server = await startTestServer({ corsOrigin: process.env.E2E_PREVIEW_URL });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** An empty desk whose `manager` and `technician` have linked it. */
  desk: async ({ server }, use) => {
    await use(await server.createDesk());
  },
});
