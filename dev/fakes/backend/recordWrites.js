import { listRecordReducers } from '@sync/operationReducers';
import {
  clampUpdatedAt,
  findLatestSignature,
  getAcceptedSiteId,
  getLaterInstant,
  isCatalogResource,
  isEditAfterDeletion,
  mergeArrival,
  mergeDeletion,
  mergeFields,
  mergeSignOff,
  RESOURCE_DEFINITIONS,
  RuleError,
} from '@waydesk/domain';
import { applyCatalogWrite } from './catalogWrites';
import { settleConflicts, storeConflicts } from './conflictWrites';
import { markNotificationSeen, runWithNotifications } from './notificationWrites';
import {
  correctArrivalPin,
  correctCompletionEntry,
  keepArrivalPin,
  listCustomerChildren,
  moveEntriesToTicket,
  restoreRecord,
} from './relatedWrites';
import { addDeliveryState, createSignatureDeliveries } from './reportDeliveryWrites';
import { assertCanWrite, assertReferencesExist } from './writeChecks';

/**
 * Checks one write with the domain's assertions, then applies it with the app's operation reducers.
 * @param {{ tables: object, images: Map, clock: object }} backend
 * @param {{ member: object, kind: string, resource: string, recordId: string, body?: object }} request
 * @returns {object|undefined} the response body
 */
export function applyWrite(backend, { body: sentBody, ...request }) {
  const nowMs = backend.clock.now();
  const { updatedAt = new Date(nowMs).toISOString(), baseValues, ...body } = sentBody ?? {};
  const write = {
    ...backend,
    ...request,
    body,
    baseValues,
    updatedAt: clampUpdatedAt(updatedAt, nowMs),
    relatedRecords: {},
  };
  write.saveRelatedRecord = (resource, fields, fieldEdits) => {
    write.relatedRecords[resource] ??= [];
    write.relatedRecords[resource].push(write.tables.saveRecord(resource, fields, fieldEdits));
  };

  if (isCatalogResource(write.resource)) return applyCatalogWrite(write);

  const create = RESOURCE_DEFINITIONS[write.resource].isSingleton ? saveSingleton : createRecord;
  const writesByKind = { create, update: updateRecord, delete: deleteRecord, 'mark-seen': markNotificationSeen };
  const record = runWithNotifications(write, writesByKind[write.kind] ?? runVisitAction);
  return record && { ...record, relatedRecords: write.relatedRecords };
}

function saveSingleton({ tables, resource, member: { userId }, body, updatedAt }) {
  const stored = tables.findRecord(resource, userId);
  if (stored?.updatedAt > updatedAt) return stored;
  return tables.saveRecord(resource, { ...body, id: userId, userId, updatedAt });
}

function createRecord(write) {
  const { tables, member, resource, body } = write;
  if (tables.findRow(resource, body.id)) throw new RuleError('duplicate_id', `${resource} already has id ${body.id}`);
  if (tables.findRecord('members', body.assigneeId)?.removedAt) body.assigneeId = null;
  checkReferences(write, body);
  const ticketId = body.visitId ? tables.findRecord('visits', body.visitId).ticketId : body.ticketId;
  const record = { ...body, ticketId, userId: member.userId };
  assertCanWrite(tables, { ...write, record });
  const fields = addServerFields(
    write,
    resource === 'signatures' ? signOffTicket(write) : checkSiteLink(write, runReducers(write, record, body)),
  );
  return tables.saveRecord(resource, fields, { creation: { updatedAt: write.updatedAt, authorIds: [member.userId] } });
}

/** Resolves the ticket, and returns the signature's fields. */
function signOffTicket(write) {
  const { tables, member, body, baseValues, updatedAt } = write;
  const { reopen, reportRecipients = [], ...fields } = body;
  const signature = { ...fields, userId: member.userId, updatedAt };
  const row = tables.findRow('tickets', body.ticketId);
  const latestSignature = findLatestSignature([
    tables.findRecord('signatures', row.record.signatureId) ?? signature,
    signature,
  ]);
  const changes = { status: 'resolved', signatureId: latestSignature.id };
  const { fieldEdits, losses } = mergeSignOff(row, { userId: member.userId, updatedAt, baseValues });

  write.saveRelatedRecord('tickets', { ...row.record, ...changes, updatedAt }, fieldEdits);
  settleConflicts(write, body.ticketId, { resource: 'tickets', changes, baseValues });
  storeConflicts(write, 'tickets', row.record, losses);
  createSignatureDeliveries(write, signature, reportRecipients);
  return signature;
}

