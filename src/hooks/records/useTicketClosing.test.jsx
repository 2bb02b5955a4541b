import { screen } from '@testing-library/react-native';
import { updateTicket } from '@repositories/ticketRepository';
import { startTravel } from '@repositories/visitProgressRepository';
import { openTestPhone } from '../../../dev/testing/openTestPhone';
import { buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../../dev/testing/recordFactories';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, pressButtonAndSync } from '../../../dev/testing/screenSteps';

const TICKET = buildTicket({ status: 'in_progress' });
const ticketId = TICKET.id;
const OWN_VISIT = buildVisit({ ticketId });
const MANAGER_VISIT = buildVisit({ ticketId, technicianId: MANAGER.id, plannedStart: '2027-01-13T14:00:00.000Z' });

function renderTicket(visits, options) {
  return renderApp({ records: { tickets: [TICKET], visits }, route: 'TicketDetail', params: { ticketId }, ...options });
}

async function chooseClosedStatus(visits, options) {
  const app = await renderTicket(visits, options);
  await pressButton(app, /^Status/);
  await app.user.press(await screen.findByRole('radio', { name: /^Closed/ }));
  await app.waitUntilIdle();
  return app;
}

function readStatuses({ backend }, visits) {
  return [
    backend.findRecord('tickets', ticketId).status,
    ...visits.map(({ id }) => backend.findRecord('visits', id).status),
  ];
}

describe('closing a ticket', () => {
  it('asks nothing when no visit is scheduled', async () => {
    const visits = [buildVisit({ ticketId, status: 'completed' })];

    const app = await chooseClosedStatus(visits);

    expect(readStatuses(app, visits)).toEqual(['closed', 'completed']);
  });

  it.each([
    ['Close and cancel visit', ['closed', 'cancelled']],
    ['Close and keep visit', ['closed', 'scheduled']],
    ['Go back', ['in_progress', 'scheduled']],
  ])('with "%s" leaves the ticket and its visit %j', async (answer, expectedStatuses) => {
    const app = await chooseClosedStatus([OWN_VISIT]);

    await pressButtonAndSync(app, answer);

    expect(readStatuses(app, [OWN_VISIT])).toEqual(expectedStatuses);
  });

  it("names a colleague's visit, and leaves it scheduled, for a technician", async () => {
    const app = await chooseClosedStatus([OWN_VISIT, MANAGER_VISIT]);
    await screen.findByText(/This visit stays scheduled.* Tomorrow, .* · Maya Reyes/);

    await pressButtonAndSync(app, 'Close and cancel visit');

    expect(readStatuses(app, [OWN_VISIT, MANAGER_VISIT])).toEqual(['closed', 'cancelled', 'scheduled']);
  });

  it('offers only to close when the user may cancel none of the visits', async () => {
    const app = await chooseClosedStatus([MANAGER_VISIT]);

    await pressButtonAndSync(app, 'Close ticket');

    expect(readStatuses(app, [MANAGER_VISIT])).toEqual(['closed', 'scheduled']);
  });

  it("cancels everyone's visits for a manager who is offline", async () => {
    const app = await chooseClosedStatus([OWN_VISIT, MANAGER_VISIT], { member: MANAGER, isOnline: false });

    await pressButtonAndSync(app, 'Close and cancel 2 visits');
    await app.setOnline(true);

    expect(readStatuses(app, [OWN_VISIT, MANAGER_VISIT])).toEqual(['closed', 'cancelled', 'cancelled']);
  });

  it('does not cancel a visit that started while the question was open', async () => {
    const app = await chooseClosedStatus([OWN_VISIT], { member: MANAGER });
    await screen.findByText('Close this ticket?');
    await app.runAndSync(async () => {
      const technicianPhone = await openTestPhone({ backend: app.backend });
      await startTravel(technicianPhone.workspace, OWN_VISIT.id);
      await technicianPhone.waitUntilIdle();
    });
    await app.syncNow();

    await pressButtonAndSync(app, 'Close and cancel visit');

    expect(readStatuses(app, [OWN_VISIT])).toEqual(['closed', 'travelling']);
  });

  it('offers to cancel the visits when a conflict restores the status Closed', async () => {
    const app = await renderTicket([OWN_VISIT], { isOnline: false });
    await app.runAndSync(() => updateTicket(app.workspace, TICKET, { status: 'closed' }));
    await app.advanceClock(60_000);
    await app.runAndSync(async () => {
      const managerPhone = await openTestPhone({ backend: app.backend, member: MANAGER });
      await updateTicket(managerPhone.workspace, TICKET, { status: 'on_hold' });
      await managerPhone.waitUntilIdle();
    });
    await app.setOnline(true);

    await pressButton(app, 'Use mine');
    await pressButtonAndSync(app, 'Close and cancel visit');

    expect(readStatuses(app, [OWN_VISIT])).toEqual(['closed', 'cancelled']);
  });
});

describe('a visit of a closed ticket', () => {
  const tickets = [{ ...TICKET, status: 'closed' }];

  it.each([
    ['Visits', undefined],
    ['CustomerDetail', { customerId: CUSTOMER.id }],
  ])('says on %s that the ticket is closed', async (route, params) => {
    await renderApp({ records: { tickets, visits: [OWN_VISIT] }, route, params });

    expect(await screen.findByText('Ticket is closed')).toBeOnTheScreen();
  });

  it('has no mark once it is completed', async () => {
    await renderApp({ records: { tickets, visits: [buildVisit({ ticketId, status: 'completed' })] } });

    await screen.findByText('#1 Printer offline');
    expect(screen.queryByText('Ticket is closed')).toBeNull();
  });
});
