import { findCurrentSignature } from '@calculations/currentSignature';
import { excludeRefused } from '@calculations/refusedRecords';
import { applyExclusions, listEarlierExclusions } from '@calculations/summaryExclusions';
import { listWorkChanges } from '@calculations/workChanges';
import { StorageError } from '@services/storage/storageError';
import { getOperationVisitId } from '@sync/operation';
import { findHeldOperationIds, getStatusChangeTicketId } from '@sync/operationDependencies';
import {
  assertCanSignOffTicket,
  buildWorkSummary,
  compareStrings,
  isTicketOpen,
  isTicketSignable,
  isTicketUnstarted,
  LIMITS,
  listSummaryPhotoKeys,
  RuleError,
} from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { getDeskSettings } from './deskSettingsRepository';
import { ENTRY_RESOURCES, listEntries } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { enqueueOperations } from './operationQueueing';
import { buildCreateOperation, buildUpdateOperation, createId } from './recordOperations';
import { assertResourcesAreDownloaded, findRecord, listCustomerRecords, requireRecord } from './recordQueries';
import { listTasks } from './taskRepository';
import { updateTicket } from './ticketRepository';
import { listTicketVisits } from './visitRepository';

/** @import { Signature, Ticket } from '@services/api/recordTypes' */

/**
 * @typedef {object} SignOffDraft
 * @property {Ticket} ticket
 * @property {import('@waydesk/domain').WorkSummary} workSummary
 * @property {string[]} unsentOperationIds the operations that the summary shows and the server may still refuse
 *
 * @typedef {object} SignOffReview
 * @property {Ticket} ticket
 * @property {import('@waydesk/domain').WorkSummary} workSummary with every public comment and photo
 * @property {string[]} commentIds of `workSummary.comments`, in their order
 * @property {string[]} earlierExcludedIds the comment ids and photo keys that the latest signature left out
 *
 * @typedef {object} OutdatedSignature
 * @property {Signature} signature the ticket's current one
 * @property {import('@waydesk/domain').WorkSummary} currentSummary what the customer would sign now
 * @property {import('@calculations/workChanges').WorkChange[]} changes at least one
 */

export const WORK_SUMMARY_RESOURCES = ['members', 'customers', 'tickets', 'visits', 'tasks', ...ENTRY_RESOURCES];

// Leaves room in the request body for the signature's other fields.
const MAX_WORK_SUMMARY_BYTES = LIMITS.jsonBodyBytes.max - 8192;

/**
 * Newest first. A summary that was signed before the server numbered its ticket is read with that number.
 * @returns {Promise<Signature[]>}
 */
export async function listSignatures(workspace, ticketId) {
  const [ticket, signatures] = await Promise.all([
    findRecord(workspace, 'tickets', ticketId),
    workspace.records.listChildRecords('signatures', [ticketId]),
  ]);
  return signatures
    .map((signature) => addTicketNumber(signature, ticket))
    .sort((first, second) => compareStrings(first.signedAt, second.signedAt))
    .reverse();
}

function addTicketNumber(signature, ticket) {
  const ticketNumber = signature.workSummary.ticketNumber ?? ticket?.number ?? null;
  return { ...signature, workSummary: { ...signature.workSummary, ticketNumber } };
}

/** @returns {Promise<OutdatedSignature|null>} null unless the ticket's work differs from its current signature */
export async function findOutdatedSignature(workspace, ticketId) {
  const ticket = await findRecord(workspace, 'tickets', ticketId);
  // Work that has not been downloaded yet would look as if it had been removed.
  const isDownloaded = [...WORK_SUMMARY_RESOURCES, 'signatures'].every(workspace.records.isComplete);
  if (!ticket?.signatureId || !isDownloaded) return null;
  const signature = findCurrentSignature(ticket, await listSignatures(workspace, ticketId));
  if (!signature) return null;
  const currentSummary = buildWorkSummary(await readWorkRecords(workspace, ticket));
  const changes = listWorkChanges(signature.workSummary, currentSummary);
  return changes.length > 0 ? { signature, currentSummary, changes } : null;
}

