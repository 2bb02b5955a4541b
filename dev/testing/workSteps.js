import { changePayload } from '@repositories/recordOperations';
import { findCurrentRecord } from '@repositories/recordQueries';
import { signOffTicket, startSignOff } from '@repositories/signatureRepository';
import { createTimeEntry } from '@repositories/timeEntryRepository';
import { IMAGE_BASE64 } from './testImages';

const MINUTE_MS = 60_000;

export function getPastInstant(minutes) {
  return new Date(Date.now() - minutes * MINUTE_MS).toISOString();
}

export function addMinutes(instant, minutes) {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

/** Resolves to `record` as the phone's screens show it. */
export function readShownRecord(phone, resource, record) {
  return findCurrentRecord(phone.workspace, resource, record);
}

/** Logs 45 billable minutes on `parent`, which has a `ticketId` or a `visitId`. */
export function addTime(phone, parent) {
  return createTimeEntry(phone.workspace, parent, { start: getPastInstant(60), minutes: 45, billable: true, note: '' });
}

/** @returns {Promise<string>} the signature's id */
export async function signTicket(phone, ticketId, signerName = 'Jordan Ellis') {
  const draft = await startSignOff(phone.workspace, ticketId);
  return signOffTicket(phone.workspace, draft, { signerName, imageBase64: IMAGE_BASE64 });
}

/** Puts values into the newest queued operation that today's forms reject, and those of release 1.0 accepted. */
export function queueUncheckedValues(phone, values) {
  const { queue } = phone.workspace;
  const operation = queue.listOperations().at(-1);
  return queue.replaceOperations(
    [operation.id],
    [{ ...changePayload(operation, values), id: `${operation.id}-unchecked` }],
  );
}

/** Creates a visit of `member`, who arrived at `arrivedAt` after a drive of 20 minutes and 12.3 km. */
export async function createVisitOnSite(member, arrivedAt, fields) {
  const { id } = await member.api.createVisit(fields);
  await member.api.runVisitAction(id, 'start-travel', { occurredAt: addMinutes(arrivedAt, -20) });
  return member.api.runVisitAction(id, 'arrive', { occurredAt: arrivedAt, mileageKm: 12.3 });
}
