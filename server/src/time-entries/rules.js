import { assertCanChangeTimeEntry, assertStartNotInFuture } from '@waydesk/domain';
import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { getReferencedTicket, recordTicketActivity } from '../tickets/rules.js';
import { insertEntry } from '../visits/entries.js';
import { TIME_ENTRIES } from './sql.js';

export function createTimeEntry(write, body) {
  assertStartNotInFuture({ timeEntry: body, serverTimeMs: write.nowMs });
  return insertEntry(write, TIME_ENTRIES, body);
}

export async function updateTimeEntry(write, id, body) {
  const patch = await mergePatch(write, TIME_ENTRIES, id, body);
  const ticket = await getReferencedTicket(write, patch.record);
  const changes = patch.isRestore ? undefined : patch.changes;
  assertCanChangeTimeEntry({ member: write.member, timeEntry: patch.record, ticket, changes });
  assertStartNotInFuture({ timeEntry: patch.record, changes: patch.changes, serverTimeMs: write.nowMs });

  await recordTicketActivity(write, ticket, body.updatedAt);
  return savePatch(write, patch);
}

export function deleteTimeEntry(write, id, query) {
  return deleteRecord(write, TIME_ENTRIES, id, query, {
    async beforeDelete(timeEntry) {
      const ticket = await getReferencedTicket(write, timeEntry);
      assertCanChangeTimeEntry({ member: write.member, timeEntry, ticket });
      await recordTicketActivity(write, ticket, query.updatedAt);
    },
  });
}
