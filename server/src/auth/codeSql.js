export async function saveShortCode(pool, { email, salt, codeHash, expiresAt }) {
  await pool.query(
    `INSERT INTO sign_in_codes (email, salt, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET salt = $2, code_hash = $3, expires_at = $4, attempt_count = 0`,
    [email, salt, codeHash, expiresAt],
  );
}

/**
 * Counts an attempt before the code is compared, so that each of several concurrent guesses gets its own number.
 * @returns {Promise<{ salt: Buffer, codeHash: Buffer, attemptCount: number } | undefined>} nothing if the code is
 *   absent or expired
 */
export async function countShortCodeAttempt(pool, { email, now }) {
  const { rows } = await pool.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1 AND expires_at > $2
     RETURNING salt, code_hash AS "codeHash", attempt_count AS "attemptCount"`,
    [email, now],
  );
  return rows[0];
}

/** @returns {Promise<boolean>} false if a concurrent request has used or replaced the code */
export async function deleteShortCode(client, { email, codeHash }) {
  const { rowCount } = await client.query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2', [
    email,
    codeHash,
  ]);
  return rowCount === 1;
}

/** @returns {Promise<boolean>} false if `email` has an unused code from the same period */
export async function insertLongCode(pool, { email, periodNumber, codeHash, expiresAt }) {
  const { rowCount } = await pool.query(
    `INSERT INTO long_sign_in_codes (email, period_number, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [email, periodNumber, codeHash, expiresAt],
  );
  return rowCount === 1;
}

/** @returns {Promise<{ isExpired: boolean } | undefined>} nothing if `email` has no such code */
export async function deleteLongCode(client, { email, codeHash, now }) {
  const { rows } = await client.query(
    'DELETE FROM long_sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING expires_at <= $3 AS "isExpired"',
    [email, codeHash, now],
  );
  return rows[0];
}

export async function deleteExpiredSignInCodes(pool, nowMs) {
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [new Date(nowMs)]);
  await pool.query('DELETE FROM long_sign_in_codes WHERE expires_at <= $1', [new Date(nowMs)]);
}

export async function deleteAllSignInCodes(pool) {
  await pool.query('DELETE FROM sign_in_codes');
  await pool.query('DELETE FROM long_sign_in_codes');
}

export async function findUserByEmail(client, email) {
  const { rows } = await client.query('SELECT id, email, display_name AS "displayName" FROM users WHERE email = $1', [
    email,
  ]);
  return rows[0];
}
