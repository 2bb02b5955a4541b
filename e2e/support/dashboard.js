import { expect } from '@playwright/test';
import { collectPageErrors } from './pageErrors.js';

const DESKTOP_VIEWPORT = { width: 1200, height: 800 };

/**
 * A browser window on the dashboard. It is desktop-sized, except in the screenshot projects for other phone widths.
 * `page` is Playwright's; `open` and `signIn` take a path below /dashboard.
 */
export async function provideDashboard({ server, browser }, use, { project }) {
  const isPhoneWidth = ['narrow', 'wide'].includes(project.name);
  const context = await browser.newContext(isPhoneWidth ? {} : { viewport: DESKTOP_VIEWPORT, isMobile: false });
  const pageErrors = collectPageErrors(context);
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) pageErrors.push(message.text());
  });
  const page = await context.newPage();

  function open(path = '') {
    return page.goto(`${server.apiUrl}/dashboard${path}`);
  }

  async function submitField(name, value) {
    await page.locator(`#field-${name}`).fill(value);
    await page.keyboard.press('Enter');
  }

  async function signIn({ email }, path) {
    await server.resetRateLimits();
    await open(path);
    const code = await server.mailReceiver.captureSignInCode(email, () => submitField('email', email));
    await submitField('code', code);
    await page.waitForURL((url) => !url.pathname.includes('/sign-in'));
  }

  await use({ page, open, signIn });
  await context.close();
  expect(pageErrors, 'errors on the dashboard').toEqual([]);
}
