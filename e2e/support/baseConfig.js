import path from 'node:path';
import { findChromium } from '../../dev/scripts/findChromium.mjs';
import { ROOT_DIRECTORY } from '../../dev/server/directories.cjs';
import { getMorningTimeZone } from './morningTimeZone.js';

// Every run starts in the morning, so that no test crosses midnight. Workers inherit the zone of the main process.
process.env.E2E_TIME_ZONE ??= getMorningTimeZone();
process.env.TZ = process.env.E2E_TIME_ZONE;

/** What the end-to-end tests and the screenshots share: a 390 × 844 touch screen that resolves no outside host. */
export const baseConfig = {
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: process.env.E2E_TIME_ZONE,
    colorScheme: 'light',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        '--disable-quic',
        // The map needs WebGL, which is rendered in software on a machine without a GPU.
        '--enable-unsafe-swiftshader',
      ],
    },
  },
};
