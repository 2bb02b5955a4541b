import { isPerUserResource, listReferences, VISIT_TIME_FIELDS } from '@waydesk/domain';

/**
 * One unsent write.
 * @typedef {object} Operation
 * @property {string} id sent as the Idempotency-Key
 * @property {number} sequence its position in the queue
 * @property {'create'|'update'|'delete'|'start-travel'|'undo-travel'|'arrive'|'complete'|'cancel'|'mark-seen'} kind
 * @property {string} resource route name
 * @property {string} recordId
 * @property {object} [payload] the request body; for delete, the query
 * @property {object} [baseRecord] the record as the user saw it; for create, the ticket or visit that it belongs to
 * @property {{ customerId?: string, ticketId?: string, visitId?: string }} references the records that it belongs to
 * @property {{ customers?: object, tickets?: object, visits?: object }} [parentRecords] copies of those records, which
 *   name them and can create them again once the server no longer has them
 * @property {string} [timeEntryId] the time entry that follows this correction of a visit's times
 * @property {string} [leadingVisitId] the visit whose reassignment this reassignment of a ticket follows
 * @property {string[]} [independentIds] the operations that were refused before this one was made
 * @property {QueuedFile[]} files uploaded before the request is sent
 * @property {string[]} [sharedFileKeys] only until it is queued: files of other operations to add to `files`
 * @property {string} userId
 * @property {string} deskId
 * @property {string} queuedAt
 * @property {number} attempts failed delivery attempts
 * @property {{ code: string, status: number|null, details: object, awaitsDownload?: boolean }|null} lastError
 *   `awaitsDownload` until the cache shows what caused the refusal
 * @property {boolean} isFailed the server refused it, and it waits for the user's decision
 * @property {string[]} uploadedKeys
 */

/** @typedef {{ key: string, path: string, mimeType: string, byteSize: number }} QueuedFile */

const VISIT_STATUS_BY_KIND = {
  'start-travel': 'travelling',
  'undo-travel': 'scheduled',
  arrive: 'on_site',
  complete: 'completed',
  cancel: 'cancelled',
};
const VISIT_STEP_KINDS = ['start-travel', 'arrive', 'complete'];

/** @returns {string|undefined} the status that a visit action leads to */
export function getTargetVisitStatus(operation) {
  return VISIT_STATUS_BY_KIND[operation.kind];
}

export function isVisitAction(operation) {
  return operation.kind in VISIT_STATUS_BY_KIND;
}

/** Start travel, Arrive and Complete. */
export function isVisitStep({ kind }) {
  return VISIT_STEP_KINDS.includes(kind);
}

export function isStepTimeCorrection({ kind, resource, payload }) {
  return resource === 'visits' && kind === 'update' && VISIT_TIME_FIELDS.some((field) => field in payload);
}

/** A saved filter, a dismissed conflict and a seen notification are not counted or listed as unsent work. */
export function isUserWork({ resource }) {
  return !isPerUserResource(resource) && resource !== 'notifications';
}

export function listUnsentFiles(operation) {
  return operation.files.filter((file) => !operation.uploadedKeys.includes(file.key));
}

/** @returns {string|undefined} the ticket that the operation changes or belongs to */
export function getOperationTicketId({ resource, recordId, references }) {
  return resource === 'tickets' ? recordId : references.ticketId;
}

/** @returns {string|undefined} the visit that the operation changes or belongs to */
export function getOperationVisitId({ resource, recordId, references }) {
  return resource === 'visits' ? recordId : references.visitId;
}

/** @returns {string[]} the ids of the operation's record, and of the time entry that it creates or corrects with it */
export function listWrittenIds({ recordId, payload, timeEntryId = payload?.timeEntryId }) {
  return timeEntryId ? [recordId, timeEntryId] : [recordId];
}

/** @returns {string[]} the ids of the operation's record and of the records that it belongs to or names */
export function listInvolvedIds({ resource, recordId, payload, references, leadingVisitId }) {
  const namedIds = listReferences(resource, payload).map(({ id }) => id);
  return [recordId, ...Object.values(references), ...namedIds, ...(leadingVisitId ? [leadingVisitId] : [])];
}
