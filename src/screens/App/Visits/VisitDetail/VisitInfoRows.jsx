import { RowGroup } from '@components/molecules/RowGroup';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { isVisitActive } from '@waydesk/domain';
import { ReturnTripRow } from './ReturnTripRow';
import { useVisitContacts } from './useVisitContacts';
import { VisitContactRow } from './VisitContactRow';
import { VisitPlanRow } from './VisitPlanRow';

export function VisitInfoRows({ visit, canEdit }) {
  const contacts = useVisitContacts(visit);
  const { data: plan } = useRecord('maintenance-plans', visit.planId);
  const isTripOver = Boolean(visit.travelStartedAt) && !isVisitActive(visit);
  const hasReturnRow = visit.returnMileageKm !== null || (canEdit && isTripOver);
  if (!hasReturnRow && contacts.length === 0 && !plan) return null;

  return (
    <RowGroup>
      {hasReturnRow && <ReturnTripRow visit={visit} canEdit={canEdit} />}
      {contacts.length > 0 && <VisitContactRow contacts={contacts} />}
      {plan && <VisitPlanRow plan={plan} />}
    </RowGroup>
  );
}
