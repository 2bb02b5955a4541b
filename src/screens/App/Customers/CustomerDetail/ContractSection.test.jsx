import { screen } from '@testing-library/react-native';
import {
  buildContract,
  buildTicket,
  buildTimeEntry,
  CUSTOMER,
  MANAGER,
} from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton, pressButton } from '../../../../../dev/testing/screenSteps';

const TICKET = buildTicket();
const MANAGED_CONTRACT = buildContract({ type: 'managed', includedHours: 40, hourlyRate: '95.00' });
const OLDER_CONTRACT = buildContract({ startDate: '2026-06-01' });

function renderContracts(contracts) {
  const timeEntries = [
    buildTimeEntry({ ticketId: TICKET.id, minutes: 90 }),
    buildTimeEntry({ ticketId: TICKET.id, minutes: 60, start: '2026-12-01T09:00:00.000Z' }),
  ];
  return renderApp({
    member: MANAGER,
    route: 'CustomerDetail',
    params: { customerId: CUSTOMER.id },
    records: { contracts, tickets: [TICKET], 'time-entries': timeEntries },
  });
}

it('shows the hours of its own term on each row', async () => {
  await renderContracts([MANAGED_CONTRACT, OLDER_CONTRACT]);

  expect(await screen.findByText('$95.00 / h · 1.5 h used')).toBeOnTheScreen();
  expect(screen.getByText('$80.00 / h · 2.5 h used')).toBeOnTheScreen();
});

it('marks the contract that counts when two start on the same day', async () => {
  await renderContracts([buildContract(), MANAGED_CONTRACT]);

  expect(await findButton(/Managed/)).toHaveTextContent(/Counts today.*Active/);
  expect(await findButton(/Time-based/)).toHaveTextContent(/Overlapped/);
});

it('does not mark the only contract', async () => {
  await renderContracts([MANAGED_CONTRACT]);

  expect(await findButton(/Managed/)).not.toHaveTextContent(/Counts today/);
});

it('warns that a new contract overlaps another, and names it', async () => {
  const app = await renderContracts([MANAGED_CONTRACT]);

  await pressButton(app, 'Add contract');

  expect(await screen.findByText('Overlaps another contract')).toBeOnTheScreen();
  expect(screen.getByText(/^Managed · 40 h included \(From Jan 1, 2027\)/)).toBeOnTheScreen();
});

it('does not warn that an edited contract overlaps itself', async () => {
  const app = await renderContracts([MANAGED_CONTRACT]);

  await pressButton(app, /Managed/);

  await findButton('Save contract');
  expect(screen.queryByText('Overlaps another contract')).toBeNull();
});
