import { changeTicketStatus, getTicketCard, openTicket } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

const LONG_TITLE =
  'Intermittent packet loss between the reception switch and the imaging server whenever the panoramic X-ray unit and the backup job run at the same time, mostly on Monday mornings';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function closeSheet(page, t) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common:actions.close') })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('ticket list and filters', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('tickets');
  await expect(getTicketCard(page, 'Restaurant orders not printing')).toBeVisible();
  await capture('tickets-list');

  await pressButton(page, t('tickets:filters.title'));
  for (const status of ['new', 'open', 'in_progress']) {
    await page.getByRole('checkbox', { name: t(`common:ticketStatus.${status}`), exact: true }).click();
  }
  await capture('tickets-filters');
  await pressButton(page, t('tickets:filters.from'));
  await capture('tickets-filters-date');
  await pressButton(page, t('common:actions.done'));
  await page.getByRole('radio', { name: t('tickets:sort.option.priority_desc') }).click();
  await capture('tickets-filters-range');
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('tickets-list-filtered');

  await page.getByRole('searchbox').fill('warehouse switch');
  await expect(page.getByText(t('tickets:list.noMatchTitle'))).toBeVisible();
  await capture('tickets-no-matches');
  await pressButton(page, t('tickets:sort.chip.priority_desc'));
  await capture('tickets-sort');
});

test('ticket detail', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Printer offline at reception');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('ticket-overview');

  for (const field of ['status', 'priority', 'assignee']) {
    await pressButton(page, `${t(`tickets:fields.${field}`)}: `);
    await capture(`ticket-${field}-sheet`);
    await closeSheet(page, t);
  }
  await page.getByRole('tab', { name: t('tickets:detail.comments') }).click();
  await capture('ticket-comments');
  await page.getByRole('tab', { name: t('tickets:detail.timeAndCosts') }).click();
  await capture('ticket-time-and-costs');
  await pressButton(page, t('common:actions.moreActions'));
  await capture('ticket-menu');
  await pressButton(page, t('tickets:form.editTitle'));
  await capture('ticket-edit');
});

test('ticket tasks', async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, 'Printer offline at reception');

  await pressButton(page, 'Add task');
  await pressButton(page, 'Save task');
  await capture('ticket-task-invalid');
  await closeSheet(page, t);
  await pressButton(page, /^Actions for/);
  await capture('ticket-task-menu');
  await pressButton(page, 'Delete task');
  await capture('ticket-task-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Actions for/);
  await pressButton(page, 'Rename task');
  await capture('ticket-task-rename');
});

test('a new ticket on an empty desk, offline', async ({ phone, page, server, capture }) => {
  const desk = await server.createDesk();
  await desk.manager.api.createCustomer();
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('tickets');
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await capture('tickets-empty');

  await phone.goOffline();
  await pressButton(page, 'Add ticket');
  await capture('ticket-new');
  await pressButton(page, 'Create ticket');
  await capture('ticket-new-invalid');
  await page.getByRole('button', { name: 'Customer', exact: true }).click();
  await page.getByRole('radio', { name: 'Harbor Dental' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Printer offline');
  await pressButton(page, 'Close');
  await capture('ticket-new-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Create ticket');
  await expect(page.getByRole('button', { name: 'Status: New' })).toBeVisible();
  await capture('ticket-pending');
  await page.getByRole('tab', { name: 'Comments' }).click();
  await capture('ticket-comments-empty');
  await pressButton(page, 'Back');
  await capture('tickets-list-pending');
});

test('tickets that are not downloaded yet', async ({ phone, page, desk, capture }) => {
  // The list request is never answered.
  await page.route(/\/desks\/[^/]+\/tickets/, () => {});
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('tickets');
  await capture('tickets-loading');

  await phone.goOffline();
  await expect(page.getByText('Tickets not downloaded yet')).toBeVisible();
  await capture('tickets-not-downloaded');
});

test('refused and closed tickets', async ({ phone, page, desk, capture }) => {
  const { api } = desk.manager;
  const ticket = await api.createTicket({ title: 'Scanner jams on duplex', status: 'open' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);

  await phone.goOffline();
  await changeTicketStatus(page, 'In progress');
  await api.updateRecord('tickets', ticket.id, { status: 'closed', updatedAt: ticket.updatedAt });
  await phone.goOnline();
  await expect(page.getByText('Not sent').filter({ visible: true }).first()).toBeVisible();
  await capture('ticket-failed');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('warehouse switch');
  await openTicket(phone, 'Replace the warehouse switch');
  await capture('ticket-closed');
});

test('a ticket with very long text', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  const { api } = desk.manager;
  const assignee = desk.secondTechnician;
  await assignee.api.updateRecord('members', assignee.id, { displayName: 'Lucía Fernández de la Torre y Etcheverry' });
  const customer = await api.createCustomer({
    name: 'Cooperativa Odontológica del Litoral y Asociados del Este S.R.L.',
  });
  const { id: ticketId } = await api.createTicket({
    customerId: customer.id,
    title: LONG_TITLE,
    description: `${LONG_TITLE}. `.repeat(6),
    priority: 'urgent',
    status: 'in_progress',
    assigneeId: assignee.id,
  });
  await api.createTask({ ticketId, text: LONG_TITLE });
  await assignee.api.createComment({ ticketId, body: `${LONG_TITLE} https://example.com/${'0123456789'.repeat(9)}` });
  await phone.launchSignedIn(desk.technician);
  await phone.openTab('tickets');
  await expect(getTicketCard(page, LONG_TITLE)).toBeVisible();
  await capture('tickets-list-long-text');

  await openTicket(phone, LONG_TITLE);
  await capture('ticket-long-text');
  await page.getByRole('checkbox', { name: LONG_TITLE }).scrollIntoViewIfNeeded();
  await capture('ticket-long-text-tasks');
  await page.getByRole('tab', { name: t('tickets:detail.comments') }).click();
  await capture('ticket-long-text-comments');
});
