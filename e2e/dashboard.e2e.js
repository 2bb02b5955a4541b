import { randomUUID } from 'node:crypto';
import { expectAccessibleDocument } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';

const CUSTOMER_FILE = {
  name: 'customers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Customer,Address,Phone\nCosta Hotel,Rambla 2200,2900 0142\nAlder Legal,Colonia 1815,2400 0117\n',
  ),
};

test('a new desk is set up in the dashboard, and its technician sees the imported customers', async ({
  server,
  dashboard,
  phone,
}) => {
  const { page } = dashboard;
  const [ownerEmail, technicianEmail] = [`maya.${randomUUID()}@example.com`, `jon.${randomUUID()}@example.com`];
  const ownerMail = await server.mailReceiver.captureMail(ownerEmail, () =>
    server.runAdminCommand('create-desk', {
      name: 'Bayside Repairs',
      'owner-email': ownerEmail,
      'owner-name': 'Maya Reyes',
    }),
  );
  expect(ownerMail.html).toContain(`href="${server.apiUrl}/dashboard"`);
  await dashboard.signIn({ email: ownerEmail });
  await expectAccessibleDocument(page);

  await page.getByRole('link', { name: 'Invite people' }).click();
  await page.getByLabel('Names and email addresses').fill(`Jon Mar, ${technicianEmail}`);
  const technicianMail = await server.mailReceiver.captureMail(technicianEmail, () =>
    page.getByRole('button', { name: 'Send invitations' }).click(),
  );
  await expect(page.getByText('1 invitation sent.')).toBeVisible();
  await expectAccessibleDocument(page);

  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await page.getByLabel('CSV or Excel file').setInputFiles(CUSTOMER_FILE);
  await page.getByRole('button', { name: 'Check the file' }).click();
  await page.getByRole('button', { name: 'Import 2 customers' }).click();
  await expect(page.getByRole('heading', { name: 'Import finished' })).toBeVisible();

  await phone.launch();
  await phone.signIn(technicianEmail);
  await phone.connectDesk(technicianMail.text.match(/bayside-repairs[-\d]*/)[0]);
  await phone.openTab('customers');
  await expect(phone.page.getByText('Costa Hotel')).toBeVisible();
  await expect(phone.page.getByText('Alder Legal')).toBeVisible();
});

test('a phone that a manager signs out locks', async ({ desk, dashboard, phone }) => {
  const { page } = dashboard;
  await desk.manager.api.createCustomer({ name: 'Harbor Dental' });
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('customers');
  await expect(phone.page.getByText('Harbor Dental')).toBeVisible();

  await dashboard.signIn(desk.manager, '/team');
  await page.getByRole('link', { name: 'Manage Sam Okoro' }).click();
  await expectAccessibleDocument(page);
  await page.getByRole('button', { name: 'Sign out this phone' }).click();

  await expect(page.getByText('No phone is connected')).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await expect(phone.page.getByText('Harbor Dental')).toBeHidden();
});

test('the keyboard skips the navigation, and an error takes the focus', async ({ desk, dashboard }) => {
  const { page } = dashboard;
  await dashboard.signIn(desk.manager, '/team');

  for (const key of ['Tab', 'Enter', 'Tab', 'Enter']) await page.keyboard.press(key);
  await page.getByRole('button', { name: 'Send invitations' }).press('Enter');

  await expect(page.getByText('Enter at least one email address')).toBeVisible();
  await expect(page.getByLabel('Names and email addresses')).toBeFocused();
});

test('the desk identifier is copied', async ({ desk, dashboard }) => {
  const { page } = dashboard;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await dashboard.signIn(desk.manager, '/team');

  await page.getByRole('button', { name: 'Copy desk identifier' }).click();

  await expect(page.getByText('Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(desk.identifier);
});
