import { getTicketFilter, updateTicketFilter } from '@repositories/savedFilterRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useTicketFilter() {
  return useWorkspaceQuery({
    queryKey: ['saved-filters'],
    resources: ['saved-filters', 'customers', 'members'],
    read: getTicketFilter,
  });
}

export function useTicketFilterCommands() {
  return {
    updateTicketFilter: useWorkspaceCommand(updateTicketFilter),
  };
}
