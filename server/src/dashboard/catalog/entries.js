import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { listDifferingFields, normalizeSearchText } from '@waydesk/domain';
import { createCatalogRecord, deleteCatalogRecord, updateCatalogRecord } from '../../sync/catalogRecords.js';
import { createNotFoundError, findRow } from '../../sync/records.js';

/**
 * The checklists or the price list. No two entries of one have the same name, which makes a repeated form harmless.
 * @typedef {{ table: object, nameField: string }} Catalog
 *
 * What became of a form. `record` is the stored entry that stood in its way.
 * @typedef {{ status: 'done'|'duplicate'|'changed'|'deleted', record?: object }} Outcome
 */

/** @returns {Promise<object[]>} the desk's entries, in no order */
export async function listEntries(client, deskId, { table }) {
  const { rows } = await client.query(
    `SELECT ${table.selectList.join(', ')} FROM ${table.name} WHERE desk_id = $1 AND deleted_at IS NULL`,
    [deskId],
  );
  return rows;
}

/** @returns {Promise<Outcome>} */
export async function addEntry(write, catalog, fields) {
  const record = await findEntryByName(write, catalog, fields);
  if (record) return { status: hasFields(record, fields) ? 'done' : 'duplicate', record };
  await createCatalogRecord(write, catalog.table, { ...fields, id: randomUUID(), updatedAt: write.now });
  return { status: 'done' };
}

/** @returns {Promise<Outcome>} */
export async function editEntry(write, catalog, { id, baseChangedAt }, fields) {
  const { record, deletedAt } = await getRowOrTombstone(write, catalog, id);
  if (deletedAt) return { status: 'deleted' };
  if (hasFields(record, fields)) return { status: 'done' };
  if (record.changedAt !== baseChangedAt) return { status: 'changed', record };

  const isRenamed = getEntryKey(catalog, record) !== getEntryKey(catalog, fields);
  const duplicate = isRenamed && (await findEntryByName(write, catalog, fields));
  if (duplicate) return { status: 'duplicate', record: duplicate };
  await updateCatalogRecord(write, catalog.table, id, { ...fields, updatedAt: write.now });
  return { status: 'done' };
}

/** @returns {Promise<Outcome>} */
export async function deleteEntry(write, catalog, { id, baseChangedAt }) {
  const { record, deletedAt } = await getRowOrTombstone(write, catalog, id);
  if (!deletedAt && record.changedAt !== baseChangedAt) return { status: 'changed', record };
  await deleteCatalogRecord(write, catalog.table, id, {});
  return { status: 'done' };
}

async function getRowOrTombstone(write, { table }, id) {
  const row = await findRow(write, table, id);
  if (!row) throw createNotFoundError(table, id);
  return row;
}

async function findEntryByName(write, catalog, fields) {
  const key = getEntryKey(catalog, fields);
  const entries = await listEntries(write.client, write.deskId, catalog);
  return entries.find((entry) => getEntryKey(catalog, entry) === key);
}

/** The price import matches descriptions by the same key. */
export function getEntryKey({ nameField }, entry) {
  return normalizeSearchText(entry[nameField]);
}

/** `listDifferingFields` equates "12.5" and "12.50", but compares arrays by identity. */
function hasFields(record, fields) {
  return listDifferingFields(fields, record).every((field) => isDeepStrictEqual(fields[field], record[field]));
}
