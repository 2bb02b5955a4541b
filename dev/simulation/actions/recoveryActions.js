import { discardOperation, listFailedChanges, recoverOperation } from '@repositories/recovery/recoveryRepository';
import { findHeldOperationIds } from '@sync/operationDependencies';
import { chooseItem } from '../recordChoice';

// A decision is recorded in the ledger first, because the app may be terminated right after it has carried it out.

export async function discardFailedChange({ workspace, random, ledger }) {
  const { operation, dependents } = chooseItem(random, listFailedChanges(workspace.queue.listOperations()));
  ledger.recordRelease([operation, ...dependents], 'discarded');
  await discardOperation(workspace, operation.id);
}

export async function recoverFailedChange({ workspace, random, ledger, phone }) {
  const operations = workspace.queue.listOperations();
  const recoverableChanges = listFailedChanges(operations).filter((change) => change.recoveryAction);
  const { operation, recoveryAction } = chooseItem(random, recoverableChanges);

  // A recovery may take along other held operations.
  const heldIds = findHeldOperationIds(operations);
  const heldOperations = operations.filter(({ id }) => heldIds.has(id));
  ledger.recordRelease(heldOperations, 'resubmitted');
  ledger.recordRelease(listDroppedOperations(recoveryAction, operation, heldOperations), 'discarded');
  ledger.recordEvent(phone.name, `recovery:${recoveryAction}`);
  await recoverOperation(workspace, operation.id);
}

/** "Send the rest" gives up the refused step, and "Save as a new visit" the deletion of the old visit. */
function listDroppedOperations(recoveryAction, operation, heldOperations) {
  if (recoveryAction === 'sendRest') return [operation];
  if (recoveryAction !== 'saveAsNewVisit') return [];
  return heldOperations.filter(({ kind, resource }) => kind === 'delete' && resource === 'visits');
}
