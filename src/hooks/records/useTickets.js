import {
  createTicket,
  createTicketWithVisit,
  getTicketIndex,
  listCustomerTickets,
  reopenTicket,
  updateTicket,
} from '@repositories/ticketRepository';
import { useScreenQuery } from './useScreenQuery';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** Reads the input of `filterTickets`. */
export function useTicketIndex() {
  return useScreenQuery({
    queryKey: ['tickets', 'index'],
    resources: ['tickets', 'customers'],
    read: getTicketIndex,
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

export function useTicketCommands() {
  return {
    createTicket: useWorkspaceCommand(createTicket),
    createTicketWithVisit: useWorkspaceCommand(createTicketWithVisit),
    updateTicket: useWorkspaceCommand(updateTicket),
    reopenTicket: useWorkspaceCommand(reopenTicket),
  };
}
