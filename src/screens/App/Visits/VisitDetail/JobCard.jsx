import { faHelmetSafety } from '@fortawesome/free-solid-svg-icons/faHelmetSafety';
import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { useTranslation } from 'react-i18next';
import { isVisitFinished } from '@calculations/visitOrder';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useCrewVisits } from '@hooks/records/useCrew';
import { useLastVisit } from '@hooks/records/useLastVisit';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';
import { useVisitSite } from '@hooks/records/useSites';
import { isManager } from '@waydesk/domain';
import { AccessNotesRow } from './AccessNotesRow';
import { AddTechnicianRow } from './AddTechnicianRow';
import { CrewRow } from './CrewRow';
import { LastVisitRow } from './LastVisitRow';
import { NoteRow } from './NoteRow';
import { VisitTicketRow } from './VisitTicketRow';

/** What the technician needs to know for the job. Before the arrival, VisitSummaryCard has the access notes. */
export function JobCard({ visit, canEdit }) {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const formatMemberName = useFormatMemberName();
  const accessNotes = useVisitSite(visit).data?.accessNotes;
  const { data: lastVisit } = useLastVisit(visit);
  const crewVisits = useCrewVisits(visit);
  const crewUserIds = [visit, ...crewVisits].map(({ technicianId }) => technicianId);
  const canAddTechnician = isManager(member) && !isVisitFinished(visit) && !visit.isRefused;
  const rows = [
    visit.technicianId !== member.userId && (
      <ListRow
        key="technician"
        icon={faHelmetSafety}
        label={t('role.technician')}
        title={formatMemberName(visit.technicianId)}
      />
    ),
    ...crewVisits.map((crewVisit) => <CrewRow key={crewVisit.id} visit={visit} crewVisit={crewVisit} />),
    canAddTechnician && <AddTechnicianRow key="addTechnician" visit={visit} crewUserIds={crewUserIds} />,
    (canEdit || visit.ticketId) && <VisitTicketRow key="ticket" visit={visit} />,
    visit.status === 'on_site' && accessNotes && <AccessNotesRow key="access" accessNotes={accessNotes} />,
    visit.notes && <NoteRow key="notes" icon={faNoteSticky} label={t('words.notes')} text={visit.notes} />,
    lastVisit && <LastVisitRow key="lastVisit" lastVisit={lastVisit} />,
  ].filter(Boolean);

  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
