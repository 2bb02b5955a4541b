import { clampUpdatedAt, isEditAfterDeletion, mergeFields } from '@waydesk/domain';
import { settleConflicts, storeConflicts } from '../conflicts/rules.js';
import { createNotFoundError, findRow, updateRecord } from './records.js';
import { restoreEditedRecord } from './restoration.js';

/**
 * The first half of a PATCH: drops the fields that lost to a later edit. Check the rules on the resulting `changes`,
 * then pass the result to `savePatch`. With `isRestore` the record was deleted, so even empty `changes` have an effect.
 */
export async function mergePatch(write, table, id, { updatedAt: sentUpdatedAt, baseValues, ...sentChanges }) {
  const updatedAt = clampUpdatedAt(sentUpdatedAt, write.nowMs);
  const sentPatch = {
    resource: table.resource,
    userId: write.member.userId,
    updatedAt,
    baseValues,
    changes: sentChanges,
  };
  const row = await findRow(write, table, id);
  if (!row || (row.deletedAt && !isEditAfterDeletion(row, sentPatch, write.now))) {
    throw createNotFoundError(table, id, row);
  }
  const record = row.deletedAt ? await restoreEditedRecord(write, table, row, updatedAt) : row.record;

  const { acceptedChanges, ...merge } = mergeFields({ ...row, record }, sentPatch);
  return { ...merge, table, record, changes: acceptedChanges, updatedAt, sentPatch, isRestore: Boolean(row.deletedAt) };
}

export async function savePatch(write, { table, record, supersededFields, losses, sentPatch, ...edit }) {
  const hasEdits = Object.keys(edit.fieldEdits).length > 0;
  const savedRecord = hasEdits ? await updateRecord(write, table, record, edit) : record;
  await settleConflicts(write, record.id, sentPatch);
  await storeConflicts(write, table, savedRecord, losses);
  return { ...savedRecord, supersededFields };
}
