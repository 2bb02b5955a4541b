import { v4 as createUuid } from 'uuid';
import {
  getFieldGroup,
  hasChangedField,
  listReferences,
  listWeakReferences,
  RESOURCE_DEFINITIONS,
} from '@waydesk/domain';

/** @import { Visit } from '@services/api/recordTypes' */

export function createId() {
  return createUuid();
}

function buildOperation(workspace, { record, files = [], ...operation }) {
  // A member is named by a record, but the record does not belong to them.
  const references = [
    ...listReferences(operation.resource, record).filter(({ resource }) => resource !== 'members'),
    ...listWeakReferences(operation.resource, record),
  ];
  return {
    id: createId(),
    ...operation,
    recordId: record.id,
    references: Object.fromEntries(references.map(({ field, id }) => [field, id])),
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
  const { creationFields = [] } = RESOURCE_DEFINITIONS[resource];
  const record = {
    id: createId(),
    ...(creationFields.includes('createdAt') && { createdAt: workspace.getEditTime() }),
    ...fields,
    updatedAt: workspace.getEditTime(baseRecord),
  };
  // The server takes the ticket of a visit's entry from the visit.
  const payload = record.visitId ? { ...record, ticketId: null } : record;
  return buildOperation(workspace, { kind: 'create', resource, record, baseRecord, payload, files });
}

/**
 * `changes` is sent as it is; see `getChangedFields`. `baseRecord` has the values that the user saw in those fields.
 */
export function buildUpdateOperation(workspace, resource, baseRecord, changes) {
  const payload = { ...changes, updatedAt: workspace.getEditTime(baseRecord) };
  const record = { ...baseRecord, ...changes };
  return buildOperation(workspace, { kind: 'update', resource, record, baseRecord, payload });
}

/** @param {{ baseChangedAt?: string }} [query] by default the `changedAt` of `baseRecord` */
export function buildDeleteOperation(workspace, resource, baseRecord, query) {
  const payload = { ...query, updatedAt: workspace.getEditTime(baseRecord) };
  return buildOperation(workspace, { kind: 'delete', resource, record: baseRecord, baseRecord, payload });
}

/**
 * @param {'start-travel'|'arrive'|'complete'|'cancel'} kind
 * @param {Visit} visit
 */
export function buildVisitActionOperation(workspace, kind, visit, body) {
  const payload = { ...body, updatedAt: workspace.getEditTime(visit) };
  return buildOperation(workspace, { kind, resource: 'visits', record: visit, baseRecord: visit, payload });
}

export function buildMarkSeenOperation(workspace, notification) {
  const seenAt = workspace.getEditTime(notification);
  return buildOperation(workspace, {
    kind: 'mark-seen',
    resource: 'notifications',
    record: notification,
    baseRecord: notification,
    payload: { seenAt, updatedAt: seenAt },
  });
}

/** @returns {object} the entries of `values` that differ from `record`, with the fields that are merged with them */
export function getChangedFields(resource, record, values) {
  const changedFields = Object.keys(values).filter((field) => hasChangedField(record, values, field));
  const fields = changedFields.flatMap((field) => getFieldGroup(resource, field));
  return Object.fromEntries(fields.map((field) => [field, field in values ? values[field] : record[field]]));
}

export function changePayload(operation, changes) {
  return { ...operation, payload: { ...operation.payload, ...changes } };
}
