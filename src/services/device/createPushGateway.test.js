import { createInMemoryLogger } from '../../../dev/fakes/createInMemoryLogger';
import { createManualClock } from '../../../dev/fakes/createManualClock';
import { createPushGateway } from './createPushGateway';

function createConnection(url, { headers, signal }) {
  const chunks = [];
  const pendingReads = [];

  function deliver(chunk) {
    if (pendingReads.length > 0) pendingReads.shift()(chunk);
    else chunks.push(chunk);
  }

  return {
    url,
    headers,
    signal,
    read: async () => chunks.shift() ?? new Promise((resolve) => pendingReads.push(resolve)),
    send: (text) => deliver({ done: false, value: new TextEncoder().encode(text) }),
    end: () => deliver({ done: true }),
  };
}

async function registerGateway({ status = 200, isReachable = true } = {}) {
  const clock = createManualClock(0);
  const connections = [];
  const messages = [];

  async function fetch(url, options) {
    const connection = { ...createConnection(url, options), startedAt: clock.now() };
    connections.push(connection);
    if (!isReachable) throw new Error('fetch failed');
    return { ok: status === 200, body: { getReader: () => connection } };
  }

  const logger = createInMemoryLogger();
  const clientHeaders = { 'App-Version': '1.2.3' };
  const gateway = createPushGateway({ apiUrl: 'https://desk.test', clientHeaders, fetch, clock, logger });
  gateway.onMessage((message) => messages.push(message));
  const endpoint = await gateway.register({
    path: '/desks/1/events',
    getSessionToken: async () => `token-${connections.length + 1}`,
  });
  await clock.advance(0);
  return { gateway, endpoint, clock, connections, messages, logger };
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
afterEach(() => jest.restoreAllMocks());

it('resolves to the URL of the stream', async () => {
  const { endpoint } = await registerGateway();

  expect(endpoint).toBe('https://desk.test/desks/1/events');
});

it('emits changed when the stream opens', async () => {
  const { messages } = await registerGateway();

  expect(messages).toEqual([{ type: 'changed' }]);
});

it('emits a message that arrives in two chunks', async () => {
  const { clock, connections, messages } = await registerGateway();

  connections[0].send('data: {"type":"ticket_assigned",');
  connections[0].send('"ticketId":"7"}\n\n');
  await clock.advance(0);

  expect(messages.at(-1)).toEqual({ type: 'ticket_assigned', ticketId: '7' });
});

it('asks for the session token before each connection', async () => {
  const { clock, connections } = await registerGateway();

  connections[0].end();
  await clock.advance(2000);

  expect(connections.map(({ headers }) => headers.Authorization)).toEqual(['Bearer token-1', 'Bearer token-2']);
});

it('emits changed when the server ends the stream', async () => {
  const { clock, connections, messages } = await registerGateway();

  connections[0].end();
  await clock.advance(0);

  expect(messages).toEqual([{ type: 'changed' }, { type: 'changed' }]);
});

it('emits changed when the server refuses the stream', async () => {
  const { messages } = await registerGateway({ status: 401 });

  expect(messages).toEqual([{ type: 'changed' }]);
});

it('emits nothing while the server is unreachable', async () => {
  const { clock, messages } = await registerGateway({ isReachable: false });

  await clock.advance(10_000);

  expect(messages).toEqual([]);
});

it('doubles the reconnect delay up to 60 s', async () => {
  const { clock, connections } = await registerGateway({ isReachable: false });

  await clock.advance(182_000);

  expect(connections.map(({ startedAt }) => startedAt / 1000)).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

it('replaces a connection that is silent for 60 s', async () => {
  const { clock, connections } = await registerGateway();

  await clock.advance(62_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('keeps a connection that receives heartbeats', async () => {
  const { clock, connections } = await registerGateway();

  await clock.advance(50_000);
  connections[0].send(': heartbeat\n\n');
  await clock.advance(50_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([false]);
});

it('reconnects after a message that is not JSON', async () => {
  const { clock, connections } = await registerGateway();

  connections[0].send('data: <html>\n\n');
  await clock.advance(2000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('leaves no connection or timer after unregister', async () => {
  const { gateway, clock, connections } = await registerGateway();

  gateway.unregister();
  await clock.advance(0);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
  expect(clock.getTimerCount()).toBe(0);
});

it('sends the client headers', async () => {
  const { connections } = await registerGateway();

  expect(connections[0].headers['App-Version']).toBe('1.2.3');
});

it('skips a named event and stays connected', async () => {
  const { clock, connections, messages } = await registerGateway();

  connections[0].send('event: presence\ndata: 3 online\n\ndata: {"type":"visit_assigned","visitId":"1"}\n\n');
  await clock.advance(0);

  expect(messages).toEqual([{ type: 'changed' }, { type: 'visit_assigned', visitId: '1' }]);
});

it('logs a connection failure', async () => {
  const { logger } = await registerGateway({ isReachable: false });

  expect(await logger.readEntries()).toMatchObject([{ message: 'event stream failed' }]);
});
