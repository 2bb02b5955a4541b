import { screen } from '@testing-library/react-native';
import { buildTicket } from '../../dev/testing/recordFactories';
import { renderApp } from '../../dev/testing/renderApp';

it('logs a query that fails', async () => {
  const ticket = buildTicket();
  const app = await renderApp({ records: { tickets: [ticket] } });
  jest.spyOn(app.services.keyValueStorage, 'multiGet').mockRejectedValue(new RangeError('row too big'));

  await app.navigate('TicketDetail', { ticketId: ticket.id });
  await screen.findAllByRole('button', { name: 'Try again' });

  const entries = await app.services.logger.readEntries();
  expect(entries.at(-1)).toMatchObject({ message: 'query failed', error: { name: 'RangeError' } });
});
