// A phone is a session, and belongs to the desk that it synced last. So one desk's managers cannot see or end the
// sessions that a member uses for another desk.

export async function savePhoneSync(pool, sessionId, { deskId, syncedAt, appPlatform, appVersion }) {
  await pool.query(
    'UPDATE sessions SET synced_desk_id = $2, synced_at = $3, app_platform = $4, app_version = $5 WHERE id = $1',
    [sessionId, deskId, syncedAt, appPlatform, appVersion],
  );
}

/** Lists the phones whose session has not expired, latest sync first. */
export async function selectPhones(pool, deskId, now) {
  const { rows } = await pool.query(
    `SELECT id, user_id AS "userId", synced_at AS "syncedAt", app_platform AS "appPlatform", app_version AS "appVersion"
     FROM sessions WHERE synced_desk_id = $1
       AND EXISTS (SELECT FROM session_tokens WHERE session_id = sessions.id AND refresh_expires_at > $2)
     ORDER BY synced_at DESC NULLS LAST, id`,
    [deskId, now],
  );
  return rows;
}

/** @returns {Promise<boolean>} false if the member has no such phone on this desk */
export async function deletePhoneSession(pool, { deskId, userId }, sessionId) {
  const { rowCount } = await pool.query('DELETE FROM sessions WHERE id = $1 AND user_id = $2 AND synced_desk_id = $3', [
    sessionId,
    userId,
    deskId,
  ]);
  return rowCount === 1;
}
