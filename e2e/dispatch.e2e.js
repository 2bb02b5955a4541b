import { getButton, getExactButton } from './steps/controls.js';
import { pollRecords } from './steps/server.js';
import { startTapCount, typeInFocusedField } from './steps/tapCount.js';
import { getMemberHeading } from './steps/teamBoard.js';
import { expect, test } from './support/fixtures.js';

const HOUR_MS = 3_600_000;

test('a phone call becomes an urgent, dispatched visit in at most 9 taps', async ({ phone, page, desk }) => {
  const { api } = desk.manager;
  await api.createTicket();
  const customer = await api.createCustomer({ name: 'Kiln Bakery', address: 'José Martí 3240' });
  await api.createContact({ customerId: customer.id, name: 'Ana Ruiz', phone: '099 123 456' });
  await phone.launchSignedIn(desk.manager);
  const getTapCount = await startTapCount(page);

  await phone.openTab('tickets');
  await getButton(page, 'Add ticket').click();
  await getExactButton(page, 'Customer').click();
  await typeInFocusedField(page.getByRole('dialog').getByRole('searchbox'), '+598 99-123-456');
  await expect(page.getByRole('radio', { name: 'Harbor Dental' })).toBeHidden();
  await page.getByRole('radio', { name: 'Kiln Bakery' }).click();
  await typeInFocusedField(page.getByRole('textbox', { name: 'Title' }), 'Card terminal is down');
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await page.getByRole('switch', { name: 'Schedule a visit' }).click();
  await getExactButton(page, 'Technician').click();
  await page.getByRole('radio', { name: 'Sam Okoro, Free' }).click();
  await phone.expectAccessible();
  await getButton(page, 'Create and schedule').click();

  await expect(page.getByText('Visit scheduled for Sam Okoro')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(9);
  await pollRecords(desk, 'visits').toMatchObject([{ technicianId: desk.technician.id, address: 'José Martí 3240' }]);
  const [{ ticketId }] = await api.listRecords('visits');
  expect((await api.listRecords('tickets')).find(({ id }) => id === ticketId)).toMatchObject({
    customerId: customer.id,
    title: 'Card terminal is down',
    priority: 'urgent',
    assigneeId: desk.technician.id,
  });
});

test("a sick technician's three visits and tickets move offline in at most 8 taps", async ({ phone, page, desk }) => {
  const { api } = desk.manager;
  const colleague = await desk.addMember({ displayName: 'Lucía Ferreira' });
  for (const hourCount of [1, 3, 5]) {
    const { id: ticketId, customerId } = await api.createTicket({ assigneeId: desk.technician.id });
    const plannedStart = new Date(Date.now() + hourCount * HOUR_MS).toISOString();
    await api.createVisit({ ticketId, customerId, technicianId: desk.technician.id, plannedStart });
  }
  await phone.launchSignedIn(desk.manager);
  const getTapCount = await startTapCount(page);

  await page.getByRole('radio', { name: 'Team' }).click();
  await getMemberHeading(page, 'Sam Okoro').click();
  await getButton(page, 'Move work').click();
  await expect(getButton(page, 'Move 3 visits')).toBeVisible();
  await phone.goOffline();
  await getButton(page, 'Move all to').click();
  await page.getByRole('radio', { name: 'Lucía Ferreira' }).click();
  await phone.expectAccessible();
  await getButton(page, 'Move 3 visits').click();

  await expect(page.getByText('Moved 3 visits and 3 tickets')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(8);
  await phone.goOnline();
  await pollRecords(desk, 'visits').toMatchObject(Array(3).fill({ technicianId: colleague.id }));
  await pollRecords(desk, 'tickets').toMatchObject(Array(3).fill({ assigneeId: colleague.id }));
});
