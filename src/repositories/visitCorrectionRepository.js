import { analyzeDrive, findStopAt, isNearby } from '@calculations/driveStops';
import { measureMileage, summarizeTrack } from '@calculations/mileage';
import { excludeRefused } from '@calculations/refusedRecords';
import { getVisitPin } from '@calculations/sitePin';
import { getCorrectableTimes, getTravelInterval, raiseToPreviousTimes } from '@calculations/visitTimes';
import { assertCanUpdateVisit, findTimeEntryCorrection, hasGpsMileage, pickFields } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { getCurrentMember } from './memberRepository';
import { enqueueOperations } from './operationQueueing';
import { buildUpdateOperation, getChangedFields } from './recordOperations';
import { requireRecord } from './recordQueries';
import { findCompletionEntry } from './recovery/visitTimes';
import { readTrackPoints } from './trackRepository';

/** @import { TimeEntry, Visit } from '@services/api/recordTypes' */

/**
 * Everything that a correction of a visit's times changes.
 * @typedef {object} TimeCorrection
 * @property {object} changes of the visit: its times, and the mileage that follows from its track
 * @property {{ lat: number, lng: number }} [pin] the stop of the corrected arrival, if the pin should move there
 * @property {TimeEntry} [timeEntry] the entry that completing the visit created
 * @property {import('@waydesk/domain').WorkTime} [timeEntryChanges] absent if that entry does not follow
 */

/**
 * @param {Visit} seenVisit the visit as the user saw it
 * @param {Record<string, string>} times see `getCorrectableTimes`
 * @returns {Promise<TimeCorrection>}
 */
export async function planTimeCorrection(workspace, seenVisit, times) {
  const visit = await requireRecord(workspace, 'visits', seenVisit.id);
  const seenTimes = getCorrectableTimes(seenVisit);
  const timeChanges = getChangedFields('visits', seenTimes, raiseToPreviousTimes({ ...seenTimes, ...times }));
  const timeEntries = excludeRefused(await workspace.records.listChildRecords('time-entries', [visit.id]));
  const entryCorrection = findTimeEntryCorrection(visit, timeChanges, timeEntries);
  // The track is kept until the visit is finished. While it is travelling, neither mileage nor pin is recorded yet.
  const points = visit.status === 'on_site' ? await readTrackPoints(workspace, visit.id) : [];
  const correctedVisit = { ...visit, ...timeChanges };
  const mileageChanges = getChangedFields('visits', visit, getCorrectedMileage(visit, correctedVisit, points));
  return {
    changes: { ...timeChanges, ...mileageChanges },
    pin: timeChanges.arrivedAt && findCorrectedPin(visit, correctedVisit, points),
    timeEntry: entryCorrection?.timeEntry ?? (await findCompletionEntry(workspace, visit)),
    timeEntryChanges: entryCorrection?.changes,
  };
}

/**
 * Saves what `planTimeCorrection` plans, and its pin only with `movesPin`.
 * @param {Visit} seenVisit
 */
export const correctVisitTimes = defineCommand(async (workspace, seenVisit, times, { movesPin = true } = {}) => {
  const { pin, timeEntry, timeEntryChanges, ...plan } = await planTimeCorrection(workspace, seenVisit, times);
  if (Object.keys(plan.changes).length === 0) return;
  const visit = await requireRecord(workspace, 'visits', seenVisit.id);
  const changes = { ...plan.changes, ...(movesPin && pin && getChangedFields('visits', visit, pin)) };
  assertCanUpdateVisit({ member: await getCurrentMember(workspace), visit, changes });

  const baseVisit = { ...visit, ...pickFields(seenVisit, Object.keys(times)) };
  const operation = buildUpdateOperation(workspace, 'visits', baseVisit, changes);
  await enqueueOperations(workspace, [{ ...operation, ...(timeEntryChanges && { timeEntryId: timeEntry.id }) }]);
});

/** A figure that was typed, or measured by another phone, stays. */
function getCorrectedMileage(visit, correctedVisit, points) {
  const isMeasuredHere =
    hasGpsMileage(visit) && measureMileage(points, getTravelInterval(visit))?.mileageKm === visit.mileageKm;
  if (!isMeasuredHere) return {};
  return measureMileage(points, getTravelInterval(correctedVisit)) ?? { mileageKm: 0, mileageSource: 'gps_incomplete' };
}

/** The pin goes to the stop of the corrected arrival if there is none, or if it marks the mistaken arrival. */
function findCorrectedPin(visit, { travelStartedAt, arrivedAt }, points) {
  const stop = findStopAt(analyzeDrive(points, travelStartedAt).stops, Date.parse(arrivedAt));
  const pin = getVisitPin(visit);
  if (!stop || !pin) return stop?.position;
  const { lastFix } = summarizeTrack(points, getTravelInterval(visit));
  return lastFix && isNearby(pin, lastFix) && !isNearby(pin, stop.position) ? stop.position : undefined;
}
