import { assertCanChangeEntry } from '@waydesk/domain';
import { deleteRecord, findRecordToDelete, mergePatch, savePatch } from '../sync/records.js';
import { getReferencedTicket, recordTicketActivity } from '../tickets/rules.js';
import { insertEntry } from '../visits/entries.js';
import { COSTS } from './sql.js';

export function createCost(write, body) {
  return insertEntry(write, COSTS, { ...body, userId: write.member.userId });
}

export async function updateCost(write, id, body) {
  const patch = await mergePatch(write, COSTS, id, body);
  const ticket = await getReferencedTicket(write, patch.record);
  assertCanChangeEntry({ entry: patch.record, ticket, changes: patch.changes });

  await recordTicketActivity(write, ticket, body.updatedAt);
  return savePatch(write, patch);
}

export async function deleteCost(write, id) {
  const cost = await findRecordToDelete(write, COSTS, id);
  if (!cost) return;
  const ticket = await getReferencedTicket(write, cost);
  assertCanChangeEntry({ entry: cost, ticket });

  await deleteRecord(write, COSTS, id);
  await recordTicketActivity(write, ticket);
}
