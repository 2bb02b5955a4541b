import { ENTRY_RESOURCES, hasVisitEntries } from '@repositories/entryRepository';
import {
  createVisit,
  deleteVisit,
  linkVisitTicket,
  listCustomerVisits,
  listLinkableTickets,
  listTicketVisits,
  listVisits,
  updateVisit,
} from '@repositories/visitRepository';

import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** Every visit of the desk, in no particular order. */
export function useVisits() {
  return useWorkspaceQuery({ queryKey: ['visits'], resources: ['visits'], read: listVisits });
}

/** Unfinished visits, earliest first, then finished ones, latest first. */
export function useTicketVisits(ticketId) {
  return useWorkspaceQuery({
    queryKey: ['visits', 'ofTicket', ticketId],
    resources: ['visits'],
    read: (workspace) => listTicketVisits(workspace, ticketId),
  });
}

/** In the order of `useTicketVisits`. */
export function useCustomerVisits(customerId) {
  return useWorkspaceQuery({
    queryKey: ['visits', 'ofCustomer', customerId],
    resources: ['visits'],
    read: (workspace) => listCustomerVisits(workspace, customerId),
  });
}

export function useHasVisitEntries(visitId) {
  return useWorkspaceQuery({
    queryKey: ['visits', 'hasEntries', visitId],
    resources: ENTRY_RESOURCES,
    read: async (workspace) => Boolean(visitId) && hasVisitEntries(workspace, visitId),
  });
}

export function useLinkableTickets(customerId) {
  return useWorkspaceQuery({
    queryKey: ['tickets', 'linkable', customerId],
    resources: ['tickets'],
    read: (workspace) => listLinkableTickets(workspace, customerId),
  });
}

export function useCreateVisit() {
  return useWorkspaceCommand(createVisit);
}

export function useUpdateVisit() {
  return useWorkspaceCommand(updateVisit);
}

export function useLinkVisitTicket() {
  return useWorkspaceCommand(linkVisitTicket);
}

export function useDeleteVisit() {
  return useWorkspaceCommand(deleteVisit);
}
