import { getBreakMinutes } from './entries.js';
import { canReplaceMileage } from './mergeFields.js';
import { RuleError } from './ruleError.js';
import { assertNotBefore } from './timeOrder.js';
import { assertCanEditVisit } from './visits.js';

/** @typedef {{ start: string, minutes: number, breakMinutes: number }} WorkTime */

const NEXT_VISIT_STATUSES = {
  scheduled: ['travelling', 'cancelled'],
  travelling: ['scheduled', 'on_site', 'cancelled'],
  on_site: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

/** The field in which a visit records when it reached a status. */
export const TIME_FIELD_BY_STATUS = {
  travelling: 'travelStartedAt',
  on_site: 'arrivedAt',
  completed: 'completedAt',
  cancelled: 'cancelledAt',
};

/** What undoing Start travel sets. */
export const UNSTARTED_VISIT_FIELDS = { status: 'scheduled', travelStartedAt: null, mileageKm: 0, mileageSource: null };

export function canTransitionVisit(fromStatus, toStatus) {
  return NEXT_VISIT_STATUSES[fromStatus].includes(toStatus);
}

export function isVisitActive(visit) {
  return visit.status === 'travelling' || visit.status === 'on_site';
}

export function calculateWorkMinutes(arrivedAt, completedAt) {
  return Math.round((Date.parse(completedAt) - Date.parse(arrivedAt)) / 60_000);
}

/** `activeVisit` is the member's active visit, if any. `customerId` is the customer that the phone saw, if sent. */
export function assertCanStartTravel({ member, visit, activeVisit, customerId }) {
  assertIsVisitTechnician(member, visit);
  assertVisitTransition(visit, 'travelling');
  if (customerId && customerId !== visit.customerId) {
    throw new RuleError('visit_changed', `visit ${visit.id} has customerId ${visit.customerId}, not ${customerId}`);
  }
  if (activeVisit) {
    const message = `technician ${member.userId} already has active visit ${activeVisit.id}`;
    throw new RuleError('visit_already_active', message, { activeVisitId: activeVisit.id });
  }
}

export function assertCanUndoTravel({ member, visit, occurredAt }) {
  assertIsVisitTechnician(member, visit);
  assertVisitTransition(visit, 'scheduled');
  assertEventOrder(visit, occurredAt);
}

export function assertCanArrive({ member, visit, occurredAt }) {
  assertIsVisitTechnician(member, visit);
  assertVisitTransition(visit, 'on_site');
  assertEventOrder(visit, occurredAt);
}

export function assertCanCompleteVisit({ member, visit, occurredAt }) {
  assertCanEditVisit(member, visit);
  assertVisitTransition(visit, 'completed');
  assertEventOrder(visit, occurredAt);
}

export function assertCanCancelVisit({ member, visit, occurredAt }) {
  assertCanEditVisit(member, visit);
  assertVisitTransition(visit, 'cancelled');
  assertEventOrder(visit, occurredAt);
}

/** @returns {object} the fields that Arrive sets: the GPS total unless mileage is manual, the pin if there is none */
export function getArrivalChanges(visit, arrival) {
  const { occurredAt, mileageKm = null, mileageSource = 'gps', lat = null, lng = null } = arrival;
  const hasNewMileage = mileageKm !== null && canReplaceMileage(visit, mileageSource);
  const hasNewPin = lat !== null && lng !== null && (visit.lat ?? null) === null;
  return {
    status: 'on_site',
    arrivedAt: occurredAt,
    ...(hasNewMileage && { mileageKm, mileageSource }),
    ...(hasNewPin && { lat, lng }),
  };
}

/** @returns {object} the time entry that Complete creates, without `updatedAt` and `changedAt` */
export function buildCompletionTimeEntry(visit, { occurredAt, timeEntryId, breakMinutes, billable = true }) {
  return {
    id: timeEntryId,
    ticketId: visit.ticketId ?? null,
    visitId: visit.id,
    userId: visit.technicianId,
    ...getWorkTime({ arrivedAt: visit.arrivedAt, completedAt: occurredAt }, breakMinutes),
    billable,
    note: '',
  };
}

/**
 * Finds the time entry that, with its break, still spans the time on site, and moves it to the corrected times in
 * `changes`. It keeps its break. An entry whose start or end was edited by hand does not follow.
 * @param {object[]} timeEntries those of `visit`
 * @returns {{ timeEntry: object, changes: WorkTime }|null} null if no entry changes
 */
export function findTimeEntryCorrection(visit, changes, timeEntries) {
  if (!visit.completedAt) return null;
  const timeEntry = timeEntries.find((entry) => entry.userId === visit.technicianId && spansTimeOnSite(entry, visit));
  if (!timeEntry) return null;
  const correctedVisit = { ...visit, ...changes };
  if (spansTimeOnSite(timeEntry, correctedVisit)) return null;
  return { timeEntry, changes: getWorkTime(correctedVisit, timeEntry.breakMinutes) };
}

/**
 * Splits the time on site into work and break. `breakMinutes` is capped instead of refused, because a colleague can
 * correct the arrival while a completion is unsent.
 * @returns {WorkTime}
 */
export function getWorkTime({ arrivedAt, completedAt }, breakMinutes = 0) {
  const minutesOnSite = calculateWorkMinutes(arrivedAt, completedAt);
  const cappedBreakMinutes = Math.min(breakMinutes, minutesOnSite);
  return { start: arrivedAt, minutes: minutesOnSite - cappedBreakMinutes, breakMinutes: cappedBreakMinutes };
}

function spansTimeOnSite(timeEntry, { arrivedAt, completedAt }) {
  const isSameLength = timeEntry.minutes + getBreakMinutes(timeEntry) === calculateWorkMinutes(arrivedAt, completedAt);
  return isSameLength && Date.parse(timeEntry.start) === Date.parse(arrivedAt);
}

function assertIsVisitTechnician(member, visit) {
  if (member.userId !== visit.technicianId) {
    const message = `visit ${visit.id} belongs to technician ${visit.technicianId}, not to user ${member.userId}`;
    throw new RuleError('not_visit_technician', message);
  }
}

function assertVisitTransition(visit, toStatus) {
  if (!canTransitionVisit(visit.status, toStatus)) {
    const message = `visit ${visit.id} cannot move from ${visit.status} to ${toStatus}`;
    const recordedAt = visit[TIME_FIELD_BY_STATUS[toStatus]];
    const details = { visitId: visit.id, fromStatus: visit.status, toStatus, ...(recordedAt && { recordedAt }) };
    throw new RuleError('invalid_visit_transition', message, details);
  }
}

function assertEventOrder(visit, occurredAt) {
  const previousField = ['arrivedAt', 'travelStartedAt'].find((field) => visit[field]);
  if (previousField) {
    assertNotBefore('occurredAt', occurredAt, previousField, visit[previousField]);
  }
}
