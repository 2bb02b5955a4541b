import { screen } from '@testing-library/react-native';
import { buildTicket, buildTimeEntry, buildVisit, MANAGER } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';

async function renderTicketTime({ status = 'open', entryFields, member }) {
  const ticket = buildTicket({ status });
  const visit = buildVisit({ ticketId: ticket.id });
  const timeEntries = entryFields.map(({ isOnVisit, ...fields }) =>
    buildTimeEntry({ ticketId: ticket.id, visitId: isOnVisit ? visit.id : null, ...fields }),
  );
  const records = { tickets: [ticket], visits: [visit], 'time-entries': timeEntries };
  const app = await renderApp({ route: 'TicketDetail', params: { ticketId: ticket.id }, records, member });
  await app.user.press(await screen.findByRole('tab', { name: 'Time & costs' }));
  await screen.findByRole('heading', { name: /^Time · / });
  return app;
}

describe('TimeEntryList', () => {
  it("totals a ticket's time together with that of its visits", async () => {
    await renderTicketTime({ entryFields: [{ minutes: 20 }, { minutes: 45, isOnVisit: true }] });

    expect(screen.getByRole('heading', { name: 'Time · 1 h 5 min' })).toBeOnTheScreen();
  });

  it("shows another member's entry to a technician as read-only", async () => {
    await renderTicketTime({ entryFields: [{ userId: MANAGER.id, note: 'Phone triage' }] });

    expect(screen.getByText('Phone triage')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Phone triage/ })).not.toBeOnTheScreen();
  });

  it("lets a manager open a technician's entry", async () => {
    await renderTicketTime({ entryFields: [{ note: 'Phone triage' }], member: MANAGER });

    expect(screen.getByRole('button', { name: /Phone triage/ })).toBeOnTheScreen();
  });

  it("leaves only a visit's entries editable on a closed ticket", async () => {
    await renderTicketTime({
      status: 'closed',
      entryFields: [{ note: 'Remote' }, { note: 'On site', isOnVisit: true }],
    });

    expect(screen.getByRole('button', { name: /On site/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Remote/ })).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add time' })).not.toBeOnTheScreen();
  });

  it('shows the entries before the latest 20 on request', async () => {
    const firstEntry = { start: '2027-01-01T09:00:00.000Z', note: 'First call' };
    const app = await renderTicketTime({ entryFields: [firstEntry, ...Array(20).fill({})] });

    await app.user.press(screen.getByRole('button', { name: 'Show 1 earlier entry' }));

    expect(screen.getByText('First call')).toBeOnTheScreen();
  });
});
