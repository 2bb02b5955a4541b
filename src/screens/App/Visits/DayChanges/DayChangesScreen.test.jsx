import { screen } from '@testing-library/react-native';
import {
  buildNotification,
  buildTicket,
  buildVisit,
  MANAGER,
  TECHNICIAN,
} from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { pressButtonAndSync } from '../../../../../dev/testing/screenSteps';

const TICKET = buildTicket({ assigneeId: TECHNICIAN.id });
const VISIT = buildVisit({ ticketId: TICKET.id });
const RECORDS = {
  tickets: [TICKET],
  visits: [VISIT],
  notifications: [
    buildNotification({ visit: VISIT }),
    buildNotification({ ticket: TICKET }),
    buildNotification({ visit: buildVisit(), kind: 'visit_cancelled', customerName: 'Fenwick Vets' }),
  ],
};

function listUnseenKinds({ backend }) {
  return backend.listRecords('notifications').flatMap(({ kind, seenAt }) => (seenAt ? [] : [kind]));
}

async function moveVisit(app) {
  await app.skipTime(1000);
  const times = { plannedStart: '2027-01-12T15:00:00.000Z', plannedEnd: '2027-01-12T16:00:00.000Z' };
  app.backend.actAs(MANAGER).updateRecord('visits', VISIT.id, times);
  await app.syncNow();
}

it('lists the changes of the card, marks them as seen and keeps them on screen', async () => {
  const app = await renderApp({ records: RECORDS });
  await screen.findByText('Harbor Dental added · Fenwick Vets cancelled');

  await pressButtonAndSync(app, /2 changes to your day/);

  expect(await screen.findByText('The ticket is yours too')).toBeOnTheScreen();
  expect(listUnseenKinds(app)).toEqual([]);
  await pressButtonAndSync(app, 'Got it');
  expect(screen.queryByText(/changes? to your day/)).toBeNull();
});

it('marks nothing as seen while the app is in the background', async () => {
  const app = await renderApp({ records: { tickets: [TICKET], visits: [VISIT] }, route: 'DayChanges' });
  await screen.findByText("You're up to date");
  await app.runAndSync(() => app.services.appLifecycle.setActive(false));

  await moveVisit(app);

  await screen.findByText('Visit moved');
  expect(listUnseenKinds(app)).toEqual(['visit_moved']);
});

it('does not repeat a refused mark while the screen stays open', async () => {
  const app = await renderApp({ records: { visits: [VISIT], notifications: [buildNotification({ visit: VISIT })] } });
  app.network.failRequests(/mark-seen$/, { status: 404, code: 'route_not_found', count: 1 });

  await pressButtonAndSync(app, /1 change to your day/);
  await screen.findByText('Visit added');
  await app.advanceClock(1000);
  await app.syncNow();

  expect(listUnseenKinds(app)).toEqual(['visit_assigned']);
});

it.each([
  ['VisitDetail', { visitId: VISIT.id }, ['visit_cancelled']],
  ['TicketDetail', { ticketId: TICKET.id }, ['visit_assigned', 'visit_cancelled']],
])('marks what %s shows as seen', async (route, params, expectedUnseenKinds) => {
  const app = await renderApp({ records: RECORDS, route, params });
  await app.waitUntilIdle();

  expect(listUnseenKinds(app)).toEqual(expectedUnseenKinds);
});

it('announces a move of the open visit, and leaves it unseen', async () => {
  const records = { tickets: [TICKET], visits: [VISIT] };
  const app = await renderApp({ records, route: 'VisitDetail', params: { visitId: VISIT.id } });

  await moveVisit(app);

  expect(await screen.findByText('Visit moved')).toBeOnTheScreen();
  expect(listUnseenKinds(app)).toEqual(['visit_moved']);
});
