import axios from 'axios';
import { updateTicket } from '@repositories/ticketRepository';
import { createPushGateway } from '@services/device/createPushGateway';
import { createAccountStorage } from '@services/storage/accountStorage';
import { createInMemoryServices } from '../../dev/fakes/createInMemoryServices';
import { startServerOnDatabase, startTestServer } from '../../dev/server/testServer.mjs';
import { startTestPhone } from '../../dev/testing/openTestPhone';

let firstInstance;
let secondInstance;
let phone;

beforeAll(async () => {
  firstInstance = await startTestServer();
  secondInstance = await startServerOnDatabase(firstInstance.databaseUrl);
});
afterEach(() => phone.session.closeSession());
afterAll(async () => {
  await secondInstance.stop();
  await firstInstance.stop();
});

function waitForEvent(subscribe) {
  return new Promise((resolve) => {
    const unsubscribe = subscribe((value) => {
      unsubscribe();
      resolve(value);
    });
  });
}

/** The desk's API clients use the first instance, and the phone the second. Its clock stands, so it does not poll. */
async function connectPhone({ fetchStream }) {
  const { manager, technician, removeMember, ...desk } = await firstInstance.createDesk();
  const ticket = await manager.api.createTicket();
  const { apiUrl } = secondInstance;
  const services = createInMemoryServices({ apiTransport: axios.create({ baseURL: apiUrl, proxy: false }) });
  services.pushGateway = createPushGateway({ ...services, apiUrl, fetch: fetchStream });
  const connection = waitForEvent(services.pushGateway.onMessage);
  await services.tokenStorage.writeTokens({ userId: technician.id, ...technician.tokens });
  await createAccountStorage(services.keyValueStorage).writeAccount({ user: { id: technician.id }, desk });
  phone = await startTestPhone({ services });
  return { manager, technician, removeMember, ticket, connection };
}

describe('with the event stream', () => {
  async function connectPhoneWithStream() {
    const setup = await connectPhone({ fetchStream: fetch });
    await setup.connection;
    await phone.waitUntilIdle();
    return setup;
  }

  it('shows a change that was made through another server instance, with no user action', async () => {
    const { manager, ticket } = await connectPhoneWithStream();
    const { records } = phone.workspace;
    const ticketsChange = waitForEvent((listener) =>
      records.subscribe((resources) => resources.includes('tickets') && listener()),
    );

    await manager.api.updateRecord('tickets', ticket.id, { priority: 'urgent' });
    await ticketsChange;

    expect(await records.getRecord('tickets', ticket.id)).toMatchObject({ priority: 'urgent' });
  });

  it('leaves the desk when the member is removed, with no user action', async () => {
    const { technician, removeMember } = await connectPhoneWithStream();
    const sessionChange = waitForEvent(phone.session.subscribe);

    await removeMember(technician);
    await sessionChange;

    expect(phone.session.getState()).toMatchObject({ status: 'needsDesk', removedDesk: { name: 'Northside IT' } });
  });
});

describe('with the event stream blocked', () => {
  const fetchStream = () => Promise.reject(new TypeError('fetch failed'));

  it('sends a change', async () => {
    const { manager, ticket } = await connectPhone({ fetchStream });

    await updateTicket(phone.workspace, ticket, { priority: 'high' });
    await phone.waitUntilIdle();

    expect(await manager.api.findRecord('tickets', ticket.id)).toMatchObject({ priority: 'high' });
  });

  it("shows another member's change after 60 s", async () => {
    const { manager, ticket } = await connectPhone({ fetchStream });
    await manager.api.updateRecord('tickets', ticket.id, { priority: 'urgent' });

    await phone.services.clock.advance(60_000);
    await phone.waitUntilIdle();

    expect(await phone.workspace.records.getRecord('tickets', ticket.id)).toMatchObject({ priority: 'urgent' });
  });
});
