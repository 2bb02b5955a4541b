import { excludeRefused } from '@calculations/refusedRecords';
import { calculateOverlapMs, createInterval } from '@calculations/timeIntervals';
import { getTargetVisitStatus, isVisitStep } from '@sync/operation';
import {
  canReplaceMileage,
  findTimeEntryCorrection,
  getWorkTime,
  hasGpsMileage,
  LIMITS,
  pickFields,
  TIME_FIELD_BY_STATUS,
  VISIT_TIME_FIELDS,
} from '@waydesk/domain';
import {
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  buildVisitActionOperation,
  changePayload,
  getChangedFields,
} from '../recordOperations';
import { requireRecord } from '../recordQueries';

/** @import { Visit } from '@services/api/recordTypes' */

const MINUTE_MS = 60_000;
const ENTRY_FIELDS = ['start', 'minutes', 'breakMinutes', 'billable', 'note'];

/**
 * The step times that the visit gets if the user's refused steps replace what it has recorded.
 * @returns {Promise<{ travelStartedAt: ?string, arrivedAt: ?string, completedAt: ?string }|null>}
 *   null if they would be after a later step that only the visit has
 */
export async function findOwnTimes(workspace, chain) {
  const steps = chain.filter(isVisitStep);
  const visit = await requireRecord(workspace, 'visits', steps[0].recordId);
  const times = Object.fromEntries(VISIT_TIME_FIELDS.map((field) => [field, visit[field]]));
  for (const step of steps) times[getTimeField(step)] = step.payload.occurredAt;

  for (let index = VISIT_TIME_FIELDS.indexOf(getTimeField(steps[0])) - 1; index >= 0; index -= 1) {
    const [field, nextField] = VISIT_TIME_FIELDS.slice(index);
    const candidates = [visit[field], steps[0].baseRecord[field], times[nextField]];
    times[field] = candidates.find((time) => time && time <= times[nextField]);
  }
  const instants = Object.values(times).filter(Boolean);
  return instants.every((time, index) => index === 0 || instants[index - 1] <= time) ? times : null;
}

/**
 * @param {Visit} visit
 * @returns {Promise<object|undefined>} the time entry that completing `visit` created, even if it was edited since
 */
export async function findCompletionEntry(workspace, visit) {
  if (!visit.completedAt) return undefined;
  const entries = excludeRefused(await workspace.records.listChildRecords('time-entries', [visit.id]));
  const ownEntries = entries.filter(({ userId }) => userId === visit.technicianId);
  const timeOnSite = createInterval(visit.arrivedAt, visit.completedAt);
  const overlappingEntries = ownEntries
    .filter((entry) => calculateOverlapMs(entry, timeOnSite) > 0)
    .sort((first, second) => calculateOverlapMs(second, timeOnSite) - calculateOverlapMs(first, timeOnSite));
  return ownEntries.find(({ start }) => start === visit.arrivedAt) ?? overlappingEntries[0];
}

/** Corrects the steps that the visit has recorded, and takes those that it lacks. Each minute is then counted once. */
export async function buildOwnTimeOperations(workspace, chain) {
  const steps = chain.filter(isVisitStep);
  const visit = await requireRecord(workspace, 'visits', steps[0].recordId);
  const times = await findOwnTimes(workspace, chain);

  const corrections = getChangedFields('visits', visit, {
    ...Object.fromEntries(VISIT_TIME_FIELDS.filter((field) => visit[field]).map((field) => [field, times[field]])),
    ...getMileageCorrection(visit, steps),
  });
  const missingSteps = [...buildEarlierSteps(workspace, visit, steps[0], times), ...steps]
    .filter((step) => !isVisitStep(step) || !visit[getTimeField(step)])
    .map((step) => ({ ...step, baseRecord: { ...step.baseRecord, ...times, completedAt: null } }));
  const correctionOperations =
    Object.keys(corrections).length > 0 ? [buildUpdateOperation(workspace, 'visits', visit, corrections)] : [];
  const otherOperations = chain.filter((operation) => !isVisitStep(operation));
  if (!visit.completedAt) return [...correctionOperations, ...missingSteps, ...otherOperations];

  const storedEntry = await findCompletionEntry(workspace, visit);
  // The server moves an unedited entry with the corrected times, so the user's values are sent on top of that.
  const entry = storedEntry && {
    ...storedEntry,
    ...findTimeEntryCorrection(visit, corrections, [storedEntry])?.changes,
  };
  const hasNewWorkTime = steps.some(({ kind }) => kind === 'complete') || (entry && corrections.arrivedAt);
  const entryValues = getOwnEntryValues(chain, times, storedEntry);
  return [
    ...correctionOperations,
    ...(hasNewWorkTime ? buildEntryOperations(workspace, visit, entry, entryValues) : []),
    ...otherOperations.filter((operation) => !isEntryEdit(operation, chain)),
  ];
}

