import { updateTicket } from '@repositories/ticketRepository';
import { RESOURCES } from '@waydesk/domain';
import { corruptValues } from '../../dev/testing/interruptibleStorage';
import { createTestDevice, openPhoneWithTicket, openTestPhone, startTestPhone } from '../../dev/testing/openTestPhone';
import {
  buildComment,
  buildContact,
  buildCost,
  buildNotification,
  buildTicket,
  buildVisit,
  DESK,
  MANAGER,
  TECHNICIAN,
} from '../../dev/testing/recordFactories';

const LIST_REQUEST = new RegExp(`^GET /(${RESOURCES.join('|')})$`);

async function startFirstSync(records, injectFaults = () => {}) {
  const phone = await startTestPhone(createTestDevice({ records }));
  phone.backend.linkDesk(TECHNICIAN);
  injectFaults(phone.network);
  await phone.signIn(TECHNICIAN);
  return phone;
}

function buildDeskRecords() {
  const ticket = buildTicket();
  const comments = [buildComment({ ticketId: ticket.id })];
  return { contacts: [buildContact()], comments, tickets: [ticket], visits: [buildVisit()] };
}

describe('the first sync', () => {
  it('loads members, customers, visits and tickets first, and skips empty resources', async () => {
    const { network } = await startFirstSync(buildDeskRecords());

    expect(network.listRequests(LIST_REQUEST).join()).toBe(
      'GET /members,GET /desk-settings,GET /customers,GET /visits,GET /tickets,GET /contacts,GET /comments',
    );
  });

  it("completes even if the desk's settings do not arrive", async () => {
    const phone = await startFirstSync(buildDeskRecords(), (network) => network.failRequests('GET /desk-settings'));

    expect(phone.workspace.sync.getStatus()).toMatchObject({ isFirstSyncComplete: true });
  });

  it('makes the app usable before the rest has arrived', async () => {
    const phone = await startFirstSync(buildDeskRecords(), (network) => network.failRequests('GET /comments'));

    expect(phone.workspace.sync.getStatus()).toMatchObject({ hasEssentialData: true, isFirstSyncComplete: false });
  });

  it('resumes after a restart from the last stored page', async () => {
    const tickets = Array.from({ length: 2_001 }, () => buildTicket());
    const phone = await startFirstSync({ tickets }, (network) => {
      network.holdNextRequest('GET /tickets').release();
      network.failRequests('GET /tickets', { count: 1 });
    });

    const { workspace, network } = await phone.restart();

    expect(await workspace.records.listRecords('tickets')).toHaveLength(2_001);
    expect(network.listRequests('GET /tickets')).toHaveLength(3);
  });

  it('retries a failed download after 5 s', async () => {
    const phone = await startFirstSync({}, (network) => network.failRequests('GET /members', { count: 1 }));

    await phone.services.clock.advance(5_000);

    expect(phone.workspace.sync.getStatus()).toMatchObject({ isFirstSyncComplete: true, lastError: null });
  });
});

describe('a later download', () => {
  it('is one request when nothing has changed', async () => {
    const { phone } = await openPhoneWithTicket();
    await phone.syncNow();
    const requestCount = phone.network.listRequests().length;

    await phone.syncNow();

    expect(phone.network.listRequests().slice(requestCount)).toEqual(['GET /change-cursors']);
  });

  it('removes a record that another member deleted', async () => {
    const ticket = buildTicket();
    const cost = buildCost({ ticketId: ticket.id });
    const phone = await openTestPhone({ records: { tickets: [ticket], costs: [cost] } });

    phone.backend.actAs(MANAGER).deleteRecord('costs', cost.id);
    await phone.syncNow();

    expect(await phone.workspace.records.listChildRecords('costs', [ticket.id])).toEqual([]);
  });

  it('follows the read of an unreadable partition by itself', async () => {
    const { phone, ticket } = await openPhoneWithTicket();
    await corruptValues(phone.services.keyValueStorage, `cache:v1:${TECHNICIAN.id}:${DESK.id}:records:tickets`);
    const { workspace, waitUntilIdle } = await phone.restart();

    await workspace.records.listRecords('tickets');
    await waitUntilIdle();

    expect(await workspace.records.listRecords('tickets')).toMatchObject([{ id: ticket.id }]);
  });
});

describe.each([
  ['a new cacheVersion', (phone) => phone.backend.invalidateCaches()],
  ['"Download desk data again"', (phone) => phone.workspace.sync.downloadAgain()],
])('%s', (_, requestDownload) => {
  it('downloads everything again and keeps the queue', async () => {
    const { phone, ticket } = await openPhoneWithTicket();
    phone.network.failRequests('PATCH /tickets');
    await updateTicket(phone.workspace, ticket, { priority: 'high' });

    await requestDownload(phone);
    await phone.syncNow();

    expect(phone.network.listRequests('GET /tickets')).toHaveLength(2);
    expect(await phone.workspace.records.listRecords('tickets')).toMatchObject([{ priority: 'high' }]);
  });

  it('keeps the cache while the server does not answer', async () => {
    const { phone } = await openPhoneWithTicket();
    phone.network.failRequests('');

    await requestDownload(phone);
    await phone.syncNow();

    expect(await phone.workspace.records.listRecords('tickets')).toHaveLength(1);
  });
});

it('has a sync time when a first sync is interrupted after the required resources', async () => {
  const phone = await openTestPhone({ records: { notifications: [buildNotification({ visit: buildVisit() })] } });
  phone.network.failRequests('GET /notifications');

  await phone.workspace.sync.downloadAgain();

  expect(phone.workspace.sync.getStatus()).toMatchObject({
    isFirstSyncComplete: true,
    lastSyncedAt: '2027-01-12T09:00:00.000Z',
  });
});
