/** Lends a connection to `work`, and rolls back whatever transaction `work` leaves open by throwing. */
export async function runWithClient(pool, work) {
  const client = await pool.connect();
  let rollbackError;
  try {
    return await work(client);
  } catch (error) {
    await client.query('ROLLBACK').catch((cause) => {
      rollbackError = cause;
    });
    throw error;
  } finally {
    // With an error the pool discards the connection.
    client.release(rollbackError);
  }
}

export function runTransaction(pool, work) {
  return runWithClient(pool, async (client) => {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  });
}
