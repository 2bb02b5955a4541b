import { getVisitList, VISIT_LIST_RESOURCES } from '@repositories/visitListRepository';
import { useScreenQuery } from './useScreenQuery';

/** `data` is the result of `getVisitList`. */
export function useVisitList(technicianId) {
  return useScreenQuery({
    queryKey: ['visits', 'list', technicianId],
    resources: VISIT_LIST_RESOURCES,
    read: (workspace) => getVisitList(workspace, technicianId),
  });
}
