import { isPerUserResource, RESOURCES } from '@waydesk/domain';
import { formatInstant, prepareStatement } from '../database/statement.js';

export const DESK_FIELDS_SQL = `
  desks.id, identifier, name, currency, owner_user_id AS "ownerUserId", ${formatInstant('created_at')} AS "createdAt"`;

const selectUserDesks = prepareStatement(`
  SELECT ${DESK_FIELDS_SQL}, role
  FROM members JOIN desks ON desks.id = desk_id WHERE user_id = $1 AND removed_at IS NULL`);

const selectChangeCursors = prepareStatement(`
  SELECT cache_version AS "cacheVersion", json_build_object(${RESOURCES.map(buildCursorSql).join(', ')}) AS cursors
  FROM desks WHERE id = $1`);

function buildCursorSql(resource) {
  const scopeSql = isPerUserResource(resource) ? 'desk_id = $1 AND user_id = $2' : 'desk_id = $1';
  return `'${resource}', (SELECT ${formatInstant('max(changed_at)')} FROM ${resource.replace('-', '_')} WHERE ${scopeSql})`;
}

/** Lists the desks that the user is a current member of, each with the user's `role`. */
export async function listUserDesks(pool, userId) {
  const { rows } = await pool.query(selectUserDesks([userId]));
  return rows;
}

export async function getChangeCursors(pool, { deskId, userId }) {
  const { rows } = await pool.query(selectChangeCursors([deskId, userId]));
  return rows[0];
}

export async function saveDeskLink(pool, { deskId, userId }) {
  await pool.query('UPDATE users SET linked_desk_id = $1 WHERE id = $2', [deskId, userId]);
}

export async function deleteDeskLink(client, { deskId, userId }) {
  await client.query('UPDATE users SET linked_desk_id = NULL WHERE linked_desk_id = $1 AND id = $2', [deskId, userId]);
}
