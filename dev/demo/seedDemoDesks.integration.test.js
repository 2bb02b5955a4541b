import { isToday } from 'date-fns';
import { buildWorkLog } from '@waydesk/domain';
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

async function listWorkItems() {
  const resources = [
    'members',
    'customers',
    'contracts',
    'tickets',
    'visits',
    'costs',
    'time-entries',
    'desk-settings',
  ];
  const [members, customers, contracts, tickets, visits, costs, timeEntries, [deskSettings]] = await Promise.all(
    resources.map((resource) => sam.api.listRecords(resource)),
  );
  const records = { members, customers, contracts, tickets, visits, costs, timeEntries, deskSettings };
  return buildWorkLog(records, { firstDay: '2020-01-01', lastDay: '2099-12-31', userId: null, customerId: null }).items;
}

beforeAll(async () => {
  server = await startTestServer();
  const { demoDesk } = await seedDemoDesks(server);
  sam = await server.connectMember(demoDesk, 'sam@example.com');
}, SEED_TIMEOUT_MS);

afterAll(() => server.stop());

it('creates 20 customers', async () => {
  expect(await sam.api.listRecords('customers')).toHaveLength(20);
});

it('creates 12 technicians', async () => {
  const members = await sam.api.listRecords('members');

  expect(members.filter(({ role }) => role === 'technician')).toHaveLength(12);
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

it("has access notes and an earlier visit at the site of one of today's visits", async () => {
  const annex = (await sam.api.listRecords('sites')).find(({ name }) => name === 'Annex');
  const visits = (await sam.api.listRecords('visits')).filter(({ siteId }) => siteId === annex.id);

  expect(annex.accessNotes).toBe('Gate code 4471. Roof key at reception.');
  expect(visits.map(({ status, plannedStart }) => [status, isToday(plannedStart)])).toEqual([
    ['completed', false],
    ['scheduled', true],
  ]);
});

it('has settings with a logo and rates', async () => {
  expect(await sam.api.listRecords('desk-settings')).toMatchObject([
    { logoKey: expect.any(String), hourlyRates: [{ amount: '75' }], mileageRates: [{ amount: '0.45', unit: 'km' }] },
  ]);
});

it('has a contract whose included hours run out during an entry', async () => {
  const items = await listWorkItems();

  expect(
    items.filter(({ minutes, includedMinutes }) => includedMinutes > 0 && includedMinutes < minutes),
  ).toMatchObject([{ minutes: 70, includedMinutes: 15, labourAmount: '73.33' }]);
});

it('logs no time twice for one person', async () => {
  expect((await listWorkItems()).filter(({ overlapMinutes }) => overlapMinutes > 0)).toEqual([]);
});

it('creates checklists and a price list', async () => {
  expect(await sam.api.listRecords('checklists')).toHaveLength(4);
  expect(await sam.api.listRecords('price-items')).toHaveLength(12);
});

it('has a time entry with a break', async () => {
  const timeEntries = await sam.api.listRecords('time-entries');

  expect(timeEntries.filter(({ breakMinutes }) => breakMinutes)).toMatchObject([{ minutes: 165, breakMinutes: 30 }]);
});

it('has a two-person job with a return visit', async () => {
  const ticket = (await sam.api.listRecords('tickets')).find(({ title }) => title.startsWith('Guest Wi-Fi'));
  const visits = (await sam.api.listRecords('visits')).filter(({ ticketId }) => ticketId === ticket.id);

  expect(visits.map(({ status, technicianId }) => [status, technicianId === sam.id])).toEqual([
    ['completed', false],
    ['completed', true],
    ['scheduled', true],
  ]);
});

it('leaves two unseen changes for the first technician', async () => {
  const notifications = await sam.api.listRecords('notifications');

  const unseenNotifications = notifications.filter(({ recipientId, seenAt }) => recipientId === sam.id && !seenAt);
  expect(unseenNotifications.map(({ kind }) => kind)).toEqual(['visit_assigned', 'visit_cancelled']);
});

it('has a maintenance plan with its first visit', async () => {
  const [plan] = await sam.api.listRecords('maintenance-plans');

  expect((await sam.api.listRecords('visits')).filter(({ planId }) => planId === plan.id)).toHaveLength(1);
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
