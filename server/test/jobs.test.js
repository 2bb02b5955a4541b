import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { runTransaction } from '../src/database/transaction.js';
import { enqueueJob } from '../src/jobs/enqueueJob.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { deleteJobs, listJobs, runDueJobs, runTask } from './support/jobs.js';
import { setUpTestServer, startLimitedInstance } from './support/testServer.js';

const probeTask = vi.hoisted(() => vi.fn());
vi.mock('../src/jobs/tasks.js', async (importOriginal) => {
  const { TASKS } = await importOriginal();
  return { TASKS: { ...TASKS, probe: probeTask }, CRON_ITEMS: [] };
});

const server = setUpTestServer();

beforeEach(async () => {
  probeTask.mockReset().mockResolvedValue();
  await deleteJobs(server);
});

function startWorker(config, limitOverrides) {
  const jobs = { concurrency: 2, pollIntervalMs: 50, restartDelayMs: 50 };
  return startLimitedInstance(server, { jobs, ...limitOverrides }, config);
}

async function startProxy() {
  const proxy = await startDatabaseProxy(server.database.url);
  onTestFinished(proxy.stop);
  return proxy;
}

/** Starts a job that ends when the returned function is called. */
async function startBlockedJob() {
  let finishJob;
  probeTask.mockImplementationOnce(() => new Promise((resolve) => (finishJob = resolve)));
  await enqueueJob(server.pool, 'probe', { name: 'blocked' });
  return vi.waitUntil(() => finishJob, { timeout: 20_000 });
}

function listPayloadNames() {
  return probeTask.mock.calls.map(([, payload]) => payload.name);
}

it('drops the job of a transaction that is rolled back', async () => {
  const transaction = runTransaction(server.pool, async (client) => {
    await enqueueJob(client, 'probe', {});
    throw new Error('refused');
  });

  await expect(transaction).rejects.toThrow('refused');
  expect(await listJobs(server, 'probe')).toEqual([]);
});

it('replaces a waiting job that has the same key', async () => {
  await enqueueJob(server.pool, 'probe', { name: 'first' }, { jobKey: 'key' });
  await enqueueJob(server.pool, 'probe', { name: 'second' }, { jobKey: 'key' });

  await runDueJobs(server);

  expect(listPayloadNames()).toEqual(['second']);
});

it("logs a failure without the error's message", async () => {
  probeTask.mockRejectedValue(Object.assign(new Error('dana@example.com is unknown'), { responseCode: 550 }));

  await runTask(server, 'probe');

  const entry = server.logLines.map((line) => JSON.parse(line)).findLast(({ msg }) => msg === 'job failed');
  expect(entry).toMatchObject({ task: 'probe', attempt: 1, smtpStatus: 550 });
  expect(server.logLines.join()).not.toContain('dana@example.com');
});

it('runs each job once on two instances', async () => {
  await Promise.all([startWorker(), startWorker()]);

  await Promise.all([...'abcdef'].map((name) => enqueueJob(server.pool, 'probe', { name })));

  await expect.poll(() => listJobs(server, 'probe')).toEqual([]);
  expect(listPayloadNames().sort().join('')).toBe('abcdef');
});

it('finishes the job in progress before it stops', async () => {
  const instance = await startWorker();
  const finishJob = await startBlockedJob();

  const stopped = instance.stop();
  finishJob();
  await stopped;

  expect(await listJobs(server, 'probe')).toEqual([]);
});

it('starts to run jobs when a database that was down at the start comes up', async () => {
  const proxy = await startProxy();
  await proxy.stop();
  await startWorker({ DATABASE_URL: proxy.url });
  await enqueueJob(server.pool, 'probe', { name: 'waiting' });

  await proxy.start();

  await expect.poll(listPayloadNames).toEqual(['waiting']);
});

it('runs jobs again after a database freeze', async () => {
  const proxy = await startProxy();
  await startWorker({ DATABASE_URL: proxy.url }, { database: { responseTimeoutMs: 1000, connectTimeoutMs: 1000 } });
  const finishJob = await startBlockedJob();
  server.logLines.length = 0;

  proxy.freeze();
  finishJob();
  await expect.poll(() => server.logLines.join()).toContain('Failed to complete jobs');
  proxy.unfreeze();
  await enqueueJob(server.pool, 'probe', { name: 'later' });

  await expect.poll(listPayloadNames).toContain('later');
});

it('repeats a job whose result was lost in an outage, once its lock counts as abandoned', async () => {
  const proxy = await startProxy();
  await startWorker({ DATABASE_URL: proxy.url });
  const finishJob = await startBlockedJob();
  server.logLines.length = 0;
  await proxy.stop();
  finishJob();
  await expect.poll(() => server.logLines.join()).toContain('Failed to complete jobs');
  await proxy.start();

  await server.pool.query("UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '6 minutes'");
  await enqueueJob(server.pool, 'unlock-abandoned-jobs', {});

  await expect.poll(listPayloadNames).toEqual(['blocked', 'blocked']);
});

it('leaves the lock of a running job alone', async () => {
  await startWorker();
  const finishJob = await startBlockedJob();

  await enqueueJob(server.pool, 'unlock-abandoned-jobs', {});
  await expect.poll(() => listJobs(server, 'unlock-abandoned-jobs')).toEqual([]);

  expect(await listJobs(server, 'probe')).toMatchObject([{ attempts: 1, locked_at: expect.any(Date) }]);
  finishJob();
});
