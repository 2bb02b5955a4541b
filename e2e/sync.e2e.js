import { completeVisitCancelledMeanwhile, openSync } from './steps/sync.js';
import { openTicket, postComment } from './steps/tickets.js';
import { expect, test } from './support/fixtures.js';

test('"Reopen and send" delivers a comment that a closed ticket refused', async ({ phone, page, desk, t }) => {
  const ticket = await desk.manager.api.createTicket({ status: 'in_progress' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
  await phone.goOffline();
  await postComment(page, { body: 'Replaced the fuser.', photoCount: 1 });
  await desk.manager.api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await phone.restart();
  await phone.goOnline();
  await openSync(phone, t);
  await expect(page.getByRole('button', { name: 'Reopen and send' })).toBeVisible();
  await phone.expectAccessible();

  await page.getByRole('button', { name: 'Reopen and send' }).click();

  await expect(page.getByRole('heading', { name: 'All your work is sent' })).toBeVisible();
  expect(await desk.manager.api.listRecords('comments')).toMatchObject([{ body: 'Replaced the fuser.' }]);
});

test('"Save as a new visit" delivers the time of a visit cancelled meanwhile', async ({ phone, page, desk, t }) => {
  await completeVisitCancelledMeanwhile({ phone, desk, t });

  await page.getByRole('button', { name: 'Save as a new visit' }).click();

  await expect.poll(() => desk.manager.api.listRecords('time-entries')).toMatchObject([{ minutes: 45 }]);
});

test('a ticket assigned by a manager arrives as a toast that opens it', async ({ phone, page, desk }) => {
  const ticket = await desk.manager.api.createTicket();
  const streamResponse = page.waitForResponse(/\/events$/);
  await phone.launchSignedIn(desk.technician);
  await streamResponse;

  await desk.manager.api.updateRecord('tickets', ticket.id, { assigneeId: desk.technician.id });
  await page.getByRole('button', { name: /Ticket assigned to you/ }).click();

  await expect(page.getByRole('heading', { name: ticket.title })).toBeVisible();
});
