import { changeTicketStatus, getTicketCard, openTicket, postComment } from './steps/tickets.js';
import { expect, test } from './support/fixtures.js';

async function applyFilter(page, checkboxNames) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  for (const name of checkboxNames) {
    await sheet.getByRole('checkbox', { name, exact: true }).click();
  }
  await sheet.getByRole('button', { name: /^Show/ }).click();
  await expect(sheet).toBeHidden();
}

async function createThreeTickets({ api }) {
  const { id: customerId } = await api.createCustomer();
  await api.createTicket({ customerId, title: 'Printer offline', status: 'new' });
  await api.createTicket({ customerId, title: 'Slow laptop', status: 'open' });
  await api.createTicket({ customerId, title: 'Mailbox full', status: 'resolved' });
}

test('Acceptance check 3: a new high-priority ticket gets number 1 and status new', async ({ phone, page, desk }) => {
  await desk.manager.api.createCustomer({ name: 'Harbor Dental' });
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('tickets');

  await page.getByRole('button', { name: 'Add ticket' }).click();
  await page.getByRole('button', { name: 'Customer', exact: true }).click();
  await page.getByRole('radio', { name: 'Harbor Dental' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Printer offline');
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('button', { name: 'Create ticket' }).click();

  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Status: New' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await applyFilter(page, ['High']);
  await expect(page.getByText('1 match', { exact: true })).toBeVisible();
  await expect(getTicketCard(page, '#1 Printer offline')).toBeVisible();
  expect(await desk.manager.api.listRecords('tickets')).toMatchObject([{ number: 1, status: 'new', priority: 'high' }]);
});

test('Acceptance check 4: the status filter survives a restart', async ({ phone, page, desk }) => {
  await createThreeTickets(desk.manager);
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('tickets');
  await expect(getTicketCard(page, 'Mailbox full')).toBeVisible();

  await applyFilter(page, ['Open', 'New']);
  await phone.restart();
  await phone.openTab('tickets');

  await expect(page.getByRole('button', { name: '2 statuses', exact: true })).toBeVisible();
  await expect(getTicketCard(page, 'Printer offline')).toBeVisible();
  await expect(getTicketCard(page, 'Slow laptop')).toBeVisible();
  await expect(getTicketCard(page, 'Mailbox full')).toBeHidden();
});

test('Acceptance check 10: offline changes show as pending, then sync', async ({ phone, page, desk }) => {
  const { api } = desk.manager;
  await api.createTicket({ title: 'Printer offline', status: 'open' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Printer offline');
  await phone.goOffline();

  await changeTicketStatus(page, 'In progress');
  const pendingMarks = page.getByText('Pending', { exact: true }).filter({ visible: true });
  await expect(pendingMarks).toHaveCount(1);
  await postComment(page, { body: 'Replaced the patch cable' });
  await expect(page.getByRole('article')).toContainText('Pending');
  await expect(page.getByRole('status').filter({ hasText: 'Offline · 2 changes saved on this phone' })).toBeVisible();
  await phone.goOnline();

  await expect(pendingMarks).toHaveCount(0, { timeout: 30_000 });
  expect(await api.listRecords('tickets')).toMatchObject([{ status: 'in_progress' }]);
  expect(await api.listRecords('comments')).toMatchObject([{ body: 'Replaced the patch cable' }]);
});

test('a saved filter follows its user to another phone', async ({ phone, page, secondPhone, desk }) => {
  await createThreeTickets(desk.manager);
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('tickets');

  await applyFilter(page, ['Resolved']);
  await expect.poll(() => desk.technician.api.listRecords('saved-filters')).toHaveLength(1);
  await secondPhone.launchSignedIn(desk.technician);
  await secondPhone.openTab('tickets');

  await expect(secondPhone.page.getByText('1 match', { exact: true })).toBeVisible();
  await expect(getTicketCard(secondPhone.page, 'Mailbox full')).toBeVisible();
});

test('a task that is added, ticked and renamed reaches the server', async ({ phone, page, desk }) => {
  await desk.manager.api.createTicket({ title: 'Printer offline' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Printer offline');

  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Check cabling');
  await page.getByRole('button', { name: 'Save task' }).click();
  await page.getByRole('checkbox', { name: 'Check cabling' }).click();
  await page.getByRole('button', { name: 'Actions for Check cabling' }).click();
  await page.getByRole('button', { name: 'Rename task' }).click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Check the switch port');
  await page.getByRole('button', { name: 'Save task' }).click();

  await expect
    .poll(() => desk.manager.api.listRecords('tasks'))
    .toMatchObject([{ text: 'Check the switch port', done: true }]);
});

test('the ticket screens pass the accessibility checks', async ({ phone, page, desk }) => {
  const { id: ticketId } = await desk.manager.api.createTicket({ title: 'Printer offline' });
  await desk.manager.api.createTask({ ticketId });
  await phone.launchSignedIn(desk.technician);

  await phone.openTab('tickets');
  await expect(getTicketCard(page, 'Printer offline')).toBeVisible();
  await phone.expectAccessible();
  await openTicket(phone, 'Printer offline');
  await phone.expectAccessible();
  await postComment(page, { body: 'Replaced the patch cable', photoCount: 1 });
  await phone.expectAccessible();
});
