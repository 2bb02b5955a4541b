import { clampEventTime } from '@calculations/visitTimes';
import { isPerUserResource, removeSummaryMedia, REQUIRED_RESOURCES, RuleError } from '@waydesk/domain';
import { defineCommand } from '../defineCommand';
import { listWithDependents, requeueOperations } from '../operationQueueing';
import { changePayload } from '../recordOperations';
import { requireRecord } from '../recordQueries';
import { cleanChain, correctChain, listBlockedFields, removeFields } from './correction';
import { discardChain } from './discard';
import { moveChainToTicket } from './moveToTicket';
import { findObstacle } from './obstacle';
import { listRecoveryActions } from './recoveryActions';
import { allowReopening, reopenAndSend } from './reopenAndSend';
import { planRestoration } from './restoration';
import { saveAsNewVisit } from './saveAsNewVisit';
import { buildOwnTimeOperations } from './visitTimes';

const DESK_RESOURCES = REQUIRED_RESOURCES.filter((resource) => !isPerUserResource(resource));

/**
 * @typedef {object} RecoveryPlan
 * @property {import('./obstacle').Obstacle|null} obstacle null once nothing stands in the way any more
 * @property {import('./recoveryActions').RecoveryAction[]} actions
 * @property {boolean} awaitsDownload the phone cannot tell yet what would work, so there are no actions
 */

/** @returns {Promise<RecoveryPlan>} what can be done about a refused operation now */
export async function planRecovery(workspace, operation) {
  const isDownloaded = [...DESK_RESOURCES, operation.resource].every(workspace.records.isComplete);
  if (operation.lastError.awaitsDownload || !isDownloaded) {
    return { obstacle: operation.lastError, actions: [], awaitsDownload: true };
  }
  const obstacle = await findObstacle(workspace, operation);
  const actions = await listRecoveryActions(workspace, listWithDependents(workspace, [operation]), obstacle);
  return { obstacle, actions, awaitsDownload: false };
}

/**
 * Carries out one of a failed operation's actions. Rejects with `recovery_outdated` if it is no longer offered.
 * @param {import('./recoveryActions').RecoveryAction} action
 * @param {{ values?: object, ticketId?: string }} [input] `values` for 'correct', `ticketId` for 'moveToTicket'
 * @returns {Promise<string|undefined>} the new visit's id after "Save as a new visit"
 */
export const recoverOperation = defineCommand(async (workspace, operationId, action, input = {}) => {
  const operation = workspace.queue.findOperation(operationId);
  if (!operation?.isFailed) return undefined;
  const { obstacle, actions } = await planRecovery(workspace, operation);
  if (!actions.includes(action)) {
    throw new RuleError('recovery_outdated', `operation ${operationId} offers [${actions}], not ${action}`);
  }

  if (action === 'reopenAndSend') return reopenAndSend(workspace, operation);
  if (action === 'saveAsNewVisit') return saveAsNewVisit(workspace, operation);
  if (action === 'restoreAndSend' || action === 'reopenAndRestore') return restoreAndSend(workspace, operation);
  const chain = listWithDependents(workspace, [operation]);
  return requeueOperations(workspace, chain, await rewriteChain(workspace, chain, { action, obstacle, ...input }));
});

export const discardOperation = defineCommand(async (workspace, operationId) => {
  const operation = workspace.queue.findOperation(operationId);
  if (operation) await discardChain(workspace, operation);
});

/** The other work that was refused for lack of the same records is sent too. */
async function restoreAndSend(workspace, operation) {
  const { operations: restoreOperations } = await planRestoration(workspace, operation);
  const restoredIds = restoreOperations.map(({ recordId }) => recordId);
  const otherRefusals = workspace.queue
    .listOperations()
    .filter(
      ({ isFailed, lastError }) => isFailed && ['reference_not_found', 'record_not_found'].includes(lastError.code),
    )
    .filter(({ recordId, payload, lastError }) => restoredIds.includes(payload?.[lastError.details.field] ?? recordId));
  const operations = listWithDependents(workspace, [operation, ...otherRefusals]);
  await requeueOperations(workspace, operations, [...restoreOperations, ...operations.map(allowReopening)]);
}

async function rewriteChain(workspace, chain, { action, obstacle, values, ticketId }) {
  const [operation, ...dependents] = chain;
  switch (action) {
    case 'moveToTicket':
      return moveChainToTicket(workspace, chain, ticketId);
    case 'sendOwnTimes':
      return buildOwnTimeOperations(workspace, chain);
    case 'correct':
      return correctChain(workspace, chain, values);
    case 'cleanAndSend':
      return cleanChain(chain);
    case 'sendWithoutFields':
      return [removeFields(operation, listBlockedFields(operation, obstacle)), ...dependents];
    case 'assignToSelf':
      return [changePayload(operation, { technicianId: workspace.userId }), ...dependents];
    case 'sendWithoutPhotos':
      return [removePhotos(operation, obstacle.details.fileKeys), ...dependents];
    case 'cancelAnyway':
      return [await moveAfterLastStep(workspace, operation), ...dependents];
    default:
      return [operation, ...dependents.map(allowReopening)];
  }
}

function removePhotos(operation, fileKeys) {
  const files = operation.files.filter(({ key }) => !fileKeys.includes(key));
  const { workSummary } = operation.payload;
  const changes = workSummary
    ? { workSummary: removeSummaryMedia(workSummary, fileKeys) }
    : { photoKeys: files.map(({ key }) => key) };
  return changePayload({ ...operation, files }, changes);
}

/** The technician has worked until now, so that is when the cancellation takes effect. */
async function moveAfterLastStep(workspace, cancellation) {
  const visit = await requireRecord(workspace, 'visits', cancellation.recordId);
  return changePayload(cancellation, { occurredAt: clampEventTime(visit, workspace.services.clock.now()) });
}
