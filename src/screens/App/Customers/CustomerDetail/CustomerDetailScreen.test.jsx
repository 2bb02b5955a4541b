import { screen } from '@testing-library/react-native';
import {
  buildContact,
  buildContract,
  buildCost,
  buildTicket,
  buildTimeEntry,
  buildVisit,
  CUSTOMER,
  MANAGER,
} from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton } from '../../../../../dev/testing/screenSteps';

const TICKET = buildTicket();
const ticketId = TICKET.id;
const DAY_MS = 86_400_000;

function renderCustomer(records, options) {
  const params = { customerId: CUSTOMER.id };
  return renderApp({ records: { customers: [CUSTOMER], ...records }, route: 'CustomerDetail', params, ...options });
}

describe('insights', () => {
  it('shows "52 of 50 h" and 2 h over for 52 billable and 3 other hours', async () => {
    await renderCustomer({
      tickets: [TICKET],
      contracts: [buildContract({ includedHours: 50 })],
      'time-entries': [
        ...[1440, 1440, 240].map((minutes) => buildTimeEntry({ ticketId, minutes })),
        buildTimeEntry({ ticketId, minutes: 180, billable: false }),
      ],
    });

    expect(await findButton('Contract hours, 52 of 50 h, 2 h over')).toBeOnTheScreen();
  });

  it('shows hours used for a contract without included hours', async () => {
    await renderCustomer({
      tickets: [TICKET],
      contracts: [buildContract()],
      'time-entries': [buildTimeEntry({ ticketId, minutes: 15 })],
    });

    expect(await findButton('Contract hours, 0.25 h, Used so far')).toBeOnTheScreen();
  });

  it('opens the costs behind the figure', async () => {
    const costs = [
      buildCost({ ticketId }),
      buildCost({ ticketId, description: 'Router', createdAt: '2026-12-31T09:00:00.000Z' }),
    ];
    const { user } = await renderCustomer({ tickets: [TICKET], costs });

    await user.press(await findButton('Costs this month, $10.00, 1 item'));

    expect(await screen.findByText('Toner')).toBeOnTheScreen();
    expect(screen.queryByText('Router')).toBeNull();
  });

  it('starts the new month while the screen stays open', async () => {
    const app = await renderCustomer({ tickets: [TICKET], costs: [buildCost({ ticketId })] }, { isOnline: false });
    await findButton('Costs this month, $10.00, 1 item');

    await app.advanceClock(20 * DAY_MS);

    expect(await findButton('Costs this month, $0.00, 0 items')).toBeOnTheScreen();
  });

  it('says so while the time entries are not downloaded', async () => {
    const app = await renderCustomer({ tickets: [TICKET], 'time-entries': [buildTimeEntry({ ticketId })] });
    app.network.failRequests('GET /time-entries');
    app.backend.invalidateCaches();

    await app.syncNow();

    expect(await screen.findByText('Still downloading, so these figures may be too low.')).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  it('says so when the phone has no mail app', async () => {
    const app = await renderCustomer({ contacts: [buildContact({ email: 'reception@harbor.example' })] });
    jest.spyOn(app.services.externalLinks, 'composeEmail').mockRejectedValue(new Error('no handler for mailto:'));

    await app.user.press(await findButton('Email Front Desk'));

    expect(await screen.findByText('No email app is set up on this phone.')).toBeOnTheScreen();
  });

  it('keeps a contact when its deletion is cancelled', async () => {
    const app = await renderCustomer({ contacts: [buildContact()] });
    await app.user.press(await screen.findByText('Front Desk'));
    await app.user.press(await findButton('Delete contact'));

    await app.user.press(await findButton('Cancel'));
    await app.waitUntilIdle();

    expect(app.backend.listRecords('contacts')).toHaveLength(1);
  });
});

describe('contracts', () => {
  it('are read-only for a technician', async () => {
    await renderCustomer({ contracts: [buildContract()] });

    await screen.findByText('Time-based');

    expect(screen.queryByRole('button', { name: /Add contract|Time-based/ })).toBeNull();
  });

  it('can be opened by a manager', async () => {
    const { user } = await renderCustomer({ contracts: [buildContract()] }, { member: MANAGER });

    await user.press(await screen.findByText('Time-based'));

    expect(await findButton('Save contract')).toBeOnTheScreen();
  });
});

describe('related records', () => {
  it('shows 4 of 200 tickets, with a link to all', async () => {
    await renderCustomer({ tickets: Array.from({ length: 200 }, (_, index) => buildTicket({ number: index + 1 })) });

    await findButton('See all 200');

    expect(screen.getAllByText('Printer offline')).toHaveLength(4);
  });

  it('does not list a completed visit as upcoming', async () => {
    await renderCustomer({ visits: [buildVisit({ status: 'completed' })] });

    expect(await screen.findByText('No upcoming visits')).toBeOnTheScreen();
  });
});

it('names the ticket and visit counts that block a deletion', async () => {
  const { user } = await renderCustomer({ tickets: [TICKET], visits: [buildVisit(), buildVisit()] });

  await user.press(await findButton('More actions'));
  await user.press(await findButton('Delete customer'));

  expect(await screen.findByText("This customer has 1 ticket and 2 visits and can't be deleted.")).toBeOnTheScreen();
});

it('tells a technician that only a manager can delete a customer with a contract', async () => {
  const { user } = await renderCustomer({ contracts: [buildContract()] });

  await user.press(await findButton('More actions'));
  await user.press(await findButton('Delete customer'));

  expect(
    await screen.findByText('This customer has a contract or a maintenance plan, so only a manager can delete it.'),
  ).toBeOnTheScreen();
});

it('shows "No longer available" once another member deletes the customer', async () => {
  const app = await renderCustomer();
  app.backend.actAs(MANAGER).deleteRecord('customers', CUSTOMER.id);

  await app.syncNow();

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
