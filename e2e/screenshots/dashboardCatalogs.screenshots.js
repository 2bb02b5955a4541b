import { expect, test } from '../support/screenshotFixtures.js';

const ROUTER_TASKS = [
  'Save the old router’s settings',
  'Label every cable before unplugging it',
  'Update the firmware, and set a new admin password',
  'Test the Wi-Fi in every room',
];

async function submitForm(page, fieldName) {
  await Promise.all([page.waitForEvent('load'), page.locator(`#field-${fieldName}`).press('Enter')]);
}

test('dashboard checklists @main', async ({ server, dashboard, captureDashboard }) => {
  const { page } = dashboard;
  const { manager } = await server.createDesk();
  await dashboard.signIn(manager, '/checklists');
  await captureDashboard('dashboard-checklists-empty');

  await dashboard.open('/checklists/new');
  await submitForm(page, 'name');
  await captureDashboard('dashboard-checklist-errors');

  await manager.api.createChecklist();
  await page.locator('#field-name').fill('Router swap');
  await page.locator('#field-newTasks').fill(ROUTER_TASKS.join('\n'));
  await page.locator('[value="append"]').click();
  await page.locator('[value="up:2"]').click();
  await expect(page.locator('[value="up:1"]')).toBeFocused();
  await captureDashboard('dashboard-checklist-edit');

  await submitForm(page, 'name');
  await captureDashboard('dashboard-checklists');

  const { id } = (await manager.api.listRecords('checklists')).at(-1);
  await dashboard.open(`/checklists/${id}`);
  await manager.api.updateRecord('checklists', id, { tasks: ROUTER_TASKS.slice(0, 3) });
  await submitForm(page, 'name');
  await captureDashboard('dashboard-checklist-changed');

  await dashboard.open(`/checklists/${id}/delete`);
  await captureDashboard('dashboard-checklist-delete');
});

test('dashboard price list @main', async ({ server, dashboard, captureDashboard }) => {
  const { page } = dashboard;
  const { manager } = await server.createDesk();
  await dashboard.signIn(manager, '/prices');
  await captureDashboard('dashboard-prices-empty');

  await dashboard.open('/prices/new');
  await page.locator('#field-unitPrice').fill('12 or so');
  await submitForm(page, 'unitPrice');
  await captureDashboard('dashboard-price-errors');

  for (let length = 1; length <= 53; length += 1) {
    await manager.api.createPriceItem({ description: `Patch cable Cat 6, ${length} m`, unitPrice: `${length + 2}.5` });
  }
  await page.locator('#field-description').fill('UPS 3000 VA, rack-mounted, with network card and two battery packs');
  await page.locator('#field-unitPrice').fill('1 249');
  await submitForm(page, 'unitPrice');
  await captureDashboard('dashboard-prices-saved');

  await dashboard.open('/prices?page=2');
  await captureDashboard('dashboard-prices');
  await dashboard.open('/prices?search=ups');
  await captureDashboard('dashboard-prices-search');
  await dashboard.open('/prices?search=toner');
  await captureDashboard('dashboard-prices-no-match');

  const { id } = (await manager.api.listRecords('price-items')).at(-1);
  await dashboard.open(`/prices/${id}`);
  await manager.api.updateRecord('price-items', id, { unitPrice: '1310' });
  await submitForm(page, 'unitPrice');
  await captureDashboard('dashboard-price-changed');

  await dashboard.open(`/prices/${id}/delete`);
  await captureDashboard('dashboard-price-delete');
});
