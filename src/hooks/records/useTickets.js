import {
  createTicket,
  createTicketWithVisit,
  getTicketIndex,
  listCustomerTickets,
  reopenTicket,
  updateTicket,
} from '@repositories/ticketRepository';
import { useScreenQuery } from './useScreenQuery';
import { buildRecordQuery, useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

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

/**
 * As `useRecord`, without `updatedAt`, `changedAt` and `syncState`. All work on a ticket changes those, so a component
 * that shows the rest need not render for it. A command takes the whole record instead.
 */
export function useTicketContent(ticketId) {
  return useWorkspaceQuery(buildTicketContentQuery(ticketId));
}

export function buildTicketContentQuery(ticketId) {
  return { ...buildRecordQuery('tickets', ticketId), select: selectTicketContent, structuralSharing: true };
}

function selectTicketContent(ticket) {
  if (!ticket) return ticket;
  const { updatedAt, changedAt, syncState, ...content } = ticket;
  return content;
}

export function useTicketCommands() {
  return {
    createTicket: useWorkspaceCommand(createTicket),
    createTicketWithVisit: useWorkspaceCommand(createTicketWithVisit),
    updateTicket: useWorkspaceCommand(updateTicket),
    reopenTicket: useWorkspaceCommand(reopenTicket),
  };
}
