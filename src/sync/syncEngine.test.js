import { updateTicket } from '@repositories/ticketRepository';
import { createManualClock } from '../../dev/fakes/createManualClock';
import { createTestBackend } from '../../dev/testing/createTestBackend';
import { openPhoneWithTicket, openTestPhone } from '../../dev/testing/openTestPhone';
import { buildTicket, DESK, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';

async function openPhoneWithRemoteChange(options) {
  const { phone, ticket } = await openPhoneWithTicket(options);
  phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { priority: 'urgent' });
  const readPriority = async () => (await phone.workspace.records.getRecord('tickets', ticket.id)).priority;
  return { phone, ticket, readPriority };
}

describe('push', () => {
  it('downloads on a changed message', async () => {
    const { phone, readPriority } = await openPhoneWithRemoteChange();

    phone.services.pushGateway.emitMessage({ type: 'changed' });
    await phone.waitUntilIdle();

    expect(await readPriority()).toBe('urgent');
  });

  it('puts off the download of a changed message while a write is being sent', async () => {
    const { phone, ticket, readPriority } = await openPhoneWithRemoteChange();
    const { arrival, release } = phone.network.holdNextRequest('PATCH /tickets');
    await updateTicket(phone.workspace, ticket, { title: 'Printer jammed' });
    await arrival;
    const requestCount = phone.network.requests.length;

    phone.services.pushGateway.emitMessage({ type: 'changed' });
    await phone.services.clock.advance(1_000);
    const laterRequests = phone.network.listRequests().slice(requestCount);
    release();
    await phone.waitUntilIdle();

    expect(laterRequests).toEqual([]);
    expect(await readPriority()).toBe('urgent');
  });

  it('stores the endpoint on the member once', async () => {
    const phone = await openTestPhone();

    await phone.restart();

    expect(phone.backend.findRecord('members', TECHNICIAN.id).pushEndpoint).toBe(
      `http://localhost/desks/${DESK.id}/events`,
    );
    expect(phone.network.listRequests('PATCH /members')).toHaveLength(1);
  });

  it('closes the stream in the background', async () => {
    const { services } = await openTestPhone();

    services.appLifecycle.setActive(false);

    expect(services.pushGateway.getRegistration()).toBeNull();
  });
});

describe('polling', () => {
  it('downloads every 60 s when the gateway is unreachable', async () => {
    const pushGateway = {
      register: () => Promise.reject(new Error('blocked')),
      onMessage: () => () => {},
      unregister() {},
    };
    const { phone, readPriority } = await openPhoneWithRemoteChange({ services: { pushGateway } });

    await phone.services.clock.advance(59_999);
    const priorityBeforePoll = await readPriority();
    await phone.services.clock.advance(1);

    expect([priorityBeforePoll, await readPriority()]).toEqual(['normal', 'urgent']);
  });

  it('leaves no timer once sync has stopped', async () => {
    const { phone, ticket } = await openPhoneWithTicket();
    phone.network.failRequests('');
    await updateTicket(phone.workspace, ticket, { priority: 'high' });
    await phone.syncNow();

    await phone.workspace.sync.stopSync();

    expect(phone.services.clock.getTimerCount()).toBe(0);
  });
});

describe.each([
  ['3 h fast', '2027-01-12T12:00:00.000Z'],
  ['3 h slow', '2027-01-12T06:00:00.000Z'],
])('a phone clock that is %s, after an offline restart', (_, phoneTime) => {
  async function openSkewedPhone() {
    const ticket = buildTicket();
    const backend = createTestBackend({ records: { tickets: [ticket] } });
    const clock = createManualClock(phoneTime);
    const phone = await (await openTestPhone({ backend, services: { clock }, isOnline: false })).restart();
    const advanceClocks = () => Promise.all([clock.advance(1_000), backend.clock.advance(1_000)]);
    const editAsManager = () => backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { priority: 'urgent' });
    const editOnPhone = () => updateTicket(phone.workspace, ticket, { priority: 'low' });
    return { phone, advanceClocks, editAsManager, editOnPhone };
  }

  it('wins with the later edit', async () => {
    const { phone, advanceClocks, editAsManager, editOnPhone } = await openSkewedPhone();
    editAsManager();
    await advanceClocks();
    await editOnPhone();

    await phone.setOnline(true);

    expect(phone.backend.listRecords('tickets')).toMatchObject([{ priority: 'low' }]);
  });

  it('loses with the earlier edit', async () => {
    const { phone, advanceClocks, editAsManager, editOnPhone } = await openSkewedPhone();
    await editOnPhone();
    await advanceClocks();
    editAsManager();

    await phone.setOnline(true);

    expect(phone.backend.listRecords('tickets')).toMatchObject([{ priority: 'urgent' }]);
  });
});

it('dates an edit 1 ms after the edit that it builds on', async () => {
  const { workspace } = await openTestPhone();

  expect(workspace.getEditTime({ updatedAt: '2027-01-12T09:30:00.000Z' })).toBe('2027-01-12T09:30:00.001Z');
});
