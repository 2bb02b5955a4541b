import { setTimeout } from 'node:timers/promises';
import { queryDatabase } from './database.mjs';

const JOBS_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Makes every waiting job of a running server due, and resolves when each has had one attempt. */
export async function runPendingJobs(databaseUrl) {
  const jobs = await queryDatabase(
    databaseUrl,
    `SELECT id, attempts - (locked_at IS NOT NULL)::int AS "attemptCount" FROM graphile_worker.jobs
     WHERE attempts < max_attempts OR locked_at IS NOT NULL`,
  );
  const ids = jobs.map((job) => job.id);
  await queryDatabase(databaseUrl, 'SELECT graphile_worker.reschedule_jobs($1, run_at => now())', [ids]);

  const deadline = Date.now() + JOBS_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const unfinishedJobs = await queryDatabase(
      databaseUrl,
      `SELECT FROM graphile_worker.jobs JOIN unnest($1::bigint[], $2::int[]) AS pending (id, attempt_count) USING (id)
       WHERE locked_at IS NOT NULL OR (attempts = attempt_count AND run_at <= now())`,
      [ids, jobs.map((job) => job.attemptCount)],
    );
    if (unfinishedJobs.length === 0) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`jobs ${ids.join(', ')} did not all run within ${JOBS_TIMEOUT_MS} ms`);
}
