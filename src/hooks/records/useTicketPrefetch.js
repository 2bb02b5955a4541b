import { useCallback } from 'react';
import { CONFLICTS_QUERY } from '../sync/useConflicts';
import { CHECKLISTS_QUERY } from './useChecklists';
import { buildEntriesQuery } from './useEntries';
import { MEMBERS_QUERY } from './useMembers';
import { buildOutdatedSignatureQuery, buildSignaturesQuery } from './useSignatures';
import { buildTasksQuery } from './useTasks';
import { buildTicketVisitsQuery } from './useVisits';
import { usePrefetch } from './useWorkspaceQuery';

/** What Ticket Detail's tab bar and the sections of its overview read. */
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

/** Returns the function that reads a ticket's queries while its card is held down, so that it opens in one render. */
export function useTicketPrefetch() {
  // One ticket's tasks, comments and signatures are only a few partitions.
  const prefetch = usePrefetch({ canReadStorage: true });
  return useCallback((ticket) => listTicketQueries(ticket).forEach(prefetch), [prefetch]);
}
