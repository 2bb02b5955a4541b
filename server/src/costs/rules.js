import { assertCanChangeEntry } from '@waydesk/domain';
import { deleteRecord } from '../sync/deletions.js';
import { mergePatch, savePatch } from '../sync/patches.js';
import { getReferencedTicket, recordTicketActivity } from '../tickets/rules.js';
import { insertEntry } from '../visits/entries.js';
import { COSTS } from './sql.js';

export function createCost(write, body) {
  return insertEntry(write, COSTS, body);
}

export async function updateCost(write, id, body) {
  const patch = await mergePatch(write, COSTS, id, body);
  const ticket = await getReferencedTicket(write, patch.record);
  assertCanChangeEntry({ entry: patch.record, ticket, changes: patch.isRestore ? undefined : patch.changes });

  await recordTicketActivity(write, ticket, body.updatedAt);
  return savePatch(write, patch);
}

export function deleteCost(write, id, query) {
  return deleteRecord(write, COSTS, id, query, {
    async beforeDelete(cost) {
      const ticket = await getReferencedTicket(write, cost);
      assertCanChangeEntry({ entry: cost, ticket });
      await recordTicketActivity(write, ticket, query.updatedAt);
    },
  });
}
