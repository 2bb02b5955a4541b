import { getButton, getExactButton, getSheet } from './steps/controls.js';
import { getSignaturePad, handToCustomer, openReadingStep, openSignOff, readInk } from './steps/signOff.js';
import { completeVisitCancelledMeanwhile, openSync } from './steps/sync.js';
import { openComposer, openTicket, postComment } from './steps/tickets.js';
import { openCompleteWorkLog } from './steps/workLog.js';
import { expect, test } from './support/fixtures.js';

// Each tap lasts this long, and so does the gap, so the taps are 300 ms apart.
const TAP_DELAY_MS = 150;

/** Taps the position of `control` twice, whatever is there at the second tap. */
async function tapTwice(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await control.page().mouse.dblclick(x + width / 2, y + height / 2, { delay: TAP_DELAY_MS });
}

async function openTicketInProgress(phone, desk) {
  const ticket = await desk.technician.api.createTicket({ status: 'in_progress' });
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, ticket.title);
}

test('a second tap on "Hand to customer" does not skip the reading step', async ({ phone, page, desk }) => {
  await openTicketInProgress(phone, desk);
  await openSignOff(page);

  await tapTwice(getButton(page, 'Hand to customer'));

  await expect(getButton(page, 'Continue to sign')).toBeVisible();
});

test('a second tap on "Continue to sign" does not press Accept', async ({ phone, page, desk }) => {
  await openTicketInProgress(phone, desk);
  await openSignOff(page);
  await openReadingStep(page);

  await tapTwice(getButton(page, 'Continue to sign'));

  await expect(getSignaturePad(page)).toBeVisible();
  await expect(page.getByText('Signature required')).toBeHidden();
  expect(await readInk(page)).toBe('');
});

test('a second tap on Back in the signing step stays on the summary', async ({ phone, page, desk }) => {
  await openTicketInProgress(phone, desk);
  await openSignOff(page);
  await handToCustomer(page);

  await tapTwice(getExactButton(page, 'Back'));

  await expect(getButton(page, 'Continue to sign')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap on Post does not open Sign-off', async ({ phone, page, desk }) => {
  await openTicketInProgress(phone, desk);
  await openComposer(page);
  await page.getByRole('textbox', { name: 'Comment' }).fill('Replaced the fuser.');

  await tapTwice(getButton(page, 'Post internal comment'));

  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(getExactButton(page, 'Sign-off')).toBeVisible();
});

test('a second tap on a field does not dismiss the sheet that it opened', async ({ phone, page, desk }) => {
  await openTicketInProgress(phone, desk);

  await tapTwice(getButton(page, /^Status: /));

  await expect(getSheet(page, 'Status')).toBeVisible();
});

test('a second tap on "Reopen and send" leaves the next card alone', async ({ phone, page, desk, t }) => {
  const { api } = desk.manager;
  const tickets = [await api.createTicket({ title: 'Printer one' }), await api.createTicket({ title: 'Printer two' })];
  await phone.launchSignedIn(desk.technician);
  await openTicket(phone, tickets[1].title);
  await phone.goOffline();
  for (const ticket of tickets) {
    await phone.restart();
    await openTicket(phone, ticket.title);
    await postComment(page, { body: 'Replaced the fuser.' });
    await api.updateRecord('tickets', ticket.id, { status: 'closed' });
  }
  await phone.restart();
  await phone.goOnline();
  await openSync(phone, t);
  await expect(getButton(page, 'Reopen and send')).toHaveCount(2);

  await tapTwice(getButton(page, 'Reopen and send').first());

  await expect.poll(() => api.listRecords('comments')).toHaveLength(1);
  await expect(getButton(page, 'Reopen and send')).toHaveCount(1);
});

test('a second tap on "Save as a new visit" opens nothing else', async ({ phone, page, desk, t }) => {
  await completeVisitCancelledMeanwhile({ phone, desk, t });

  await tapTwice(getButton(page, 'Save as a new visit'));

  await expect.poll(() => desk.manager.api.listRecords('time-entries')).toMatchObject([{ minutes: 45 }]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a second tap on Export CSV exports once', async ({ phone, page, desk, t }) => {
  const ticket = await desk.technician.api.createTicket();
  await desk.technician.api.createTimeEntry({ ticketId: ticket.id });
  await phone.launchSignedIn(desk.technician);
  await openCompleteWorkLog(phone, t);

  await tapTwice(getButton(page, t('workLog:export')));

  await expect(getButton(page, t('workLog:export'))).toHaveAttribute('aria-busy', 'false');
  expect(await phone.devTools.getSharedDocuments()).toHaveLength(1);
});
