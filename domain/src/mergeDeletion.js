import { buildLossToEdit, getLaterInstant, listAuthorLosses } from './mergeFields.js';

// A deletable row has two more entries in `fieldEdits`: `creation`, and `deletion` once it has been deleted.
const LIFECYCLE_ENTRIES = ['creation', 'deletion'];

/**
 * A deletion loses to a later edit that the deleter has not seen. It also loses to a colleague's unseen change of a
 * record that would be deleted with it, whatever the time.
 * @param {import('./mergeFields.js').Row} row
 * @param {object} deletion
 * @param {string} deletion.resource
 * @param {string} deletion.userId
 * @param {string} deletion.updatedAt
 * @param {string} [deletion.baseChangedAt] the latest `changedAt` that the deleter saw; by default they saw everything
 * @param {import('./mergeFields.js').Row[]} [childRows]
 * @returns {{ isAccepted: boolean, losses: import('./mergeFields.js').Loss[] }}
 */
export function mergeDeletion(row, deletion, childRows = []) {
  const { userId, updatedAt, baseChangedAt } = deletion;
  const unseenFields = listUnseenFields(row, baseChangedAt);
  const laterEdit = unseenFields.map((field) => row.fieldEdits[field]).find((edit) => edit.updatedAt > updatedAt);
  const childEdit = childRows
    .flatMap((child) => listUnseenFields(child, baseChangedAt).map((field) => child.fieldEdits[field]))
    .find(({ authorIds }) => !authorIds.includes(userId));

  const winningEdit = laterEdit ?? childEdit;
  if (!winningEdit) {
    const editedFields = unseenFields.filter((field) => !LIFECYCLE_ENTRIES.includes(field));
    return { isAccepted: true, losses: listAuthorLosses(row, editedFields, deletion) };
  }
  const loss = buildLossToEdit(winningEdit, { userId, kind: 'deletion', lostValues: {} });
  return { isAccepted: false, losses: winningEdit.authorIds.includes(userId) ? [] : [loss] };
}

/** @returns {object} the `deletion` entry of a deleted row after another deletion of it */
export function mergeRepeatedDeletion({ fieldEdits: { deletion } }, { userId, updatedAt }) {
  return {
    updatedAt: getLaterInstant(deletion.updatedAt, updatedAt),
    authorIds: [...new Set([...deletion.authorIds, userId])],
  };
}

/** Whether a PATCH of a deleted row restores it. One without `baseValues` claims to be made on the stored record. */
export function isEditAfterDeletion({ fieldEdits: { deletion } }, { baseValues, updatedAt }, now) {
  // A deletion is dated after `now` once the server's clock has been set back.
  return baseValues !== undefined && (updatedAt >= deletion.updatedAt || updatedAt === now);
}

/** @returns {import('./mergeFields.js').Loss[]} of those who deleted a row that `write` restores */
export function listDeleterLosses({ fieldEdits: { deletion } }, { userId, updatedAt }) {
  return deletion.authorIds
    .filter((authorId) => authorId !== userId)
    .map((authorId) => ({
      userId: authorId,
      kind: 'deletion',
      lostValues: {},
      replacedBy: userId,
      replacedAt: updatedAt,
    }));
}

function listUnseenFields({ fieldEdits }, baseChangedAt) {
  if (!baseChangedAt) return [];
  return Object.keys(fieldEdits).filter((field) => field !== 'deletion' && fieldEdits[field].changedAt > baseChangedAt);
}
