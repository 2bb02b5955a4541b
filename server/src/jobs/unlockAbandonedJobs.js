/**
 * graphile-worker keeps a killed worker's jobs locked for 4 hours. No running worker holds a lock for longer than
 * `limits.jobs.taskTimeoutMs`, so an older lock identifies one that has died.
 */
export async function unlockAbandonedJobs({ pool, logger, limits }) {
  const { rows } = await pool.query(
    `SELECT DISTINCT locked_by AS "workerId" FROM graphile_worker.jobs
     WHERE locked_at < now() - $1 * interval '1 millisecond'`,
    [limits.jobs.abandonedAfterMs],
  );
  if (rows.length === 0) return;

  await pool.query('SELECT graphile_worker.force_unlock_workers($1)', [rows.map((row) => row.workerId)]);
  logger.warn({ workerCount: rows.length }, 'unlocked abandoned jobs');
}
