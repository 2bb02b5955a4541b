import { faHelmetSafety } from '@fortawesome/free-solid-svg-icons/faHelmetSafety';
import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useContacts } from '@hooks/records/useContacts';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';
import { isVisitActive } from '@waydesk/domain';
import { ReturnTripRow } from './ReturnTripRow';
import { VisitContactRow } from './VisitContactRow';
import { VisitTicketRow } from './VisitTicketRow';

export function VisitInfoRows({ visit, customer, canEdit }) {
  const { t } = useTranslation('visitDetail');
  const member = useCurrentMember();
  const formatMemberName = useFormatMemberName();
  const { data: contacts = [] } = useContacts(visit.customerId);
  const callableContacts = [...contacts, customer].filter((contact) => contact?.phone);
  const isTripOver = Boolean(visit.travelStartedAt) && !isVisitActive(visit);
  const hasReturnRow = visit.returnMileageKm !== null || (canEdit && isTripOver);

  return (
    <RowGroup>
      {hasReturnRow && <ReturnTripRow visit={visit} canEdit={canEdit} />}
      {(canEdit || Boolean(visit.ticketId)) && <VisitTicketRow visit={visit} />}
      {callableContacts.length > 0 && <VisitContactRow contacts={callableContacts} />}
      {visit.technicianId !== member.userId && (
        <ListRow icon={faHelmetSafety} label={t('role.technician')} title={formatMemberName(visit.technicianId)} />
      )}
      {Boolean(visit.notes) && <ListRow icon={faNoteSticky} label={t('words.notes')} title={visit.notes} />}
    </RowGroup>
  );
}
