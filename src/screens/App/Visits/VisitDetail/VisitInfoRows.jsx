import { RowGroup } from '@components/molecules/RowGroup';
import { isVisitActive } from '@waydesk/domain';
import { ReturnTripRow } from './ReturnTripRow';
import { useVisitContacts } from './useVisitContacts';
import { VisitContactRow } from './VisitContactRow';

export function VisitInfoRows({ visit, canEdit }) {
  const contacts = useVisitContacts(visit);
  const isTripOver = Boolean(visit.travelStartedAt) && !isVisitActive(visit);
  const hasReturnRow = visit.returnMileageKm !== null || (canEdit && isTripOver);
  if (!hasReturnRow && contacts.length === 0) return null;

  return (
    <RowGroup>
      {hasReturnRow && <ReturnTripRow visit={visit} canEdit={canEdit} />}
      {contacts.length > 0 && <VisitContactRow contacts={contacts} />}
    </RowGroup>
  );
}
