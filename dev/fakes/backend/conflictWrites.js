import { randomUUID } from 'node:crypto';
import { removeSettledValues } from '@waydesk/domain';

export function storeConflicts({ tables, updatedAt }, resource, record, losses) {
  for (const loss of losses) {
    tables.saveRecord('conflicts', { ...loss, id: randomUUID(), resource, recordId: record.id, record, updatedAt });
  }
}

/** Removes the values that the member's new `patch` settles from their conflicts on that record. */
export function settleConflicts({ tables, member }, recordId, patch) {
  const conflicts = tables
    .listRecords('conflicts')
    .filter(
      (conflict) => conflict.kind === 'edit' && conflict.recordId === recordId && conflict.userId === member.userId,
    );
  for (const conflict of conflicts) {
    const lostValues = removeSettledValues(conflict.lostValues, patch);
    if (Object.keys(lostValues).length === 0) tables.deleteRecord('conflicts', conflict);
    else tables.saveRecord('conflicts', { ...conflict, lostValues });
  }
}
