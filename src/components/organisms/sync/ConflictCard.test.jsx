import { screen } from '@testing-library/react-native';
import { updateTicket } from '@repositories/ticketRepository';
import { buildTicket, MANAGER } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton, pressButtonAndSync } from '../../../../dev/testing/screenSteps';

const ticket = buildTicket({ number: 1042 });

function renderReplacedEdit(options) {
  return renderApp({
    records: { tickets: [ticket] },
    route: 'Sync',
    async prepare(phone) {
      await phone.setOnline(false);
      await updateTicket(phone.workspace, ticket, { description: 'The fuser is worn', priority: 'high' });
      await phone.services.clock.advance(1_000);
      phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { description: 'Ask for Jordan' });
      await phone.setOnline(true);
    },
    ...options,
  });
}

it('shows both values of the field that lost, and of no other', async () => {
  await renderReplacedEdit();

  expect(await screen.findByText('The fuser is worn')).toBeOnTheScreen();
  expect(screen.getByText('Ask for Jordan')).toBeOnTheScreen();
  expect(screen.getAllByText(/· yours$/).map(({ props }) => props.children)).toEqual(['Description · yours']);
});

it('is on the record too, and names who replaced the value', async () => {
  await renderReplacedEdit({ route: 'TicketDetail', params: { ticketId: ticket.id } });

  expect(await screen.findByText(/^Your change was replaced by Maya Reyes/)).toBeOnTheScreen();
});

it('is announced on Visits', async () => {
  await renderReplacedEdit({ route: 'Visits' });

  expect(await screen.findByText('1 of your changes was replaced')).toBeOnTheScreen();
});

it('saves the lost value on "Use mine"', async () => {
  const app = await renderReplacedEdit();

  await pressButtonAndSync(app, 'Use mine');

  expect(app.backend.findRecord('tickets', ticket.id).description).toBe('The fuser is worn');
});

it('copies the lost value', async () => {
  const copyText = jest.fn();
  const app = await renderReplacedEdit({ services: { clipboard: { copyText } } });

  await pressButton(app, 'Copy');

  expect(copyText).toHaveBeenCalledWith('The fuser is worn');
});

it('is dismissed without signal', async () => {
  const app = await renderReplacedEdit();
  await app.setOnline(false);

  await pressButtonAndSync(app, 'Dismiss');

  expect(await screen.findByText('All your work is sent')).toBeOnTheScreen();
});