function updateRecord(write) {
  const { tables, clock, member, resource, recordId, body, baseValues, updatedAt } = write;
  const patch = { resource, userId: member.userId, changes: body, baseValues, updatedAt };
  const row = tables.findRow(resource, recordId);
  const isRestore = row?.isDeleted && isEditAfterDeletion(row, patch, new Date(clock.now()).toISOString());
  const record = isRestore ? row.record : tables.requireRecord(resource, recordId);
  const { acceptedChanges: changes, ...merge } = mergeFields(row, patch);
  checkReferences(write, changes);
  assertCanWrite(tables, { ...write, record, changes });

  restoreRecord(write, resource, recordId);
  const fields = checkSiteLink(write, runReducers(write, record, changes));
  const saved = tables.saveRecord(resource, fields, merge.fieldEdits);
  if (resource === 'visits') {
    moveEntriesToTicket(tables, saved, write.saveRelatedRecord);
    correctCompletionEntry(write, record, changes);
    correctArrivalPin(write, record, saved);
  }
  settleConflicts(write, recordId, patch);
  storeConflicts(write, resource, saved, merge.losses);
  return { ...saved, supersededFields: merge.supersededFields };
}

function runVisitAction(write) {
  const { tables, member, kind, recordId, body } = write;
  const record = tables.requireRecord('visits', recordId);
  if (kind === 'complete' && tables.findRow('time-entries', body.timeEntryId)) {
    throw new RuleError('duplicate_id', `time-entries already has id ${body.timeEntryId}`);
  }
  assertCanWrite(tables, { ...write, record, changes: body });
  if (kind === 'arrive' && record.ticketId) startTicket(write, record.ticketId);
  // The reducer of an arrival would start the ticket without regard to the edit time of its status.
  const fields = runReducers(write, kind === 'arrive' ? { ...record, ticketId: null } : record, body);
  if (kind === 'arrive') keepArrivalPin(write, fields);
  return tables.saveRecord('visits', fields, { status: { authorIds: [member.userId] } });
}

function startTicket({ tables, updatedAt, saveRelatedRecord }, ticketId) {
  const row = tables.findRow('tickets', ticketId);
  const edit = mergeArrival(row, updatedAt);
  if (!edit) return;
  const ticket = { ...row.record, ...edit.changes, updatedAt: getLaterInstant(row.record.updatedAt, updatedAt) };
  saveRelatedRecord('tickets', ticket, edit.fieldEdits);
}

/** @returns {object|undefined} the record if the deletion loses */
function deleteRecord(write) {
  const { tables, member, resource, recordId, body, updatedAt } = write;
  const row = tables.findRow(resource, recordId);
  if (row?.isDeleted) return undefined;
  const record = tables.requireRecord(resource, recordId);
  assertCanWrite(tables, { ...write, record });

  const children = resource === 'customers' ? listCustomerChildren(tables, recordId) : [];
  const childRows = children.map((child) => tables.findRow(child.resource, child.record.id));
  const { isAccepted, losses } = mergeDeletion(row, { resource, userId: member.userId, updatedAt, ...body }, childRows);
  storeConflicts(write, resource, record, losses);
  if (!isAccepted) return record;

  runReducers(write, record, {});
  tables.deleteRecord(resource, record, { updatedAt, authorIds: [member.userId] });
  children.forEach((child) => tables.deleteRecord(child.resource, child.record, { updatedAt, authorIds: [] }));
  tables.findRow(resource, recordId).deletedChildren = children;
  return undefined;
}

function checkReferences(write, fields) {
  restoreRecord(write, 'customers', fields.customerId);
  assertReferencesExist(write, fields);
}

function checkSiteLink({ tables }, fields) {
  if (!fields.siteId) return fields;
  return { ...fields, siteId: getAcceptedSiteId(fields, tables.findRow('sites', fields.siteId)?.record) };
}

/** Saves the related records that the write changes, and returns the new fields of its own record. */
function runReducers({ tables, member, kind, resource, recordId, updatedAt, saveRelatedRecord }, record, body) {
  const references = { ticketId: record.ticketId, visitId: record.visitId };
  const payload = { ...body, updatedAt };
  const operation = { kind, resource, recordId, payload, references, baseRecord: record, userId: member.userId };
  const [ownReducer, ...relatedReducers] = listRecordReducers(operation);
  for (const reducer of relatedReducers) {
    saveRelatedRecord(reducer.resource, reducer.reduce(tables.findRow(reducer.resource, reducer.recordId)?.record));
  }
  return ownReducer.reduce(tables.findRow(resource, recordId)?.record);
}

function addServerFields(write, fields) {
  const { tables, resource } = write;
  if (resource === 'report-deliveries') return addDeliveryState(write, fields);
  if (resource === 'tasks') return { createdAt: fields.updatedAt, ...fields };
  if (resource !== 'tickets') return fields;
  const lastNumber = tables.listRecords('tickets').reduce((highest, { number }) => Math.max(highest, number), 0);
  return { ...fields, number: lastNumber + 1 };
}
