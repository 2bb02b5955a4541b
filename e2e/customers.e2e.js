import { deleteAndConfirm, getButton, getSheet, pickDateOrTime, saveSheet } from './steps/controls.js';
import { addContact, addCustomer, openCustomer, requestCustomerDeletion } from './steps/customers.js';
import { fillCost } from './steps/entries.js';
import { pollRecords } from './steps/server.js';
import { expect, test } from './support/fixtures.js';

/** Opens Harbor Dental and waits until its figures are final. */
async function launchOnCustomer(phone, member) {
  await phone.launchSignedIn(member);
  await openCustomer(phone, 'Harbor Dental');
  await expect(getButton(phone.page, /^Open tickets/)).toBeVisible();
  await expect(phone.page.getByText('these figures may be too low')).toBeHidden();
}

test('Acceptance check 2: a customer and its contact appear after a restart', async ({ phone, page, desk }) => {
  await phone.launchSignedIn(desk.technician);
  await addCustomer(phone, { name: 'Harbor Dental' });
  await addContact(page, { name: 'Front Desk' });

  await phone.restart();
  await openCustomer(phone, 'Harbor Dental');

  await expect(getButton(page, 'Front Desk')).toBeVisible();
  await pollRecords(desk, 'customers').toMatchObject([{ name: 'Harbor Dental' }]);
  await pollRecords(desk, 'contacts').toMatchObject([{ name: 'Front Desk' }]);
});

test("Acceptance check 8: a cost of 3 × 12.50 raises the month's costs by 37.50", async ({ phone, page, desk }) => {
  const ticket = await desk.manager.api.createTicket();
  await desk.manager.api.createCost({ ticketId: ticket.id, unitPrice: '100.00' });
  await launchOnCustomer(phone, desk.technician);
  await expect(getButton(page, 'Costs this month, $100.00, 1 item')).toBeVisible();

  await getButton(page, 'Printer offline').click();
  await page.getByRole('tab', { name: 'Time & costs' }).click();
  await getButton(page, 'Add cost').click();
  await fillCost(page, { description: 'Patch cable', quantity: '3', unitPrice: '12.50' });
  await saveSheet(page, 'Save cost');
  await expect(getButton(page, /^Patch cable/)).toContainText('$37.50');
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Costs this month, $137.50, 2 items')).toBeVisible();
});

test('Acceptance check 12: deleting a customer with a ticket is blocked, naming the count', async ({
  phone,
  page,
  desk,
}) => {
  await desk.manager.api.createTicket();
  await launchOnCustomer(phone, desk.technician);

  await requestCustomerDeletion(page);

  await expect(page.getByText("This customer has 1 ticket and can't be deleted.")).toBeVisible();
  await getButton(page, /^OK$/).click();
  await expect(page.getByRole('heading', { name: 'Harbor Dental' })).toBeVisible();
  await pollRecords(desk, 'customers').toHaveLength(1);
});

test('a customer is edited and deleted', async ({ phone, page, desk }) => {
  await desk.manager.api.createCustomer();
  await launchOnCustomer(phone, desk.technician);

  await getButton(page, 'Edit customer').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Park at the rear');
  await phone.expectAccessible();
  await getButton(page, 'Save customer').click();
  await pollRecords(desk, 'customers').toMatchObject([{ notes: 'Park at the rear', phone: null }]);

  await requestCustomerDeletion(page);
  await getSheet(page, 'Delete this customer?').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No customers yet')).toBeVisible();
  await pollRecords(desk, 'customers').toEqual([]);
});

test('a contact is called, emailed, edited and deleted', async ({ phone, page, desk }) => {
  const { id: customerId } = await desk.manager.api.createCustomer();
  await desk.manager.api.createContact({ customerId, phone: '555 0143', email: 'reception@harbor.example' });
  await launchOnCustomer(phone, desk.technician);

  await getButton(page, 'Call Front Desk').click();
  await getButton(page, 'Email Front Desk').click();
  expect(await phone.devTools.getOpenedLinks()).toMatchObject([
    { target: '5550143' },
    { target: 'reception@harbor.example' },
  ]);

  await getButton(page, /^Front Desk/).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('');
  await saveSheet(page, 'Save contact');
  await pollRecords(desk, 'contacts').toMatchObject([{ phone: null }]);

  await getButton(page, /^Front Desk/).click();
  await deleteAndConfirm(page, 'Delete contact');
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await pollRecords(desk, 'contacts').toEqual([]);
});

test('a manager adds, edits and deletes a contract', async ({ phone, page, desk }) => {
  const ticket = await desk.manager.api.createTicket();
  await desk.technician.api.createTimeEntry({ ticketId: ticket.id, minutes: 90 });
  await launchOnCustomer(phone, desk.manager);

  await getButton(page, 'Add contract').click();
  await page.getByRole('radio', { name: 'Managed' }).click();
  await pickDateOrTime(page, /^Ends/, '2099-12-31');
  await page.getByRole('textbox', { name: 'Hourly rate' }).fill('85,5');
  await page.getByRole('textbox', { name: 'Included hours' }).fill('40');
  await phone.expectAccessible();
  await saveSheet(page, 'Save contract');
  await expect(getButton(page, 'Contract hours, 1.5 of 40 h')).toBeVisible();
  await pollRecords(desk, 'contracts').toMatchObject([{ type: 'managed', endDate: '2099-12-31', hourlyRate: '85.5' }]);

  await getButton(page, 'Managed').click();
  await page.getByRole('textbox', { name: 'Included hours' }).fill('1');
  await saveSheet(page, 'Save contract');
  await expect(getButton(page, 'Contract hours, 1.5 of 1 h, 0.5 h over')).toBeVisible();
  await phone.expectAccessible();

  await getButton(page, 'Managed').click();
  await deleteAndConfirm(page, 'Delete contract');
  await expect(getButton(page, 'No active contract')).toBeVisible();
  await pollRecords(desk, 'contracts').toEqual([]);
});

test('an insight card leads to the ticket behind its figure', async ({ phone, page, desk }) => {
  const ticket = await desk.manager.api.createTicket();
  await desk.technician.api.createTimeEntry({ ticketId: ticket.id, minutes: 15, note: 'Remote diagnosis' });
  await launchOnCustomer(phone, desk.technician);

  await getButton(page, 'Last 30 days, 0.25 h').click();
  await expect(getButton(page, 'Remote diagnosis')).toBeVisible();
  await phone.expectAccessible();
  await getButton(page, 'Remote diagnosis').click();

  await expect(page.getByRole('heading', { name: 'Printer offline' })).toBeVisible();
});

test('a ticket created from a customer belongs to that customer', async ({ phone, page, desk }) => {
  const customer = await desk.manager.api.createCustomer();
  await launchOnCustomer(phone, desk.technician);

  await getButton(page, 'New ticket').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Printer offline');
  await getButton(page, 'Create ticket').click();

  await pollRecords(desk, 'tickets').toMatchObject([{ customerId: customer.id }]);
});
