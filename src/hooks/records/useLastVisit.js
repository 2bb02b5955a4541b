import { isVisitFinished } from '@calculations/visitOrder';
import { findLastVisitAtSite } from '@repositories/lastVisitRepository';
import { useWorkspaceQuery } from './useWorkspaceQuery';

/** `data` is the result of `findLastVisitAtSite`, or null for a finished visit. */
export function useLastVisit(visit) {
  return useWorkspaceQuery(buildLastVisitQuery(visit));
}

export function buildLastVisitQuery({ id, customerId, siteId, address, arrivedAt, status }) {
  const visit = { id, customerId, siteId, address, arrivedAt, status };
  return {
    queryKey: ['visits', 'lastAtSite', visit],
    resources: ['visits', 'customers', 'tickets', 'tasks', 'comments', 'time-entries'],
    read: async (workspace) => (isVisitFinished(visit) ? null : findLastVisitAtSite(workspace, visit)),
    isRetained: true,
    structuralSharing: true,
  };
}
