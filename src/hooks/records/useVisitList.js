import { getVisitList, VISIT_LIST_RESOURCES } from '@repositories/visitListRepository';
import { useWorkspaceQuery } from './useWorkspaceQuery';

/** `data` is the result of `getVisitList`. */
export function useVisitList(technicianId) {
  return useWorkspaceQuery({
    queryKey: ['visits', 'list', technicianId],
    resources: VISIT_LIST_RESOURCES,
    read: (workspace) => getVisitList(workspace, technicianId),
  });
}
