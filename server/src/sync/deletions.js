import { canChangeRecord, clampUpdatedAt, mergeDeletion, mergeRepeatedDeletion } from '@waydesk/domain';
import { deleteOwnConflicts, storeConflicts } from '../conflicts/rules.js';
import { createNotFoundError, findRow, setDeletedAt } from './records.js';

/**
 * Deletes a record, unless the deletion loses to an edit.
 * @param {{ updatedAt?: string, baseChangedAt?: string }} query
 * @param {object} [steps]
 * @param {(record: object) => Promise<void>} [steps.beforeDelete] checks the feature's rules
 * @param {() => Promise<{ table: object, row: object }[]>} [steps.listChildren] the live rows that go with it
 * @param {(record: object) => void} [steps.afterDelete] is not called for a deletion that loses or is a repeat
 * @returns {Promise<object|undefined>} the record if it stays
 */
export async function deleteRecord(write, table, id, query, { beforeDelete, listChildren, afterDelete } = {}) {
  const deletion = {
    resource: table.resource,
    userId: write.member.userId,
    updatedAt: clampUpdatedAt(query.updatedAt ?? write.now, write.nowMs),
    baseChangedAt: query.baseChangedAt && new Date(query.baseChangedAt).toISOString(),
  };
  const row = await findRow(write, table, id);
  if (!row) throw createNotFoundError(table, id);
  if (row.deletedAt) {
    // A repeat dates the deletion anew, which decides whose edit can still restore the record.
    const isEffective = query.updatedAt && canChangeRecord(write.member, table.resource, row.record);
    if (isEffective) await saveRepeatedDeletion(write, table, row, deletion);
    return undefined;
  }

  await beforeDelete?.(row.record);
  const children = (await listChildren?.()) ?? [];
  const childRows = children.map((child) => child.row);
  const { isAccepted, losses } = mergeDeletion(row, deletion, childRows);
  if (isAccepted) await deleteOwnConflicts(write, id);
  await storeConflicts(write, table, row.record, losses);
  if (!isAccepted) return row.record;

  await saveDeletion(write, [{ table, row }, ...children], deletion);
  afterDelete?.(row.record);
  return undefined;
}

function saveRepeatedDeletion(write, table, row, deletion) {
  const fieldEdits = { deletion: mergeRepeatedDeletion(row, deletion) };
  // A child that is now deleted in its own right no longer comes back with its parent.
  const deletedAt = row.fieldEdits.deletion.parentAuthorId ? write.issueChangedAt() : row.deletedAt;
  return setDeletedAt(write, table, row.record.id, { deletedAt, fieldEdits });
}

/** The shared, unique deletedAt tells a restore which children went with the parent. */
async function saveDeletion(write, [parent, ...children], { userId, updatedAt }) {
  const deletedAt = write.issueChangedAt();
  function markDeleted({ table, row }, deletion) {
    return setDeletedAt(write, table, row.record.id, { deletedAt, fieldEdits: { deletion } });
  }
  await markDeleted(parent, { updatedAt, authorIds: [userId] });
  // Nobody chose to delete a child, so its restore is a conflict for nobody.
  for (const child of children) await markDeleted(child, { updatedAt, authorIds: [], parentAuthorId: userId });
}
