import { getCustomerInsights, INSIGHT_RESOURCES } from '@repositories/insightRepository';
import { useToday } from '../device/useToday';
import { useIsDownloaded } from '../sync/useSyncStatus';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useCustomerInsights(customerId) {
  return useWorkspaceQuery(buildInsightsQuery(customerId, useToday()));
}

export function buildInsightsQuery(customerId, today) {
  return {
    queryKey: ['insights', customerId, today],
    resources: INSIGHT_RESOURCES,
    read: (workspace) => getCustomerInsights(workspace, customerId, today),
    isRetained: true,
  };
}

export function useAreInsightsComplete() {
  return useIsDownloaded(INSIGHT_RESOURCES);
}
