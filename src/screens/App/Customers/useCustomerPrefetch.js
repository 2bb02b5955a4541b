import { useServices } from '@context/ServicesContext';
import { buildContactsQuery } from '@hooks/records/useContacts';
import { buildContractsQuery } from '@hooks/records/useContracts';
import { buildInsightsQuery } from '@hooks/records/useInsights';
import { buildSitesQuery } from '@hooks/records/useSites';
import { usePrefetch } from '@hooks/records/useWorkspaceQuery';
import { getLocalDay } from '@waydesk/domain';

/** Returns the function that reads what the top of Customer Detail shows, so that it opens without skeletons. */
export function useCustomerPrefetch() {
  const { clock } = useServices();
  const prefetch = usePrefetch();

  return (customerId) => {
    prefetch(buildInsightsQuery(customerId, getLocalDay(clock.now())));
    prefetch(buildContactsQuery(customerId));
    prefetch(buildSitesQuery(customerId));
    prefetch(buildContractsQuery(customerId));
  };
}
