import { keepPreviousData } from '@tanstack/react-query';
import { listTimeOverlaps, listUnloggedTime } from '@repositories/loggedTimeRepository';
import { useWorkspaceQuery, useWorkspaceSnapshot } from './useWorkspaceQuery';

/** @param {Parameters<typeof listTimeOverlaps>[1]} query */
export function useTimeOverlaps(query) {
  return useWorkspaceSnapshot({
    queryKey: ['time-entries', 'overlaps', query],
    // Reading again after the form's own save would report the new entry as an overlap while the sheet closes.
    read: (workspace) => listTimeOverlaps(workspace, query),
    placeholderData: keepPreviousData,
  });
}

export function useUnloggedTime(visit) {
  return useWorkspaceQuery({
    queryKey: ['time-entries', 'unlogged', visit.id, visit.status, visit.arrivedAt, visit.stoppedAt],
    resources: ['time-entries', 'visits'],
    read: (workspace) => listUnloggedTime(workspace, visit),
  });
}
