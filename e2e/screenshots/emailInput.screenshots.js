import { getExactButton } from '../steps/controls.js';
import { expect, test } from '../support/screenshotFixtures.js';

test('sign-in with an address that has no top-level domain', { tag: '@main' }, async ({ phone, page, capture, t }) => {
  await phone.launch();
  await page.getByRole('textbox', { name: t('auth:signIn.email') }).fill('root@localhost');
  await getExactButton(page, t('auth:signIn.submit')).click();
  await expect(getExactButton(page, t('input:email.unusual'))).toBeVisible();
  await capture('sign-in-unusual-email');
});
