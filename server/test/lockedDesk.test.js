import { describe, expect, it, onTestFinished } from 'vitest';
import { listRecords } from './support/client.js';
import { countStatuses, runConcurrently } from './support/concurrency.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { holdDeskLock } from './support/deskLock.js';
import { postRecord } from './support/factories.js';
import { createTeam, generateEmail, setUpTestServer, startLimitedInstance } from './support/testServer.js';

// No timeout may end a wait before the test does.
const WITHOUT_TIMEOUTS = {
  database: { connectionCount: 4, lockTimeoutMs: 0, statementTimeoutMs: 0, responseTimeoutMs: 0 },
  writes: { waitTimeoutMs: 60_000 },
};

const server = setUpTestServer();

async function setUpLockedDesk(limits, config) {
  const { desk, technician } = await createTeam(server);
  const instance = await startLimitedInstance(server, limits, config);
  return { technician, instance, member: instance.connect(technician), lock: await holdDeskLock(server, desk.id) };
}

describe('while 16 writes wait for the lock of a desk', () => {
  async function queueWrites() {
    const { instance, member, lock } = await setUpLockedDesk(WITHOUT_TIMEOUTS);
    const pendingWrites = runConcurrently(16, () => postRecord(member, 'customers'));
    await lock.waitForBlockedWrites(2);
    async function finishWrites() {
      await lock.release();
      return pendingWrites;
    }
    return { instance, member, finishWrites };
  }

  it("another desk's write, sign-in, /health and the desk's own reads are answered", async () => {
    const { technician: otherTechnician } = await createTeam(server);
    const { instance, member, finishWrites } = await queueWrites();

    const responses = [
      await postRecord(instance.connect(otherTechnician), 'customers'),
      await member.post('/auth/start', { email: generateEmail() }),
      await member.get('/health'),
      await member.get('customers'),
    ];
    await finishWrites();

    expect(responses.map(({ status }) => status)).toEqual([201, 202, 204, 200]);
  });

  it('none of them is lost', async () => {
    const { finishWrites } = await queueWrites();

    expect(countStatuses(await finishWrites())).toEqual({ 201: 16 });
  });
});

it('answers 429 with Retry-After to a write beyond those that may wait', async () => {
  const limits = { ...WITHOUT_TIMEOUTS, writes: { ...WITHOUT_TIMEOUTS.writes, maxWaitingCount: 1 } };
  const { member, lock } = await setUpLockedDesk(limits);
  const pendingWrites = Array.from({ length: 4 }, () => postRecord(member, 'customers'));

  const refusal = await Promise.race(pendingWrites);
  await lock.release();

  expect(refusal).toMatchObject({ status: 429, headers: { 'retry-after': '5' }, body: { code: 'desk_busy' } });
  expect(countStatuses(await Promise.all(pendingWrites))).toEqual({ 201: 3, 429: 1 });
});

it.each(['lockTimeoutMs', 'statementTimeoutMs'])(
  'answers 503 with Retry-After once a write has waited for %s, and stores nothing',
  async (limitName) => {
    const { technician, member, lock } = await setUpLockedDesk({
      database: { ...WITHOUT_TIMEOUTS.database, [limitName]: 500 },
    });

    const response = await postRecord(member, 'customers');
    await lock.release();

    expect(response).toMatchObject({ status: 503, headers: { 'retry-after': '5' }, body: { code: 'server_busy' } });
    expect(await listRecords(technician, 'customers')).toEqual([]);
  },
);

it('accepts writes again after an instance froze with the lock, whose own write is rolled back', async () => {
  const proxy = await startDatabaseProxy(server.database.url);
  onTestFinished(proxy.stop);
  const limits = { database: { ...WITHOUT_TIMEOUTS.database, idleTransactionTimeoutMs: 500 } };
  const { technician, member, lock } = await setUpLockedDesk(limits, { DATABASE_URL: proxy.url });
  const frozenWrite = postRecord(member, 'customers', { name: 'Frozen' });
  await lock.waitForBlockedWrites(1);
  proxy.freeze();
  await lock.release();

  await postRecord(technician, 'customers', { name: 'Kiln Bakery' });
  proxy.unfreeze();

  expect((await frozenWrite).status).toBe(503);
  expect(await listRecords(technician, 'customers')).toMatchObject([{ name: 'Kiln Bakery' }]);
});
