import { isTicketSignable, listReferences } from '@waydesk/domain';
import { isStepTimeCorrection, isVisitAction, isVisitStep, listInvolvedIds, listWrittenIds } from './operation';

const VISIT_UNAVAILABLE_CODES = ['not_visit_technician', 'visit_changed', 'record_not_found'];

/** Whether `operation` makes no sense without `earlier`. It is then held while `earlier` is failed. */
export function dependsOn(operation, earlier) {
  if (!canHaveDependents(earlier)) return false;
  if (earlier.kind === 'create') return isSameRecord(operation, earlier) || isNamedInPayload(operation, earlier);
  if (operation.recordId === earlier.payload?.timeEntryId) return true;
  // The screens no longer showed `earlier` when the user made `operation`.
  if (operation.independentIds?.includes(earlier.id)) return false;
  if (operation.leadingVisitId === earlier.recordId && earlier.payload?.technicianId) return true;
  if (isVisitStep(earlier)) return dependsOnVisitStep(operation, earlier);
  return operation.resource === 'signatures' && isNamedInPayload(operation, earlier) && makesTicketSignable(earlier);
}

function canHaveDependents(operation) {
  const { kind, payload } = operation;
  if (kind === 'create' || isVisitStep(operation)) return true;
  return kind === 'update' && (Boolean(payload.technicianId) || makesTicketSignable(operation));
}

/** Whether `operation` must not overtake `earlier` while that can still be delivered. */
export function mustFollow(operation, earlier) {
  if (involvesRecordOf(operation, earlier) || isSameTicketStatusChange(operation, earlier)) return true;
  if (operation.kind === 'start-travel' && isVisitAction(earlier)) return true;
  const endsRecord = operation.kind === 'delete' || operation.payload?.status === 'closed';
  return endsRecord && involvesRecordOf(earlier, operation);
}

/** A growing set of operations, indexed so that finding what another one depends on does not scan them all. */
export function createDependencyIndex() {
  const operationsByRecordId = new Map();

  function addOperation(operation) {
    if (!canHaveDependents(operation)) return;
    for (const id of listWrittenIds(operation)) {
      if (!operationsByRecordId.has(id)) operationsByRecordId.set(id, []);
      operationsByRecordId.get(id).push(operation);
    }
  }

  /** @returns {object[]} the indexed operations that `operation` depends on directly */
  function listDependencies(operation) {
    if (operationsByRecordId.size === 0) return [];
    const candidates = listInvolvedIds(operation).flatMap((id) => operationsByRecordId.get(id) ?? []);
    return [...new Set(candidates)].filter((earlier) => dependsOn(operation, earlier));
  }

  /** Adds `operation` if it is failed or depends on an indexed one, and returns whether it did. */
  function addIfHeld(operation) {
    const isHeld = operation.isFailed || listDependencies(operation).length > 0;
    if (isHeld) addOperation(operation);
    return isHeld;
  }

  return { addOperation, addIfHeld, listDependencies };
}

/** @returns {Map<string, object[]>} for the id of each of `roots`, the later operations that depend on it, directly or not */
export function groupDependents(operations, roots) {
  const dependentsByRootId = new Map(roots.map(({ id }) => [id, []]));
  const rootIdsById = new Map();
  const index = createDependencyIndex();
  for (const operation of operations) {
    const rootIds = new Set(index.listDependencies(operation).flatMap(({ id }) => rootIdsById.get(id)));
    rootIds.forEach((rootId) => dependentsByRootId.get(rootId).push(operation));
    if (dependentsByRootId.has(operation.id)) rootIds.add(operation.id);
    if (rootIds.size === 0) continue;
    rootIdsById.set(operation.id, [...rootIds]);
    index.addOperation(operation);
  }
  return dependentsByRootId;
}

/** @returns {object[]} the later operations that depend on `operation`, directly or not */
export function listDependents(operations, operation) {
  const laterOperations = operations.filter(({ sequence }) => sequence > operation.sequence);
  return groupDependents([operation, ...laterOperations], [operation]).get(operation.id);
}

/** @returns {object[]} the operations that are failed or depend on a failed one */
export function listHeldOperations(operations) {
  return operations.filter(createDependencyIndex().addIfHeld);
}

/** @returns {Set<string>} */
export function findHeldOperationIds(operations) {
  return new Set(listHeldOperations(operations).map(({ id }) => id));
}

/** Whether a step was refused because its visit was cancelled, reassigned, moved to another customer or deleted. */
export function isVisitUnavailable({ code, details }) {
  return VISIT_UNAVAILABLE_CODES.includes(code) || details.fromStatus === 'cancelled';
}

/** A visit's entries wait only if they have to move to a new visit with the step. */
function dependsOnVisitStep(operation, step) {
  if (!involvesRecordOf(operation, step)) return false;
  if (isVisitStep(operation) || isStepTimeCorrection(operation)) return true;
  return step.isFailed && isVisitUnavailable(step.lastError);
}

function makesTicketSignable({ resource, payload }) {
  return resource === 'tickets' && isTicketSignable(payload);
}

function isSameRecord(operation, other) {
  return operation.resource === other.resource && operation.recordId === other.recordId;
}

function isNamedInPayload({ resource, payload }, other) {
  return listReferences(resource, payload).some(({ id }) => id === other.recordId);
}

function involvesRecordOf(operation, other) {
  return isSameRecord(operation, other) || Object.values(operation.references).includes(other.recordId);
}

function isSameTicketStatusChange(operation, other) {
  const ticketId = getStatusChangeTicketId(other);
  return ticketId !== null && ticketId === getStatusChangeTicketId(operation);
}

/** @returns {string|null} the ticket whose status the operation can change */
export function getStatusChangeTicketId({ kind, resource, recordId, payload, references }) {
  if (kind === 'arrive') return references.ticketId ?? null;
  if (resource === 'signatures') return payload.ticketId;
  return resource === 'tickets' && payload?.status ? recordId : null;
}
