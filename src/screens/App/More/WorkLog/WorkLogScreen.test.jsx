import { screen, waitFor } from '@testing-library/react-native';
import {
  buildContract,
  buildCost,
  buildDeskSettings,
  buildMember,
  buildTicket,
  buildTimeEntry,
  buildVisit,
  MANAGER,
} from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton, pressButton, pressButtonAndSync } from '../../../../../dev/testing/screenSteps';

const HOUR_MS = 3_600_000;
const TICKET = buildTicket();
const ticketId = TICKET.id;
const FORMER_MEMBER = buildMember({ removedAt: '2027-01-11T18:00:00.000Z' });

const RECORDS = {
  members: [FORMER_MEMBER],
  tickets: [TICKET],
  'time-entries': [
    buildTimeEntry({ ticketId, minutes: 90 }),
    buildTimeEntry({ ticketId, minutes: 30, billable: false }),
    buildTimeEntry({ ticketId, minutes: 60, start: '2027-01-05T09:00:00.000Z' }),
    buildTimeEntry({ ticketId, minutes: 15, userId: MANAGER.id }),
    buildTimeEntry({ ticketId, minutes: 45, userId: FORMER_MEMBER.id }),
  ],
};

function renderWorkLog(options) {
  return renderApp({ records: RECORDS, route: 'WorkLog', ...options });
}

it("opens on the member's own week, with billable time apart", async () => {
  await renderWorkLog();

  expect(await screen.findByLabelText('Time logged: 2 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Billable: 1 h 30 min')).toBeOnTheScreen();
});

it('moves to the previous week', async () => {
  const { user } = await renderWorkLog();

  await user.press(await findButton('Previous week'));

  expect(await screen.findByLabelText('Time logged: 1 h')).toBeOnTheScreen();
});

it('totals the month', async () => {
  const { user } = await renderWorkLog();

  await user.press(await screen.findByRole('radio', { name: 'Month' }));

  expect(await screen.findByLabelText('Time logged: 3 h')).toBeOnTheScreen();
});

it('gives a technician no choice of member', async () => {
  await renderWorkLog();

  await findButton('All customers');

  expect(screen.queryByRole('button', { name: 'Sam Okoro' })).toBeNull();
});

it.each([
  [/^Whole team/, 'Time logged: 3 h'],
  [/^Lena Fischer/, 'Time logged: 45 min'],
])('lets a manager choose %s', async (optionName, expectedLabel) => {
  const { user } = await renderWorkLog({ member: MANAGER });

  await user.press(await findButton('Maya Reyes'));
  await user.press(await screen.findByRole('radio', { name: optionName }));

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows travel time beside work time, also for a drive without mileage', async () => {
  const timeEntry = buildTimeEntry({ ticketId, start: '2027-01-12T08:15:00.000Z', minutes: 45 });
  const visits = [buildVisit({ status: 'completed' })];
  await renderWorkLog({ records: { tickets: [TICKET], visits, 'time-entries': [timeEntry] } });

  expect(await screen.findByLabelText('Travel time: 30 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total time: 1 h 15 min')).toBeOnTheScreen();
  expect(await findButton(/^Trip to site/)).toHaveTextContent(/30 min/);
});

it('counts overlapping time once and flags it', async () => {
  await renderWorkLog();

  expect(await screen.findByLabelText('Total time: 1 h 30 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Overlap: −30 min')).toBeOnTheScreen();
  expect(screen.getByText('30 min overlap')).toBeOnTheScreen();
});

it("opens a person's log from the whole team's totals", async () => {
  const { user } = await renderWorkLog({ member: MANAGER });
  await user.press(await findButton('Maya Reyes'));
  await user.press(await screen.findByRole('radio', { name: /^Whole team/ }));

  await user.press(await findButton(/^45 min logged/));

  expect(await screen.findByLabelText('Total time: 45 min')).toBeOnTheScreen();
});

it("shows the labour and mileage amounts at the desk's rates", async () => {
  const deskSettings = buildDeskSettings({
    distanceUnit: 'km',
    hourlyRates: [{ from: null, amount: '60.00' }],
    mileageRates: [{ from: null, amount: '0.50', unit: 'km' }],
  });
  const visits = [buildVisit({ status: 'completed', mileageKm: 12.3 })];
  await renderWorkLog({ records: { ...RECORDS, visits, 'desk-settings': [deskSettings] } });

  expect(await screen.findByLabelText('Labour: $90.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mileage amount: $6.15')).toBeOnTheScreen();
});

it('shows no labour amount without a rate', async () => {
  await renderWorkLog();

  await screen.findByLabelText('Time logged: 2 h');

  expect(screen.queryByLabelText(/^Labour/)).toBeNull();
});

