import {
  assertValidFields,
  CONTRACT_DATE_FIELDS,
  getFieldRules,
  listFieldErrors,
  omitFields,
  pickFields,
  removeControlCharacters,
} from '@waydesk/domain';
import { listWithDependents, requeueOperations } from '../operationQueueing';
import { changePayload } from '../recordOperations';
import { findCurrentRecord } from '../recordQueries';

const AMOUNT_FIELDS = ['unitPrice', 'hourlyRate', 'total', 'costTotal'];
const NEGATIVE_ZERO = /^-(0(?:\.0+)?)$/;
const CHOOSABLE_FIELDS = ['assigneeId', 'technicianId', 'customerId'];
// The dates of a group are corrected together, because their order is checked.
const DATE_FIELD_GROUPS = [['start'], ['plannedStart', 'plannedEnd'], CONTRACT_DATE_FIELDS];

/** @returns {string[]} the fields in which the user can enter another value to get past `obstacle` */
export function listCorrectableFields(operation, { code, details }) {
  const { kind, resource, payload } = operation;
  if (kind !== 'create' && kind !== 'update') return [];
  if (code === 'invalid_time_order') return resource === 'contracts' ? CONTRACT_DATE_FIELDS : [];
  if (code === 'reference_not_found') return CHOOSABLE_FIELDS.filter((field) => field === details.field);
  if (code !== 'validation_failed') return [];

  const invalidFields = [
    ...listFieldErrors(resource, cleanValue(payload)).map(({ field }) => field),
    ...(DATE_FIELD_GROUPS.find((fields) => fields.includes(findRefusedDateField(details))) ?? []),
  ];
  // A server of another version may have refused a value that this app accepts.
  return invalidFields.length > 0
    ? invalidFields
    : Object.keys(getFieldRules(resource)).filter((field) => field in payload);
}

/** @returns {string[]} the fields that cause `obstacle`, if the operation can be sent without them */
export function listBlockedFields({ kind, resource, payload }, { code, details }) {
  const isOptionalLink = resource === 'visits' && (details.field === 'ticketId' || code === 'ticket_customer_mismatch');
  if (kind === 'create')
    return isOptionalLink ? ['ticketId'] : [details.field].filter((field) => field === 'assigneeId');
  if (kind !== 'update' || code === 'validation_failed') return [];

  let fields = [details.field];
  if (code === 'manager_required' && resource === 'visits') fields = ['technicianId'];
  if (code === 'invalid_time_order' && resource === 'contracts') fields = CONTRACT_DATE_FIELDS;
  // A visit's ticket has to be of its customer, so one does not change without the other.
  if (isOptionalLink || details.field === 'customerId') fields = ['customerId', 'ticketId'];
  return fields.filter((field) => field in payload);
}

/** @returns {string[]} what would be sent without the blocked fields; empty if there are none of either */
export function listRemainingFields(operation, obstacle) {
  const blockedFields = listBlockedFields(operation, obstacle);
  return blockedFields.length > 0 ? Object.keys(omitFields(operation.payload, [...blockedFields, 'updatedAt'])) : [];
}

/** Whether the refused values become valid without the user's help. */
export function canCleanChain(chain) {
  const [{ resource, payload }] = cleanChain(chain);
  const { payload: refusedPayload, lastError } = chain[0];
  const dateField = findRefusedDateField(lastError.details);
  if (dateField && payload[dateField] === refusedPayload[dateField]) return false;
  return JSON.stringify(payload) !== JSON.stringify(refusedPayload) && listFieldErrors(resource, payload).length === 0;
}

/** Removes what no form accepts, and moves the edits that wait behind a refused creation into it. */
export function cleanChain(chain) {
  return foldEditsIntoCreation(chain).map((operation) => ({ ...operation, payload: cleanValue(operation.payload) }));
}

/** The edit keeps its time. The sheet has shown a contract's stored dates, so `values` are made on top of those. */
export async function correctChain(workspace, chain, values) {
  const [operation, ...dependents] = cleanChain(chain);
  if (operation.kind === 'create') return [changeReferences(changePayload(operation, values)), ...dependents];

  const record = await findCurrentRecord(workspace, operation.resource, operation.baseRecord);
  const seenValues = pickFields(record ?? {}, CONTRACT_DATE_FIELDS);
  const baseRecord = { ...operation.baseRecord, ...seenValues };
  return [changeReferences(changePayload({ ...operation, baseRecord }, values)), ...dependents];
}

export function removeFields(operation, fields) {
  if (operation.kind !== 'create')
    return changeReferences({ ...operation, payload: omitFields(operation.payload, fields) });
  return changeReferences(changePayload(operation, Object.fromEntries(fields.map((field) => [field, null]))));
}

/** Sends a refused creation again with the user's `edit` of it, after `leadingOperations`. It rejects invalid values. */
export function resendCorrectedCreation(workspace, creation, edit, leadingOperations = []) {
  [...leadingOperations, edit].forEach(({ resource, payload }) => assertValidFields(resource, payload));
  const chain = listWithDependents(workspace, [creation]);
  return requeueOperations(workspace, chain, [...leadingOperations, ...cleanChain([...chain, edit])]);
}

function findRefusedDateField({ errors = [] }) {
  return errors.map(({ field }) => field).find((field) => DATE_FIELD_GROUPS.flat().includes(field));
}

function foldEditsIntoCreation([first, ...dependents]) {
  if (first.kind !== 'create') return [first, ...dependents];
  let creation = first;
  const remainingOperations = [];
  for (const operation of dependents) {
    if (operation.kind !== 'update' || operation.recordId !== first.recordId) {
      remainingOperations.push(operation);
      continue;
    }
    // A ticket's status and a visit's mileage are not part of a creation.
    const foldedFields = Object.keys(operation.payload).filter(
      (field) => field !== 'updatedAt' && field in first.payload,
    );
    const payload = omitFields(operation.payload, foldedFields);
    creation = changePayload(creation, pickFields(operation.payload, foldedFields));
    if (Object.keys(payload).length > 1) remainingOperations.push({ ...operation, payload });
  }
  return [changeReferences(creation), ...remainingOperations];
}

/** Keeps `references` equal to the customer, ticket and site that a changed payload leaves on the record. */
function changeReferences(operation) {
  const { kind, payload, baseRecord, references } = operation;
  if (references.visitId) return operation;
  const { customerId, ticketId, siteId } = kind === 'create' ? payload : { ...baseRecord, ...payload };
  return {
    ...operation,
    references: { ...(customerId && { customerId }), ...(ticketId && { ticketId }), ...(siteId && { siteId }) },
  };
}

function cleanValue(value, field) {
  if (typeof value === 'string') {
    return AMOUNT_FIELDS.includes(field) ? value.replace(NEGATIVE_ZERO, '$1') : removeControlCharacters(value);
  }
  if (Array.isArray(value)) return value.map((item) => cleanValue(item));
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, cleanValue(child, key)]));
}
