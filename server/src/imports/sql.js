import { IMPORT_KINDS } from './kinds.js';

const IMPORT_LIFETIME_MS = 24 * 60 * 60 * 1000;
const MAX_DESK_IMPORT_COUNT = 10;

/** Stores an upload, in place of the desk's oldest one if it has too many, and returns its id. */
export async function insertImport({ pool, clock }, deskId, { kind, fileName, fields, table }) {
  const { rows } = await pool.query(
    `WITH deleted AS (
       DELETE FROM imports WHERE id IN (
         SELECT id FROM imports WHERE desk_id = $1 ORDER BY upload_order DESC OFFSET ${MAX_DESK_IMPORT_COUNT - 1}))
     INSERT INTO imports (desk_id, kind, file_name, fields, content, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [deskId, kind.name, fileName, fields, table, new Date(clock.now() + IMPORT_LIFETIME_MS)],
  );
  return rows[0].id;
}

/** @returns {Promise<object|undefined>} an `Upload` with `id` and `fileName`; once saved, `report` replaces `table` */
export async function findImport({ pool, clock }, deskId, id) {
  const { rows } = await pool.query(
    `SELECT id, kind, file_name AS "fileName", fields, content AS "table", report
     FROM imports WHERE id = $1 AND desk_id = $2 AND expires_at > $3`,
    [id, deskId, new Date(clock.now())],
  );
  return rows[0] && { ...rows[0], kind: IMPORT_KINDS[rows[0].kind] };
}

export async function updateImportFields(pool, id, fields) {
  await pool.query('UPDATE imports SET fields = $2 WHERE id = $1', [id, fields]);
}

/** Of two instances that save one upload at once, the first to finish reports. */
export async function storeImportReport(pool, id, report) {
  await pool.query('UPDATE imports SET report = $2, content = NULL WHERE id = $1 AND report IS NULL', [id, report]);
}

export async function deleteImport(pool, id) {
  await pool.query('DELETE FROM imports WHERE id = $1', [id]);
}

export async function deleteExpiredImports(pool, nowMs) {
  await pool.query('DELETE FROM imports WHERE expires_at <= $1', [new Date(nowMs)]);
}
