import { expectAccessibleDocument } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test('a desk that is renamed in the dashboard is renamed on an open phone', async ({
  phone,
  page,
  desk,
  dashboard,
}) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('more');
  await dashboard.signIn(desk.manager, '/settings');
  await expectAccessibleDocument(dashboard.page);

  await dashboard.page.getByLabel('Name', { exact: true }).fill('Southside IT');
  await dashboard.page.keyboard.press('Enter');

  await expect(dashboard.page.getByText('Settings saved.')).toBeVisible();
  await expect(page.getByText('Southside IT')).toBeVisible();
});
