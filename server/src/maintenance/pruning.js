import { deleteExpiredSignInCodes } from '../auth/codeSql.js';
import { deleteExpiredDashboardSessions } from '../auth/dashboardSessionSql.js';
import { deleteExpiredRateLimits } from '../auth/rateLimits.js';
import { deleteExpiredSessions } from '../auth/sessionSql.js';
import { deleteExpiredImports } from '../imports/sql.js';
import { pruneNotifications } from '../notifications/pruning.js';
import { deleteExpiredIdempotencyKeys } from '../sync/idempotency.js';

const PRUNING_INTERVAL_MS = 60 * 60 * 1000;

export async function pruneExpiredRows({ pool, clock }) {
  const nowMs = clock.now();
  await deleteExpiredSignInCodes(pool, nowMs);
  await deleteExpiredSessions(pool, nowMs);
  await deleteExpiredDashboardSessions(pool, nowMs);
  await deleteExpiredIdempotencyKeys(pool, nowMs);
  await deleteExpiredImports(pool, nowMs);
  await deleteExpiredRateLimits(pool);
  await pruneNotifications({ pool, clock });
}

/** Prunes now and then hourly. It is safe for several instances to do so at once. */
export function schedulePruning({ pool, clock, logger, shutdownSignal }) {
  async function runPruning() {
    try {
      await pruneExpiredRows({ pool, clock });
    } catch (error) {
      if (shutdownSignal.aborted) return;
      logger.error({ err: error }, 'pruning failed; check DATABASE_URL and that "npm run migrate" has been run');
    }
  }

  const interval = setInterval(runPruning, PRUNING_INTERVAL_MS);
  shutdownSignal.addEventListener('abort', () => clearInterval(interval));
  runPruning();
}
