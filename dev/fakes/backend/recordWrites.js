import { listRecordReducers } from '@sync/operationReducers';
import { clampUpdatedAt, mergeFields, RuleError } from '@waydesk/domain';
import { deleteCustomerChildren, moveEntriesToTicket, restoreCustomer } from './relatedWrites';
import { assertCanWrite, assertReferencesExist } from './writeChecks';

/**
 * Checks one write with the domain's assertions, then applies it with the app's operation reducers.
 * @param {{ tables: object, images: Map, clock: object }} backend
 * @param {{ member: object, kind: string, resource: string, recordId: string, body?: object }} request
 * @returns {object|undefined} the response body
 */
export function applyWrite(backend, { body: sentBody, ...request }) {
  const nowMs = backend.clock.now();
  const { updatedAt = new Date(nowMs).toISOString(), ...body } = sentBody ?? {};
  const write = { ...backend, ...request, body, updatedAt: clampUpdatedAt(updatedAt, nowMs), relatedRecords: {} };
  write.saveRelatedRecord = (resource, fields, fieldUpdatedAt) => {
    write.relatedRecords[resource] ??= [];
    write.relatedRecords[resource].push(write.tables.saveRecord(resource, fields, fieldUpdatedAt));
  };

  if (write.kind === 'delete') return deleteRecord(write);
  const applyByKind = { create: write.resource === 'saved-filters' ? saveFilter : createRecord, update: updateRecord };
  const record = (applyByKind[write.kind] ?? runVisitAction)(write);
  return { ...record, relatedRecords: write.relatedRecords };
}

function saveFilter({ tables, member: { userId }, body, updatedAt }) {
  const stored = tables.findRecord('saved-filters', userId);
  if (stored?.updatedAt > updatedAt) return stored;
  return tables.saveRecord('saved-filters', { ...body, id: userId, userId, updatedAt });
}

function createRecord(write) {
  const { tables, member, resource, body } = write;
  if (tables.findRow(resource, body.id)) throw new RuleError('duplicate_id', `${resource} already has id ${body.id}`);
  if (tables.findRecord('members', body.assigneeId)?.removedAt) body.assigneeId = null;
  checkReferences(write, body);
  const ticketId = body.visitId ? tables.findRecord('visits', body.visitId).ticketId : body.ticketId;
  const record = { ...body, ticketId, userId: member.userId };
  assertCanWrite(tables, { ...write, record });
  return tables.saveRecord(resource, addServerFields(write, runReducers(write, record, body)));
}

function updateRecord(write) {
  const { tables, resource, recordId, body, updatedAt } = write;
  const record = tables.requireRecord(resource, recordId);
  const merge = mergeFields({ ...tables.findRow(resource, recordId), resource, changes: body, updatedAt });
  const changes = merge.acceptedChanges;
  checkReferences(write, changes);
  assertCanWrite(tables, { ...write, record, changes });
  const saved = tables.saveRecord(resource, runReducers(write, record, changes), merge.fieldUpdatedAt);
  if (resource === 'visits') moveEntriesToTicket(tables, saved, write.saveRelatedRecord);
  return { ...saved, supersededFields: merge.supersededFields };
}

function runVisitAction(write) {
  const { tables, recordId, body } = write;
  const record = tables.requireRecord('visits', recordId);
  assertCanWrite(tables, { ...write, record, changes: body });
  return tables.saveRecord('visits', runReducers(write, record, body));
}

function deleteRecord(write) {
  const { tables, resource, recordId } = write;
  if (tables.findRow(resource, recordId)?.isDeleted) return;
  const record = tables.requireRecord(resource, recordId);
  assertCanWrite(tables, { ...write, record });
  runReducers(write, record, {});
  tables.deleteRecord(resource, record);
  if (resource === 'customers') deleteCustomerChildren(tables, recordId);
}

function checkReferences(write, fields) {
  const canRestoreCustomer = ['tickets', 'visits'].includes(write.resource);
  if (canRestoreCustomer) restoreCustomer(write.tables, fields.customerId, write.saveRelatedRecord);
  assertReferencesExist(write, fields);
}

/** Saves the related records that the write changes, and returns the new fields of its own record. */
function runReducers({ tables, member, kind, resource, recordId, updatedAt, saveRelatedRecord }, record, body) {
  const references = { ticketId: record.ticketId, visitId: record.visitId };
  const payload = { ...body, updatedAt };
  const operation = { kind, resource, recordId, payload, references, baseRecord: record, userId: member.userId };
  const [ownReducer, ...relatedReducers] = listRecordReducers(operation);
  for (const reducer of relatedReducers) {
    const row = tables.findRow(reducer.resource, reducer.recordId);
    // A sign-off counts as an edit of the ticket's status.
    const fieldUpdatedAt = { ...row?.fieldUpdatedAt, ...(resource === 'signatures' && { status: updatedAt }) };
    saveRelatedRecord(reducer.resource, reducer.reduce(row?.record), fieldUpdatedAt);
  }
  return ownReducer.reduce(tables.findRow(resource, recordId)?.record);
}

function addServerFields({ tables, resource }, fields) {
  if (resource === 'tasks') return { createdAt: fields.updatedAt, ...fields };
  if (resource !== 'tickets') return fields;
  const lastNumber = tables.listRecords('tickets').reduce((highest, { number }) => Math.max(highest, number), 0);
  return { ...fields, number: lastNumber + 1 };
}
