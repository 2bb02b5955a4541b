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
import { useWorkspaceCommand, useWorkspaceQuery, useWorkspaceSnapshot } from './useWorkspaceQuery';

/** Unfinished visits, earliest first, then finished ones, latest first. */
export function useTicketVisits(ticketId) {
  return useWorkspaceQuery(buildTicketVisitsQuery(ticketId));
}

export function buildTicketVisitsQuery(ticketId) {
  return {
    queryKey: ['visits', 'ofTicket', ticketId],
    resources: ['visits'],
    read: (workspace) => listTicketVisits(workspace, ticketId),
    isRetained: true,
  };
}

/** In the order of `useTicketVisits`. */
export function useCustomerVisits(customerId) {
  return useWorkspaceQuery(buildCustomerVisitsQuery(customerId));
}

export function buildCustomerVisitsQuery(customerId) {
  return {
    queryKey: ['visits', 'ofCustomer', customerId],
    resources: ['visits'],
    read: (workspace) => listCustomerVisits(workspace, customerId),
    isRetained: true,
  };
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
    isRetained: true,
  });
}

export function useVisitFormRecords(routeParams) {
  return useWorkspaceSnapshot({
    queryKey: ['visits', 'formRecords', routeParams],
    read: (workspace) => getVisitFormRecords(workspace, routeParams),
  });
}

export function useVisitCommands() {
  return {
    createVisit: useWorkspaceCommand(createVisit),
    updateVisit: useWorkspaceCommand(updateVisit),
    linkVisitTicket: useWorkspaceCommand(linkVisitTicket),
    deleteVisit: useWorkspaceCommand(deleteVisit),
  };
}
