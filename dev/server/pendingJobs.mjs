import { setTimeout } from 'node:timers/promises';
import { queryDatabase } from './database.mjs';

const JOBS_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Resolves when a running server has no job that is due or in progress. */
export async function waitForDueJobs(databaseUrl) {
  const deadline = Date.now() + JOBS_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const dueJobs = await queryDatabase(
      databaseUrl,
      'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (attempts < max_attempts AND run_at <= now())',
    );
    if (dueJobs.length === 0) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`the server still has due jobs after ${JOBS_TIMEOUT_MS} ms`);
}

/** Makes every waiting job due, and resolves when each has had an attempt. */
export async function runPendingJobs(databaseUrl) {
  await queryDatabase(
    databaseUrl,
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await waitForDueJobs(databaseUrl);
}
