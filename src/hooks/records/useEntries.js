import { listEntries } from '@repositories/entryRepository';
import { useWorkspaceQuery } from './useWorkspaceQuery';

/**
 * Reads a visit's entries, or a ticket's together with those of its visits, oldest first.
 * @param {'comments'|'time-entries'|'costs'} resource
 * @param {import('@repositories/entryRepository').EntryParent} parent
 */
export function useEntries(resource, parent) {
  return useWorkspaceQuery(buildEntriesQuery(resource, parent));
}

export function buildEntriesQuery(resource, { ticketId, visitId }) {
  return {
    queryKey: [resource, 'of', visitId ?? ticketId],
    resources: [resource, 'visits'],
    read: (workspace) => listEntries(workspace, resource, { ticketId, visitId }),
    isRetained: true,
  };
}
