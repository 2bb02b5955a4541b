import { requireAccountEmail } from '../auth/email.js';
import { createComputedType, INSTANT, PLAIN, TEXT } from '../sync/fieldTypes.js';
import { defineRecordTable } from '../sync/recordTable.js';

export const MEMBERS = defineRecordTable({
  resource: 'members',
  fields: {
    userId: createComputedType('user_id'),
    email: createComputedType('(SELECT email FROM users WHERE users.id = user_id)'),
    displayName: TEXT,
    role: PLAIN,
    pushEndpoint: TEXT,
    removedAt: INSTANT,
  },
  idColumn: 'user_id',
});

export async function updateUserDisplayName(client, userId, displayName) {
  await client.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

/** @returns {Promise<object | undefined>} removed members too */
export async function findMember(client, { deskId, userId }) {
  const { rows } = await client.query(MEMBERS.selectRow([userId, deskId]));
  return rows[0]?.record;
}

export async function listDeskMembers(client, deskId) {
  const { rows } = await client.query(
    `SELECT ${MEMBERS.recordSql} AS record FROM members WHERE desk_id = $1 ORDER BY display_name, user_id`,
    [deskId],
  );
  return rows.map((row) => row.record);
}

export async function transferDeskOwnership(client, { deskId, fromUserId, toUserId }) {
  await client.query('UPDATE desks SET owner_user_id = $3 WHERE id = $1 AND owner_user_id = $2', [
    deskId,
    fromUserId,
    toUserId,
  ]);
}

/** `email` is as typed. An existing account keeps its display name. */
export async function upsertUser(client, { email, displayName }) {
  const { rows } = await client.query(
    `INSERT INTO users (email, display_name) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`,
    [await requireAccountEmail(client, email), displayName],
  );
  return rows[0].id;
}

/** Sign-in mails greet the account's name, which one desk may correct only while no other desk shares the account. */
export async function renameSingleDeskUser(client, { deskId, userId }, displayName) {
  await client.query(
    'UPDATE users SET display_name = $3 WHERE id = $2 AND NOT EXISTS (SELECT FROM members WHERE user_id = $2 AND desk_id <> $1)',
    [deskId, userId, displayName],
  );
}

export async function markMemberJoined(pool, { deskId, userId }) {
  await pool.query('UPDATE members SET has_joined = true WHERE desk_id = $1 AND user_id = $2 AND NOT has_joined', [
    deskId,
    userId,
  ]);
}

/** @returns {Promise<string[]>} the members who have never connected the desk or opened its dashboard */
export async function listInvitedUserIds(pool, deskId) {
  const { rows } = await pool.query(
    `SELECT user_id AS "userId" FROM members JOIN users ON users.id = user_id
     WHERE desk_id = $1 AND NOT has_joined AND linked_desk_id IS DISTINCT FROM desk_id`,
    [deskId],
  );
  return rows.map(({ userId }) => userId);
}
