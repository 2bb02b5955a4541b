import { isUserWork } from '@sync/operation';
import { dependsOn, listDependents } from '@sync/operationDependencies';
import { listWithDependents, requeueOperations } from '../operationQueueing';
import { removeFields } from './correction';

/**
 * Decides what goes with a discarded operation. A second signature stays, and gets its own answer from the server.
 * A visit loses only its link to a discarded ticket.
 * @returns {{ dependents: object[], unlinked: object[] }} `dependents` are discarded too
 */
export function planDiscard(operations, operation) {
  const discarded = [operation];
  const unlinked = [];
  for (const later of listDependents(operations, operation).filter(isUserWork)) {
    const causes = discarded.filter((earlier) => dependsOn(later, earlier));
    const isSecondSignature = isSignature(later) && discarded.some(isSignature);
    if (causes.length === 0 || isSecondSignature) continue;
    if (causes.every(({ resource }) => resource === 'tickets') && isVisitWithOtherContent(later)) unlinked.push(later);
    else discarded.push(later);
  }
  return { dependents: discarded.slice(1), unlinked };
}

/** Removes the operation, what goes with it, and their files. That is the whole rollback. */
export function discardChain(workspace, operation) {
  const { dependents, unlinked } = planDiscard(workspace.queue.listOperations(), operation);
  const discarded = [operation, ...dependents];
  const keptOperations = listWithDependents(workspace, unlinked).filter((kept) => !discarded.includes(kept));
  const unlinkedOperations = keptOperations.map((kept) =>
    unlinked.includes(kept) ? removeFields(kept, ['ticketId']) : kept,
  );
  return requeueOperations(workspace, [...discarded, ...keptOperations], unlinkedOperations);
}

function isSignature({ resource }) {
  return resource === 'signatures';
}

function isVisitWithOtherContent({ resource, payload }) {
  return resource === 'visits' && Object.keys(payload).some((field) => field !== 'ticketId' && field !== 'updatedAt');
}
