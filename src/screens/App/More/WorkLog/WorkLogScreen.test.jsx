import { screen } from '@testing-library/react-native';
import { buildMember, buildTicket, buildTimeEntry, MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { findButton } from '../../../../../dev/testing/screenSteps';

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
