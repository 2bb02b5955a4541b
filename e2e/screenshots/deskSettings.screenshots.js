import { expect, test } from '../support/screenshotFixtures.js';

function saveSettings(page) {
  return page.locator('main form button').click();
}

test('dashboard settings of a new desk', { tag: '@main' }, async ({ server, dashboard, captureDashboard }) => {
  const { page } = dashboard;
  const desk = await server.createDesk();
  await dashboard.signIn(desk.manager, '/settings');
  await captureDashboard('dashboard-settings-new');

  await page.locator('#field-email').fill('office@example');
  await page.locator('#field-hourlyRate').fill('1,200');
  await page
    .locator('#field-file')
    .setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('text') });
  await saveSettings(page);
  await expect(page.locator('#field-email')).toBeFocused();
  await captureDashboard('dashboard-settings-errors');
});

test('dashboard settings in use', { tag: '@main' }, async ({ server, desk, dashboard, captureDashboard }) => {
  const { page } = dashboard;
  await dashboard.signIn(desk.manager, '/settings');
  await page.locator('#field-hourlyRate').fill('110');
  await server.runAdminCommand('update-desk', { desk: desk.identifier, 'hourly-rate': '105' });
  await saveSettings(page);
  await expect(page.locator('#error-hourlyRate')).toContainText('105');
  await captureDashboard('dashboard-settings-changed-meanwhile');

  await page.locator('#field-file').setInputFiles('assets/icon.png');
  await saveSettings(page);
  await expect(page.locator('.notice-success')).toBeVisible();
  await captureDashboard('dashboard-settings-saved');
});
