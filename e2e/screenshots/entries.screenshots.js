import { getButton, saveSheet } from '../steps/controls.js';
import { fillCost, openTimeAndCosts } from '../steps/entries.js';
import { expect, test } from '../support/screenshotFixtures.js';

const LONG_TEXT =
  'Replacement network interface card for the reception printer, with mounting bracket and a shielded two-metre patch cable';

async function createTicketWithEntries({ technician, manager }) {
  const { id: ticketId } = await manager.api.createTicket();
  await manager.api.createTimeEntry({ ticketId, minutes: 15, billable: false, note: 'Phone triage' });
  await technician.api.createTimeEntry({ ticketId, minutes: 105, note: LONG_TEXT });
  await technician.api.createCost({ ticketId, description: 'Patch cable', quantity: '3', unitPrice: '12.50' });
  await technician.api.createCost({ ticketId, description: LONG_TEXT, quantity: '12', unitPrice: '1049.95' });
  return ticketId;
}

test('time and costs', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  await createTicketWithEntries(desk);
  await openTimeAndCosts(phone, desk.technician, t);
  await expect(getButton(page, /^Patch cable/)).toBeVisible();
  await capture('entries-list');

  await getButton(page, t('entries:time.add')).click();
  await page.getByRole('textbox', { name: t('entries:time.duration') }).fill('1,5');
  await capture('entries-add-time');
  await saveSheet(page, t('entries:time.save'));

  await getButton(page, /^Replacement/).click();
  await capture('entries-edit-cost');
  await getButton(page, t('entries:cost.delete')).click();
  await capture('entries-delete-cost');
});

test('time and costs states', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  await desk.manager.api.createTicket();
  await openTimeAndCosts(phone, desk.technician, t);
  await expect(page.getByText('No time logged')).toBeVisible();
  await capture('entries-empty');
  await phone.goOffline();

  await getButton(page, 'Add cost').click();
  await capture('entries-add-cost');
  await fillCost(page, { description: '', quantity: '0', unitPrice: '1,250' });
  await getButton(page, 'Save cost').click();
  await capture('entries-cost-errors');
  await fillCost(page, { description: 'Patch cable', quantity: '1,5', unitPrice: '12,50' });
  await saveSheet(page, 'Save cost');

  await getButton(page, 'Add time').click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('1.30');
  await getButton(page, 'Save time').click();
  await capture('entries-time-errors');
  await page.getByRole('radio', { name: '45 min' }).click();
  await saveSheet(page, 'Save time');
  await capture('entries-pending');

  await getButton(page, /Sam Okoro.*45 min/).click();
  await capture('entries-edit-time');
  await getButton(page, 'Delete time').click();
  await capture('entries-delete-time');
});

test('time and costs of a closed ticket', async ({ phone, page, server, capture, t }) => {
  const desk = await server.createDesk();
  const ticketId = await createTicketWithEntries(desk);
  await desk.manager.api.updateRecord('tickets', ticketId, { status: 'closed' });
  await openTimeAndCosts(phone, desk.technician, t);
  await expect(page.getByText('Phone triage')).toBeVisible();
  await capture('entries-read-only');
});
