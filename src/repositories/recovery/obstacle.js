import { excludeRefused } from '@calculations/refusedRecords';
import { isVisitAction } from '@sync/operation';
import { assertCanWrite, listReferences, RuleError } from '@waydesk/domain';
import { hasVisitEntries } from '../entryRepository';
import { filterExistingFiles } from '../mediaRepository';
import { getCurrentMember } from '../memberRepository';
import { findCurrentRecord, findRecord, listCustomerRecords } from '../recordQueries';
import { findActiveVisit } from '../visitProgressRepository';

/**
 * Why the server would refuse an operation now: a problem `code` with its `details`.
 * @typedef {{ code: string, details: object }} Obstacle
 */

// These follow from what the operation holds, so no change on the server removes them.
const CONTENT_CODES = ['validation_failed', 'payload_too_large', 'ticket_customer_mismatch'];
const FILE_CODES = ['unsupported_image', 'image_too_large', 'payload_too_large', 'validation_failed', 'duplicate_id'];

/**
 * Checks a refused operation against the phone's current records, by the rules that the server applies.
 * @returns {Promise<Obstacle|null>} null if sending it again can succeed
 */
export async function findObstacle(workspace, operation) {
  const { kind, lastError } = operation;
  const fileKeys = await listUnusableFileKeys(workspace, operation);
  if (fileKeys.length > 0) return createFileObstacle(operation, fileKeys);
  // The server checks the order of times after its merge, which the phone cannot repeat.
  const isTimeOrderOfEdit = lastError.code === 'invalid_time_order' && (kind === 'create' || kind === 'update');
  if (CONTENT_CODES.includes(lastError.code) || isTimeOrderOfEdit) return lastError;

  const obstacle = await checkOperation(workspace, operation);
  // Only the server knows who caused it.
  return obstacle?.code === lastError.code
    ? { ...obstacle, details: { ...obstacle.details, ...getAuthor(lastError) } }
    : obstacle;
}

/**
 * @param {object} [assumedRecord] stands in for the operation's record, which an earlier operation will restore
 * @returns {Promise<Obstacle|null>}
 */
export async function checkOperation(workspace, operation, assumedRecord) {
  const { kind, resource, payload = {}, baseRecord } = operation;
  const isCreation = kind === 'create';
  const record = isCreation
    ? { ...payload, userId: operation.userId }
    : (assumedRecord ?? keepAccepted(await findCurrentRecord(workspace, resource, baseRecord)));
  if (!record) return kind === 'delete' ? null : { code: 'record_not_found', details: { resource } };

  const field = await findMissingReference(workspace, operation, isCreation ? {} : record);
  if (field) return { code: 'reference_not_found', details: { field } };

  const { updatedAt, ...sentChanges } = payload;
  const changes = isCreation || kind === 'delete' ? undefined : sentChanges;
  const write = { member: await getCurrentMember(workspace), kind, resource, record, changes };
  try {
    assertCanWrite(write, await readRelatedRecords(workspace, write));
    return null;
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { code: error.code, details: error.details };
  }
}

/** Resolves to null for a record that the server does not have and is not about to get. */
export async function findAcceptedRecord(workspace, resource, id) {
  return keepAccepted(await findRecord(workspace, resource, id));
}

function keepAccepted(record) {
  return record && !record.isRefused ? record : null;
}

function getAuthor({ details: { changedBy } }) {
  return changedBy ? { changedBy } : {};
}

async function listUnusableFileKeys(workspace, { files, lastError }) {
  const existingFiles = await filterExistingFiles(workspace, files);
  const refusedKey = FILE_CODES.includes(lastError.code) ? lastError.details.fileKey : undefined;
  const unusableFiles = files.filter((file) => !existingFiles.includes(file) || file.key === refusedKey);
  // A restored server can lack the logo and photos of a signed summary. Only queued files can be uploaded again.
  const lostKeys = (lastError.details.mediaKeys ?? []).filter((key) => !files.some((file) => file.key === key));
  return [...unusableFiles.map(({ key }) => key), ...lostKeys];
}

function createFileObstacle({ resource, payload }, fileKeys) {
  const isSummaryMedia = resource === 'signatures' && !fileKeys.includes(payload.imageKey);
  return { code: isSummaryMedia ? 'summary_media_unusable' : 'file_unusable', details: { fileKeys } };
}

/** @returns {Promise<string|null>} a field in which the operation names a missing record or a former member */
async function findMissingReference(workspace, operation, record) {
  for (const { field, resource, id } of listCheckedReferences(operation)) {
    if (id === record[field]) continue;
    const referencedRecord = keepAccepted(
      await findCurrentRecord(workspace, resource, { ...operation.references, id }),
    );
    if (!referencedRecord || referencedRecord.removedAt) return field;
  }
  return null;
}

function listCheckedReferences(operation) {
  // The customerId of Start travel is only compared with the visit's.
  if (isVisitAction(operation)) return [];
  // An operation of release 1.0 has no copy to create its customer from. The server restores one that was deleted.
  return listReferences(operation.resource, operation.payload).filter(
    ({ field }) => field !== 'customerId' || operation.parentRecords,
  );
}

async function readRelatedRecords(workspace, { kind, resource, record, changes }) {
  const ticket = await findRecord(workspace, 'tickets', { ...record, ...changes }.ticketId);
  if (resource === 'customers' && kind === 'delete') {
    const countRecords = async (child) => excludeRefused(await listCustomerRecords(workspace, child, record.id)).length;
    return {
      ticketCount: await countRecords('tickets'),
      visitCount: await countRecords('visits'),
      contractCount: await countRecords('contracts'),
      planCount: await countRecords('maintenance-plans'),
    };
  }
  if (resource !== 'visits') return { ticket };
  return {
    ticket,
    hasEntries: await hasVisitEntries(workspace, record.id),
    activeVisit: keepAccepted(await findActiveVisit(workspace)),
  };
}