/**
 * The time entry that the user's Complete would have created, with their edits of it.
 * @param {object} [storedEntry] its break stays if `chain` has no Complete
 * @returns {{ start: string, minutes: number, breakMinutes: number, billable?: boolean, note?: string }}
 *   0 minutes if they deleted it
 */
export function getOwnEntryValues(chain, times, storedEntry) {
  const completion = chain.find(({ kind }) => kind === 'complete');
  const edits = chain.filter((operation) => isEntryEdit(operation, chain));
  if (edits.some(({ kind }) => kind === 'delete')) return { start: times.arrivedAt, minutes: 0, breakMinutes: 0 };
  return Object.assign(
    getWorkTime(times, (completion?.payload ?? storedEntry)?.breakMinutes),
    pickFields(completion?.payload ?? {}, ['billable']),
    ...edits.map(({ payload }) => pickFields(payload, ENTRY_FIELDS)),
  );
}

/**
 * Builds the steps before `firstStep` that the server acknowledged and no longer has, with the mileage of that drive.
 * @param {{ travelStartedAt: string, arrivedAt?: string }} times
 */
function buildEarlierSteps(workspace, visit, { kind, baseRecord }, { travelStartedAt, arrivedAt }) {
  if (kind === 'start-travel') return [];
  return buildRecordedSteps(workspace, visit, {
    ...baseRecord,
    travelStartedAt,
    arrivedAt: kind === 'complete' ? arrivedAt : null,
  });
}

/**
 * Builds the start of `visit`, and its arrival if `recordedVisit` has one, with the times and mileage of the latter.
 * @param {Visit} visit
 * @param {Visit} recordedVisit
 */
export function buildRecordedSteps(workspace, visit, recordedVisit) {
  const { travelStartedAt, arrivedAt, mileageKm, mileageSource, lat, lng, updatedAt } = recordedVisit;
  const start = buildVisitActionOperation(workspace, 'start-travel', visit, {
    occurredAt: travelStartedAt,
    customerId: visit.customerId,
  });
  const mileage = { mileageKm, mileageSource };
  const arrival = { occurredAt: arrivedAt, lat, lng, ...(hasGpsMileage(mileage) && mileage) };
  const lacksTypedMileage = mileageSource === 'manual' && visit.mileageSource !== 'manual';
  return [
    start,
    // With the present as its edit time, the arrival would replace a ticket status that was saved since.
    ...(arrivedAt
      ? [changePayload(buildVisitActionOperation(workspace, 'arrive', visit, arrival), { updatedAt })]
      : []),
    ...(lacksTypedMileage ? [buildUpdateOperation(workspace, 'visits', visit, mileage)] : []),
  ];
}

function isEntryEdit({ recordId }, chain) {
  return chain.some(({ kind, payload }) => kind === 'complete' && payload.timeEntryId === recordId);
}

function getTimeField(step) {
  return TIME_FIELD_BY_STATUS[getTargetVisitStatus(step)];
}

/** An Arrive that is sent delivers its own GPS total. */
function getMileageCorrection(visit, steps) {
  const { mileageKm = null, mileageSource = 'gps' } = steps.find(({ kind }) => kind === 'arrive')?.payload ?? {};
  const isNeeded = mileageKm !== null && visit.arrivedAt && canReplaceMileage(visit, mileageSource);
  return isNeeded ? { mileageKm, mileageSource } : {};
}

/**
 * An edited or added time entry holds 1 to 1,440 minutes. So longer work takes several, and none takes no entry,
 * unless it has a note to keep. The last one has the break.
 */
function buildEntryOperations(workspace, visit, entry, ownValues) {
  const { min, max } = LIMITS.timeEntryMinutes;
  const totalMinutes = ownValues.note ? Math.max(ownValues.minutes, min) : ownValues.minutes;
  if (totalMinutes === 0) return entry ? [buildDeleteOperation(workspace, 'time-entries', entry)] : [];

  const entryCount = Math.ceil(totalMinutes / max);
  return Array.from({ length: entryCount }, (_, index) => {
    const start = new Date(Date.parse(ownValues.start) + index * max * MINUTE_MS).toISOString();
    const minutes = Math.min(max, totalMinutes - index * max);
    const values = {
      ...ownValues,
      start,
      minutes,
      breakMinutes: index === entryCount - 1 ? ownValues.breakMinutes : 0,
    };
    if (entry && index === 0) return buildUpdateOperation(workspace, 'time-entries', entry, values);
    const fields = { ticketId: visit.ticketId, visitId: visit.id, billable: entry?.billable, note: '', ...values };
    return buildCreateOperation(workspace, 'time-entries', fields, { baseRecord: visit });
  });
}
