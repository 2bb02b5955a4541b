import { compareStrings } from '@waydesk/domain';
import { excludeRefused } from './refusedRecords';
import { estimateFinishTime } from './visitTimes';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * @typedef {object} Reminder
 * @property {string} id changes with the trigger time
 * @property {'start'|'longDrive'|'longWork'} kind
 * @property {Visit} visit
 * @property {number} triggerMs
 */

const MINUTE_MS = 60_000;
export const START_LEAD_MINUTES = 30;
// A drive is planned to end at the visit's start. The bounds allow for a late departure, and for one days early.
const MIN_DRIVE_MS = 60 * MINUTE_MS;
const MAX_DRIVE_MS = 240 * MINUTE_MS;
const DRIVE_OVERRUN_MS = 30 * MINUTE_MS;
const WORK_OVERRUN_MS = 60 * MINUTE_MS;
// iOS keeps 64 pending notifications.
const MAX_REMINDER_COUNT = 50;

/**
 * Lists the earliest reminders that apply to a technician's visits. It includes those that are already due, because
 * Android can deliver one an hour late, and because a delivered one stays on the screen for as long as it applies.
 * @param {Visit[]} visits
 * @returns {Reminder[]}
 */
export function listExpectedReminders(visits, { technicianId, nowMs }) {
  const now = new Date(nowMs).toISOString();
  const ownVisits = excludeRefused(visits.filter((visit) => visit.technicianId === technicianId));
  const activeReminders = [
    ...ownVisits.filter(({ status }) => status === 'travelling').map(buildDriveReminder),
    ...ownVisits.filter(({ status }) => status === 'on_site').map(buildWorkReminder),
  ];
  const startReminders = ownVisits
    .filter(({ status, plannedEnd }) => status === 'scheduled' && plannedEnd > now)
    .map(buildStartReminder)
    .sort((first, second) => first.triggerMs - second.triggerMs || compareStrings(first.id, second.id));
  return [...activeReminders, ...startReminders].slice(0, MAX_REMINDER_COUNT);
}

function buildReminder(kind, visit, triggerMs) {
  return { id: `${kind}:${visit.id}:${triggerMs}`, kind, visit, triggerMs };
}

function buildStartReminder(visit) {
  return buildReminder('start', visit, Date.parse(visit.plannedStart) - START_LEAD_MINUTES * MINUTE_MS);
}

function buildDriveReminder(visit) {
  const departureMs = Date.parse(visit.travelStartedAt);
  const driveMs = Math.min(Math.max(Date.parse(visit.plannedStart) - departureMs, MIN_DRIVE_MS), MAX_DRIVE_MS);
  return buildReminder('longDrive', visit, departureMs + driveMs + DRIVE_OVERRUN_MS);
}

function buildWorkReminder(visit) {
  return buildReminder('longWork', visit, Date.parse(estimateFinishTime(visit)) + WORK_OVERRUN_MS);
}
