import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createClient, listRecords } from './support/client.js';
import { runSequentially } from './support/concurrency.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { holdDeskLock } from './support/deskLock.js';
import { openEventStream } from './support/eventStream.js';
import { buildBody, createRecord, postRecord } from './support/factories.js';
import { runScript, spawnServer } from './support/processes.js';
import {
  buildEnvironment,
  createTeam,
  generateEmail,
  setUpTestServer,
  startLimitedInstance,
} from './support/testServer.js';

const server = setUpTestServer();

// A child process uses the real time, so its sessions must be issued at the real time.
beforeEach(() => server.clock.setTime(new Date().toISOString()));

describe('SIGTERM', () => {
  it('refuses new connections, answers the write in progress, ends the streams and exits with 0', async () => {
    const { desk, technician } = await createTeam(server);
    const { child, exited, url } = await spawnServer(buildEnvironment(server));
    const stream = await openEventStream(technician, url);
    const lock = await holdDeskLock(server, desk.id);
    const pendingWrite = postRecord(createClient({ ...technician, url }), 'customers');
    await lock.waitForBlockedWrites(1);

    child.kill('SIGTERM');
    await stream.closed;
    await expect(createClient({ url }).get('/health')).rejects.toThrow(/ECONNREFUSED|ECONNRESET/);
    await lock.release();

    expect((await pendingWrite).status).toBe(201);
    expect(await exited).toEqual([0, null]);
  });

  it('exits while the database is frozen', async () => {
    const proxy = await startDatabaseProxy(server.database.url);
    onTestFinished(proxy.stop);
    const { child, exited, url } = await spawnServer({ ...buildEnvironment(server), DATABASE_URL: proxy.url });
    await createClient({ url }).get('/health');
    proxy.freeze();

    child.kill('SIGTERM');

    expect(await exited).toEqual([0, null]);
  });
});

it('stops after its timeout while a write still waits for a lock', async () => {
  const { desk, technician } = await createTeam(server);
  const instance = await startLimitedInstance(server, {
    database: { lockTimeoutMs: 0, statementTimeoutMs: 0, responseTimeoutMs: 0 },
    shutdown: { drainTimeoutMs: 50, timeoutMs: 100 },
  });
  const lock = await holdDeskLock(server, desk.id);
  const pendingWrite = postRecord(instance.connect(technician), 'customers').catch((error) => error);
  await lock.waitForBlockedWrites(1);

  await instance.stop();

  expect(await pendingWrite).toMatchObject({ code: 'ECONNRESET' });
});

describe('a frozen PostgreSQL', () => {
  async function startFrozenDatabase(databaseLimits) {
    const { technician } = await createTeam(server);
    const proxy = await startDatabaseProxy(server.database.url);
    const instance = await startLimitedInstance(server, { database: databaseLimits }, { DATABASE_URL: proxy.url });
    onTestFinished(proxy.stop);
    const member = instance.connect(technician);
    await member.get('/me');
    proxy.freeze();
    return { member, proxy };
  }

  it('gives 503 from /health without waiting for its query', async () => {
    const { member } = await startFrozenDatabase({ healthTimeoutMs: 100, responseTimeoutMs: 0, connectTimeoutMs: 0 });

    expect(await member.get('/health')).toMatchObject({ status: 503, headers: { 'retry-after': '5' } });
  });

  it('gives 503 for a write, and normal answers once it runs again', async () => {
    const { member, proxy } = await startFrozenDatabase({ responseTimeoutMs: 2000, connectTimeoutMs: 2000 });

    const duringFreeze = await postRecord(member, 'customers');
    proxy.unfreeze();

    expect(duringFreeze.body).toMatchObject({ status: 503, code: 'database_unavailable' });
    expect((await postRecord(member, 'customers')).status).toBe(201);
  });
});

