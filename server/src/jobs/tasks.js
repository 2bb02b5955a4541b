import { scheduleAllPlans, scheduleDeskPlans } from '../maintenance-plans/jobs.js';
import { mailUnseenNotifications } from '../notifications/mailTask.js';
import { mailReport } from '../report-deliveries/mailReport.js';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.js';

/**
 * Each task is `async (context, payload, helpers)`, with `{ pool, mailer, clock, logger, limits, publicUrl }` and
 * graphile-worker's helpers. A task that throws is retried, and one whose instance was killed runs again, so every task
 * must be safe to repeat.
 */
export const TASKS = {
  'mail-notifications': mailUnseenNotifications,
  'mail-report': mailReport,
  'schedule-all-plans': scheduleAllPlans,
  'schedule-desk-plans': scheduleDeskPlans,
  'unlock-abandoned-jobs': unlockAbandonedJobs,
};

/** graphile-worker's cron items, in UTC. Each time is scheduled once, however many instances run. */
export const CRON_ITEMS = [
  // The backfill makes up at once for the run that was missed while every instance was down.
  { task: 'schedule-all-plans', match: '0 * * * *', options: { backfillPeriod: 3_600_000, jobKey: 'plans' } },
  { task: 'mail-notifications', match: '* * * * *', options: { jobKey: 'mail-notifications' } },
  { task: 'unlock-abandoned-jobs', match: '* * * * *', options: { priority: -1, jobKey: 'unlock' } },
];
