import { getDayRange, getLocalDay, groupBy, isManager } from '@waydesk/domain';
import { findConflicts, listBookings } from './availability';
import { buildDayAxis } from './dayAxis';
import { createInterval } from './timeIntervals';
import { isSameSite } from './visitLocation';

/** @import { Customer, Member, Visit } from '@services/api/recordTypes' */
/** @import { Booking } from './availability' */

/**
 * @typedef {{ plannedStart: string, plannedEnd: string, customerId?: string, siteId?: string, address?: string }} Plan
 *
 * @typedef {object} TechnicianOption
 * @property {Member} member
 * @property {Booking[]} bookings those of the day on which the plan starts
 * @property {Booking[]} conflicts those that overlap the plan, on any of its days
 * @property {string|null} lastSiteVisitAt when the member last completed a visit at the plan's site
 */

/**
 * Ranks `members` for a plan: free ones first, then those who know the site, then technicians before managers.
 * Otherwise their order is kept.
 * @param {{ members: Member[], visits: Visit[], customersById: Map<string, Customer> }} records
 * @param {Plan} plan
 * @param {{ nowMs: number, ignoredVisitIds?: string[] }} options
 * @returns {{ axis: import('./dayAxis').DayAxis, options: TechnicianOption[] }}
 */
export function rankTechnicians({ members, visits, customersById }, plan, { nowMs, ignoredVisitIds = [] }) {
  const { plannedStart, plannedEnd } = plan;
  const day = getLocalDay(plannedStart);
  const dayRange = getDayRange(day, day);
  const otherVisits = visits.filter(({ id }) => !ignoredVisitIds.includes(id));
  const visitsByTechnicianId = groupBy(otherVisits, ({ technicianId }) => technicianId);

  const options = members.map((member) => {
    const ownVisits = visitsByTechnicianId.get(member.userId) ?? [];
    return {
      member,
      bookings: listBookings(ownVisits, dayRange, nowMs),
      conflicts: findConflicts(ownVisits, { technicianId: member.userId, plannedStart, plannedEnd }, { nowMs }),
      lastSiteVisitAt: findLastSiteVisitTime(ownVisits, plan, customersById.get(plan.customerId)),
    };
  });
  const intervals = [createInterval(plannedStart, plannedEnd), ...options.flatMap(({ bookings }) => bookings)];
  return { axis: buildDayAxis(new Date(plannedStart), intervals), options: options.sort(compareOptions) };
}

function findLastSiteVisitTime(visits, plan, customer) {
  const siteVisits = visits.filter(
    (visit) =>
      visit.customerId === plan.customerId && visit.status === 'completed' && isSameSite(plan, visit, customer),
  );
  return (
    siteVisits
      .map(({ completedAt }) => completedAt)
      .sort()
      .at(-1) ?? null
  );
}

function compareOptions(first, second) {
  return (
    (first.conflicts.length > 0) - (second.conflicts.length > 0) ||
    Boolean(second.lastSiteVisitAt) - Boolean(first.lastSiteVisitAt) ||
    isManager(first.member) - isManager(second.member)
  );
}
