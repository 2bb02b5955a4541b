import { EventEmitter } from 'node:events';
import { Logger } from 'graphile-worker';
import pTimeout from 'p-timeout';
import { TASKS } from './tasks.js';

const LOG_LEVELS = { error: 'warn', warning: 'warn', info: 'debug', debug: 'trace' };

/** @returns {import('graphile-worker').RunnerOptions} for one run; graphile-worker caches state by this object */
export function buildWorkerOptions(context) {
  const { pool, logger, limits } = context;
  const events = new EventEmitter();
  events.on('job:error', ({ job, error }) => logger.error(describeFailure(job, error), 'job failed'));

  return {
    pgPool: pool,
    taskList: Object.fromEntries(Object.entries(TASKS).map(([name, task]) => [name, bindTask(context, task)])),
    concurrency: limits.jobs.concurrency,
    pollInterval: limits.jobs.pollIntervalMs,
    noHandleSignals: true,
    events,
    logger: new Logger(() => (level, message, details) => {
      if (!details?.failure) logger[LOG_LEVELS[level]]({ detail: message }, 'job runner');
    }),
    // Without batching, a database error while a result is stored is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** A task that times out is retried while it still runs, so `helpers.abortSignal` aborts then, as it does at shutdown. */
function bindTask(context, task) {
  const milliseconds = context.limits.jobs.taskTimeoutMs;
  return async (payload, helpers) => {
    const timeout = new AbortController();
    const abortSignal = AbortSignal.any([helpers.abortSignal, timeout.signal]);
    try {
      await pTimeout(task(context, payload, { ...helpers, abortSignal }), { milliseconds });
    } finally {
      timeout.abort();
    }
  };
}

/** Leaves out the error's message, in which a mail server or PostgreSQL can quote an address or users' text. */
function describeFailure(job, error) {
  return {
    task: job.task_identifier,
    jobId: job.id,
    attempt: job.attempts,
    maxAttempts: job.max_attempts,
    errorType: error.name,
    errorCode: error.code,
    smtpStatus: error.responseCode,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
  };
}
