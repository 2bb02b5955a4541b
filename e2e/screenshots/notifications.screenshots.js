import { getButton } from '../steps/controls.js';
import { assignVisit, runMailJobAfterGrace } from '../steps/notifications.js';
import { expect, test } from '../support/screenshotFixtures.js';

const HOUR_MS = 3_600_000;

function getTimes(hoursFromNow) {
  const startMs = (Math.floor(Date.now() / HOUR_MS) + hoursFromNow) * HOUR_MS;
  return { plannedStart: new Date(startMs).toISOString(), plannedEnd: new Date(startMs + 1.5 * HOUR_MS).toISOString() };
}

/** Creates a desk whose manager has made one change of each kind to the technician's work. */
async function createChangedDesk(server) {
  const desk = await server.createDesk();
  const { manager, technician } = desk;
  const colleague = await desk.addMember({ displayName: 'Lucía Ferreira' });
  async function createOwnVisit(name, hoursFromNow) {
    const { id: customerId } = await manager.api.createCustomer({ name });
    return technician.api.createVisit({ customerId, ...getTimes(hoursFromNow) });
  }

  const { id: customerId } = await manager.api.createCustomer({ name: 'Kiln Bakery' });
  const ticketFields = { customerId, assigneeId: technician.id };
  const ticket = await manager.api.createTicket({
    ...ticketFields,
    title: 'Card terminal drops Wi-Fi',
    priority: 'urgent',
  });
  await manager.api.createVisit({ customerId, ticketId: ticket.id, technicianId: technician.id, ...getTimes(2) });
  await manager.api.deleteRecord('visits', (await createOwnVisit('Fenwick Vets', 4)).id);
  await manager.api.updateRecord('visits', (await createOwnVisit('Little Oaks School', 6)).id, getTimes(25));
  const { id } = await createOwnVisit('Cooperativa Agraria de Responsabilidad Limitada del Litoral Norte', 27);
  await manager.api.updateRecord('visits', id, { technicianId: colleague.id });
  return desk;
}

test('changes to your day', { tag: '@main' }, async ({ phone, page, server, capture, t }) => {
  const desk = await createChangedDesk(server);
  await phone.launchSignedIn(desk.technician);
  const card = getButton(page, new RegExp(t('changes:count', { count: 4 })));
  await expect(card).toBeVisible();
  await capture('changes-card');

  await card.click();
  await expect(page.getByText(t('changes:kind.visit_moved'))).toBeVisible();
  await capture('changes');

  await desk.manager.api.createTicket({
    title: 'Guest Wi-Fi portal',
    assigneeId: desk.technician.id,
    priority: 'high',
  });
  await expect(page.getByText(t('changes:kind.ticket_assigned'))).toBeVisible();
  await phone.goOffline();
  await capture('changes-offline');

  await getButton(page, t('changes:done')).click();
  await phone.goOnline();
  await phone.openTab('tickets');
  await assignVisit(desk, 'Alder Legal', getTimes(3));
  await expect(getButton(page, new RegExp(t('changes:kind.visit_assigned')))).toBeVisible();
  await capture('changes-toast');
});

test('the mail of unseen changes', async ({ page, server, capture }) => {
  const desk = await createChangedDesk(server);
  await server.runAdminCommand('update-desk', { desk: desk.identifier, 'time-zone': 'America/Montevideo' });
  const mail = await server.mailReceiver.captureMail(desk.technician.email, () => runMailJobAfterGrace(server, desk));

  await page.setViewportSize({ width: 390, height: 1250 });
  await page.setContent(mail.html);
  await capture('changes-mail');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(mail.text.match(/http\S+/)[0]);
  await capture('changes-link-page');
});
