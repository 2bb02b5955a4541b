import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database/pool.js';
import { CRON_ITEMS } from './tasks.js';
import { buildWorkerOptions } from './workerOptions.js';

/**
 * Runs jobs until `shutdownSignal` aborts, and resolves when those in progress have ended. graphile-worker does not
 * start without a database and stops after some database errors, so it is started again after each.
 */
export async function runJobs({ databaseUrl, shutdownSignal, ...services }) {
  const { logger, limits } = services;
  if (limits.jobs.concurrency === 0) return;

  // A pool of their own keeps jobs from taking the connections of requests.
  const pool = createPool(databaseUrl, logger, { ...limits.database, connectionCount: limits.jobs.connectionCount });
  while (!shutdownSignal.aborted) {
    try {
      await runWorker({ ...services, pool }, shutdownSignal);
    } catch (error) {
      logger.error({ err: error }, 'job runner failed');
    }
    await waitForRestart(limits.jobs.restartDelayMs, shutdownSignal);
  }
  await pool.end();
}

async function runWorker(context, shutdownSignal) {
  const options = { ...buildWorkerOptions(context), parsedCronItems: parseCronItems(CRON_ITEMS) };
  const stopController = new AbortController();
  const requestStop = () => stopController.abort();
  const stopRequested = once(stopController.signal, 'abort');
  // graphile-worker caches the failure of its first poll, and would never take a job.
  options.events.on('worker:getJob:error', requestStop);
  options.events.once('worker:getJob:empty', () => options.events.off('worker:getJob:error', requestStop));

  shutdownSignal.addEventListener('abort', requestStop);
  try {
    const runner = await run(options);
    const hasEnded = await Promise.race([once(options.events, 'stop'), stopRequested.then(() => null)]);
    if (!hasEnded) await runner.stop();
    await runner.promise;
  } finally {
    shutdownSignal.removeEventListener('abort', requestStop);
  }
}

async function waitForRestart(delayMs, signal) {
  try {
    await setTimeout(delayMs, undefined, { signal });
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}
