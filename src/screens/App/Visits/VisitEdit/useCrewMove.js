import { listChangeableCrewVisits } from '@calculations/visitCrew';
import { isVisitFinished } from '@calculations/visitOrder';
import { useCrewVisits } from '@hooks/records/useCrew';
import { useCurrentMember } from '@hooks/records/useMembers';
import { hasChangedField } from '@waydesk/domain';

const MOVING_FIELDS = ['plannedStart', 'plannedEnd', 'address', 'customerId'];

/** Returns the props of CrewChoiceField. Both lists are empty until the form's `values` move `visit`. */
export function useCrewMove(visit, values) {
  const member = useCurrentMember();
  const allCrewVisits = useCrewVisits(visit);
  const isMoved = Boolean(visit) && MOVING_FIELDS.some((field) => hasChangedField(visit, values, field));
  const crewVisits = isMoved ? allCrewVisits.filter((crewVisit) => !isVisitFinished(crewVisit)) : [];
  // A visit for another customer is another job, which the crew does not follow.
  const isSameJob = values.customerId === visit?.customerId;
  return { crewVisits, changeableVisits: isSameJob ? listChangeableCrewVisits(member, crewVisits) : [] };
}
