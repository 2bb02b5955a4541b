import { randomUUID } from 'node:crypto';
import { hasChangedFields } from '@waydesk/domain';
import { notifyVisitChange } from '../notifications/rules.js';
import { insertRecord, setDeletedAt, updateRecord } from '../sync/records.js';
import { TICKETS } from '../tickets/sql.js';
import { VISITS } from '../visits/sql.js';
import { findWithdrawnOccurrence, saveOccurrenceState, saveUntouchedOccurrence } from './occurrenceSql.js';
import { replaceTasks } from './occurrenceTasks.js';

// These writes set no edit times, so a user's edit wins whenever it arrives, and causes no conflict.

/** @typedef {{ ticket: object, visit: object, taskTexts: string[] }} OccurrenceValues */

const OPEN_TICKET = { status: 'open', description: '' };
const WITHDRAWAL_DESCRIPTIONS = {
  en: 'Closed automatically: its maintenance plan was changed, paused or ended, and no longer includes this visit.',
  es: 'Cerrado automáticamente: su plan de mantenimiento cambió, se pausó o terminó, y ya no incluye esta visita.',
};

/** @param {OccurrenceValues} values */
export async function createOccurrence(write, values) {
  const updatedAt = write.now;
  const ticketValues = { ...values.ticket, ...OPEN_TICKET, number: write.issueTicketNumber() };
  const ticket = await insertRecord(write, TICKETS, { id: randomUUID(), ...ticketValues, updatedAt });
  const tasks = await replaceTasks(write, ticket, [], values.taskTexts);
  const visit = await insertRecord(write, VISITS, {
    id: randomUUID(),
    ...values.visit,
    ticketId: ticket.id,
    updatedAt,
  });

  notifyVisitChange(write, null, visit);
  await saveUntouchedOccurrence(write, { start: visit.plannedStart, visit, ticket, tasks, isWithdrawn: false });
}

/** Gives an untouched occurrence `values`, and brings it back if it was withdrawn. */
export async function updateOccurrence(write, occurrence, values) {
  const { isWithdrawn } = occurrence;
  const ticket = await saveChanges(write, TICKETS, occurrence.ticket, { ...values.ticket, ...OPEN_TICKET });
  const tasks = await replaceTasks(write, ticket, occurrence.tasks, values.taskTexts);
  const storedVisit = isWithdrawn ? await restoreVisit(write, occurrence.visit) : occurrence.visit;
  const visit = await saveChanges(write, VISITS, storedVisit, values.visit);

  notifyVisitChange(write, isWithdrawn ? null : storedVisit, visit);
  await saveUntouchedOccurrence(write, { start: visit.plannedStart, visit, ticket, tasks, isWithdrawn: false });
}

/** Deletes the visit of an untouched occurrence. Its ticket cannot be deleted, so it is closed with the reason. */
export async function withdrawOccurrence(write, occurrence, language) {
  const { visit, ticket } = occurrence;
  const deletion = { updatedAt: write.now, authorIds: [], parentAuthorId: write.member?.userId };
  await setDeletedAt(write, VISITS, visit.id, { deletedAt: write.issueChangedAt(), fieldEdits: { deletion } });
  await saveChanges(write, TICKETS, ticket, { status: 'closed', description: WITHDRAWAL_DESCRIPTIONS[language] });

  notifyVisitChange(write, visit, null);
  await saveUntouchedOccurrence(write, { ...occurrence, isWithdrawn: true });
}

/**
 * Call it before a user's write to a visit or ticket. A phone that was offline can bring work for an occurrence that
 * its plan has withdrawn meanwhile. That work would have kept the occurrence, so the withdrawal is undone. What a user
 * has changed since the withdrawal stays.
 * @param {{ visitId?: ?string, ticketId?: ?string }} target
 */
export async function reinstateOccurrence(write, target) {
  const occurrence = await findWithdrawnOccurrence(write, target);
  if (!occurrence) return;
  if (!occurrence.isTicketTouched) await saveChanges(write, TICKETS, occurrence.ticket, OPEN_TICKET);
  if (!occurrence.isVisitTouched) notifyVisitChange(write, null, await restoreVisit(write, occurrence.visit));
  await saveOccurrenceState(write, { ...occurrence, isWithdrawn: false });
}

async function restoreVisit(write, visit) {
  return write.trackRecord(VISITS, await setDeletedAt(write, VISITS, visit.id, { deletedAt: null }));
}

async function saveChanges(write, table, record, changes) {
  if (!hasChangedFields(record, changes)) return record;
  return updateRecord(write, table, record, { changes, updatedAt: write.now });
}
