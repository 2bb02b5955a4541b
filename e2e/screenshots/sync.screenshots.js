import { getExactButton, pressInDialog, saveSheet } from '../steps/controls.js';
import { fillCost } from '../steps/entries.js';
import { openSync } from '../steps/sync.js';
import { openComposer, openTicket, takePhotos } from '../steps/tickets.js';
import { openVisit } from '../steps/visitDetail.js';
import { expect, test } from '../support/screenshotFixtures.js';

const TICKET_TITLE = 'Printer offline at reception';
const BODY = 'Patch cable was crushed behind the desk. Replaced and rerouted it.';

async function queueComment({ phone, page, t }) {
  await openTicket(phone, TICKET_TITLE);
  await page.getByRole('button', { name: t('tickets:detail.comment'), exact: true }).click();
  await page.getByRole('textbox', { name: t('comments:composer.body') }).fill(BODY);
  await page.getByRole('button', { name: t('comments:composer.post.internal') }).click();
  await expect(page.getByRole('article').filter({ hasText: BODY })).toBeVisible();
}

test('sync with a refused change', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  const tickets = await desk.manager.api.listRecords('tickets');
  await phone.launchSignedIn(desk.technician);
  await openSync(phone, t);
  await expect(page.getByText(t('sync:summary.allSent'))).toBeVisible();
  await capture('sync-empty');
  await page.getByRole('button', { name: t('sync:download.title') }).click();
  await capture('sync-download-again');

  await phone.restart();
  await phone.goOffline();
  await queueComment({ phone, page, t });
  const ticket = tickets.find(({ title }) => title === TICKET_TITLE);
  await desk.manager.api.updateRecord('tickets', ticket.id, { status: 'closed' });
  await phone.goOnline();
  await expect(page.getByRole('button', { name: t('sync:recovery.reopenAndSend.default') })).toBeVisible();
  await capture('comments-refused');

  await phone.restart();
  await openSync(phone, t);
  await expect(page.getByRole('button', { name: t('sync:recovery.reopenAndSend.default') })).toBeVisible();
  await capture('sync-refused');
  await page.getByRole('button', { name: t('common:actions.discard') }).click();
  await capture('sync-discard');
});

test('sync with waiting changes', async ({ phone, page, desk, capture, t }) => {
  await phone.launchSignedIn(desk.technician);
  await openSync(phone, t);
  await expect(page.getByText(/^Last sync/)).toBeVisible();
  await phone.goOffline();
  await phone.restart();
  await openTicket(phone, TICKET_TITLE);
  await page.getByRole('checkbox').last().click();
  await openComposer(page);
  await page.getByRole('textbox', { name: 'Comment' }).fill(BODY);
  await takePhotos(page, 2);
  await page.getByRole('button', { name: 'Post internal comment' }).click();
  await expect(page.getByRole('article').filter({ hasText: BODY })).toBeVisible();
  await phone.restart();
  await openSync(phone, t);
  await capture('sync-offline');

  await page.route(/\/media$/, () => {});
  await page.route(/\/tasks\/|\/change-cursors$/, (route) => route.abort());
  await phone.goOnline();
  await expect(page.getByText('Uploading photo 1 of 2')).toBeVisible();
  await capture('sync-uploading');
});

test('sync with the draft of a deleted visit', { tag: '@main' }, async ({ phone, page, desk, capture, t }) => {
  const customer = await desk.manager.api.createCustomer({ name: 'Quay Books' });
  const visit = await desk.technician.api.createVisit({ customerId: customer.id });
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, customer.name);
  await getExactButton(page, t('visitDetail:entries.addComment')).click();
  await page.getByRole('textbox', { name: t('comments:composer.body') }).fill(BODY);
  await getExactButton(page, t('comments:photos.camera')).click();
  await expect(getExactButton(page, t('comments:photos.remove', { number: 1 }))).toBeVisible();
  await desk.manager.api.deleteRecord('visits', visit.id);

  await phone.restart();
  await openSync(phone, t);
  await expect(getExactButton(page, t('sync:orphanedDraft.delete'))).toBeVisible();
  await capture('sync-orphaned-draft');
});

test('a refused visit with dependent changes', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const visit = await desk.technician.api.createVisit();
  await desk.technician.api.runVisitAction(visit.id, 'start-travel');
  await phone.launchSignedIn(desk.technician);
  await openVisit(page, 'Harbor Dental');
  await phone.goOffline();
  await getExactButton(page, t('visitDetail:steps.arrive')).click();
  await saveSheet(page, t('visitDetail:arrive.submit'));
  await getExactButton(page, 'Add cost').first().click();
  await fillCost(page, { description: 'Patch cable 3 m', quantity: '3', unitPrice: '12.50' });
  await saveSheet(page, 'Save cost');
  await phone.devTools.advanceClock(45 * 60_000);
  await getExactButton(page, t('visitDetail:steps.complete')).click();
  await pressInDialog(page, t('completion:title'), t('completion:submit'));

  await desk.manager.api.runVisitAction(visit.id, 'cancel');
  await phone.goOnline();
  await getExactButton(page, 'Save as a new visit').scrollIntoViewIfNeeded();
  await capture('visit-refused');

  await phone.restart();
  await openSync(phone, t);
  await expect(getExactButton(page, 'Save as a new visit')).toBeVisible();
  await capture('sync-refused-visit');
  await getExactButton(page, 'Discard').click();
  await capture('sync-discard-dependents');
});
