import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useCustomerInsights } from '@hooks/records/useInsights';
import { useRecord } from '@hooks/records/useWorkspaceQuery';

/** The frame of the screens behind the insight cards. `children` is a function of the customer's insights. */
export function InsightScreen({ customerId, title, children }) {
  const customer = useRecord('customers', customerId).data;
  const insightsQuery = useCustomerInsights(customerId);

  return (
    <Screen title={title} subtitle={customer?.name}>
      <QueryState query={insightsQuery}>{children}</QueryState>
    </Screen>
  );
}
