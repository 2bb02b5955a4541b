import { useIsFocused } from '@react-navigation/native';
import {
  createTicket,
  getTicketIndex,
  listCustomerTickets,
  reopenTicket,
  updateTicket,
} from '@repositories/ticketRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** Reads the input of `filterTickets`. Sorting every ticket again waits until the screen is in view. */
export function useTicketIndex() {
  return useWorkspaceQuery({
    queryKey: ['tickets', 'index'],
    resources: ['tickets', 'customers'],
    read: getTicketIndex,
    enabled: useIsFocused(),
  });
}

/** Open tickets come first; within each group, the latest update. */
export function useCustomerTickets(customerId) {
  return useWorkspaceQuery({
    queryKey: ['tickets', 'ofCustomer', customerId],
    resources: ['tickets'],
    read: (workspace) => listCustomerTickets(workspace, customerId),
  });
}

export function useCreateTicket() {
  return useWorkspaceCommand(createTicket);
}

export function useUpdateTicket() {
  return useWorkspaceCommand(updateTicket);
}

export function useReopenTicket() {
  return useWorkspaceCommand(reopenTicket);
}
