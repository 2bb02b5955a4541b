import { DESK_FIELDS_SQL } from '../desks/sql.js';
import { MEMBERS } from '../members/sql.js';

/** @returns {Promise<object | undefined>} nothing if `identifier` is taken */
export async function insertDesk(client, { identifier, name, currency, ownerUserId, createdAt }) {
  const { rows } = await client.query(
    `INSERT INTO desks (identifier, name, currency, owner_user_id, created_at, last_changed_at)
     VALUES ($1, $2, $3, $4, $5, $5) ON CONFLICT (identifier) DO NOTHING RETURNING ${DESK_FIELDS_SQL}`,
    [identifier, name, currency, ownerUserId, createdAt],
  );
  return rows[0];
}

/** Adds the first member of a desk that `insertDesk` has created in the same transaction. */
export async function insertOwnerMember(client, desk, displayName) {
  const { rows } = await client.query(
    `INSERT INTO members (desk_id, user_id, display_name, role, updated_at, changed_at)
     VALUES ($1, $2, $3, 'manager', $4, $4) RETURNING ${MEMBERS.recordSql} AS record`,
    [desk.id, desk.ownerUserId, displayName, desk.createdAt],
  );
  return rows[0].record;
}

export async function findDeskByIdentifier(pool, identifier) {
  const { rows } = await pool.query(`SELECT ${DESK_FIELDS_SQL} FROM desks WHERE identifier = $1`, [identifier]);
  return rows[0];
}

export async function listDesks(pool) {
  const { rows } = await pool.query(`SELECT ${DESK_FIELDS_SQL} FROM desks ORDER BY identifier`);
  return rows;
}

export async function replaceCacheVersion(client, deskId) {
  const { rows } = await client.query(
    'UPDATE desks SET cache_version = gen_random_uuid() WHERE id = $1 RETURNING identifier, cache_version AS "cacheVersion"',
    [deskId],
  );
  return rows[0];
}
