export async function saveSignInCode(pool, { email, salt, codeHash, expiresAt }) {
  await pool.query(
    `INSERT INTO sign_in_codes (email, salt, code_hash, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO UPDATE SET salt = $2, code_hash = $3, expires_at = $4, attempt_count = 0`,
    [email, salt, codeHash, expiresAt],
  );
}

/**
 * Counts an attempt before the code is compared, so that concurrent guesses cannot exceed `maxAttemptCount`.
 * @returns {Promise<{ salt: Buffer, codeHash: Buffer } | undefined>} nothing if the code is absent, expired or used up
 */
export async function claimCodeAttempt(pool, { email, maxAttemptCount, now }) {
  const { rows } = await pool.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND attempt_count < $2 AND expires_at > $3 RETURNING salt, code_hash AS "codeHash"`,
    [email, maxAttemptCount, now],
  );
  return rows[0];
}

/** @returns {Promise<boolean>} false if a concurrent request has used or replaced the code */
export async function deleteSignInCode(client, { email, codeHash }) {
  const { rowCount } = await client.query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2', [
    email,
    codeHash,
  ]);
  return rowCount === 1;
}

export async function deleteExpiredSignInCodes(pool, nowMs) {
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [new Date(nowMs)]);
}

export async function findUserByEmail(client, email) {
  const { rows } = await client.query('SELECT id, email, display_name AS "displayName" FROM users WHERE email = $1', [
    email,
  ]);
  return rows[0];
}
