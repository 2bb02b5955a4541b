import { getButton, getExactButton, pickDateOrTime, saveSheet } from '../steps/controls.js';
import { openCustomer } from '../steps/customers.js';
import { openTimeAndCosts } from '../steps/entries.js';
import { openSync } from '../steps/sync.js';
import { openCompleteWorkLog } from '../steps/workLog.js';
import { expect, test } from '../support/screenshotFixtures.js';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

function getInstantFromNow(minutes) {
  return new Date(Date.now() + minutes * MINUTE_MS).toISOString();
}

/** Creates a visit of 90 minutes that was planned, and began, the given minutes from now. */
async function createCompletedVisit({ api }, { customerId, plannedMinutes, startMinutes }) {
  const { id } = await api.createVisit({ customerId, plannedStart: getInstantFromNow(plannedMinutes) });
  await api.runVisitAction(id, 'start-travel', { occurredAt: getInstantFromNow(startMinutes) });
  await api.runVisitAction(id, 'arrive', { occurredAt: getInstantFromNow(startMinutes + 20), mileageKm: 12.3 });
  await api.runVisitAction(id, 'complete', { occurredAt: getInstantFromNow(startMinutes + 110) });
}

test('overlapping contracts in pesos', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const { manager } = await server.createDesk({ currency: 'CLP' });
  const { id: ticketId, customerId } = await manager.api.createTicket();
  const startDate = getInstantFromNow(-40 * DAY_MINUTES).slice(0, 10);
  await manager.api.createContract({ customerId, startDate, type: 'managed', includedHours: 40, hourlyRate: '45000' });
  await manager.api.createContract({ customerId, startDate, hourlyRate: '38000' });
  await manager.api.createTimeEntry({ ticketId, minutes: 200 });
  await manager.api.createCost({ ticketId, description: 'Cable, per metre', quantity: '2.5', unitPrice: '1999' });
  await manager.api.createCost({ ticketId, description: 'Trunking, per metre', quantity: '1.5', unitPrice: '849' });

  await openTimeAndCosts(phone, manager, t);
  await expect(page.getByText('Cable, per metre')).toBeVisible();
  await phone.goOffline();
  await capture('figures-ticket-totals');
  await phone.restart();
  await openCustomer(phone, 'Harbor Dental');
  await capture('figures-insights-offline');
  await getButton(page, t('customers:contract.status.overlapped')).evaluate((row) => row.scrollIntoView());
  await capture('figures-contract-rows');
  await getButton(page, t('customers:contract.status.overlapped')).click();
  await capture('figures-contract-overlap');
});

test('work log during an outage', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await openCompleteWorkLog(phone, t);
  await page.getByRole('radio', { name: t('workLog:period.month') }).click();
  await page.route('**/change-cursors', (route) => route.abort());
  await getButton(page, t('workLog:export')).click();
  await expect(getButton(page, t('workLog:stale.exportAnyway'))).toBeVisible();
  await capture('figures-export-question');
  await getExactButton(page, t('common:actions.cancel')).click();
  await capture('figures-work-log-stale');
});

test('work on another day than planned', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const { technician } = await server.createDesk();
  const { id: customerId } = await technician.api.createCustomer();
  await createCompletedVisit(technician, { customerId, plannedMinutes: -DAY_MINUTES, startMinutes: -150 });
  await technician.api.createVisit({ customerId, plannedStart: getInstantFromNow(120) });
  const futureMinutes = 400 * DAY_MINUTES;
  await createCompletedVisit(technician, { customerId, plannedMinutes: futureMinutes, startMinutes: futureMinutes });

  await phone.launchSignedIn(technician);
  await expect(getButton(page, 'Harbor Dental')).toHaveCount(3);
  await capture('figures-visit-done-later');
  await openCompleteWorkLog(phone, t);
  await capture('figures-work-log-future');
});

test('time that starts in the future', async ({ phone, page, server, capture, t }) => {
  const { technician } = await server.createDesk();
  await technician.api.createTicket();

  await openTimeAndCosts(phone, technician, t);
  await getButton(page, t('entries:time.add')).click();
  await page.getByRole('radio', { name: '2 h' }).click();
  await pickDateOrTime(page, 'Started, date', getInstantFromNow(400 * DAY_MINUTES).slice(0, 10));
  await getButton(page, t('entries:time.save')).click();
  await expect(page.getByText(t('entries:time.startInFuture'))).toBeVisible();
  await capture('figures-future-start');
});

test('time that was queued with a wrong clock', async ({ phone, page, server, capture, t }) => {
  const { technician } = await server.createDesk();
  await technician.api.createTicket();
  await openTimeAndCosts(phone, technician, t);
  await phone.goOffline();
  await phone.devTools.advanceClock(5 * DAY_MINUTES * MINUTE_MS);
  await getButton(page, 'Add time').click();
  await page.getByRole('radio', { name: '2 h' }).click();
  await saveSheet(page, 'Save time');

  await phone.goOnline();
  await phone.restart();
  await openSync(phone, t);
  await expect(getExactButton(page, 'Correct and send')).toBeVisible();
  await capture('figures-future-refused');
  await getExactButton(page, 'Correct and send').click();
  await getExactButton(page, 'Send').click();
  await capture('figures-future-correction');
});
