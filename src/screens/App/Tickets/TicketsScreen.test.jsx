import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createTicket } from '@repositories/ticketRepository';
import { buildSavedFilter, buildTicket, TECHNICIAN } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { findButton } from '../../../../dev/testing/screenSteps';

const TICKETS = [
  buildTicket({ number: 1, title: 'Printer offline', status: 'new', priority: 'urgent', assigneeId: TECHNICIAN.id }),
  buildTicket({
    number: 2,
    title: 'Mailbox full',
    description: 'Laptop S/N 4X7-991',
    status: 'resolved',
    priority: 'low',
    assigneeId: null,
  }),
];

async function renderTickets(filterFields) {
  const savedFilters = filterFields ? [buildSavedFilter(filterFields)] : [];
  const app = await renderApp({ records: { tickets: TICKETS, 'saved-filters': savedFilters }, route: 'Tickets' });
  await screen.findByRole('button', { name: /^Filters/ });
  return app;
}

function listShownNumbers() {
  return screen.queryAllByText(/^#\d+$/).map(({ props }) => props.children);
}

async function expectShownNumbers(expectedNumbers) {
  await waitFor(() => expect(listShownNumbers().sort()).toEqual(expectedNumbers));
}

function searchFor(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

it('shows "No tickets yet" on a desk without tickets', async () => {
  await renderApp({ route: 'Tickets' });

  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

it('narrows the list to the search text', async () => {
  await renderTickets();

  searchFor('mailbox');

  await expectShownNumbers(['#2']);
  expect(screen.getByText('1 match')).toBeOnTheScreen();
});

it('shows the part of the description that the search matched', async () => {
  await renderTickets();

  searchFor('4x7991');

  expect(await screen.findByText('Laptop S/N 4X7-991')).toBeOnTheScreen();
});

it('shows a ticket that the filter hides when its number is typed', async () => {
  await renderTickets({ statuses: ['new'] });

  searchFor('#2');

  expect(await findButton(/^#2 /)).toHaveTextContent(/Outside your filters/);
});

it('shows a new ticket that the search and the filter would hide', async () => {
  const { user } = await renderTickets({ assignee: 'me' });
  searchFor('printer');
  await user.press(await findButton('Add ticket'));
  await user.press(await findButton(/^Customer/));
  await user.press(await screen.findByRole('radio', { name: /Harbor Dental/ }));
  await user.paste(screen.getByLabelText('Title'), 'Wi-Fi drops');
  await user.press(await findButton('Create ticket'));

  await user.press(await findButton('Back'));

  expect(await findButton(/Wi-Fi drops/)).toHaveTextContent(/Outside your filters/);
});

it('counts the matches in the filter sheet before they are applied', async () => {
  const { user } = await renderTickets();
  await user.press(screen.getByRole('button', { name: 'Filters' }));

  await user.press(await screen.findByRole('checkbox', { name: 'Resolved' }));

  expect(screen.getByRole('button', { name: 'Show 1 ticket' })).toBeOnTheScreen();
});

it('shows only the tickets of the user with "Mine"', async () => {
  const { user } = await renderTickets();

  await user.press(screen.getByRole('checkbox', { name: 'Mine' }));

  await expectShownNumbers(['#1']);
});

it('reverts a filter that could not be stored', async () => {
  const { user, workspace } = await renderTickets();
  jest.spyOn(workspace.queue, 'replaceOperations').mockRejectedValue(new Error('write failed'));

  await user.press(screen.getByRole('checkbox', { name: 'Mine' }));

  await expectShownNumbers(['#1', '#2']);
  expect(screen.getByRole('checkbox', { name: 'Mine' })).not.toBeChecked();
});

it('removes one criterion with its chip', async () => {
  const { user } = await renderTickets({ statuses: ['new'], priorities: ['low'] });

  await user.press(screen.getByRole('button', { name: 'Remove filter: New' }));

  await expectShownNumbers(['#2']);
});

it('clears the filters and keeps a search that they were hiding', async () => {
  const { user } = await renderTickets({ statuses: ['new'] });
  searchFor('mailbox');
  await screen.findByText('No tickets match these filters');

  await user.press(screen.getByRole('button', { name: 'Clear' }));

  await expectShownNumbers(['#2']);
});

it('clears a search that matches no ticket', async () => {
  const { user } = await renderTickets();
  searchFor('projector');

  await user.press(await screen.findByRole('button', { name: 'Clear' }));

  await expectShownNumbers(['#1', '#2']);
});

it('moves the end of the updated range when its start is set later', async () => {
  const { user } = await renderTickets({ from: '2027-01-04', to: '2027-01-05' });
  await user.press(screen.getByRole('button', { name: 'Filters 1' }));
  await user.press(await screen.findByRole('button', { name: /^From: / }));

  fireEvent(await screen.findByTestId('date-time-picker'), 'valueChange', new Date('2027-01-11T12:00'));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  expect(within(await screen.findByRole('button', { name: /^To: / })).getByText(/11/)).toBeOnTheScreen();
});

it('shows a ticket that arrived while another screen was in view', async () => {
  const app = await renderTickets();
  await app.navigate('More');
  await app.runAndSync(() => createTicket(app.workspace, { customerId: TICKETS[0].customerId, title: 'Wi-Fi drops' }));

  await app.navigate('Tickets');

  await expectShownNumbers(['#1', '#2', '#3']);
});
