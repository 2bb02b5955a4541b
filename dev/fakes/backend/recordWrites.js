import { clampUpdatedAt, mergeFields, RuleError } from '@waydesk/domain';

import { ENTRY_RESOURCES } from '@repositories/entryRepository';
import { listRecordReducers } from '@sync/operationReducers';

import { assertCanWrite, assertReferencesExist } from './writeChecks';

const CUSTOMER_CHILD_RESOURCES = ['contacts', 'contracts'];

/**
 * Checks one write with the domain's assertions, then applies it with the app's operation reducers.
 * @param {{ tables: object, images: Map, clock: object }} backend
 * @param {{ member: object, kind: string, resource: string, recordId: string, body?: object }} write
 * @returns {object|undefined} the response body
 */
export function applyWrite(backend, write) {
  const { tables, clock } = backend;
  const { member, kind, resource, recordId } = write;
  if (kind === 'delete' && tables.findRow(resource, recordId)?.isDeleted) return undefined;
  const { updatedAt: sentUpdatedAt = new Date(clock.now()).toISOString(), ...body } = write.body ?? {};
  const updatedAt = clampUpdatedAt(sentUpdatedAt, clock.now());
  if (resource === 'saved-filters') return saveFilter(tables, member, { ...body, updatedAt });

  const record = kind === 'create' ? buildNewRecord(tables, write, body) : tables.requireRecord(resource, recordId);
  const { fieldUpdatedAt } = tables.findRow(resource, recordId) ?? {};
  const merge = kind === 'update' ? mergeFields({ resource, record, fieldUpdatedAt, changes: body, updatedAt }) : null;
  const changes = merge?.acceptedChanges ?? body;

  const relatedRecords = {};
  function saveRelatedRecord(relatedResource, fields, editTimes) {
    (relatedRecords[relatedResource] ??= []).push(tables.saveRecord(relatedResource, fields, editTimes));
  }
  if (kind === 'create') restoreCustomer(tables, resource, body.customerId, saveRelatedRecord);
  if (kind === 'create' || merge) assertReferencesExist(backend, changes);
  assertCanWrite(tables, { member, kind, resource, record, changes: kind === 'create' ? {} : changes });

  const payload = { ...changes, updatedAt };
  const references = { ticketId: record.ticketId, visitId: record.visitId };
  const operation = { kind, resource, recordId, payload, references, baseRecord: record, userId: member.userId };
  const [ownResult, ...relatedResults] = listRecordReducers(operation).map((reducer) =>
    runReducer(tables, reducer, updatedAt),
  );
  relatedResults.forEach((result) => saveRelatedRecord(result.resource, result.fields, result.editTimes));
  if (kind === 'delete') return deleteRecord(tables, resource, record);

  const fields = kind === 'create' ? addServerFields(tables, resource, ownResult.fields) : ownResult.fields;
  const saved = tables.saveRecord(resource, fields, merge?.fieldUpdatedAt ?? ownResult.editTimes);
  if (resource === 'visits') moveEntriesToTicket(tables, saved, saveRelatedRecord);
  return { ...saved, relatedRecords, ...(merge && { supersededFields: merge.supersededFields }) };
}

function saveFilter(tables, { userId }, filter) {
  const stored = tables.findRecord('saved-filters', userId);
  const isSuperseded = stored?.updatedAt > filter.updatedAt;
  const saved = isSuperseded ? stored : tables.saveRecord('saved-filters', { ...filter, id: userId, userId });
  return { ...saved, relatedRecords: {} };
}

function buildNewRecord(tables, { member, resource }, body) {
  if (tables.findRow(resource, body.id)) throw new RuleError('duplicate_id', `${resource} already has id ${body.id}`);
  const ticketId = body.visitId ? tables.findRecord('visits', body.visitId)?.ticketId : body.ticketId;
  return { ...body, ticketId, userId: member.userId };
}

/** Runs a reducer on the stored record. The fields that it changes in an existing record count as edited. */
function runReducer(tables, { resource, recordId, reduce }, updatedAt) {
  const row = tables.findRow(resource, recordId);
  const fields = reduce(row?.record);
  const editedFields = Object.keys(fields ?? {}).filter((field) => row && fields[field] !== row.record[field]);
  const editTimes = { ...row?.fieldUpdatedAt, ...Object.fromEntries(editedFields.map((field) => [field, updatedAt])) };
  return { resource, fields, editTimes };
}

function addServerFields(tables, resource, fields) {
  if (resource === 'tasks') return { createdAt: fields.updatedAt, ...fields };
  if (resource !== 'tickets') return fields;
  const lastNumber = tables.listRecords('tickets').reduce((highest, { number }) => Math.max(highest, number), 0);
  return { ...fields, number: lastNumber + 1 };
}

function restoreCustomer(tables, resource, customerId, saveRelatedRecord) {
  const row = tables.findRow('customers', customerId);
  if (row?.isDeleted && ['tickets', 'visits'].includes(resource)) saveRelatedRecord('customers', row.record);
}

function deleteRecord(tables, resource, record) {
  tables.deleteRecord(resource, record);
  if (resource !== 'customers') return;
  for (const childResource of CUSTOMER_CHILD_RESOURCES) {
    const children = tables.listRecords(childResource).filter(({ customerId }) => customerId === record.id);
    children.forEach((child) => tables.deleteRecord(childResource, child));
  }
}

function moveEntriesToTicket(tables, { id, ticketId }, saveRelatedRecord) {
  for (const resource of ENTRY_RESOURCES) {
    const entries = tables.listRecords(resource).filter((entry) => entry.visitId === id && entry.ticketId !== ticketId);
    entries.forEach((entry) => saveRelatedRecord(resource, { ...entry, ticketId }));
  }
}
