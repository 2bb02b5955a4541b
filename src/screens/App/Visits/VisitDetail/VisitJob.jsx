import { BelowFold } from '@components/atoms/BelowFold';
import { ClosedTicketNotice } from '@components/organisms/ClosedTicketNotice';
import { TaskSection } from '@components/organisms/tasks/TaskSection';
import { useTicketContent } from '@hooks/records/useTickets';
import { EntryActions } from './EntryActions';
import { JobCard } from './JobCard';
import { VisitEntries } from './VisitEntries';

/** What is to be done, and the work recorded so far. */
export function VisitJob({ visit, canEdit }) {
  const { data: ticket } = useTicketContent(visit.ticketId);

  return (
    <>
      <JobCard visit={visit} canEdit={canEdit} />
      <EntryActions visit={visit} />
      {visit.status === 'on_site' && <ClosedTicketNotice ticketId={visit.ticketId} />}
      {ticket && <TaskSection ticketId={ticket.id} isReadOnly={ticket.status === 'closed'} />}
      <BelowFold>
        <VisitEntries visitId={visit.id} />
      </BelowFold>
    </>
  );
}
