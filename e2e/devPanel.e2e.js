import { expect, test } from './support/fixtures.js';

const WIDE_VIEWPORT = { width: 1280, height: 900 };

/** Opens the preview with its panel, and answers the panel's requests as `npm run dev` would. */
async function openPreview({ page, server, desk }) {
  const { email, displayName } = desk.technician;
  let latestSignInCode = null;
  server.mailReceiver.onSignInCode((signInCode) => {
    latestSignInCode = signInCode;
  });
  await page.route('**/logins', (route) => route.fulfill({ json: [{ email, displayName }] }));
  await page.route('**/sign-in-code', (route) => route.fulfill({ body: JSON.stringify(latestSignInCode) }));
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?apiPort=${server.apiPort}&toolsPort=${server.apiPort}`);
}

test('a wide window shows the app in a 390 × 844 frame', async ({ page, server, desk }) => {
  await page.setViewportSize(WIDE_VIEWPORT);

  await openPreview({ page, server, desk });

  await expect(page.getByRole('complementary', { name: 'Dev tools' })).toBeVisible();
  expect(await page.getByTitle('Waydesk').boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('the panel signs a test login in with three clicks', async ({ page, server, desk, t }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await openPreview({ page, server, desk });
  const app = page.getByTitle('Waydesk').contentFrame();
  await expect(app.getByRole('textbox', { name: t('auth:signIn.email') })).toBeVisible();

  await page.getByRole('button', { name: 'Sam Okoro' }).click();
  await app.getByRole('button', { name: t('auth:signIn.submit') }).click();
  await expect(app.getByRole('textbox', { name: t('auth:code.label') })).toBeVisible();
  await page.getByRole('button', { name: /^\d{6}$/ }).click();

  await expect(app.getByRole('tab', { name: t('common:tabs.visits') })).toBeVisible();
});

test('the panel is collapsed at phone width, and keeps airplane mode across a reload', async ({
  page,
  server,
  desk,
}) => {
  await openPreview({ page, server, desk });
  await page.getByRole('button', { name: 'Dev tools' }).click();
  await page.getByRole('switch', { name: 'Airplane mode' }).check();

  await page.reload();
  await page.getByRole('button', { name: 'Dev tools' }).click();

  await expect(page.getByRole('switch', { name: 'Airplane mode' })).toBeChecked();
});
