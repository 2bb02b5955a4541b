import { getButton, getSheet, pickDateOrTime, saveSheet } from '../steps/controls.js';
import { addContact, openCustomer, requestCustomerDeletion } from '../steps/customers.js';
import { expect, test } from '../support/screenshotFixtures.js';

const LONG_NAME =
  'Cooperativa Agropecuaria y de Servicios Múltiples de Productores del Litoral Norte y Asociados, Sucursal Paysandú';
const LONG_TEXT =
  'Enter by the loading bay behind the second warehouse, sign in with the guard and wait for an escort to the cabinet. ';

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

async function captureInsight({ page, capture, t }, titleKey, pictureName) {
  await getButton(page, t(`customers:insights.${titleKey}`)).click();
  await expect(getButton(page, t('customers:form.editTitle'))).toBeHidden();
  await capture(pictureName);
  await getButton(page, t('common:actions.back')).click();
}

test('customers and a customer', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.manager);
  await phone.openTab('customers');
  await expect(getButton(page, /^Alder Legal/)).toBeVisible();
  await expect(page.getByText(t('states.incompleteList'))).toBeHidden();
  await capture('customers-list');

  await openCustomer(phone, 'Harbor Dental');
  await expect(getButton(page, /^Jordan Ellis/)).toBeVisible();
  await expect(page.getByText(t('customers:insights.incomplete'))).toBeHidden();
  await capture('customers-detail');
  await captureInsight({ page, capture, t }, 'openTickets', 'customers-open-tickets');
  await captureInsight({ page, capture, t }, 'recentHours', 'customers-recent-hours');
  await captureInsight({ page, capture, t }, 'contractHours', 'customers-contract-hours');
  await captureInsight({ page, capture, t }, 'monthCosts', 'customers-month-costs');

  await scrollToHeading(page, t('customers:contract.title'));
  await capture('customers-detail-contracts');
  await getButton(page, t('customers:contract.status.active')).click();
  await capture('customers-edit-contract');
  await getButton(page, t('customers:contract.delete')).click();
  await capture('customers-delete-contract');
});

test('customer contacts and visits', async ({ phone, page, desk, capture }) => {
  await phone.launchSignedIn(desk.technician);
  await openCustomer(phone, 'Harbor Dental');
  await scrollToHeading(page, 'Upcoming visits');
  await expect(getButton(page, 'All visits')).toBeVisible();
  await capture('customers-detail-tickets-and-visits');
  await getButton(page, 'All visits').click();
  await capture('customers-visits');
  await getButton(page, 'Back').click();

  await getButton(page, 'More actions').click();
  await capture('customers-menu');
  await getButton(page, 'Delete customer').click();
  await capture('customers-delete-blocked');
  await getButton(page, /^OK$/).click();

  await getButton(page, /^Jordan Ellis/).click();
  await capture('customers-edit-contact');
  await getButton(page, 'Delete contact').click();
  await capture('customers-delete-contact');
});

test('customer search and contract overrun', async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('customers');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No customers found')).toBeVisible();
  await capture('customers-no-results');

  await openCustomer(phone, 'Bayline Freight');
  await expect(getButton(page, /over$/)).toBeVisible();
  await capture('customers-detail-overrun');
  await captureInsight({ page, capture, t }, 'contractHours', 'customers-contract-overrun');
  await getButton(page, 'Edit customer').click();
  await capture('customers-edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('harbor dental');
  await capture('customers-duplicate-name');
});

test('a first customer, offline', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  await phone.launchSignedIn(desk.manager);
  await phone.openTab('customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await capture('customers-empty');

  await getButton(page, 'Add customer').click();
  await capture('customers-new');
  await phone.goOffline();
  await page.getByRole('textbox', { name: 'Phone' }).fill('ask reception');
  await getButton(page, 'Save customer').click();
  await capture('customers-new-errors');
  await page.getByRole('textbox', { name: 'Name' }).fill('Harbor Dental');
  await page.getByRole('textbox', { name: 'Phone' }).fill('555 0142');
  await getButton(page, 'Save customer').click();
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await capture('customers-detail-empty');
  await captureInsight({ page, capture, t }, 'openTickets', 'customers-open-tickets-empty');
  await captureInsight({ page, capture, t }, 'recentHours', 'customers-recent-hours-empty');
  await captureInsight({ page, capture, t }, 'contractHours', 'customers-no-contract');
  await captureInsight({ page, capture, t }, 'monthCosts', 'customers-month-costs-empty');

  await addContact(page, { name: 'Front Desk', email: 'reception@harbor.example' });
  await getButton(page, 'Add contract').click();
  await capture('customers-add-contract');
  await pickDateOrTime(page, /^Ends/, '2020-01-01');
  await getButton(page, 'Save contract').click();
  await capture('customers-contract-errors');
  await getButton(page, 'Clear Ends').click();
  await page.getByRole('textbox', { name: 'Hourly rate' }).fill('85');
  await saveSheet(page, 'Save contract');
  await capture('customers-detail-pending');

  await requestCustomerDeletion(page);
  await capture('customers-delete');
  await getSheet(page, 'Delete this customer?').getByRole('button', { name: 'Cancel' }).click();
  await getButton(page, 'Back').click();
  await capture('customers-list-pending');
});

