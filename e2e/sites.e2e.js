import { getButton } from './steps/controls.js';
import { openCustomer } from './steps/customers.js';
import { pollRecords } from './steps/server.js';
import { enterNewSite, openNewVisit } from './steps/sites.js';
import { expect, test } from './support/fixtures.js';

test('an address saved as a site offline survives a restart and reaches the server', async ({
  phone,
  page,
  desk,
  t,
}) => {
  await desk.manager.api.createCustomer({ name: 'Harbor Dental' });
  await phone.launchSignedIn(desk.technician);
  await openCustomer(phone, 'Harbor Dental');
  await expect(page.getByText('No sites besides the main address')).toBeVisible();
  await phone.goOffline();

  await openNewVisit(page, t);
  await enterNewSite(page, t, { name: 'Annex', address: 'Rimac 1542', accessNotes: 'Gate code 4471' });
  await phone.expectAccessible();
  await getButton(page, 'Save visit').click();
  await expect(getButton(page, /^Annex.*Gate code 4471.*Pending/)).toBeVisible();
  await phone.restart();
  await phone.openTab('customers');
  await page.getByRole('searchbox').fill('rimac');
  await expect(getButton(page, /^Harbor Dental.*Annex · Rimac 1542/)).toBeVisible();
  await phone.goOnline();

  await pollRecords(desk, 'sites').toMatchObject([{ name: 'Annex', accessNotes: 'Gate code 4471' }]);
  const [site] = await desk.manager.api.listRecords('sites');
  await pollRecords(desk, 'visits').toMatchObject([{ siteId: site.id, address: 'Rimac 1542' }]);
});
