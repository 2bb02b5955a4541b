import { prepareStatement } from '../database/statement.js';

// A phone deletes its downloaded data when its session is unknown, but not when it has only expired.
const EXPIRED_SESSION_RETENTION_MS = 365 * 24 * 60 * 60 * 1000;

// One query authenticates a request and loads its memberships, so a removal takes effect on the next request.
// The subquery hides the array's length from the planner, which would otherwise plan each execution anew.
const selectSessions = prepareStatement(`
  SELECT encode(session_token_hash, 'hex') AS "tokenHash", json_build_object(
    'id', sessions.id,
    'linkedDeskId', linked_desk_id,
    'syncedDeskId', synced_desk_id,
    'syncedAt', synced_at,
    'user', json_build_object('id', users.id, 'email', email, 'displayName', display_name),
    'members', (SELECT coalesce(json_agg(member), '[]') FROM (
      SELECT desk_id AS "deskId", user_id AS "userId", role, removed_at AS "removedAt"
      FROM members WHERE members.user_id = users.id
    ) member)
  ) AS session
  FROM session_tokens JOIN sessions ON sessions.id = session_id JOIN users ON users.id = sessions.user_id
  WHERE session_token_hash = ANY (ARRAY(SELECT decode(unnest((SELECT $1::text[])), 'hex'))) AND session_expires_at > $2`);

/** @returns {Promise<Map<string, object>>} the unexpired sessions of the hexadecimal `tokenHashes`, by hash */
export async function findSessions(pool, tokenHashes, now) {
  const { rows } = await pool.query(selectSessions([tokenHashes, now]));
  return new Map(rows.map(({ tokenHash, session }) => [tokenHash, session]));
}

export async function insertSession(client, userId) {
  const { rows } = await client.query('INSERT INTO sessions (user_id) VALUES ($1) RETURNING id', [userId]);
  return rows[0].id;
}

export async function insertTokenPair(client, pair) {
  await client.query(
    `INSERT INTO session_tokens
       (session_id, parent_id, session_token_hash, session_expires_at, refresh_token_hash, refresh_expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      pair.sessionId,
      pair.parentId,
      pair.sessionTokenHash,
      pair.sessionExpiresAt,
      pair.refreshTokenHash,
      pair.refreshExpiresAt,
    ],
  );
}

/** Locks the session first, so that its refreshes and its sign-out run one at a time. */
export async function renewTokenPair(client, { refreshTokenHash, now, refreshExpiresAt }) {
  await client.query(
    'SELECT FROM sessions WHERE id = (SELECT session_id FROM session_tokens WHERE refresh_token_hash = $1) FOR UPDATE',
    [refreshTokenHash],
  );
  const { rows } = await client.query(
    `UPDATE session_tokens SET refresh_expires_at = $3 WHERE refresh_token_hash = $1 AND refresh_expires_at > $2
     RETURNING id, session_id AS "sessionId"`,
    [refreshTokenHash, now, refreshExpiresAt],
  );
  return rows[0];
}

export async function hasRefreshToken(client, refreshTokenHash) {
  const { rowCount } = await client.query('SELECT FROM session_tokens WHERE refresh_token_hash = $1', [
    refreshTokenHash,
  ]);
  return rowCount === 1;
}

/** Deletes every pair of the session except this one and those issued for it. */
export async function deleteOtherTokenPairs(client, pair) {
  await client.query(
    'DELETE FROM session_tokens WHERE session_id = $1 AND id <> $2 AND parent_id IS DISTINCT FROM $2',
    [pair.sessionId, pair.id],
  );
}

/** @returns {Promise<string | undefined>} the id of the deleted session */
export async function deleteSessionByToken(pool, sessionTokenHash) {
  const { rows } = await pool.query(
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM session_tokens WHERE session_token_hash = $1) RETURNING id',
    [sessionTokenHash],
  );
  return rows[0]?.id;
}

/** @returns {Promise<string[]>} the ids of the deleted sessions */
export async function deleteUserSessions(pool, userId) {
  const { rows } = await pool.query('DELETE FROM sessions WHERE user_id = $1 RETURNING id', [userId]);
  return rows.map(({ id }) => id);
}

/** @returns {Promise<string[]>} the ids of the deleted sessions */
export async function deleteAllSessions(pool) {
  const { rows } = await pool.query('DELETE FROM sessions RETURNING id');
  return rows.map(({ id }) => id);
}

export async function deleteExpiredSessions(pool, nowMs) {
  await pool.query(
    `DELETE FROM sessions
     WHERE NOT EXISTS (SELECT FROM session_tokens WHERE session_id = sessions.id AND refresh_expires_at > $1)`,
    [new Date(nowMs - EXPIRED_SESSION_RETENTION_MS)],
  );
}
