import { assertCanChangeCatalog } from '@waydesk/domain';
import { createNotFoundError, findRow, getRow, insertRecord, setDeletedAt, updateRecord } from './records.js';

// The writes of a resource with `isCatalog`.

export function createCatalogRecord(write, table, body) {
  assertCanChangeCatalog({ member: write.member });
  return insertRecord(write, table, body);
}

export async function updateCatalogRecord(write, table, id, { updatedAt, baseChangedAt, ...changes }) {
  const { record } = await getRow(write, table, id);
  assertCanChangeCatalog({ member: write.member, record, baseChangedAt });
  return updateRecord(write, table, record, { changes, updatedAt });
}

export async function deleteCatalogRecord(write, table, id, { baseChangedAt }) {
  const row = await findRow(write, table, id);
  if (!row) throw createNotFoundError(table, id);
  if (row.deletedAt) return;
  assertCanChangeCatalog({ member: write.member, record: row.record, baseChangedAt });
  await setDeletedAt(write, table, id, { deletedAt: write.now });
}
