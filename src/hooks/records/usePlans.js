import { useMemo } from 'react';
import { getPlanOutlook } from '@calculations/planOutlook';
import { createPlan, deletePlan, endPlan, listPlanDetails, updatePlan } from '@repositories/planRepository';
import { useNow } from '../device/useNow';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** `data` has the PlanDetails of each of a customer's plans, with its PlanOutlook as `outlook`. */
export function usePlanDetails(customerId) {
  const nowMs = useNow();
  const query = useWorkspaceQuery({
    queryKey: ['maintenance-plans', 'details', customerId],
    resources: ['maintenance-plans', 'visits', 'members', 'sites', 'checklists', 'desk-settings'],
    read: (workspace) => listPlanDetails(workspace, customerId),
  });
  const data = useMemo(
    () =>
      query.data?.map((details) => {
        const { plan, visits, timeZone, areVisitsComplete } = details;
        return { ...details, outlook: getPlanOutlook(plan, visits, { timeZone, nowMs, areVisitsComplete }) };
      }),
    [query.data, nowMs],
  );
  return { ...query, data };
}

export function usePlanCommands() {
  return {
    createPlan: useWorkspaceCommand(createPlan),
    updatePlan: useWorkspaceCommand(updatePlan),
    endPlan: useWorkspaceCommand(endPlan),
    deletePlan: useWorkspaceCommand(deletePlan),
  };
}
