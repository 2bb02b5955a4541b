import { excludeRefused } from '@calculations/refusedRecords';
import { getTargetVisitStatus, isVisitStep } from '@sync/operation';
import {
  calculateWorkMinutes,
  canReplaceMileage,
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
  getChangedFields,
} from '../recordOperations';
import { requireRecord } from '../recordQueries';

const MINUTE_MS = 60_000;
const ENTRY_FIELDS = ['start', 'minutes', 'billable', 'note'];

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

/** @returns {Promise<object|undefined>} the time entry that completing `visit` created, even if it was edited since */
export async function findCompletionEntry(workspace, visit) {
  if (!visit.completedAt) return undefined;
  const entries = excludeRefused(await workspace.records.listChildRecords('time-entries', [visit.id]));
  const ownEntries = entries.filter(({ userId }) => userId === visit.technicianId);
  const overlappingEntries = ownEntries
    .filter((entry) => calculateOverlapMs(entry, visit) > 0)
    .sort((first, second) => calculateOverlapMs(second, visit) - calculateOverlapMs(first, visit));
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

  const entry = await findCompletionEntry(workspace, visit);
  const hasNewWorkTime = steps.some(({ kind }) => kind === 'complete') || (entry && corrections.arrivedAt);
  const entryValues = getOwnEntryValues(chain, times);
  return [
    ...correctionOperations,
    ...(hasNewWorkTime ? buildEntryOperations(workspace, visit, entry, entryValues) : []),
    ...otherOperations.filter((operation) => !isEntryEdit(operation, chain)),
  ];
}

/**
 * The time entry that the user's Complete would have created, with their edits of it.
 * @returns {{ start: string, minutes: number, billable?: boolean, note?: string }} 0 minutes if they deleted it
 */
export function getOwnEntryValues(chain, { arrivedAt, completedAt }) {
  const completion = chain.find(({ kind }) => kind === 'complete');
  const edits = chain.filter((operation) => isEntryEdit(operation, chain));
  if (edits.some(({ kind }) => kind === 'delete')) return { start: arrivedAt, minutes: 0 };
  return Object.assign(
    { start: arrivedAt, minutes: calculateWorkMinutes(arrivedAt, completedAt) },
    ...[completion, ...edits].map((operation) => pickFields(operation?.payload ?? {}, ENTRY_FIELDS)),
  );
}

/**
 * Builds the steps before `firstStep` that the server acknowledged and no longer has, with the mileage of that drive.
 * @param {{ travelStartedAt: string, arrivedAt?: string }} times
 */
export function buildEarlierSteps(workspace, visit, firstStep, { travelStartedAt, arrivedAt }) {
  if (firstStep.kind === 'start-travel') return [];
  const start = buildVisitActionOperation(workspace, 'start-travel', visit, { occurredAt: travelStartedAt });
  if (firstStep.kind === 'arrive') return [start];

  const { mileageKm, mileageSource, lat, lng } = firstStep.baseRecord;
  const arrival = { occurredAt: arrivedAt, lat, lng, ...(mileageSource === 'gps' && { mileageKm }) };
  const lacksTypedMileage = mileageSource === 'manual' && visit.mileageSource !== 'manual';
  return [
    start,
    buildVisitActionOperation(workspace, 'arrive', visit, arrival),
    ...(lacksTypedMileage ? [buildUpdateOperation(workspace, 'visits', visit, { mileageKm, mileageSource })] : []),
  ];
}

function isEntryEdit({ recordId }, chain) {
  return chain.some(({ kind, payload }) => kind === 'complete' && payload.timeEntryId === recordId);
}

function getTimeField(step) {
  return TIME_FIELD_BY_STATUS[getTargetVisitStatus(step)];
}

function calculateOverlapMs({ start, minutes }, { arrivedAt, completedAt }) {
  const endMs = Math.min(Date.parse(start) + minutes * MINUTE_MS, Date.parse(completedAt));
  return endMs - Math.max(Date.parse(start), Date.parse(arrivedAt));
}

/** An Arrive that is sent delivers its own GPS total. */
function getMileageCorrection(visit, steps) {
  const mileageKm = steps.find(({ kind }) => kind === 'arrive')?.payload.mileageKm ?? null;
  const isNeeded = mileageKm !== null && visit.arrivedAt && canReplaceMileage(visit, 'gps');
  return isNeeded ? { mileageKm, mileageSource: 'gps' } : {};
}

/**
 * An edited or added time entry holds 1 to 1,440 minutes. So longer work takes several, and none takes no entry,
 * unless it has a note to keep.
 */
function buildEntryOperations(workspace, visit, entry, ownValues) {
  const { min, max } = LIMITS.timeEntryMinutes;
  const totalMinutes = ownValues.note ? Math.max(ownValues.minutes, min) : ownValues.minutes;
  if (totalMinutes === 0) return entry ? [buildDeleteOperation(workspace, 'time-entries', entry)] : [];

  return Array.from({ length: Math.ceil(totalMinutes / max) }, (_, index) => {
    const start = new Date(Date.parse(ownValues.start) + index * max * MINUTE_MS).toISOString();
    const values = { ...ownValues, start, minutes: Math.min(max, totalMinutes - index * max) };
    if (entry && index === 0) return buildUpdateOperation(workspace, 'time-entries', entry, values);
    const fields = { ticketId: visit.ticketId, visitId: visit.id, billable: entry?.billable, note: '', ...values };
    return buildCreateOperation(workspace, 'time-entries', fields, { baseRecord: visit });
  });
}
