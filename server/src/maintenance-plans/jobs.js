import { enqueueJob } from '../jobs/enqueueJob.js';
import { runDeskWrite } from '../sync/deskWrite.js';
import { schedulePlan } from './scheduling.js';
import { listDeskIdsToSchedule, listPlanIdsToSchedule } from './sql.js';

// The next hour's run tries again anyway.
const MAX_ATTEMPTS = 3;

/** Adds one job for each desk, so that a desk that fails or is slow holds up no other. */
export async function scheduleAllPlans({ pool, clock }) {
  for (const deskId of await listDeskIdsToSchedule(pool, clock.now())) {
    await enqueueJob(pool, 'schedule-desk-plans', { deskId }, { jobKey: `plans:${deskId}`, maxAttempts: MAX_ATTEMPTS });
  }
}

/** Each plan has its own transaction, which holds the desk's lock briefly and fails alone. */
export async function scheduleDeskPlans(context, { deskId }) {
  const { pool, clock, logger } = context;
  const failedPlanIds = [];
  for (const planId of await listPlanIdsToSchedule(pool, deskId, clock.now())) {
    try {
      await runDeskWrite(context, { deskId }, async (write) => {
        await schedulePlan(write, planId);
        // Otherwise every open phone would ask for changes once for each plan.
        if (write.changedRecords.size === 0) write.events.length = 0;
      });
    } catch (error) {
      logger.error({ err: error, deskId, planId }, 'scheduling a maintenance plan failed');
      failedPlanIds.push(planId);
    }
  }
  if (failedPlanIds.length > 0) throw new Error(`scheduling failed for plans ${failedPlanIds.join(', ')}`);
}
