import { expectAccessibleDocument } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

test('a manager writes and reorders a checklist with the keyboard', async ({ dashboard, desk }) => {
  const { page } = dashboard;
  await dashboard.signIn(desk.manager, '/checklists');
  await expectAccessibleDocument(page);
  await page.getByRole('link', { name: 'Add checklist' }).press('Enter');
  await page.getByLabel('Name').fill('Router swap');
  await page.getByLabel('Tasks').fill('Swap the router\nTest the Wi-Fi\nSave the settings');
  await page.getByRole('button', { name: 'Add to the list' }).press('Enter');

  await page.getByRole('button', { name: 'Move task 3 up' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Move task 2 up' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: 'Move task 1 up' })).toBeFocused();
  await expectAccessibleDocument(page);
  await page.getByRole('textbox', { name: 'Task 3' }).press('Enter');

  await expect(page.getByRole('status')).toContainText('Checklist saved');
  expect(await desk.technician.api.listRecords('checklists')).toMatchObject([
    { name: 'Router swap', tasks: ['Save the settings', 'Swap the router', 'Test the Wi-Fi'] },
  ]);
});

test('a manager finds, reprices and deletes an item', async ({ dashboard, desk }) => {
  const { page } = dashboard;
  await desk.manager.api.createPriceItem({ description: 'Patch cable' });
  await desk.manager.api.createPriceItem({ description: 'Toner' });
  await dashboard.signIn(desk.manager, '/prices');

  await page.getByRole('searchbox').fill('ton');
  await page.keyboard.press('Enter');
  await expect(page.getByText('1 match')).toBeVisible();
  await page.getByRole('link', { name: 'Edit Toner' }).click();
  await page.getByLabel('Unit price').fill('$1,049.9');
  await expectAccessibleDocument(page);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('row', { name: /Toner/ })).toContainText('$1,049.90');
  await expectAccessibleDocument(page);

  await page.getByRole('link', { name: 'Delete Toner' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('status')).toContainText('Item deleted');
  expect(await desk.technician.api.listRecords('price-items')).toMatchObject([{ description: 'Patch cable' }]);
});
