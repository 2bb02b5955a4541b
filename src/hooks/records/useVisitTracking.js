import { useEffect, useState } from 'react';
import { findMileageProblem, findRecordedProblem, getCurrentMileageKm } from '@calculations/trackingState';
import { useWorkspace } from '@context/WorkspaceContext';
import { readDrive, watchTrack } from '@repositories/trackRepository';
import { isVisitActive } from '@waydesk/domain';
import { useLocationPermission } from '../device/useLocationPermission';
import { useNow } from '../device/useNow';
import { useWorkspaceSnapshot } from './useWorkspaceQuery';

export const TIMER_INTERVAL_MS = 10_000;
const EMPTY_TRACK = { mileageKm: 0, lastFix: null, hasGap: false, path: [] };
const EMPTY_DRIVE = { stops: [], endMs: null };

/**
 * Returns the visit's track as this phone recorded it, or null until it is first read.
 *
 * @param {string|null} [arrivedAt] Cuts the track at another time than the visit's arrival.
 * @returns {import('@calculations/liveTrack').TrackSnapshot|null}
 */
export function useTrack(visit, arrivedAt = visit.arrivedAt) {
  const workspace = useWorkspace();
  const [snapshot, setSnapshot] = useState(null);
  const { id: visitId, travelStartedAt } = visit;
  const hasTrack = isVisitActive(visit) && visit.technicianId === workspace.userId;

  useEffect(() => {
    if (!hasTrack) return undefined;
    return watchTrack(workspace, visitId, { travelStartedAt, arrivedAt }, setSnapshot);
  }, [workspace, hasTrack, visitId, travelStartedAt, arrivedAt]);

  return hasTrack ? snapshot : EMPTY_TRACK;
}

/** Returns the visit's drive as it was when the component mounted, or null until it is read. */
export function useDrive(visit) {
  const { data = EMPTY_DRIVE, isPending } = useWorkspaceSnapshot({
    queryKey: ['drive', visit.id, visit.travelStartedAt],
    read: (workspace) => readDrive(workspace, visit),
  });
  return isPending ? null : data;
}

/** Returns the live state of a visit: its track, mileage, the current time, and any problem with the mileage. */
export function useVisitTracking(visit) {
  const isOwnVisit = visit.technicianId === useWorkspace().userId;
  const isOwnDrive = isOwnVisit && visit.status === 'travelling';
  const { permission } = useLocationPermission({ isPolling: isOwnDrive });
  const track = useTrack(visit);
  const nowMs = useNow(TIMER_INTERVAL_MS);
  // Only a drive's problem needs `track` and `permission`. Any other is in the first render, so nothing jumps.
  const isLoaded = !isOwnDrive || Boolean(track && permission);
  const mileageProblem =
    isOwnVisit && isLoaded ? findMileageProblem({ visit, track, permission, nowMs }) : findRecordedProblem(visit);
  const isMeasuring = isOwnDrive && isLoaded && !mileageProblem && visit.mileageSource !== 'manual';

  return {
    nowMs,
    path: track?.path ?? EMPTY_TRACK.path,
    mileageKm: getCurrentMileageKm(visit, track) ?? (isMeasuring ? 0 : null),
    mileageProblem,
    isMeasuring,
  };
}
