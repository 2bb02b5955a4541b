import { getButton, getSheet, saveSheet } from '../steps/controls.js';
import { openCustomer } from '../steps/customers.js';
import { enterNewSite, openNewVisit } from '../steps/sites.js';
import { expect, test } from '../support/screenshotFixtures.js';

const LONG_NAME = 'Centro de distribución y depósito fiscal de la zona franca del litoral norte';

function scrollToSites(page, t) {
  return page
    .getByRole('heading', { name: t('customers:site.title'), exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test("a customer's sites", { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await openCustomer(phone, 'Bayline Freight');
  await expect(getButton(page, /^Cold store/)).toBeVisible();
  await capture('sites-customer-notes');
  await scrollToSites(page, t);
  await capture('sites-list');
  await getButton(page, /^Cold store/).click();
  await capture('sites-edit');
  await getSheet(page, t('customers:site.edit'))
    .getByRole('button', { name: t('common:actions.close') })
    .click();

  await openNewVisit(page, t);
  await getButton(page, `${t('visits:site.label')}:`).click();
  await capture('sites-visit-picker');
  await page.getByRole('radio', { name: 'Cold store' }).click();
  await capture('sites-visit-chosen');
  await enterNewSite(page, t, { name: 'North yard', address: 'Lucas Obes 1120', accessNotes: 'Padlock 2208' });
  await capture('sites-visit-new-site');
});

test('site states', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const { api } = desk.manager;
  const { id: customerId } = await api.createCustomer({ name: 'Harbor Dental' });
  const site = await api.createSite({ customerId, name: 'Annex', accessNotes: 'Gate code 4471' });
  await api.createSite({ customerId, name: LONG_NAME, address: LONG_NAME, accessNotes: LONG_NAME.repeat(4) });
  for (const number of [1, 2, 3, 4, 5, 6]) await api.createSite({ customerId, name: `Clinic ${number}` });
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('customers');
  await page.getByRole('searchbox').fill('annex');
  await expect(getButton(page, /^Harbor Dental.*Annex/)).toBeVisible();
  await capture('sites-search');

  await openCustomer(phone, 'Harbor Dental');
  await phone.goOffline();
  await getButton(page, 'Add site').click();
  await getButton(page, 'Save site').click();
  await capture('sites-add-errors');
  await getButton(page, 'Add a map pin').click();
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await capture('sites-pin');
  await getSheet(page, 'Site pin').getByRole('button', { name: 'Close' }).click();
  await getSheet(page, 'Add site').getByRole('button', { name: 'Close' }).click();

  await getButton(page, /^Annex/).click();
  await page.getByRole('textbox', { name: 'Access notes' }).fill('Gate code 5582');
  await saveSheet(page, 'Save site');
  await scrollToSites(page, t);
  await capture('sites-pending');
  await getButton(page, 'Show all 8').click();
  await capture('sites-all');
  await getSheet(page, 'Sites').getByRole('button', { name: 'Close' }).click();

  await api.deleteRecord('sites', site.id);
  await phone.goOnline();
  await getButton(page, 'Restore and send').scrollIntoViewIfNeeded();
  await capture('sites-refused');
});
