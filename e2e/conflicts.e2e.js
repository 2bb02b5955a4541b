import {
  completeOpenVisit,
  completeVisitAfter,
  createVisitOnSite,
  saveTicketForm,
  typeDescription,
} from './steps/conflicts.js';
import { getExactButton, pressInDialog } from './steps/controls.js';
import { pollRecords } from './steps/server.js';
import { openTicket } from './steps/tickets.js';
import { openVisit } from './steps/visitDetail.js';
import { expect, test } from './support/fixtures.js';

test('"Use mine" gets back an offline text that a later one replaced', async ({ phone, page, desk, t }) => {
  const ticket = await desk.manager.api.createTicket();
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await phone.goOffline();
  await typeDescription(page, t, 'The fuser is worn');
  await saveTicketForm(page, t);
  await desk.manager.api.updateRecord('tickets', ticket.id, { description: 'Ask for Jordan' });
  await phone.goOnline();
  await expect(page.getByText(/^Your change was replaced by Maya Reyes/)).toBeVisible();
  await phone.expectAccessible();

  await getExactButton(page, 'Use mine').click();

  await pollRecords(desk, 'tickets').toMatchObject([{ description: 'The fuser is worn' }]);
  await expect(getExactButton(page, 'Use mine')).toBeHidden();
});

test("an open form shows a colleague's text before it replaces it", async ({ phone, page, desk, t }) => {
  const ticket = await desk.manager.api.createTicket();
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await typeDescription(page, t, 'The fuser is worn');
  await desk.manager.api.updateRecord('tickets', ticket.id, { description: 'Ask for Jordan' });
  await expect(page.getByRole('alert').filter({ hasText: 'Ask for Jordan' })).toBeVisible();
  await phone.expectAccessible();

  await getExactButton(page, t('tickets:form.save')).click();
  await pressInDialog(page, 'Replace their change?', 'Use mine');

  await pollRecords(desk, 'tickets').toMatchObject([{ description: 'The fuser is worn' }]);
  expect(await desk.manager.api.listRecords('conflicts')).toEqual([]);
});

test('"Use my time" replaces the time with which the office completed a visit', async ({ phone, page, desk, t }) => {
  const { visit } = await createVisitOnSite(desk, 120);
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await phone.goOffline();
  await completeVisitAfter(desk.manager, visit, 10);
  await completeOpenVisit(page, t);
  await pressInDialog(page, t('visitDetail:signOffOffer.title'), t('visitDetail:notNow'));
  await phone.goOnline();

  await getExactButton(page, 'Use my time').click();

  await pollRecords(desk, 'time-entries').toMatchObject([{ minutes: 120 }]);
});
