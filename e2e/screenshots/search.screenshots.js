import { getButton, goBack } from '../steps/controls.js';
import { openCustomer } from '../steps/customers.js';
import { getTicketCard } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

function search(page, text) {
  return page.getByRole('searchbox').filter({ visible: true }).last().fill(text);
}

async function createSearchedRecords({ api }) {
  const customer = await api.createCustomer({
    name: 'O’Brien & Söhne',
    address: 'Gewerbegebiet Nord, Halle 4, Hauptstraße 12',
    phone: '2916 1234 int. 12 / 099 123 456',
  });
  await api.createContact({ customerId: customer.id, name: 'Ana Ruiz', role: 'Office manager', phone: '098 765 432' });
  return api.createTicket({
    customerId: customer.id,
    title: 'Wi-Fi drops in the workshop',
    description:
      'It drops every few minutes since Friday.\nThe access point has the serial CN-4X7 991, and is two years old.',
  });
}

test('ticket search', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  const ticket = await createSearchedRecords(desk.manager);
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('tickets');

  await search(page, 'wifi');
  await expect(getTicketCard(page, 'Restaurant orders not printing')).toBeHidden();
  await capture('search-tickets-title');
  await search(page, 'obrien cn4x7991');
  await expect(page.getByText('CN-4X7 991')).toBeVisible();
  await capture('search-tickets-description');

  await page.getByRole('checkbox', { name: t('tickets:filters.mine') }).click();
  await search(page, `#${ticket.number}`);
  await expect(page.getByText(t('input:search.outsideFilters'))).toBeVisible();
  await capture('search-tickets-outside-filters');

  await getButton(page, t('tickets:list.add')).click();
  await getButton(page, new RegExp(`^${t('words.customer')}`)).click();
  await search(page, 'ruiz');
  await expect(page.getByText('Ana Ruiz · Office manager')).toBeVisible();
  await capture('search-customer-picker');
});

test('customer search', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await createSearchedRecords(desk.manager);
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('customers');

  await search(page, 'strasse ruiz');
  await expect(page.getByText('Ana Ruiz · Office manager')).toBeVisible();
  await capture('search-customers-address');
  await search(page, '+598 98765432');
  await expect(page.getByText('098 765 432')).toBeVisible();
  await capture('search-customers-phone');

  await openCustomer(phone, 'O’Brien & Söhne');
  await getButton(page, t('customers:detail.call', { name: 'O’Brien & Söhne' })).click();
  await expect(page.getByRole('dialog', { name: t('input:call.chooseNumber') })).toBeVisible();
  await capture('call-choose-number');
});

test('a customer added to a scrolled list', async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('customers');
  await getButton(page, /^Harbor Dental/).hover();
  await page.mouse.wheel(0, 2000);

  await getButton(page, t('customers:list.add')).click();
  await page.getByRole('textbox', { name: t('customers:form.name') }).fill('Zeppelin Tours');
  await getButton(page, t('customers:form.save')).click();
  await goBack(page, t);

  await expect(getButton(page, /^Zeppelin Tours/)).toBeInViewport();
  await capture('customers-just-added');
});
