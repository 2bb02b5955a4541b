import { CHECKLISTS_QUERY } from '@hooks/records/useChecklists';
import { buildEntriesQuery } from '@hooks/records/useEntries';
import { MEMBERS_QUERY } from '@hooks/records/useMembers';
import { buildOutdatedSignatureQuery, buildSignaturesQuery } from '@hooks/records/useSignatures';
import { buildTasksQuery } from '@hooks/records/useTasks';
import { buildTicketVisitsQuery } from '@hooks/records/useVisits';
import { CONFLICTS_QUERY } from '@hooks/sync/useConflicts';

/** What the tab bar and the sections of the overview read. */
export function listTicketQueries({ id: ticketId, signatureId }) {
  return [
    buildTasksQuery(ticketId),
    buildEntriesQuery('comments', { ticketId }),
    buildSignaturesQuery(ticketId),
    ...(signatureId ? [buildOutdatedSignatureQuery(ticketId)] : []),
    buildTicketVisitsQuery(ticketId),
    CHECKLISTS_QUERY,
    CONFLICTS_QUERY,
    MEMBERS_QUERY,
  ];
}
