import {
  assertCanArrive,
  assertCanCancelVisit,
  assertCanCompleteVisit,
  assertCanStartTravel,
  assertCanUndoTravel,
  buildCompletionTimeEntry,
  clampUpdatedAt,
  getArrivalChanges,
  mergeArrival,
  UNSTARTED_VISIT_FIELDS,
} from '@waydesk/domain';
import { reinstateOccurrence } from '../maintenance-plans/occurrences.js';
import { notifyVisitChange } from '../notifications/rules.js';
import { keepArrivalPin } from '../sites/arrivalPin.js';
import { createDuplicateError, findRow, getRow, updateRecord } from '../sync/records.js';
import { TICKETS } from '../tickets/sql.js';
import { TIME_ENTRIES } from '../time-entries/sql.js';
import { insertEntry } from './entries.js';
import { findActiveVisit, VISITS } from './sql.js';

export async function startTravel(write, id, { occurredAt, customerId, updatedAt = occurredAt }) {
  await reinstateOccurrence(write, { visitId: id });
  const { record: visit } = await getRow(write, VISITS, id);
  const activeVisit = await findActiveVisit(write, write.member.userId);
  assertCanStartTravel({ member: write.member, visit, activeVisit, customerId });

  return saveTransition(write, visit, { status: 'travelling', travelStartedAt: occurredAt }, updatedAt);
}

export async function undoTravel(write, id, { occurredAt, updatedAt = occurredAt }) {
  const { record: visit } = await getRow(write, VISITS, id);
  assertCanUndoTravel({ member: write.member, visit, occurredAt });

  return saveTransition(write, visit, UNSTARTED_VISIT_FIELDS, updatedAt);
}

export async function arriveAtVisit(write, id, body) {
  const { occurredAt, updatedAt = occurredAt } = body;
  const { record: visit } = await getRow(write, VISITS, id);
  assertCanArrive({ member: write.member, visit, occurredAt });

  if (visit.ticketId) await startTicket(write, visit.ticketId, updatedAt);
  const changes = getArrivalChanges(visit, body);
  await keepArrivalPin(write, { ...visit, ...changes });
  return saveTransition(write, visit, changes, updatedAt);
}

export async function completeVisit(write, id, body) {
  const { occurredAt, updatedAt = occurredAt } = body;
  const { record: visit } = await getRow(write, VISITS, id);
  if (await findRow(write, TIME_ENTRIES, body.timeEntryId)) throw createDuplicateError(TIME_ENTRIES, body.timeEntryId);
  assertCanCompleteVisit({ member: write.member, visit, occurredAt });

  await insertEntry(write, TIME_ENTRIES, { ...buildCompletionTimeEntry(visit, body), updatedAt });
  return saveTransition(write, visit, { status: 'completed', completedAt: occurredAt }, updatedAt);
}

export async function cancelVisit(write, id, { occurredAt, updatedAt = occurredAt }) {
  const { record: visit } = await getRow(write, VISITS, id);
  assertCanCancelVisit({ member: write.member, visit, occurredAt });

  const savedVisit = await saveTransition(write, visit, { status: 'cancelled', cancelledAt: occurredAt }, updatedAt);
  notifyVisitChange(write, visit, savedVisit);
  return savedVisit;
}

async function startTicket(write, ticketId, updatedAt) {
  const ticketRow = await getRow(write, TICKETS, ticketId);
  const edit = mergeArrival(ticketRow, clampUpdatedAt(updatedAt, write.nowMs));
  if (edit) await updateRecord(write, TICKETS, ticketRow.record, { ...edit, updatedAt });
}

/**
 * It sets no edit times, so the GPS mileage and pin from Arrive never supersede a user's edit. Nor have they an author.
 */
function saveTransition(write, visit, changes, updatedAt) {
  const fieldEdits = {
    ...('lat' in changes && { lat: { authorIds: [] }, lng: { authorIds: [] } }),
    status: { authorIds: [write.member.userId] },
  };
  return updateRecord(write, VISITS, visit, { changes, updatedAt, fieldEdits });
}