test('a customer with very long text', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const { api } = desk.manager;
  const { id: customerId } = await api.createCustomer({
    name: LONG_NAME,
    address: LONG_TEXT,
    phone: '+598 2915 0142 ext. 2041',
    notes: LONG_TEXT.repeat(6),
  });
  await api.createContact({
    customerId,
    name: LONG_NAME,
    role: LONG_TEXT.slice(0, 100),
    phone: '1',
    email: 'a@b.example',
  });
  await api.createContract({
    customerId,
    type: 'managed',
    endDate: '2099-12-31',
    includedHours: 12345.75,
    hourlyRate: '125000.50',
  });
  const { id: ticketId } = await api.createTicket({ customerId, title: LONG_TEXT, priority: 'urgent' });
  await api.createTicket({ customerId, priority: 'high' });
  await api.createTimeEntry({ ticketId, minutes: 1435, note: LONG_TEXT });
  await api.createCost({ ticketId, description: LONG_TEXT, quantity: '1200', unitPrice: '1049.95' });
  await phone.launchSignedIn(desk.manager);
  await phone.openTab('customers');
  await expect(getButton(page, t('customers:list.openTickets', { count: 2 }))).toBeVisible();
  await capture('customers-long-list');

  await openCustomer(phone, LONG_NAME);
  await expect(page.getByText(t('customers:insights.incomplete'))).toBeHidden();
  await capture('customers-long-detail');
  await captureInsight({ page, capture, t }, 'monthCosts', 'customers-long-month-costs');
  await scrollToHeading(page, t('customers:contact.title'));
  await capture('customers-long-detail-contacts');
});

test('customers while loading', async ({ phone, page, desk, capture }) => {
  // A request that is never answered keeps the download in progress.
  await page.route('**/customers?*', () => {});
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('customers');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('customers-loading');
});

test('customers during an interrupted download', async ({ phone, page, desk, capture }) => {
  await page.route('**/customers?*', (route) => route.abort());
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('customers');
  await expect(page.getByText('Customers not downloaded yet')).toBeVisible();
  await capture('customers-not-downloaded');

  await page.route('**/time-entries?*', (route) => route.abort());
  await page.unroute('**/customers?*');
  await getButton(page, 'Try again').click();
  await openCustomer(phone, 'Harbor Dental');
  await expect(page.getByText('these figures may be too low')).toBeVisible();
  await capture('customers-detail-incomplete');
});

test('a customer changed by someone else', async ({ phone, page, server, capture }) => {
  const desk = await server.createDesk();
  const { api } = desk.manager;
  const customer = await api.createCustomer();
  await phone.launchSignedIn(desk.technician);
  await openCustomer(phone, 'Harbor Dental');
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await expect(page.getByText('these figures may be too low')).toBeHidden();
  await phone.goOffline();
  await requestCustomerDeletion(page);
  await getSheet(page, 'Delete this customer?').getByRole('button', { name: 'Delete' }).click();
  await api.createTicket({ customerId: customer.id });
  await phone.goOnline();
  await openCustomer(phone, 'Harbor Dental');
  await expect(getButton(page, 'Discard')).toBeVisible();
  await capture('customers-detail-failed');

  const otherCustomer = await api.createCustomer({ name: 'Kiln Bakery' });
  await phone.restart();
  await openCustomer(phone, 'Kiln Bakery');
  await api.deleteRecord('customers', otherCustomer.id);
  await phone.devTools.emitPushMessage({ type: 'changed' });
  await expect(page.getByText('No longer available')).toBeVisible();
  await capture('customers-unavailable');
});
