import { screen } from '@testing-library/react-native';
import { buildTicket } from '../../../dev/testing/recordFactories';
import { renderVisitDetail } from '../../../dev/testing/renderVisitDetail';

it('returns to a visit that is already on the stack, so that one Back leads to the list', async () => {
  const ticket = buildTicket();
  const { pressButton } = await renderVisitDetail({
    visitFields: { ticketId: ticket.id },
    records: { tickets: [ticket] },
  });
  await pressButton(/^Ticket/);
  await pressButton(/Scheduled/);

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Add visit' })).toBeOnTheScreen();
});
