import { listEntries } from '@repositories/entryRepository';
import { useWorkspaceQuery } from './useWorkspaceQuery';

/**
 * Reads a visit's entries, or a ticket's together with those of its visits, oldest first.
 * @param {'comments'|'time-entries'|'costs'} resource
 * @param {import('@repositories/entryRepository').EntryParent} parent
 */
export function useEntries(resource, { ticketId, visitId }) {
  return useWorkspaceQuery({
    queryKey: [resource, 'of', visitId ?? ticketId],
    resources: [resource, 'visits'],
    read: (workspace) => listEntries(workspace, resource, { ticketId, visitId }),
  });
}
