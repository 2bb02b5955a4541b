import { isTimeZoneKnown, listPlanStarts, OCCURRENCE_LEAD_DAYS } from '@waydesk/domain';
import { compareByPlannedStart, isVisitFinished } from './visitOrder';

/** @import { MaintenancePlan, Visit } from '@services/api/recordTypes' */

/**
 * @typedef {object} PlanOutlook
 * @property {'active'|'paused'|'ended'} status
 * @property {Visit[]} visits the unfinished ones that the server has created, by start
 * @property {string[]} laterStarts the next dates that have no visit yet
 * @property {?string} nextStart
 */

const DAY_MS = 86_400_000;
const LATER_START_COUNT = 3;

/** The zone in which the server counts a plan's dates. Undefined, the phone's own, stands in for one that it lacks. */
export function getPlanTimeZone(deskSettings) {
  const timeZone = deskSettings.timeZone ?? 'UTC';
  return isTimeZoneKnown(timeZone) ? timeZone : undefined;
}

/**
 * @param {MaintenancePlan} plan
 * @param {Visit[]} planVisits
 * @param {{ timeZone?: string, nowMs: number, areVisitsComplete: boolean }} options
 * @returns {PlanOutlook}
 */
export function getPlanOutlook(plan, planVisits, { timeZone, nowMs, areVisitsComplete }) {
  const visits = planVisits.filter((visit) => !isVisitFinished(visit)).sort(compareByPlannedStart);
  const status = getStatus(plan, { timeZone, nowMs });

  // Within the lead time, a date without a visit is one that someone has deleted. The server's job can lag by an hour.
  const isScheduled = areVisitsComplete && !plan.syncState;
  const fromMs = isScheduled ? nowMs + (OCCURRENCE_LEAD_DAYS - 1) * DAY_MS : nowMs;
  const starts =
    status === 'active' ? listPlanStarts(plan, { timeZone, fromMs, maxCount: visits.length + LATER_START_COUNT }) : [];
  const laterStarts = starts
    .filter((start) => !planVisits.some(({ plannedStart }) => plannedStart === start))
    .slice(0, LATER_START_COUNT);

  const nextVisit = visits.find(({ plannedEnd }) => Date.parse(plannedEnd) > nowMs);
  const [nextStart = null] = [nextVisit?.plannedStart, laterStarts[0]].filter(Boolean).sort();
  return { status, visits, laterStarts, nextStart };
}

function getStatus(plan, { timeZone, nowMs }) {
  if (listPlanStarts(plan, { timeZone, fromMs: nowMs, maxCount: 1 }).length === 0) return 'ended';
  return plan.paused ? 'paused' : 'active';
}