it('says how much billable time the labour amount lacks', async () => {
  const contracts = [buildContract({ startDate: '2027-01-11' })];
  const { user } = await renderWorkLog({ records: { ...RECORDS, contracts } });

  await user.press(await screen.findByRole('radio', { name: 'Month' }));

  expect(await screen.findByText(/^1 h of billable time has no rate/)).toBeOnTheScreen();
});

it('disables the export of an empty period', async () => {
  await renderWorkLog({ records: {} });

  await screen.findByText('Nothing logged');

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

it('refuses to export, with the reason, while the download is incomplete', async () => {
  const app = await renderWorkLog();
  await screen.findByLabelText('Time logged: 2 h');
  app.network.failRequests('GET /time-entries');
  app.backend.invalidateCaches();
  await app.syncNow();
  await screen.findByText(/^Still downloading/);

  await app.user.press(await findButton('Export CSV'));

  expect(await screen.findByText(/^This phone is still downloading/)).toBeOnTheScreen();
  expect(app.services.documentSharing.sharedDocuments).toEqual([]);
});

it('shows billable and other time that add up to the total', async () => {
  const timeEntries = [
    buildTimeEntry({ ticketId, minutes: 200 }),
    buildTimeEntry({ ticketId, minutes: 20, billable: false }),
  ];
  await renderWorkLog({ records: { tickets: [TICKET], 'time-entries': timeEntries } });

  expect(await screen.findByLabelText('Time logged: 3 h 40 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Billable: 3 h 20 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Not billable: 20 min')).toBeOnTheScreen();
});

it('totals the lines that it shows in a currency without decimals', async () => {
  const costs = [1, 2].map(() => buildCost({ ticketId, quantity: '2.5', unitPrice: '1999' }));
  await renderWorkLog({ desk: { currency: 'CLP' }, records: { tickets: [TICKET], costs } });

  expect(await screen.findByLabelText(/^Costs: CLP\s9,996$/)).toBeOnTheScreen();
  expect(screen.getAllByText('CLP 4,998')).toHaveLength(2);
});

it('marks a trip that GPS measured only in part', async () => {
  const visit = buildVisit({ status: 'completed', mileageKm: 4, mileageSource: 'gps_incomplete' });
  await renderWorkLog({ records: { visits: [visit] } });

  expect(await findButton(/^Trip to site/)).toHaveTextContent(/GPS incomplete/);
});

it('leads to a stored entry that starts in the future', async () => {
  const timeEntry = buildTimeEntry({ ticketId, minutes: 180, start: '2027-12-12T09:00:00.000Z' });
  const app = await renderWorkLog({ records: { tickets: [TICKET], 'time-entries': [timeEntry] } });

  await pressButton(app, 'Show Dec 12, 2027');

  expect(await screen.findByLabelText('Time logged: 3 h')).toBeOnTheScreen();
});

it('exports the newest work without a question while the server answers', async () => {
  const app = await renderWorkLog();
  await screen.findByLabelText('Time logged: 2 h');
  app.backend.saveRecord('time-entries', buildTimeEntry({ ticketId, note: 'Sent a moment ago' }));

  await pressButtonAndSync(app, 'Export CSV');

  await waitFor(() => expect(app.services.documentSharing.sharedDocuments).toHaveLength(1));
  expect(app.services.documentSharing.sharedDocuments[0].content).toContain('Sent a moment ago');
});

describe('while the server has answered 503 for hours', () => {
  async function renderDuringOutage() {
    const app = await renderWorkLog();
    await screen.findByLabelText('Time logged: 2 h');
    app.network.failRequests('GET', { status: 503, code: 'database_unavailable' });
    await app.advanceClock(3 * HOUR_MS);
    return app;
  }

  it('says when the phone last synced', async () => {
    await renderDuringOutage();

    expect(await screen.findByText('Last synced: Today, 09:00')).toBeOnTheScreen();
  });

  it('drops that notice after the next sync', async () => {
    const app = await renderDuringOutage();
    app.network.clearFaults();

    await app.syncNow();

    expect(screen.queryByText(/^Last synced/)).toBeNull();
  });

  it('exports nothing when the question is declined', async () => {
    const app = await renderDuringOutage();
    await pressButton(app, 'Export CSV');

    await pressButtonAndSync(app, 'Cancel');

    expect(app.services.documentSharing.sharedDocuments).toEqual([]);
  });

  it('exports when the question is accepted', async () => {
    const app = await renderDuringOutage();
    await pressButton(app, 'Export CSV');

    await pressButton(app, 'Export anyway');

    await waitFor(() => expect(app.services.documentSharing.sharedDocuments).toHaveLength(1));
  });
});
