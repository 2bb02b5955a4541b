import { listReferences } from '@waydesk/domain';
import { isVisitAction, listInvolvedIds, listWrittenIds } from './operation';
import { getStatusChangeTicketId } from './operationDependencies';

// Bounds the search for an operation that can start, when most of the queue waits for one record.
const MAX_WAITING_COUNT = 100;
// Every operation has it as a shared lock.
const DESK_LOCK_KEY = 'desk';

/**
 * Hands out `operations` so that requests which are in flight together have the result of their queue order.
 * Each operation locks what it writes exclusively and what it belongs to shared, and never overtakes a conflicting lock.
 */
export function createRequestSchedule(operations) {
  // Started and waiting operations, in queue order.
  const entries = new Map();
  let nextIndex = 0;

  function fillEntries() {
    while (entries.size < MAX_WAITING_COUNT && nextIndex < operations.length) {
      const operation = operations[nextIndex];
      entries.set(operation.id, { operation, locks: getLocks(operation), isStarted: false });
      nextIndex += 1;
    }
  }

  /** @returns {object|undefined} the oldest operation that can start now; it counts as started */
  function startNext() {
    fillEntries();
    const exclusiveKeys = new Set();
    const sharedKeys = new Set();
    for (const entry of entries.values()) {
      const { exclusive, shared } = entry.locks;
      const isBlocked =
        exclusive.some((key) => exclusiveKeys.has(key) || sharedKeys.has(key)) ||
        shared.some((key) => exclusiveKeys.has(key));
      if (!entry.isStarted && !isBlocked) {
        entry.isStarted = true;
        return entry.operation;
      }
      exclusive.forEach((key) => exclusiveKeys.add(key));
      shared.forEach((key) => sharedKeys.add(key));
    }
    return undefined;
  }

  return { startNext, finishOperation: (operation) => entries.delete(operation.id) };
}

function getLocks(operation) {
  const { kind, resource, baseRecord, references } = operation;
  const exclusive = [
    ...listWrittenIds(operation),
    getStatusChangeTicketId(operation),
    // A technician has one visit in progress at a time.
    isVisitAction(operation) && 'visit-actions',
    // Tickets are numbered in the order in which they were made.
    kind === 'create' && resource === 'tickets' && 'ticket-numbers',
    // The server lowers a future `createdAt` to the time of arrival, and tasks are listed by it.
    kind === 'create' && resource === 'tasks' && `task-order:${references.ticketId}`,
    // A plan rewrites those of its visits, tickets and tasks that are untouched, and no operation on them names it.
    resource === 'maintenance-plans' && DESK_LOCK_KEY,
  ];
  // A customer can be deleted only after its ticket has moved to another one.
  const previousIds = listReferences(resource, baseRecord ?? {}).map(({ id }) => id);
  return {
    exclusive: exclusive.filter(Boolean),
    shared: [DESK_LOCK_KEY, ...listInvolvedIds(operation), ...previousIds],
  };
}
