import { applyLostChange, dismissConflict, listOpenConflicts } from '@repositories/conflictRepository';
import { planDiscard } from '@repositories/recovery/discard';
import { listFailedChanges } from '@repositories/recovery/failedChanges';
import { readFailureDetails } from '@repositories/recovery/failureDetails';
import { listMoveTargets } from '@repositories/recovery/moveToTicket';
import { discardOperation, recoverOperation } from '@repositories/recovery/recoveryRepository';
import { listHeldOperations } from '@sync/operationDependencies';
import { chooseItem } from '../recordChoice';

// A decision is recorded in the run log first, because the app may be terminated right after it has carried it out.

export async function discardFailedChange({ workspace, random, runLog }) {
  const operations = workspace.queue.listOperations();
  const { operation, dependents } = chooseItem(random, listFailedChanges(operations));
  runLog.recordRelease(dependents, 'resubmitted');
  runLog.recordRelease([operation, ...planDiscard(operations, operation).dependents], 'discarded');
  await discardOperation(workspace, operation.id);
}

export async function recoverFailedChange(context) {
  await takeOfferedAction(context, chooseItem(context.random, await listOfferedActions(context.workspace)));
}

/**
 * @returns {Promise<{ operation: object, obstacle: ?object, action: string, input: object }[]>} every action on the
 * phone's cards
 */
export async function listOfferedActions(workspace) {
  const offers = [];
  for (const { operation } of listFailedChanges(workspace.queue.listOperations())) {
    const failure = await readFailureDetails(workspace, operation.id);
    for (const action of failure?.actions ?? []) {
      const input = await buildInput(workspace, operation, { ...failure, action });
      if (input) offers.push({ operation, obstacle: failure.obstacle, action, input });
    }
  }
  return offers;
}

export async function takeOfferedAction({ workspace, runLog, phone }, { operation, action, input }) {
  // A recovery may take along other held operations.
  const heldOperations = listHeldOperations(workspace.queue.listOperations());
  runLog.recordRelease(heldOperations, 'resubmitted');
  runLog.recordEvent(phone.name, `recovery:${action}`);
  await recoverOperation(workspace, operation.id, action, input);
}

export async function applyOwnLostChange({ workspace, random }) {
  const applicableConflicts = (await listOpenConflicts(workspace)).filter(({ action }) => action);
  await applyLostChange(workspace, chooseItem(random, applicableConflicts));
}

export async function dismissOwnConflict({ workspace, random }) {
  await dismissConflict(workspace, chooseItem(random, await listOpenConflicts(workspace)).conflict);
}

/** @returns {Promise<object|null>} what the user enters in the action's sheet; null if it has nothing to choose */
async function buildInput(workspace, operation, { action, correctableFields }) {
  if (action === 'moveToTicket') {
    const [target] = await listMoveTargets(workspace, operation);
    return target ? { ticketId: target.ticket.id } : null;
  }
  if (action !== 'correct') return {};
  const [customer] = (await workspace.records.listRecords('customers')).filter(({ isRefused }) => !isRefused);
  const choices = { assigneeId: workspace.userId, technicianId: workspace.userId, customerId: customer?.id };
  const values = Object.fromEntries(correctableFields.map((field) => [field, choices[field]]));
  return Object.values(values).every(Boolean) ? { values } : null;
}
