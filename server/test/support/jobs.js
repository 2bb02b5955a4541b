import { runOnce } from 'graphile-worker';
import { vi } from 'vitest';
import { SERVER_LIMITS } from '../../src/capacity/limits.js';
import { enqueueJob } from '../../src/jobs/enqueueJob.js';
import { buildWorkerOptions } from '../../src/jobs/workerOptions.js';
import { createMailer } from '../../src/mail/mailer.js';
import { buildEnvironment, createTestLogger } from './testServer.js';

// PostgreSQL dates these by its own clock, not by the test's.
const IMMEDIATE_JOBS_SQL = 'attempts = 0 AND run_at IN (created_at, updated_at)';
const RETRIED_JOBS_SQL = 'attempts > 0 AND attempts < max_attempts';

/**
 * Runs the jobs that are due by `server.clock`, two at a time, and those that they add. A job that failed in an earlier
 * call gets one more attempt. `config` overrides the server's environment.
 * @returns {Promise<Error[]>} what the tasks threw
 */
export async function runDueJobs(server, config = {}) {
  const environment = { ...buildEnvironment(server), ...config };
  const mailer = createMailer(environment);
  const { pool, clock } = server;
  const logger = createTestLogger(server);
  const context = { pool, mailer, clock, logger, limits: SERVER_LIMITS, publicUrl: environment.PUBLIC_URL };
  const options = { ...buildWorkerOptions(context), useNodeTime: true };
  const errors = [];
  options.events.on('job:error', ({ error }) => errors.push(error));

  await makeJobsDue(server, `(${IMMEDIATE_JOBS_SQL}) OR (${RETRIED_JOBS_SQL})`);
  vi.setSystemTime(clock.now());
  try {
    do {
      await runOnce(options);
    } while ((await makeJobsDue(server, IMMEDIATE_JOBS_SQL)) > 0);
  } finally {
    vi.useRealTimers();
    await mailer.close();
  }
  return errors;
}

/** Runs one task as its cron item would, along with the other due jobs. */
export async function runTask(server, taskName, payload = {}) {
  await enqueueJob(server.pool, taskName, payload);
  return runDueJobs(server);
}

/** @returns {Promise<object[]>} the rows of graphile-worker's `jobs` view for one task */
export async function listJobs({ pool }, taskName) {
  const { rows } = await pool.query('SELECT * FROM graphile_worker.jobs WHERE task_identifier = $1', [taskName]);
  return rows;
}

export async function deleteJobs({ pool }) {
  // complete_jobs skips a job that an earlier test's outage left locked.
  await pool.query('SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs))');
  await pool.query('SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))');
}

async function makeJobsDue({ pool, clock }, conditionSql) {
  const { rowCount } = await pool.query(
    `SELECT FROM graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs WHERE ${conditionSql}), run_at => $1)`,
    [new Date(clock.now())],
  );
  return rowCount;
}
