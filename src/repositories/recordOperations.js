import { v4 as createUuid } from 'uuid';
import { getFieldGroup } from '@waydesk/domain';

const RESOURCES_WITH_CREATION_TIME = ['customers', 'tickets', 'comments', 'costs'];

export function createId() {
  return createUuid();
}

function buildOperation(workspace, { record, files = [], ...operation }) {
  const { customerId, ticketId, visitId } = record;
  return {
    id: createId(),
    ...operation,
    recordId: record.id,
    references: { ...(customerId && { customerId }), ...(ticketId && { ticketId }), ...(visitId && { visitId }) },
    files,
    userId: workspace.userId,
    deskId: workspace.deskId,
    queuedAt: workspace.getCurrentTime(),
  };
}

/**
 * @param {object} fields the POST body; `id`, `updatedAt` and `createdAt` are filled in
 * @param {{ files?: import('@sync/operation').QueuedFile[], baseRecord?: object }} [options]
 *   `baseRecord` is the record that this one belongs to: the ticket of a signature, or the visit of an entry
 */
export function buildCreateOperation(workspace, resource, fields, { files, baseRecord } = {}) {
  const record = {
    id: createId(),
    ...(RESOURCES_WITH_CREATION_TIME.includes(resource) && { createdAt: workspace.getCurrentTime() }),
    ...fields,
    updatedAt: workspace.getEditTime(baseRecord),
  };
  // The server takes the ticket of a visit's entry from the visit.
  const payload = record.visitId ? { ...record, ticketId: null } : record;
  return buildOperation(workspace, { kind: 'create', resource, record, baseRecord, payload, files });
}

/** `changes` is sent as it is; see `getChangedFields`. */
export function buildUpdateOperation(workspace, resource, baseRecord, changes) {
  const payload = { ...changes, updatedAt: workspace.getEditTime(baseRecord) };
  const record = { ...baseRecord, ...changes };
  return buildOperation(workspace, { kind: 'update', resource, record, baseRecord, payload });
}

function buildDeleteOperation(workspace, resource, baseRecord) {
  return buildOperation(workspace, { kind: 'delete', resource, record: baseRecord, baseRecord });
}

/** @param {'start-travel'|'arrive'|'complete'|'cancel'} kind */
export function buildVisitActionOperation(workspace, kind, visit, body) {
  const payload = { ...body, updatedAt: workspace.getEditTime(visit) };
  return buildOperation(workspace, { kind, resource: 'visits', record: visit, baseRecord: visit, payload });
}

/** @returns {object} the entries of `values` that differ from `record`, with the fields that are merged with them */
export function getChangedFields(resource, record, values) {
  const changedFields = Object.keys(values).filter((field) => values[field] !== record[field]);
  const fields = changedFields.flatMap((field) => getFieldGroup(resource, field));
  return Object.fromEntries(fields.map((field) => [field, field in values ? values[field] : record[field]]));
}

/** @returns {Promise<string>} the new record's id, once the operation is stored */
export async function createRecord(workspace, resource, fields, options) {
  // An entry keeps a copy of its visit, from which "Save as a new visit" rebuilds one that was deleted meanwhile.
  const visit = fields.visitId ? await workspace.records.getRecord('visits', fields.visitId) : undefined;
  const operation = buildCreateOperation(workspace, resource, fields, { baseRecord: visit, ...options });
  await workspace.queue.enqueueOperations([operation]);
  return operation.recordId;
}

/** `record` is what the user saw when they began to edit, so a field that they left alone is never sent. */
export async function updateRecord(workspace, resource, record, values) {
  const changes = getChangedFields(resource, record, values);
  if (Object.keys(changes).length === 0) return;
  await workspace.queue.enqueueOperations([buildUpdateOperation(workspace, resource, record, changes)]);
}

export async function deleteRecord(workspace, resource, record) {
  await workspace.queue.enqueueOperations([buildDeleteOperation(workspace, resource, record)]);
}