/**
 * @returns {Promise<SignOffReview|null>} the ticket's work, with pending and without refused changes; null without the
 * ticket
 */
export async function getSignOffDraft(workspace, ticketId) {
  const ticket = await workspace.records.getRecord('tickets', ticketId);
  if (!ticket) return null;
  const [records, [latestSignature]] = await Promise.all([
    readWorkRecords(workspace, ticket),
    listSignatures(workspace, ticketId),
  ]);
  const publicComments = records.comments.filter(({ internal }) => !internal);
  return {
    ticket,
    workSummary: buildWorkSummary(records),
    commentIds: publicComments.map(({ id }) => id),
    earlierExcludedIds: listEarlierExclusions(publicComments, latestSignature),
  };
}

async function readWorkRecords(workspace, ticket) {
  const ticketId = ticket.id;
  const [settings, customer, sites, technician, members, visits, tasks, comments, timeEntries, costs] =
    await Promise.all([
      getDeskSettings(workspace),
      requireRecord(workspace, 'customers', ticket.customerId),
      listCustomerRecords(workspace, 'sites', ticket.customerId),
      getCurrentMember(workspace),
      workspace.records.listRecords('members'),
      listTicketVisits(workspace, ticketId).then(excludeRefused),
      listTasks(workspace, ticketId).then(excludeRefused),
      listEntries(workspace, 'comments', { ticketId }).then(excludeRefused),
      listEntries(workspace, 'time-entries', { ticketId }).then(excludeRefused),
      listEntries(workspace, 'costs', { ticketId }).then(excludeRefused),
    ]);
  const desk = { ...settings, ...workspace.desk };
  return { desk, customer, sites, ticket, technician, members, visits, tasks, comments, timeEntries, costs };
}

async function listUnsentWorkIds(workspace, ticketId, excludedIds) {
  const visitIds = (await listTicketVisits(workspace, ticketId)).map(({ id }) => id);
  const operations = workspace.queue.listOperations();
  const heldIds = findHeldOperationIds(operations);
  return operations
    .filter(
      (operation) =>
        !heldIds.has(operation.id) && !excludedIds.includes(operation.recordId) && affectsSummary(operation),
    )
    .filter(
      (operation) => operation.references.ticketId === ticketId || visitIds.includes(getOperationVisitId(operation)),
    )
    .map(({ id }) => id);
}

function affectsSummary({ kind, resource, payload }) {
  if (resource === 'comments') return !payload.internal;
  return kind === 'complete' || ['tasks', 'time-entries', 'costs'].includes(resource);
}

/**
 * Sets the ticket in progress unless it can be signed already, and takes the snapshot that the customer signs. A ticket
 * that is signed again keeps its status until the customer accepts.
 * @param {{ excludedIds?: string[] }} [options] the comment ids and photo keys to leave out
 * @returns {Promise<SignOffDraft>}
 */
export const startSignOff = defineCommand(async (workspace, ticketId, { excludedIds = [] } = {}) => {
  assertResourcesAreDownloaded(workspace, WORK_SUMMARY_RESOURCES);
  const ticket = await requireRecord(workspace, 'tickets', ticketId);
  const unsentOperationIds = await listUnsentWorkIds(workspace, ticketId, excludedIds);
  const records = await readWorkRecords(workspace, ticket);
  const workSummary = buildWorkSummary({ ...records, comments: applyExclusions(records.comments, excludedIds) });
  const draft = { ticket, workSummary, unsentOperationIds };
  assertSummaryFitsRequest(workSummary);
  if (isTicketSignable(ticket) || isSignedOff(ticket)) return draft;
  await updateTicket(workspace, ticket, { status: 'in_progress' });
  return { ...draft, ticket: await requireRecord(workspace, 'tickets', ticketId) };
});

