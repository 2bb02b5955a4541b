import { CustomerDetailScreen } from '@screens/App/Customers/CustomerDetail/CustomerDetailScreen';
import { CustomerEditScreen } from '@screens/App/Customers/CustomerEditScreen';
import { CustomerTicketsScreen } from '@screens/App/Customers/CustomerTicketsScreen';
import { CustomerVisitsScreen } from '@screens/App/Customers/CustomerVisitsScreen';
import { ContractHoursScreen } from '@screens/App/Customers/Insights/ContractHoursScreen';
import { MonthCostsScreen } from '@screens/App/Customers/Insights/MonthCostsScreen';
import { RecentHoursScreen } from '@screens/App/Customers/Insights/RecentHoursScreen';
import { PlanDetailScreen } from '@screens/App/Customers/Plans/PlanDetailScreen';
import { PlanEditScreen } from '@screens/App/Customers/Plans/PlanEditScreen';
import { FORM_SCREEN_OPTIONS, Stack } from './Stack';

export const customerRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="CustomerDetail"
      getComponent={() => CustomerDetailScreen}
      getId={({ params }) => params.customerId}
    />
    <Stack.Screen name="CustomerEdit" getComponent={() => CustomerEditScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="CustomerTickets" getComponent={() => CustomerTicketsScreen} />
    <Stack.Screen name="CustomerVisits" getComponent={() => CustomerVisitsScreen} />
    <Stack.Screen name="CustomerRecentHours" getComponent={() => RecentHoursScreen} />
    <Stack.Screen name="CustomerContractHours" getComponent={() => ContractHoursScreen} />
    <Stack.Screen name="CustomerMonthCosts" getComponent={() => MonthCostsScreen} />
    <Stack.Screen name="PlanDetail" getComponent={() => PlanDetailScreen} getId={({ params }) => params.planId} />
    <Stack.Screen name="PlanEdit" getComponent={() => PlanEditScreen} options={FORM_SCREEN_OPTIONS} />
  </Stack.Group>
);
