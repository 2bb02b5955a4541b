import { isToday } from 'date-fns';
import { fetchLinkedDesk } from '../server/apiClient.mjs';
import { startTestServer } from '../server/testServer.mjs';
import { seedDemoDesks } from './seedDemoDesks.mjs';

const SEED_TIMEOUT_MS = 180_000;

let server;
let sam;

async function fetchChangeCursors() {
  const { desk } = await sam.api.sendAuthorizedRequest('GET', '/me');
  return sam.api.sendAuthorizedRequest('GET', `/desks/${desk.id}/change-cursors`);
}

beforeAll(async () => {
  server = await startTestServer();
  const { demoDesk } = await seedDemoDesks(server);
  sam = await server.connectMember(demoDesk, 'sam@example.com');
}, SEED_TIMEOUT_MS);

afterAll(() => server.stop());

it('creates 12 customers', async () => {
  expect(await sam.api.listRecords('customers')).toHaveLength(12);
});

it('creates tickets in every status', async () => {
  const tickets = await sam.api.listRecords('tickets');

  expect(new Set(tickets.map((ticket) => ticket.status))).toEqual(
    new Set(['new', 'open', 'in_progress', 'on_hold', 'resolved', 'closed']),
  );
});

it('schedules three visits today for the first technician', async () => {
  const visits = await sam.api.listRecords('visits');

  const scheduledVisits = visits.filter((visit) => visit.technicianId === sam.id && visit.status === 'scheduled');
  expect(scheduledVisits.filter((visit) => isToday(visit.plannedStart))).toHaveLength(3);
});

it('leaves the first-run login without a linked desk', async () => {
  const { sessionToken } = await server.signIn('alex@example.com');

  expect(await fetchLinkedDesk(server.apiUrl, sessionToken)).toBeNull();
});

it('changes no record on a second run', async () => {
  const cursorsBefore = await fetchChangeCursors();

  await seedDemoDesks(server);

  expect(await fetchChangeCursors()).toEqual(cursorsBefore);
});
