export async function insertDashboardSession(client, { tokenHash, csrfToken, userId, deskId, expiresAt }) {
  await client.query(
    'INSERT INTO dashboard_sessions (token_hash, csrf_token, user_id, desk_id, expires_at) VALUES ($1, $2, $3, $4, $5)',
    [tokenHash, csrfToken, userId, deskId, expiresAt],
  );
}

export async function selectDashboardSession(pool, tokenHash, now) {
  const { rows } = await pool.query(
    `SELECT dashboard_sessions.id, csrf_token AS "csrfToken", desk_id AS "linkedDeskId",
       json_build_object('id', users.id, 'email', email, 'displayName', display_name) AS user
     FROM dashboard_sessions JOIN users ON users.id = user_id WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  return rows[0];
}

export async function updateDashboardSession(pool, id, { deskId, csrfToken }) {
  await pool.query('UPDATE dashboard_sessions SET desk_id = $2, csrf_token = $3 WHERE id = $1', [
    id,
    deskId,
    csrfToken,
  ]);
}

export async function deleteDashboardSession(pool, id) {
  await pool.query('DELETE FROM dashboard_sessions WHERE id = $1', [id]);
}

export async function deleteMemberDashboardSessions(pool, { deskId, userId }, keptSessionId) {
  await pool.query('DELETE FROM dashboard_sessions WHERE desk_id = $1 AND user_id = $2 AND id <> $3', [
    deskId,
    userId,
    keptSessionId,
  ]);
}

/** @returns {Promise<number>} how many sessions were deleted */
export async function deleteUserDashboardSessions(pool, userId) {
  const { rowCount } = await pool.query('DELETE FROM dashboard_sessions WHERE user_id = $1', [userId]);
  return rowCount;
}

/** @returns {Promise<number>} how many sessions were deleted */
export async function deleteAllDashboardSessions(pool) {
  const { rowCount } = await pool.query('DELETE FROM dashboard_sessions');
  return rowCount;
}

export async function deleteExpiredDashboardSessions(pool, nowMs) {
  await pool.query('DELETE FROM dashboard_sessions WHERE expires_at <= $1', [new Date(nowMs)]);
}
