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
