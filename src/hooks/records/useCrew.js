import { useMemo } from 'react';
import { listCrewVisits } from '@calculations/visitCrew';
import { addTechnician } from '@repositories/crewRepository';
import { useCustomerVisits } from './useVisits';
import { useWorkspaceCommand } from './useWorkspaceQuery';

/** Returns the colleagues' visits for the same job, not a query. It is empty while loading, and without `visit`. */
export function useCrewVisits(visit) {
  const { data: visits } = useCustomerVisits(visit?.customerId);
  return useMemo(() => (visit && visits ? listCrewVisits(visit, visits) : []), [visit, visits]);
}

export function useCrewCommands() {
  return { addTechnician: useWorkspaceCommand(addTechnician) };
}
