import { createSite, deleteSite, getVisitSite, listSites, updateSite } from '@repositories/siteRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useSites(customerId) {
  return useWorkspaceQuery(buildSitesQuery(customerId));
}

export function buildSitesQuery(customerId) {
  return {
    queryKey: ['sites', 'ofCustomer', customerId],
    resources: ['sites'],
    read: (workspace) => listSites(workspace, customerId),
    isRetained: true,
  };
}

/** `data` is the result of `getVisitSite`: the visit's `site`, `siteName` and `accessNotes`. */
export function useVisitSite(visit) {
  return useWorkspaceQuery(buildVisitSiteQuery(visit));
}

export function buildVisitSiteQuery({ customerId, siteId }) {
  return {
    queryKey: ['sites', 'ofVisit', customerId, siteId],
    resources: ['sites', 'customers'],
    read: (workspace) => getVisitSite(workspace, { customerId, siteId }),
    isRetained: true,
  };
}

export function useSiteCommands() {
  return {
    createSite: useWorkspaceCommand(createSite),
    updateSite: useWorkspaceCommand(updateSite),
    deleteSite: useWorkspaceCommand(deleteSite),
  };
}