/**
 * Stores the image and queues the signature. The status is checked on the draft's ticket: if another member changed it
 * while the customer signed, the signature is still stored, and "Reopen and send" delivers it after the refusal.
 * It rejects with `summary_outdated` if the server has refused part of the summary meanwhile.
 * @param {SignOffDraft} draft
 * @param {{ signerName: string, imageBase64: string, reportRecipients?: string[] }} signature `imageBase64` is a PNG
 * @returns {Promise<string>} the signature's id
 */
export const signOffTicket = defineCommand(async (workspace, draft, signature) => {
  const { signerName, imageBase64, reportRecipients = [] } = signature;
  const { ticket, workSummary } = draft;
  const reopen = isSignedOff(ticket);
  assertCanSignOffTicket({ ticket, reopen });
  assertSummaryIsNotRefused(workspace, draft);
  const image = await storeImage(workspace, imageBase64);
  // The latest signature is the current one, so a wrong clock must not date it, or put it before the previous one.
  const signedAt = workspace.getEditTime(ticket);
  const fields = { ticketId: ticket.id, signerName, imageKey: image.key, signedAt, workSummary };
  const baseRecord = { ...ticket, ...(await workspace.records.getRecord('tickets', ticket.id)), status: ticket.status };
  const statusOperations = buildInProgressOperations(workspace, baseRecord);
  const creation = buildCreateOperation(
    workspace,
    'signatures',
    { ...fields, ...(reopen && { reopen }), ...(reportRecipients.length > 0 && { reportRecipients }) },
    { files: [image], baseRecord },
  );
  // As files of the signature too, unsent photos are uploaded before it even if their comment is refused or discarded.
  const sharedFileKeys = listSummaryPhotoKeys(workSummary);
  await enqueueOperations(workspace, [...statusOperations, { ...creation, sharedFileKeys }]);
  return creation.recordId;
});

/** If only an unsent arrival has started the ticket, the status is sent too, so that the signature does not rely on it. */
function buildInProgressOperations(workspace, ticket) {
  const statusChanges = workspace.queue
    .listOperations()
    .filter((operation) => getStatusChangeTicketId(operation) === ticket.id);
  const lastChangeIndex = statusChanges.findLastIndex(({ kind }) => kind !== 'arrive');
  const earlierTicket = statusChanges[lastChangeIndex + 1]?.parentRecords?.tickets;
  if (ticket.status !== 'in_progress' || !earlierTicket || !isTicketUnstarted(earlierTicket)) return [];
  const baseTicket = { ...ticket, status: earlierTicket.status };
  return [buildUpdateOperation(workspace, 'tickets', baseTicket, { status: 'in_progress' })];
}

function isSignedOff(ticket) {
  return !isTicketOpen(ticket) && Boolean(ticket.signatureId);
}

function assertSummaryIsNotRefused(workspace, { unsentOperationIds }) {
  const heldIds = findHeldOperationIds(workspace.queue.listOperations());
  const refusedId = unsentOperationIds.find((id) => heldIds.has(id));
  if (refusedId) throw new RuleError('summary_outdated', `workSummary includes refused operation ${refusedId}`);
}

async function storeImage(workspace, imageBase64) {
  const { fileStorage } = workspace.services;
  const key = createId();
  const path = `${workspace.outboxDirectory}/${key}.png`;
  try {
    await fileStorage.writeBase64(path, imageBase64);
    return { key, path, mimeType: 'image/png', byteSize: await fileStorage.getFileSize(path) };
  } catch (error) {
    throw new StorageError(`could not write the signature image to ${path}`, error);
  }
}

// The server would refuse the request only after the customer had signed.
function assertSummaryFitsRequest(workSummary) {
  const byteCount = new TextEncoder().encode(JSON.stringify(workSummary)).length;
  if (byteCount > MAX_WORK_SUMMARY_BYTES) {
    const message = `workSummary has ${byteCount} bytes; the limit is ${MAX_WORK_SUMMARY_BYTES}`;
    throw new RuleError('summary_too_large', message);
  }
}
