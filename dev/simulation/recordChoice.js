import { listDependents } from '@sync/operationDependencies';
import { RuleError } from '@waydesk/domain';

// Choosing among the latest few records makes the phones collide.
const CANDIDATE_COUNT = 3;

/**
 * Chooses one of the records that the phone shows, or rejects with a RuleError, which makes the runner draw again.
 * @param {import('./runSimulation').ActionContext} context
 */
export async function chooseRecord({ workspace, random, runLog }, resource, isSuitable = () => true) {
  const records = (await workspace.records.listRecords(resource)).filter(isSuitable);
  // Ids are random, so records are put in the order of their creation.
  const createdIds = runLog.listOperations().map(({ recordId, payload }) => payload?.timeEntryId ?? recordId);
  records.sort((first, second) => createdIds.indexOf(first.id) - createdIds.indexOf(second.id));
  return chooseItem(random, records.slice(-CANDIDATE_COUNT));
}

export function chooseItem(random, items) {
  assertIsPossible(items.length > 0);
  return random.drawItem(items);
}

export function assertIsPossible(isPossible) {
  if (!isPossible) throw new RuleError('record_not_found', 'the phone offers nothing for this action');
}

/** @returns {Promise<import('@repositories/entryRepository').EntryParent>} */
export async function chooseEntryParent(context) {
  if (context.random.drawChance(0.5)) return { ticketId: (await chooseRecord(context, 'tickets')).id };
  return { visitId: (await chooseRecord(context, 'visits')).id };
}

/** Deleting a record whose creation was refused discards that creation, which the run log has to know first. */
export async function chooseRecordToDelete(context, resource, isSuitable) {
  const record = await chooseRecord(context, resource, isSuitable);
  const operations = context.workspace.queue.listOperations();
  const creation = operations.find(({ kind, recordId }) => kind === 'create' && recordId === record.id);
  if (creation?.isFailed)
    context.runLog.recordRelease([creation, ...listDependents(operations, creation)], 'discarded');
  return record;
}
