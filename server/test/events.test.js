import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { removeMember } from '../src/admin/members.js';
import { runDeskWrite } from '../src/sync/deskWrite.js';
import { createVisit } from '../src/visits/rules.js';
import { listRecords } from './support/client.js';
import { runConcurrently } from './support/concurrency.js';
import { openEventStream } from './support/eventStream.js';
import { buildBody, createRecord, createTicket } from './support/factories.js';
import { createTeam, setUpTestServer, startInstance } from './support/testServer.js';

const server = setUpTestServer();
const CHANGED = { type: 'changed' };
const LISTENERS_SQL = "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'";

afterEach(() => vi.useRealTimers());

it('delivers a change made through one instance to a stream on another', async () => {
  const { technician, colleague } = await createTeam(server);
  const otherInstance = await startInstance(server);
  onTestFinished(otherInstance.stop);
  const stream = await openEventStream(colleague, otherInstance.url);

  await createRecord(technician, 'customers');

  await expect.poll(() => stream.events).toEqual([CHANGED]);
});

it("delivers nothing for another desk's change or a refused write", async () => {
  const { desk, manager, technician } = await createTeam(server);
  const { customerId } = await createTicket(manager);
  const stream = await openEventStream(technician);

  await createRecord((await createTeam(server)).manager, 'customers');
  await manager.delete(`customers/${customerId}`);
  await removeMember(server, desk.id, technician.email);

  await stream.closed;
  expect(stream.events).toEqual([]);
});

it('announces a write that assigns 300 visits with one event', async () => {
  const { desk, manager, technician } = await createTeam(server);
  const { id: customerId } = await createRecord(manager, 'customers');
  const stream = await openEventStream(technician);
  const member = { userId: manager.userId, role: 'manager' };

  await runDeskWrite(server, { deskId: desk.id, member }, async (write) => {
    for (let index = 0; index < 300; index += 1) {
      await createVisit(write, buildBody('visits', { customerId, technicianId: technician.userId }));
    }
  });

  await expect.poll(() => stream.events).toEqual([CHANGED]);
  expect(await listRecords(technician, 'notifications')).toHaveLength(300);
});

it('ends the stream of a removed member, and only theirs', async () => {
  const { desk, technician, colleague } = await createTeam(server);
  const [removedStream, otherStream] = [await openEventStream(technician), await openEventStream(colleague)];

  await removeMember(server, desk.id, technician.email);

  await removedStream.closed;
  expect(removedStream.events).toEqual([]);
  await expect.poll(() => otherStream.events).toEqual([CHANGED]);
});

it('ends the stream on sign-out', async () => {
  const { technician } = await createTeam(server);
  const stream = await openEventStream(technician);

  await technician.post('/auth/sign-out');

  await expect(stream.closed).resolves.toBeUndefined();
});

it('sends a heartbeat after 25 s', async () => {
  const { technician } = await createTeam(server);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const stream = await openEventStream(technician);

  vi.advanceTimersByTime(25_000);

  await expect.poll(() => stream.comments).toEqual(['connected', 'heartbeat']);
});

it('ends the stream at the first heartbeat after the session token expires', async () => {
  const { technician } = await createTeam(server);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const stream = await openEventStream(technician);
  server.clock.advance({ minutes: 60 });

  vi.advanceTimersByTime(25_000);

  await stream.closed;
  expect(stream.comments).toEqual(['connected']);
});

it('ends the streams when the LISTEN connection is lost, and serves them again on reconnect', async () => {
  const { technician, colleague } = await createTeam(server);
  const lostStreams = [await openEventStream(technician), await openEventStream(colleague)];

  await server.pool.query(`SELECT pg_terminate_backend(pid) ${LISTENERS_SQL}`);
  await Promise.all(lostStreams.map((stream) => stream.closed));
  const newStream = await openEventStream(technician);
  await createRecord(colleague, 'customers');

  await expect.poll(() => newStream.events).toEqual([CHANGED]);
});

it('shares one database connection among 25 streams, and closes it after the last', async () => {
  const { technician } = await createTeam(server);
  async function countListeners() {
    return (await server.pool.query(`SELECT ${LISTENERS_SQL}`)).rowCount;
  }

  const streams = await runConcurrently(25, () => openEventStream(technician));
  await expect.poll(countListeners).toBe(1);

  streams.forEach((stream) => stream.close());
  await expect.poll(countListeners).toBe(0);
});
