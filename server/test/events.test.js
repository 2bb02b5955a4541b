import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { removeMember } from '../src/admin/members.js';
import { runConcurrently } from './support/concurrency.js';
import { openEventStream } from './support/eventStream.js';
import { createRecord, createTicket, createVisit, updateRecord } from './support/factories.js';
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
  const { manager, technician } = await createTeam(server);
  const { customerId } = await createTicket(manager);
  const stream = await openEventStream(technician);

  await createRecord((await createTeam(server)).manager, 'customers');
  await manager.delete(`customers/${customerId}`);
  const { id: visitId } = await createVisit(manager, { customerId, technicianId: technician.userId });

  await expect.poll(() => stream.events).toEqual([CHANGED, { type: 'visit_assigned', visitId }]);
});

it('announces an assignment only to the assignee', async () => {
  const { manager, technician, colleague } = await createTeam(server);
  const { id: ticketId } = await createTicket(manager);
  const [assigneeStream, otherStream] = [await openEventStream(technician), await openEventStream(colleague)];

  await updateRecord(manager, 'tickets', ticketId, { assigneeId: technician.userId });
  await createRecord(manager, 'customers');

  await expect.poll(() => assigneeStream.events).toEqual([CHANGED, { type: 'ticket_assigned', ticketId }, CHANGED]);
  await expect.poll(() => otherStream.events).toEqual([CHANGED, CHANGED]);
});

it("does not announce one's own assignment", async () => {
  const { technician } = await createTeam(server);
  const { id: customerId } = await createRecord(technician, 'customers');
  const stream = await openEventStream(technician);

  await createTicket(technician, { customerId, assigneeId: technician.userId });
  await createRecord(technician, 'customers');

  await expect.poll(() => stream.events).toEqual([CHANGED, CHANGED]);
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
