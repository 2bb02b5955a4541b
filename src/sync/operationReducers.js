import {
  buildCompletionTimeEntry,
  calculateCostTotal,
  canReplaceMileage,
  canTransitionVisit,
  findTimeEntryCorrection,
  getArrivalChanges,
  getInitialValues,
  getNextTicketStatuses,
  isTicketSignable,
  isTicketUnstarted,
  RESOURCE_DEFINITIONS,
  TIME_FIELD_BY_STATUS,
  UNSTARTED_VISIT_FIELDS,
} from '@waydesk/domain';
import { getTargetVisitStatus, isVisitAction } from './operation';

/**
 * What an operation does to one record. `reduce` is pure, and takes and returns undefined for an absent record.
 * It leaves a record alone that already shows the operation, or whose status no longer allows it.
 * @typedef {{ resource: string, recordId: string, reduce: (record?: object) => object|undefined }} RecordReducer
 */

/** @returns {RecordReducer[]} the reducer of the operation's own record, then those of related records */
export function listRecordReducers(operation) {
  const { kind, resource, recordId, payload, references } = operation;
  const reducers = [{ resource, recordId, reduce: (record) => reduceOwnRecord(record, operation) }];

  if (kind === 'complete') {
    const timeEntry = { ...buildCompletionTimeEntry(operation.baseRecord, payload), updatedAt: payload.updatedAt };
    reducers.push({ resource: 'time-entries', recordId: timeEntry.id, reduce: (record) => record ?? timeEntry });
  }
  if (operation.timeEntryId) {
    const reduce = (timeEntry) => timeEntry && followVisitCorrection(timeEntry, operation);
    reducers.push({ resource: 'time-entries', recordId: operation.timeEntryId, reduce });
  }
  if (kind === 'arrive' && references.ticketId) {
    reducers.push(createTicketReducer(references.ticketId, (ticket) => startTicket(ticket, payload)));
  }
  if (resource === 'signatures') {
    reducers.push(createTicketReducer(payload.ticketId, (ticket) => signOffTicket(ticket, payload)));
  }
  if (references.ticketId && (kind === 'complete' || RESOURCE_DEFINITIONS[resource].isTicketActivity)) {
    const updatedAt = payload?.updatedAt;
    reducers.push(createTicketReducer(references.ticketId, (ticket) => mergeChanges(ticket, { updatedAt })));
  }
  return reducers;
}

function createTicketReducer(ticketId, reduceTicket) {
  return { resource: 'tickets', recordId: ticketId, reduce: (ticket) => ticket && reduceTicket(ticket) };
}

function reduceOwnRecord(record, operation) {
  const { kind, resource, payload } = operation;
  if (RESOURCE_DEFINITIONS[resource].isSingleton) return { ...record, ...buildCreatedRecord(operation) };
  if (kind === 'create') return record ?? buildCreatedRecord(operation);
  if (!record) return undefined;
  if (kind === 'delete') return undefined;
  if (isVisitAction(operation)) return moveVisit(record, operation);
  return updateRecord(resource, record, payload);
}

/** Adds the fields that the server sets. */
function buildCreatedRecord({ resource, payload, references, userId, deskId }) {
  const { parentFields = [] } = RESOURCE_DEFINITIONS[resource];
  // `reopen` tells the server how to handle a signature, and is not stored.
  const { reopen, ...fields } = payload;
  const parentIds = Object.fromEntries(
    parentFields.map((field) => [field, references[field] ?? fields[field] ?? null]),
  );
  return addComputedFields(resource, { deskId, ...getInitialValues(resource, userId), ...fields, ...parentIds });
}

function addComputedFields(resource, record) {
  return resource === 'costs' ? { ...record, total: calculateCostTotal(record) } : record;
}

function updateRecord(resource, record, changes) {
  if (resource === 'tickets' && !canTicketAccept(record, changes)) return record;
  if (changes.mileageSource && !canReplaceMileage(record, changes.mileageSource)) return record;
  return addComputedFields(resource, mergeChanges(record, changes));
}

function canTicketAccept(ticket, { status = ticket.status }) {
  return status === ticket.status ? status !== 'closed' : getNextTicketStatuses(ticket.status).includes(status);
}

function moveVisit(visit, operation) {
  const status = getTargetVisitStatus(operation);
  if (!canTransitionVisit(visit.status, status)) return visit;
  const { occurredAt, updatedAt } = operation.payload;
  if (status === 'scheduled') return mergeChanges(visit, { ...UNSTARTED_VISIT_FIELDS, updatedAt });
  const changes =
    status === 'on_site' ? getArrivalChanges(visit, operation.payload) : { [TIME_FIELD_BY_STATUS[status]]: occurredAt };
  return mergeChanges(visit, { ...changes, status, updatedAt });
}

function followVisitCorrection(timeEntry, { baseRecord, payload }) {
  return { ...timeEntry, ...findTimeEntryCorrection(baseRecord, payload, [timeEntry])?.changes };
}

function startTicket(ticket, { updatedAt }) {
  return isTicketUnstarted(ticket) ? mergeChanges(ticket, { status: 'in_progress', updatedAt }) : ticket;
}

function signOffTicket(ticket, { id, reopen, updatedAt }) {
  if (!reopen && !isTicketSignable(ticket)) return ticket;
  return mergeChanges(ticket, { status: 'resolved', signatureId: id, updatedAt });
}

function mergeChanges(record, changes) {
  const updatedAt = changes.updatedAt > record.updatedAt ? changes.updatedAt : record.updatedAt;
  return { ...record, ...changes, updatedAt };
}
