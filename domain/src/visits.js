import { VISIT_TIME_FIELDS } from './constants.js';
import { hasChangedField } from './fieldValues.js';
import { isManagerOrUser } from './members.js';
import { RuleError } from './ruleError.js';
import { assertCompletePin } from './sites.js';
import { assertAfter, assertNotBefore } from './timeOrder.js';

export function canEditVisit(member, visit) {
  return isManagerOrUser(member, visit.technicianId);
}

/** Whether customer and ticket can still change, and the visit can be deleted. */
export function isVisitUnused(visit, hasEntries) {
  return visit.status === 'scheduled' && !hasEntries;
}

/**
 * A step's time can be corrected once the step has been taken. Entries do not lock the technician, because each has its
 * own author.
 */
export function listLockedVisitFields({ visit, hasEntries }) {
  const futureTimeFields = VISIT_TIME_FIELDS.filter((field) => !visit[field]);
  if (isVisitUnused(visit, hasEntries)) return futureTimeFields;
  const canReassign = visit.status === 'scheduled';
  return ['customerId', !canReassign && 'technicianId', visit.ticketId && 'ticketId', ...futureTimeFields].filter(
    Boolean,
  );
}

/** `ticket` is the record that `visit.ticketId` names, if any. */
export function assertCanCreateVisit({ member, visit, ticket }) {
  assertCanScheduleFor(member, visit.technicianId);
  assertConsistentVisit(visit, ticket);
}

/**
 * `ticket` is the ticket that the visit has after `changes`, if any.
 * `hasEntries` tells whether the visit has a comment, time entry or cost.
 */
export function assertCanUpdateVisit({ member, visit, changes, ticket, hasEntries }) {
  assertCanEditVisit(member, visit);
  if (hasChangedField(visit, changes, 'technicianId')) {
    assertCanScheduleFor(member, changes.technicianId);
  }
  const lockedField = listLockedVisitFields({ visit, hasEntries }).find((field) =>
    hasChangedField(visit, changes, field),
  );
  if (lockedField) {
    const message = `${lockedField} of visit ${visit.id} cannot change (status ${visit.status}, hasEntries ${hasEntries})`;
    throw new RuleError('visit_locked', message, { field: lockedField });
  }
  assertConsistentVisit({ ...visit, ...changes }, ticket);
}

export function assertCanDeleteVisit({ member, visit, hasEntries }) {
  assertCanEditVisit(member, visit);
  if (!isVisitUnused(visit, hasEntries)) {
    const message = `visit ${visit.id} (status ${visit.status}, hasEntries ${hasEntries}) can be deleted only while it is scheduled and has no entries`;
    throw new RuleError('visit_not_deletable', message);
  }
}

export function assertCanEditVisit(member, visit) {
  if (!canEditVisit(member, visit)) {
    const message = `visit ${visit.id} belongs to technician ${visit.technicianId}, and role is ${member.role}`;
    throw new RuleError('not_visit_technician', message);
  }
}

function assertCanScheduleFor(member, technicianId) {
  if (!isManagerOrUser(member, technicianId)) {
    throw new RuleError('manager_required', `role ${member.role} cannot schedule for technicianId ${technicianId}`);
  }
}

function assertConsistentVisit(visit, ticket) {
  assertAfter('plannedEnd', visit.plannedEnd, 'plannedStart', visit.plannedStart);
  assertNotBefore('arrivedAt', visit.arrivedAt, 'travelStartedAt', visit.travelStartedAt);
  assertNotBefore('completedAt', visit.completedAt, 'arrivedAt', visit.arrivedAt);
  assertCompletePin(visit);
  if (ticket && ticket.customerId !== visit.customerId) {
    const message = `ticketId ${ticket.id} belongs to customer ${ticket.customerId}, not to customerId ${visit.customerId}`;
    throw new RuleError('ticket_customer_mismatch', message, { field: 'ticketId' });
  }
}
