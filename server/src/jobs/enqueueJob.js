import { prepareStatement } from '../database/statement.js';

const addJob = prepareStatement(`
  SELECT FROM graphile_worker.add_job(
    identifier => $1, payload => $2, run_at => $3, max_attempts => $4, job_key => $5, job_key_mode => $6)`);

/**
 * Adds a job in the transaction of `client`, so a write that is rolled back leaves none. It also issues a NOTIFY there,
 * which serialises the commit with those of other desks (see `runDeskWrite`): call it only for a write that needs a job.
 * @param {string} taskName a key of TASKS
 * @param {object} payload ids only, never an address or users' text
 * @param {object} [options]
 * @param {Date|string} [options.runAt] by default now
 * @param {string} [options.jobKey] merges the job with a waiting one that has this key
 * @param {'replace'|'preserve_run_at'} [options.jobKeyMode] whether the merged job takes the new `runAt`
 * @param {number} [options.maxAttempts] by default 25. The delay after attempt n is e^n seconds, and at most 6 hours.
 */
export async function enqueueJob(
  client,
  taskName,
  payload,
  { runAt, jobKey, jobKeyMode = 'replace', maxAttempts } = {},
) {
  await client.query(addJob([taskName, JSON.stringify(payload), runAt, maxAttempts, jobKey, jobKeyMode]));
}
