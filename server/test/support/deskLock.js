import { onTestFinished, vi } from 'vitest';

/** Holds a desk's row lock, which keeps that desk's writes in progress until `release` or the test's end. */
export async function holdDeskLock({ pool }, deskId) {
  const client = await pool.connect();
  await client.query('BEGIN; SET LOCAL idle_in_transaction_session_timeout = 0');
  await client.query('SELECT FROM desks WHERE id = $1 FOR UPDATE', [deskId]);
  onTestFinished(() => client.release(true));

  async function listBlockedProcessIds() {
    const { rows } = await pool.query(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rows.map((row) => row.pid);
  }

  return {
    listBlockedProcessIds,
    waitForBlockedWrites: (count) =>
      vi.waitUntil(async () => (await listBlockedProcessIds()).length === count, { timeout: 20_000 }),
    release: () => client.query('COMMIT'),
  };
}
