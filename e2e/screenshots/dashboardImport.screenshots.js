import { test } from '../support/screenshotFixtures.js';

const CUSTOMER_LINES = [
  'Display Name,Service Street 1,Main Phone,Contact,E-mails,Tags',
  'Alder Legal,"Colonia 1815, Cordón",2400 0117,,,legal',
  'O’Brien & Müller,Rivera 3020,2622 0180,Ana Ruiz,ana@example.com,',
  'O’Brien & Müller,Garzón 415,,,,',
  'Costa Hotel,"Rambla 2200, Pocitos",5.98E+10,,,',
  ',Colonia 900,2900 0142,,,',
  'Cooperativa de Productores del Litoral Norte,"Avenida General Flores 4410, Piedras Blancas",099 123 456,,,',
];
const PRICE_LINES = [
  'Item,Price,Cost',
  'Patch cable 2 m,4.50,1.20',
  'Access point,"1,189.00",840',
  'Site survey,on request,',
];

async function clickAndWait(page, selector) {
  await Promise.all([page.waitForEvent('load'), page.locator(selector).click()]);
}

async function uploadLines(page, name, lines) {
  await page
    .locator('#field-file')
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
  await clickAndWait(page, 'main form button');
}

test('dashboard customer import @main', async ({ server, dashboard, captureDashboard }) => {
  const { page } = dashboard;
  const { manager } = await server.createDesk();
  await manager.api.createCustomer({ name: 'Alder Legal', address: 'Colonia 1815, Cordón', phone: '2400 0117' });
  await dashboard.signIn(manager, '/import');
  await captureDashboard('dashboard-import');

  await uploadLines(page, 'empty.csv', ['Name,Phone']);
  await captureDashboard('dashboard-import-refused');

  await uploadLines(page, 'customers.csv', CUSTOMER_LINES);
  await captureDashboard('dashboard-import-preview');

  await clickAndWait(page, '[value="import"]');
  await captureDashboard('dashboard-import-finished');

  await dashboard.open('/import');
  await uploadLines(page, 'kunden.csv', ['Kunde;Ort', 'Alder Legal;Bonn']);
  await captureDashboard('dashboard-import-unknown-columns');

  await dashboard.open('/import');
  const unusedColumns = Array.from({ length: 12 }, (_, index) => `Custom field ${index + 1}`);
  await uploadLines(page, 'export.csv', [`Name,${unusedColumns}`, `Alder Legal,${unusedColumns.map(() => 'yes')}`]);
  await captureDashboard('dashboard-import-nothing-new');
});

test('dashboard price import @main', async ({ server, dashboard, captureDashboard }) => {
  const { page } = dashboard;
  await dashboard.signIn((await server.createDesk()).manager, '/import/prices');
  await captureDashboard('dashboard-price-import');

  await uploadLines(page, 'prices.csv', PRICE_LINES);
  await captureDashboard('dashboard-price-import-preview');

  await clickAndWait(page, '[value="import"]');
  await captureDashboard('dashboard-price-import-finished');
});
