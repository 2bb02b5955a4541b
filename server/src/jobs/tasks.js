import { mailReport } from '../report-deliveries/mailReport.js';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.js';

/**
 * Each task is `async (context, payload, helpers)`, with `{ pool, mailer, clock, logger, limits, publicUrl }` and
 * graphile-worker's helpers. A task that throws is retried, and one whose instance was killed runs again, so every task
 * must be safe to repeat.
 */
export const TASKS = {
  'mail-report': mailReport,
  'unlock-abandoned-jobs': unlockAbandonedJobs,
};

/** graphile-worker's cron items, in UTC. Each time is scheduled once, however many instances run. */
export const CRON_ITEMS = [
  { task: 'unlock-abandoned-jobs', match: '* * * * *', options: { priority: -1, jobKey: 'unlock' } },
];
