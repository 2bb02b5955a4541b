import { getCustomerInsights, INSIGHT_RESOURCES } from '@repositories/insightRepository';
import { useToday } from '../device/useToday';
import { useIsDownloaded } from '../sync/useSyncStatus';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useCustomerInsights(customerId) {
  const today = useToday();
  return useWorkspaceQuery({
    queryKey: ['insights', customerId, today],
    resources: INSIGHT_RESOURCES,
    read: (workspace) => getCustomerInsights(workspace, customerId, today),
  });
}

export function useAreInsightsComplete() {
  return useIsDownloaded(INSIGHT_RESOURCES);
}
