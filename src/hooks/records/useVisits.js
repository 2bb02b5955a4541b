import { ENTRY_RESOURCES, hasVisitEntries } from '@repositories/entryRepository';
import {
  createVisit,
  deleteVisit,
  getVisitFormRecords,
  getVisitSchedule,
  linkVisitTicket,
  listCustomerVisits,
  listTicketVisits,
  updateVisit,
} from '@repositories/visitRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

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

/** Every visit, with the customers that name them. */
export function useVisitSchedule() {
  return useWorkspaceQuery({
    queryKey: ['visits', 'schedule'],
    resources: ['visits', 'customers'],
    read: getVisitSchedule,
  });
}

/** Read once: a form keeps its initial values, and its input, whatever sync changes afterwards. */
export function useVisitFormRecords(routeParams) {
  return useWorkspaceQuery({
    queryKey: ['visits', 'formRecords', routeParams],
    resources: [],
    read: (workspace) => getVisitFormRecords(workspace, routeParams),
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
