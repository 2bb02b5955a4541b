import { findTravellingVisit } from '@session/travellingVisit';
import { useWorkspaceQuery } from '../records/useWorkspaceQuery';

/** Unlike `useActiveVisit`, it finds the visit also on a phone whose downloaded data was deleted. */
export function useTravellingVisit() {
  return useWorkspaceQuery({ queryKey: ['visits', 'travelling'], resources: ['visits'], read: findTravellingVisit });
}
