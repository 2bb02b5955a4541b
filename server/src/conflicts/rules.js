import { randomUUID } from 'node:crypto';
import { removeSettledValues } from '@waydesk/domain';
import { createNotFoundError, findRow, insertRecord, setDeletedAt, updateRecord } from '../sync/records.js';
import { CONFLICTS, listOwnConflicts } from './sql.js';

/** Keeps each of `losses` on `record` for its author. */
export async function storeConflicts(write, { resource }, record, losses) {
  for (const loss of losses) {
    const conflict = { ...loss, id: randomUUID(), resource, recordId: record.id, record, updatedAt: write.now };
    await insertRecord(write, CONFLICTS, conflict);
  }
}

/** Removes the values that the writer's new `patch` settles from their conflicts on that record. */
export async function settleConflicts(write, recordId, patch) {
  const conflicts = await listOwnConflicts(write, recordId);
  for (const conflict of conflicts.filter(({ kind }) => kind === 'edit')) {
    const lostValues = removeSettledValues(conflict.lostValues, patch);
    const remainingCount = Object.keys(lostValues).length;
    if (remainingCount === 0) {
      await markDeleted(write, conflict.id);
    } else if (remainingCount < Object.keys(conflict.lostValues).length) {
      await updateRecord(write, CONFLICTS, conflict, { changes: { lostValues } });
    }
  }
}

/** Whoever deletes a record has no more use for what they lost on it. */
export async function deleteOwnConflicts(write, recordId) {
  for (const { id } of await listOwnConflicts(write, recordId)) await markDeleted(write, id);
}

/** Another member's conflict gets the same answer as an unknown one. */
export async function dismissConflict(write, id) {
  const row = await findRow(write, CONFLICTS, id);
  if (row?.record.userId !== write.member.userId) throw createNotFoundError(CONFLICTS, id);
  if (!row.deletedAt) await markDeleted(write, id);
}

function markDeleted(write, id) {
  return setDeletedAt(write, CONFLICTS, id, { deletedAt: write.now });
}