describe('SIGKILL under write load', () => {
  it('loses no acknowledged write, and repeating every write stores each once', async () => {
    const { technician } = await createTeam(server);
    const { id: customerId } = await createRecord(technician, 'customers');
    const { child, url } = await spawnServer(buildEnvironment(server));
    const sentBodies = [];
    const acknowledgedIds = [];
    function postTicket(member, body) {
      return member.post('tickets', body, { 'Idempotency-Key': body.id });
    }
    async function writeUntilConnectionFails() {
      const body = buildBody('tickets', { customerId });
      sentBodies.push(body);
      await postTicket(createClient({ ...technician, url }), body);
      if (acknowledgedIds.push(body.id) === 60) child.kill('SIGKILL');
      await writeUntilConnectionFails();
    }

    await Promise.allSettled(Array.from({ length: 8 }, writeUntilConnectionFails));
    const storedIds = (await listRecords(technician, 'tickets')).map((ticket) => ticket.id);
    const repeats = await runSequentially(sentBodies.length, (index) => postTicket(technician, sentBodies[index]));

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(60);
    expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(repeats.map(({ body }) => body.number).sort((left, right) => left - right)).toEqual(
      sentBodies.map((body, index) => index + 1),
    );
  });
});

describe('a PostgreSQL restart', () => {
  it('gives 503 while the database is down, and normal answers afterwards', async () => {
    const { technician } = await createTeam(server);
    const proxy = await startDatabaseProxy(server.database.url);
    onTestFinished(proxy.stop);
    const { url } = await spawnServer({ ...buildEnvironment(server), DATABASE_URL: proxy.url });
    const member = createClient({ ...technician, url });
    const stream = await openEventStream(member);
    function sendRequests() {
      return Promise.all([
        member.get('/health'),
        postRecord(member, 'customers'),
        member.post('/auth/start', { email: generateEmail() }),
      ]);
    }

    await proxy.stop();
    await stream.closed;
    const duringOutage = await sendRequests();
    await proxy.start();
    const afterOutage = await sendRequests();

    expect(duringOutage.map(({ body }) => body.code)).toEqual([
      'database_unavailable',
      'database_unavailable',
      'database_unavailable',
    ]);
    expect(afterOutage.map(({ status }) => status)).toEqual([204, 201, 202]);
  });

  it('gives 503 for a write whose connection is terminated, and accepts its repeat', async () => {
    const { desk, technician } = await createTeam(server);
    const body = buildBody('customers');
    const lock = await holdDeskLock(server, desk.id);
    const pendingWrite = technician.post('customers', body, { 'Idempotency-Key': body.id });
    await lock.waitForBlockedWrites(1);

    await server.pool.query('SELECT pg_terminate_backend($1)', await lock.listBlockedProcessIds());
    const interrupted = await pendingWrite;
    await lock.release();

    expect(interrupted.body).toMatchObject({ status: 503, code: 'database_unavailable' });
    expect((await technician.post('customers', body, { 'Idempotency-Key': body.id })).status).toBe(201);
  });
});

it('acknowledges nothing when the last statement before COMMIT fails', async () => {
  const { technician } = await createTeam(server);
  await server.pool.query("ALTER TABLE idempotency_keys ADD CHECK (key <> 'rejected')");

  const response = await technician.post('customers', buildBody('customers'), { 'Idempotency-Key': 'rejected' });

  expect(response.body).toMatchObject({ status: 500, code: 'internal_error' });
  expect(await listRecords(technician, 'customers')).toEqual([]);
});

it('answers HEAD /health', async () => {
  expect((await fetch(`${server.url}/health`, { method: 'HEAD' })).status).toBe(204);
});

it('names every missing variable and exits with 1', async () => {
  const { exitCode, stderr } = await runScript('src/main.js', [], {
    DATABASE_URL: undefined,
    SMTP_URL: undefined,
    MAIL_FROM: undefined,
  });

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL.*MAIL_FROM.*SMTP_URL/s);
});
