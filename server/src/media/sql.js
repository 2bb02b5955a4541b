import { prepareStatement } from '../database/statement.js';

const selectMediaKeys = prepareStatement('SELECT id FROM media WHERE id = ANY ($1) AND desk_id = $2');

const selectImage = prepareStatement(`
  SELECT desk_id AS "deskId", content_type AS "contentType", CASE WHEN $3 THEN thumbnail ELSE content END AS content
  FROM media WHERE id = $1 AND desk_id = ANY ($2)`);

/** @returns {Promise<string[]>} those of `keys` that the desk has */
export async function filterMediaKeys(client, deskId, keys) {
  const { rows } = await client.query(selectMediaKeys([keys, deskId]));
  return rows.map((row) => row.id);
}

export async function findImage(pool, { key, deskIds, isThumbnail }) {
  const { rows } = await pool.query(selectImage([key, deskIds, isThumbnail]));
  return rows[0];
}

export async function insertImageIfAbsent(pool, { id, deskId, userId, contentType, content, thumbnail, createdAt }) {
  await pool.query(
    `INSERT INTO media (id, desk_id, user_id, content_type, content, thumbnail, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
    [id, deskId, userId, contentType, content, thumbnail, createdAt],
  );
}
