import {
  assertCanArrive,
  assertCanCancelVisit,
  assertCanCompleteVisit,
  assertCanStartTravel,
  buildCompletionTimeEntry,
  getArrivalChanges,
} from '@waydesk/domain';
import { getRow, updateRecord } from '../sync/records.js';
import { TIME_ENTRIES } from '../time-entries/sql.js';
import { insertEntry } from './entries.js';
import { findActiveVisit, VISITS } from './sql.js';

// A transition sets no per-field edit times, so the GPS mileage and pin from Arrive never supersede a user's edit.

export async function startTravel(write, id, { occurredAt, customerId, updatedAt = occurredAt }) {
  const { record: visit } = await getRow(write, VISITS, id);
  const activeVisit = await findActiveVisit(write, write.member.userId);
  assertCanStartTravel({ member: write.member, visit, activeVisit, customerId });

  const changes = { status: 'travelling', travelStartedAt: occurredAt };
  return updateRecord(write, VISITS, visit, { changes, updatedAt });
}

export async function arriveAtVisit(write, id, body) {
  const { occurredAt, updatedAt = occurredAt } = body;
  const { record: visit } = await getRow(write, VISITS, id);
  assertCanArrive({ member: write.member, visit, occurredAt });

  return updateRecord(write, VISITS, visit, { changes: getArrivalChanges(visit, body), updatedAt });
}

export async function completeVisit(write, id, body) {
  const { occurredAt, updatedAt = occurredAt } = body;
  const { record: visit } = await getRow(write, VISITS, id);
  assertCanCompleteVisit({ member: write.member, visit, occurredAt });

  await insertEntry(write, TIME_ENTRIES, { ...buildCompletionTimeEntry(visit, body), updatedAt });
  return updateRecord(write, VISITS, visit, { changes: { status: 'completed', completedAt: occurredAt }, updatedAt });
}

export async function cancelVisit(write, id, { occurredAt, updatedAt = occurredAt }) {
  const { record: visit } = await getRow(write, VISITS, id);
  assertCanCancelVisit({ member: write.member, visit, occurredAt });

  return updateRecord(write, VISITS, visit, { changes: { status: 'cancelled', cancelledAt: occurredAt }, updatedAt });
}
