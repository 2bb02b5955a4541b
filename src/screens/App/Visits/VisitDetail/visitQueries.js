import { CHECKLISTS_QUERY } from '@hooks/records/useChecklists';
import { buildContactsQuery } from '@hooks/records/useContacts';
import { buildEntriesQuery } from '@hooks/records/useEntries';
import { buildLastVisitQuery } from '@hooks/records/useLastVisit';
import { buildOutdatedSignatureQuery } from '@hooks/records/useSignatures';
import { buildVisitSiteQuery } from '@hooks/records/useSites';
import { buildTasksQuery } from '@hooks/records/useTasks';
import { buildTicketContentQuery } from '@hooks/records/useTickets';
import { buildCustomerVisitsQuery } from '@hooks/records/useVisits';
import { CONFLICTS_QUERY } from '@hooks/sync/useConflicts';

/** What the sections of the screen's body read. */
export function listVisitQueries(visit) {
  const { id: visitId, customerId, ticketId } = visit;
  return [
    ...(ticketId ? [buildTasksQuery(ticketId), CHECKLISTS_QUERY] : []),
    ...['comments', 'costs', 'time-entries'].map((resource) => buildEntriesQuery(resource, { visitId })),
    buildTicketContentQuery(ticketId),
    buildOutdatedSignatureQuery(ticketId),
    buildVisitSiteQuery(visit),
    buildContactsQuery(customerId),
    buildCustomerVisitsQuery(customerId),
    buildLastVisitQuery(visit),
    CONFLICTS_QUERY,
  ];
}
