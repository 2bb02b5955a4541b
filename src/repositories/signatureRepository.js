import { compareStrings } from '@calculations/compareStrings';
import { buildWorkSummary } from '@calculations/workSummary';
import { StorageError } from '@services/storage/storageError';
import { assertCanSignOffTicket, isTicketSignable, LIMITS, RuleError } from '@waydesk/domain';
import { ENTRY_RESOURCES, listEntries } from './entryRepository';
import { getCurrentMember } from './memberRepository';
import { createId, createRecord } from './recordOperations';
import { assertResourcesAreDownloaded, requireRecord } from './recordQueries';
import { listTasks } from './taskRepository';
import { updateTicket } from './ticketRepository';

/** @typedef {{ ticket: object, workSummary: import('@calculations/workSummary').WorkSummary }} SignOffDraft */

export const WORK_SUMMARY_RESOURCES = ['members', 'customers', 'tickets', 'visits', 'tasks', ...ENTRY_RESOURCES];

// Leaves room in the request body for the signature's other fields.
const MAX_WORK_SUMMARY_BYTES = LIMITS.jsonBodyBytes.max - 4096;

/** Newest first. */
export async function listSignatures(workspace, ticketId) {
  const signatures = await workspace.records.listChildRecords('signatures', [ticketId]);
  return signatures.sort((first, second) => compareStrings(first.signedAt, second.signedAt)).reverse();
}

/** @returns {Promise<SignOffDraft|null>} the ticket's current work, unsent changes included; null without the ticket */
export async function getSignOffDraft(workspace, ticketId) {
  const ticket = await workspace.records.getRecord('tickets', ticketId);
  if (!ticket) return null;
  const [customer, technician, members, tasks, comments, timeEntries, costs] = await Promise.all([
    requireRecord(workspace, 'customers', ticket.customerId),
    getCurrentMember(workspace),
    workspace.records.listRecords('members'),
    listTasks(workspace, ticketId),
    listEntries(workspace, 'comments', { ticketId }),
    listEntries(workspace, 'time-entries', { ticketId }),
    listEntries(workspace, 'costs', { ticketId }),
  ]);
  const records = { customer, ticket, technician, members, tasks, comments, timeEntries, costs };
  return { ticket, workSummary: buildWorkSummary({ desk: workspace.desk, ...records }) };
}

/**
 * Sets the ticket in progress unless it can be signed already, and takes the snapshot that the customer signs.
 * @returns {Promise<SignOffDraft>}
 */
export async function startSignOff(workspace, ticketId) {
  assertResourcesAreDownloaded(workspace, WORK_SUMMARY_RESOURCES);
  await requireRecord(workspace, 'tickets', ticketId);
  const { ticket, workSummary } = await getSignOffDraft(workspace, ticketId);
  assertSummaryFitsRequest(workSummary);
  if (isTicketSignable(ticket)) return { ticket, workSummary };
  await updateTicket(workspace, ticket, { status: 'in_progress' });
  return { ticket: await requireRecord(workspace, 'tickets', ticketId), workSummary };
}

/**
 * Stores the image and queues the signature. The status is checked on the draft's ticket: if another member changed it
 * while the customer signed, the signature is still stored, and "Reopen and send" delivers it after the refusal.
 * @param {SignOffDraft} draft
 * @param {{ signerName: string, imageBase64: string }} signature `imageBase64` is a PNG
 * @returns {Promise<string>} the signature's id
 */
export async function signOffTicket(workspace, { ticket, workSummary }, { signerName, imageBase64 }) {
  assertCanSignOffTicket({ ticket });
  const image = await storeImage(workspace, imageBase64);
  const signedAt = workspace.getCurrentTime();
  const fields = { ticketId: ticket.id, signerName, imageKey: image.key, signedAt, workSummary };
  const baseRecord = (await workspace.records.getRecord('tickets', ticket.id)) ?? ticket;
  return createRecord(workspace, 'signatures', fields, { files: [image], baseRecord });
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
