import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test as baseTest } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/demo/testLogins.mjs';
import { fetchLinkedDesk } from '../../dev/server/apiClient.mjs';
import { ROOT_DIRECTORY } from '../../dev/server/directories.cjs';
import { startTestServer } from '../../dev/server/testServer.mjs';
import { expectAccessibleDocument } from './accessibility.js';
import { phoneFixtures } from './phoneFixtures.js';

export { expect } from '@playwright/test';

const MAX_SCREENSHOT_ATTEMPTS = 8;

/** Returns the first screenshot that equals the one before it, or the last one if the screen keeps animating. */
async function takeStableScreenshot(page, options) {
  await page.waitForFunction(() => {
    // A lazy image does not load while it is far outside the viewport.
    function isShown(image) {
      const { top, bottom } = image.getBoundingClientRect();
      return image.checkVisibility() && (image.loading !== 'lazy' || (bottom > 0 && top < window.innerHeight));
    }
    return document.fonts.status === 'loaded' && [...document.images].filter(isShown).every((image) => image.complete);
  });
  let previousScreenshot = await page.screenshot(options);
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const screenshot = await page.screenshot(options);
    if (screenshot.equals(previousScreenshot)) {
      break;
    }
    previousScreenshot = screenshot;
  }
  return previousScreenshot;
}

async function saveScreenshot({ project }, name, screenshot) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', project.name);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.png`), screenshot);
}

export const test = baseTest.extend({
  ...phoneFixtures,

  /** A server on this scenario's own copy of the demo database, so a scenario may change anything. */
  server: async ({}, use) => {
    const server = await startTestServer({
      corsOrigin: process.env.E2E_PREVIEW_URL,
      templateDatabaseUrl: process.env.E2E_DEMO_DATABASE_URL,
    });
    await use(server);
    await server.stop();
  },

  /** The demo desk, with `technician` (Sam), `secondTechnician` (Lucía) and `manager` (Maya). */
  desk: async ({ server }, use) => {
    const { sessionToken } = await server.signIn(TEST_LOGINS.maya.email);
    const desk = await fetchLinkedDesk(server.apiUrl, sessionToken);
    await use({
      ...desk,
      manager: await server.connectMember(desk, TEST_LOGINS.maya.email),
      technician: await server.connectMember(desk, TEST_LOGINS.sam.email),
      secondTechnician: await server.connectMember(desk, TEST_LOGINS.lucia.email),
    });
  },

  /** `capture(name)` writes screenshots/<variant>/<name>.png. */
  capture: async ({ phone }, use, testInfo) => {
    await use(async (name) => saveScreenshot(testInfo, name, await takeStableScreenshot(phone.page)));
  },

  /** As `capture`, for the dashboard's whole page, which must also pass axe and fit its window. */
  captureDashboard: async ({ dashboard }, use, testInfo) => {
    await use(async (name) => {
      await saveScreenshot(testInfo, name, await takeStableScreenshot(dashboard.page, { fullPage: true }));
      await expectAccessibleDocument(dashboard.page);
    });
  },
});
