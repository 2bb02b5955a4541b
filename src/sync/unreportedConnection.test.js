import { updateTicket } from '@repositories/ticketRepository';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';

it.each([
  ['"Sync now"', (phone) => phone.syncNow()],
  ['the poll', (phone) => phone.services.clock.advance(60_000)],
])('sends the queue on %s after the connection returned without an event', async (_, triggerCheck) => {
  const { phone, ticket } = await openPhoneWithTicket({ isOnline: false });
  await updateTicket(phone.workspace, ticket, { priority: 'high' });
  phone.services.connectivityService.reconnectWithoutEvent();

  await triggerCheck(phone);
  await phone.waitUntilIdle();

  expect(phone.backend.listRecords('tickets')).toMatchObject([{ priority: 'high' }]);
});
