import { useMemo } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import { buildVisitList, getVisitList, VISIT_LIST_RESOURCES } from '@repositories/visitListRepository';
import { useScreenQuery } from './useScreenQuery';
import { useStartupSnapshot } from './useStartupSnapshot';

/** `data` is the result of `getVisitList`. Just after a start, the user's own has only the visits around today. */
export function useVisitList(technicianId) {
  const isOwnList = technicianId === useWorkspace().userId;
  const listedVisits = useStartupSnapshot()?.listedVisits;
  // An empty snapshot does not mean an empty list, which may have earlier visits.
  const placeholderData = useMemo(
    () => (isOwnList && listedVisits?.length > 0 ? buildVisitList(listedVisits, []) : undefined),
    [isOwnList, listedVisits],
  );
  return useScreenQuery({
    queryKey: ['visits', 'list', technicianId],
    resources: VISIT_LIST_RESOURCES,
    read: (workspace) => getVisitList(workspace, technicianId),
    placeholderData,
  });
}
