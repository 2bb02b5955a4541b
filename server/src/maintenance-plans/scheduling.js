import { getWallClockDay, listPlanStarts, OCCURRENCE_LEAD_DAYS } from '@waydesk/domain';
import { CHECKLISTS } from '../checklists/sql.js';
import { CUSTOMERS } from '../customers/sql.js';
import { getDeskSettings } from '../desk-settings/sql.js';
import { SITES } from '../sites/sql.js';
import { findRow } from '../sync/records.js';
import { isReplaceable, matchOccurrences, MAX_SHIFT_MS } from './matching.js';
import { createOccurrence, updateOccurrence, withdrawOccurrence } from './occurrences.js';
import { listOccurrences, saveOccurrenceState } from './occurrenceSql.js';
import { findPlanRow, saveScheduledUntil } from './sql.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_UPLOAD_DELAY_MS = 7 * DAY_MS;

/**
 * Brings a plan's occurrences in line with it: creates those that are due, and updates or withdraws the future ones
 * that nobody has touched. It can be repeated, and the desk's lock keeps two instances from creating one twice.
 * @param {string} [savedAt] when the manager saved the plan, which is earlier than now if their phone was offline
 */
export async function schedulePlan(write, planId, savedAt = write.now) {
  const row = await findPlanRow(write, planId);
  if (!row) return;
  const { record: plan } = row;
  const { nowMs } = write;
  const settings = await getDeskSettings(write.client, write.deskId);
  const timeZone = settings.timeZone ?? 'UTC';
  const horizonMs = nowMs + OCCURRENCE_LEAD_DAYS * DAY_MS;

  const isRunning = !row.deletedAt && !plan.paused;
  const fromMs = getEarliestStartMs(row, savedAt, nowMs);
  const starts = isRunning ? listPlanStarts(plan, { timeZone, fromMs, untilMs: horizonMs + MAX_SHIFT_MS }) : [];
  const occurrences = await listOccurrences(write, planId, fromMs - DAY_MS);
  const { matches, surplus } = matchOccurrences(starts, occurrences, { plan, timeZone, nowMs, horizonMs });

  if (matches.length > 0) await saveMatches(write, plan, matches);
  for (const occurrence of surplus) await withdrawOccurrence(write, occurrence, settings.language);

  const hasEnded = plan.endDate !== null && plan.endDate < getWallClockDay(nowMs, timeZone);
  await saveScheduledUntil(write, planId, isRunning && !hasEnded ? new Date(horizonMs) : null);
}

/** Dates that passed during downtime are still created, as overdue work. Those before a start or resumption are not. */
function getEarliestStartMs({ scheduledUntil }, savedAt, nowMs) {
  if (scheduledUntil) return Math.min(Date.parse(scheduledUntil), nowMs);
  return Math.min(Math.max(Date.parse(savedAt), nowMs - MAX_UPLOAD_DELAY_MS), nowMs);
}

async function saveMatches(write, plan, matches) {
  const sources = await readSources(write, plan);
  for (const { start, occurrence } of matches) {
    const values = buildOccurrenceValues(plan, sources, start);
    if (!occurrence) await createOccurrence(write, values);
    else if (isReplaceable(occurrence, write.nowMs)) await updateOccurrence(write, occurrence, values);
    else if (occurrence.start !== start) await saveOccurrenceState(write, { ...occurrence, start });
  }
}

/** A deleted site or checklist still counts with its last content, until a manager chooses another. */
async function readSources(write, { customerId, siteId, checklistId }) {
  const [customerRow, siteRow, checklistRow] = await Promise.all([
    findRow(write, CUSTOMERS, customerId),
    siteId && findRow(write, SITES, siteId),
    checklistId && findRow(write, CHECKLISTS, checklistId),
  ]);
  return { location: (siteRow ?? customerRow).record, taskTexts: checklistRow?.record.tasks ?? [] };
}

/** @returns {import('./occurrences.js').OccurrenceValues} */
function buildOccurrenceValues(plan, { location, taskTexts }, plannedStart) {
  const { id: planId, customerId, title, technicianId, siteId, durationMinutes } = plan;
  const { address, lat = null, lng = null } = location;
  const plannedEnd = new Date(Date.parse(plannedStart) + durationMinutes * MINUTE_MS).toISOString();
  return {
    ticket: { customerId, title, assigneeId: technicianId },
    visit: { planId, customerId, technicianId, siteId, address, lat, lng, plannedStart, plannedEnd },
    taskTexts,
  };
}
