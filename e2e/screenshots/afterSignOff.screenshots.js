import { getExactButton } from '../steps/controls.js';
import { drawSignature } from '../steps/signOff.js';
import { openTicket } from '../steps/tickets.js';
import { expect, test } from '../support/screenshotFixtures.js';

const TITLE = 'Scanner jams on duplex';

async function createTicket(api, status) {
  const customer = await api.createCustomer({ name: 'Marlow Print', address: 'Colonia 1815' });
  return api.createTicket({ customerId: customer.id, title: TITLE, status });
}

function createTicketVisit(api, { id, customerId }, fields) {
  return api.createVisit({ ticketId: id, customerId, address: 'Rambla Baltasar Brum 2750', ...fields });
}

test('work that changed after signing', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  const { api } = desk.technician;
  const ticket = await createTicket(api, 'in_progress');
  const ticketId = ticket.id;
  const task = await api.createTask({ ticketId, text: 'Test a duplex scan', done: true });
  const timeEntry = await api.createTimeEntry({ ticketId, minutes: 45 });
  const cost = await api.createCost({ ticketId, description: 'Separation pad', quantity: '2', unitPrice: '12.50' });
  const visit = await createTicketVisit(desk.manager.api, ticket, { technicianId: desk.manager.id });
  await desk.manager.api.runVisitAction(visit.id, 'start-travel');
  await desk.manager.api.runVisitAction(visit.id, 'arrive');
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TITLE);
  await getExactButton(page, t('signOff:ticketAction.signOff')).click();
  await expect(page.getByText(t('signOff:colleagueOnSite.title', { name: desk.manager.displayName }))).toBeVisible();
  await capture('sign-off-colleague-on-site');

  await getExactButton(page, t('signOff:review.handOver')).click();
  await getExactButton(page, t('signOff:continue')).click();
  await page.getByRole('textbox', { name: t('signOff:signer.label') }).fill('Jordan Ellis');
  await drawSignature(page);
  await getExactButton(page, t('signOff:accept')).click();
  await getExactButton(page, t('common:actions.done')).click();
  await api.updateRecord('time-entries', timeEntry.id, { minutes: 90 });
  await api.updateRecord('costs', cost.id, { unitPrice: '18.00' });
  await api.createCost({ ticketId, description: 'Pick-up roller kit', quantity: '1', unitPrice: '1249.95' });
  await api.updateRecord('tasks', task.id, { done: false, doneAt: null });
  await expect(getExactButton(page, t('signOff:changes.showMore', { count: 1 }))).toBeVisible();
  await capture('ticket-changed-since-signing');

  await api.updateRecord('tickets', ticketId, { status: 'closed' });
  await getExactButton(page, t('signOff:changes.signAgain')).click();
  await expect(page.getByText(t('signOff:changes.closedTicket'))).toBeVisible();
  await getExactButton(page, t('signOff:changes.showMore', { count: 1 })).click();
  await capture('sign-again-review');
});

test('a follow-up on a resolved ticket', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await createTicket(desk.technician.api, 'resolved');
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TITLE);
  await getExactButton(page, t('tickets:visits.schedule')).click();
  await expect(page.getByText(t('visits:followUp.question'))).toBeVisible();
  await getExactButton(page, t('visits:edit.save')).click();
  await expect(page.getByText(t('visits:followUp.required'))).toBeVisible();
  await capture('visit-follow-up-unanswered');

  await page.getByRole('radio', { name: t('visits:followUp.create') }).click();
  await capture('visit-follow-up');
});

test('closing a ticket with scheduled visits', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  const ticket = await createTicket(desk.technician.api, 'in_progress');
  await createTicketVisit(desk.technician.api, ticket);
  await createTicketVisit(desk.manager.api, ticket, { technicianId: desk.manager.id });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, TITLE);
  await page.getByRole('button', { name: `${t('tickets:fields.status')}: ` }).click();
  await page.getByRole('radio', { name: t('common:ticketStatus.closed') }).click();
  await expect(page.getByRole('heading', { name: t('visits:closing.title') })).toBeVisible();
  await capture('ticket-close-with-visits');

  await getExactButton(page, t('visits:closing.keepVisits', { count: 1 })).click();
  await expect(page.getByText(t('visits:closedTicket.mark')).filter({ visible: true }).first()).toBeVisible();
  await capture('ticket-closed-with-visits');

  await getExactButton(page, t('common:actions.back')).click();
  await phone.openTab('visits');
  const card = page.getByRole('button', { name: 'Marlow Print' });
  await card.scrollIntoViewIfNeeded();
  await capture('visits-closed-ticket');

  await card.click();
  await getExactButton(page, t('visitDetail:steps.startTravel')).click();
  await expect(page.getByRole('heading', { name: t('visits:closedTicket.title') })).toBeVisible();
  await capture('visit-start-closed-ticket');
});
