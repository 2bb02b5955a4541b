import { chooseOption, getButton, saveSheet } from '../steps/controls.js';
import { fillCost } from '../steps/entries.js';
import { openCompleteWorkLog, openWorkLog } from '../steps/workLog.js';
import { expect, test } from '../support/screenshotFixtures.js';

const LONG_TEXT = 'Cooperativa Agropecuaria y de Servicios Múltiples de Productores del Litoral Norte y Asociados';

async function launchOnWorkLog(phone, member, t) {
  await phone.launchSignedIn(member);
  await openCompleteWorkLog(phone, t);
}

test('work log', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  await launchOnWorkLog(phone, desk.technician, t);
  await capture('work-log-week');
  await getButton(page, t('workLog:period.previous.week')).click();
  await capture('work-log-previous-week');
  await page.getByRole('radio', { name: t('workLog:period.month') }).click();
  await capture('work-log-month');
});

test("a manager's work log", async ({ phone, page, desk, capture, t }) => {
  await launchOnWorkLog(phone, desk.manager, t);
  await getButton(page, /^Maya Reyes$/).click();
  await capture('work-log-choose-member');
  await page.getByRole('radio', { name: 'Whole team' }).click();
  await page.getByRole('radio', { name: 'Month' }).click();
  await capture('work-log-team');
  await getButton(page, 'All customers').click();
  await capture('work-log-choose-customer');
  await page.getByRole('radio', { name: 'Bayline Freight' }).click();
  await capture('work-log-customer');
});

test('work log when empty, unsent and with very long text', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const { api } = desk.manager;
  const customer = await api.createCustomer({ name: LONG_TEXT });
  const ticket = await api.createTicket({ customerId: customer.id });
  await desk.technician.api.createTimeEntry({ ticketId: ticket.id, minutes: 1435, note: LONG_TEXT });
  await launchOnWorkLog(phone, desk.manager, t);
  await capture('work-log-empty');
  await chooseOption(page, 'All customers', LONG_TEXT);
  await capture('work-log-empty-for-customer');

  await chooseOption(page, /^Maya Reyes$/, 'Whole team');
  await phone.goOffline();
  await getButton(page, /#1 · Sam Okoro/).click();
  await page.getByRole('tab', { name: 'Time & costs' }).click();
  await getButton(page, 'Add cost').click();
  await fillCost(page, { description: LONG_TEXT, quantity: '1200', unitPrice: '1049.95' });
  await saveSheet(page, 'Save cost');
  await getButton(page, 'Back').click();
  await expect(page.getByText("hasn't been sent yet")).toBeVisible();
  await capture('work-log-long-unsent');
});

test('work log during an interrupted download', async ({ phone, page, desk, capture, t }) => {
  await page.route('**/costs?*', (route) => route.abort());
  await phone.launchSignedIn(desk.technician);
  await openWorkLog(phone, t);
  await getButton(page, 'Export CSV').click();
  await expect(page.getByText('This phone is still downloading')).toBeVisible();
  await capture('work-log-export-refused');
});
