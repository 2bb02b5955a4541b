import {
  completeOpenVisit,
  completeVisitAfter,
  createVisitOnSite,
  saveTicketForm,
  typeDescription,
} from '../steps/conflicts.js';
import { getButton, getExactButton, goBack, pickDateOrTime, saveSheet } from '../steps/controls.js';
import { fillCost } from '../steps/entries.js';
import { openSync } from '../steps/sync.js';
import { openTicket } from '../steps/tickets.js';
import { openVisit } from '../steps/visitDetail.js';
import { openWorkLog } from '../steps/workLog.js';
import { expect, test } from '../support/screenshotFixtures.js';

const OWN_TEXT = 'The fuser is worn and leaves streaks. A new one is on order.';
const OFFICE_TEXT = 'Reception called again: ask for Jordan, who has the key to the print room.';

test('a replaced edit', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const ticket = await desk.manager.api.createTicket({ status: 'in_progress' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await phone.goOffline();
  await typeDescription(page, t, OWN_TEXT);
  await saveTicketForm(page, t);
  await desk.manager.api.updateRecord('tickets', ticket.id, { description: OFFICE_TEXT });
  await phone.goOnline();
  await expect(getExactButton(page, t('sync:conflict.edit.apply'))).toBeVisible();
  await capture('conflict-ticket');

  await phone.restart();
  await expect(getExactButton(page, t('sync:review'))).toBeVisible();
  await capture('conflict-visits-notice');
  await getExactButton(page, t('sync:review')).click();
  await expect(getExactButton(page, t('sync:conflict.edit.apply'))).toBeVisible();
  await capture('conflict-sync');
});

test('a form whose field changes underneath', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const ticket = await desk.manager.api.createTicket();
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await typeDescription(page, t, OWN_TEXT);
  await desk.manager.api.updateRecord('tickets', ticket.id, { description: OFFICE_TEXT });
  await expect(page.getByText(t('sync:concurrentEdit.title'))).toBeVisible();
  await capture('conflict-form');
  await getExactButton(page, t('tickets:form.save')).click();
  await expect(getExactButton(page, t('sync:concurrentEdit.keep'))).toBeVisible();
  await capture('conflict-form-question');
});

test('a visit that two people completed', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const { ticket, visit } = await createVisitOnSite(desk, 120);
  const ownTimeButton = getExactButton(page, t('sync:recovery.sendOwnTimes.default'));
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await phone.goOffline();
  await completeVisitAfter(desk.manager, visit, 10);
  await completeOpenVisit(page, t);
  await phone.goOnline();
  await expect(ownTimeButton).toBeVisible();

  await phone.restart();
  await openVisit(page, 'Harbor Dental');
  await expect(ownTimeButton).toBeVisible();
  await capture('refused-own-time');

  await phone.restart();
  await openTicket(phone, ticket.title);
  await getExactButton(page, t('signOff:ticketAction.signOff')).click();
  await expect(page.getByText(t('signOff:refusedWork.title', { count: 1 }))).toBeVisible();
  await capture('refused-sign-off-review');

  await phone.restart();
  await openWorkLog(phone, t);
  await expect(page.getByText(t('sync:leftOut.message', { count: 1 }))).toBeVisible();
  await capture('refused-work-log');
});

test('a cost that a closed ticket refused', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const ticket = await desk.manager.api.createTicket();
  const cost = await desk.manager.api.createCost({ ticketId: ticket.id });
  await desk.manager.api.createTicket({ title: 'Scanner jams', customerId: ticket.customerId });
  await desk.manager.api.updateRecord('costs', cost.id, { unitPrice: '25' });
  const deletionQuery = `updatedAt=${cost.updatedAt}&baseChangedAt=${cost.changedAt}`;
  await desk.technician.api.sendAuthorizedRequest('DELETE', `/desks/${desk.id}/costs/${cost.id}?${deletionQuery}`);
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await page.getByRole('tab', { name: t('tickets:detail.timeAndCosts') }).click();
  await expect(page.getByText('Costs · $25.00')).toBeVisible();
  await phone.goOffline();
  await getExactButton(page, 'Add cost').click();
  await fillCost(page, { description: 'Patch cable 3 m', quantity: '3', unitPrice: '12.50' });
  await saveSheet(page, 'Save cost');
  await desk.manager.api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await phone.goOnline();
  await expect(page.getByText('Not counted: $37.50')).toBeVisible();
  await capture('refused-time-and-costs');

  await goBack(page, t);
  await openSync(phone, t);
  await expect(getExactButton(page, 'Move to another ticket')).toBeVisible();
  await capture('refused-two-actions');
  await getExactButton(page, 'Move to another ticket').click();
  await expect(page.getByText('#2 Scanner jams')).toBeVisible();
  await capture('refused-move-to-ticket');
});

test("a contract's refused end date", async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const customer = await desk.manager.api.createCustomer();
  const contract = await desk.manager.api.createContract({ customerId: customer.id, startDate: '2027-01-01' });
  await phone.launchSignedIn(desk.manager);
  await phone.openTab('customers');
  await getButton(page, customer.name).click();
  await getButton(page, /Time-based/).click();
  await phone.goOffline();
  await pickDateOrTime(page, 'Ends', '2027-03-31');
  await saveSheet(page, t('customers:contract.save'));
  await desk.manager.api.updateRecord('contracts', contract.id, { startDate: '2027-06-01' });
  await phone.goOnline();
  await getExactButton(page, 'Correct and send').scrollIntoViewIfNeeded();
  await capture('refused-contract');
  await getExactButton(page, 'Correct and send').click();
  await getExactButton(page, 'Send').click();
  await capture('refused-correction');
});

test('unsent work for another desk', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const otherDesk = await server.createDesk({ name: 'Southport Networks' });
  const ticket = await desk.manager.api.createTicket();
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await phone.goOffline();
  await typeDescription(page, t, OWN_TEXT);
  await saveTicketForm(page, t);
  await goBack(page, t);
  await phone.openTab('more');
  await getExactButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await otherDesk.addMember(desk.technician);
  await phone.goOnline();
  await phone.signIn(desk.technician.email);
  await getExactButton(page, t('sync:review')).click();
  await expect(page.getByText(/^This work is for Northside IT/)).toBeVisible();
  await capture('sync-other-desk');
});
