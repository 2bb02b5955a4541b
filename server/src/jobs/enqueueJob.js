import { prepareStatement } from '../database/statement.js';

const addJob = prepareStatement(`
  SELECT FROM graphile_worker.add_job(
    identifier => $1, payload => $2, max_attempts => $3, job_key => $4, queue_name => $5)`);

/**
 * Adds a job in the transaction of `client`, so a write that is rolled back leaves none. It also issues a NOTIFY there,
 * which serialises the commit with those of other desks (see `runDeskWrite`): call it only for a write that needs a job.
 * @param {string} taskName a key of TASKS
 * @param {object} payload ids only, never an address or users' text
 * @param {object} [options]
 * @param {string} [options.jobKey] replaces a waiting job that has this key
 * @param {number} [options.maxAttempts] by default 25. The delay after attempt n is e^n seconds, and at most 6 hours.
 * @param {?string} [options.queueName] the jobs of one queue run one at a time, on all instances together
 */
export async function enqueueJob(client, taskName, payload, { jobKey, maxAttempts, queueName } = {}) {
  await client.query(addJob([taskName, JSON.stringify(payload), maxAttempts, jobKey, queueName]));
}
