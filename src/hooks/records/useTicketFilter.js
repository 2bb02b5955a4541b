import { useCallback, useMemo, useState } from 'react';
import { DEFAULT_TICKET_FILTER } from '@calculations/ticketFilter';
import { getTicketFilter, updateTicketFilter } from '@repositories/savedFilterRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/**
 * `filter` keeps its identity while its values stay. It shows the changes of `changeFilter` before they are stored,
 * and reverts if that rejects.
 */
export function useTicketFilter() {
  const { data, isPending, refetch } = useWorkspaceQuery({
    queryKey: ['saved-filters'],
    resources: ['saved-filters', 'customers', 'members'],
    read: getTicketFilter,
    structuralSharing: true,
  });
  const saveChanges = useWorkspaceCommand(updateTicketFilter);
  const [unsavedChanges, setUnsavedChanges] = useState(null);
  const filterJson = JSON.stringify({ ...(data ?? DEFAULT_TICKET_FILTER), ...unsavedChanges });
  const filter = useMemo(() => JSON.parse(filterJson), [filterJson]);

  const changeFilter = useCallback(
    async (changes) => {
      setUnsavedChanges(changes);
      try {
        await saveChanges(changes);
        await refetch();
      } finally {
        setUnsavedChanges(null);
      }
    },
    [saveChanges, refetch],
  );

  return { filter, isPending, changeFilter };
}

export function useTicketFilterCommands() {
  return {
    updateTicketFilter: useWorkspaceCommand(updateTicketFilter),
  };
}
