import {
  assertCustomerIsDeletable,
  createCustomer,
  deleteCustomer,
  listCustomerRows,
  listCustomers,
  listCustomerSearchRows,
  updateCustomer,
} from '@repositories/customerRepository';
import { useScreenQuery } from './useScreenQuery';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** In alphabetical order. */
export function useCustomers() {
  return useWorkspaceQuery({ queryKey: ['customers'], resources: ['customers'], read: listCustomers });
}

/** In alphabetical order, with what a search can match. */
export function useCustomerSearchRows() {
  return useWorkspaceQuery({
    queryKey: ['customers', 'searchRows'],
    resources: ['customers', 'contacts', 'sites'],
    read: listCustomerSearchRows,
  });
}

/** As `useCustomerSearchRows`, with open-ticket counts. */
export function useCustomerRows() {
  return useScreenQuery({
    queryKey: ['customers', 'rows'],
    resources: ['customers', 'contacts', 'sites', 'tickets'],
    read: listCustomerRows,
  });
}

export function useCustomerCommands() {
  return {
    createCustomer: useWorkspaceCommand(createCustomer),
    updateCustomer: useWorkspaceCommand(updateCustomer),
    assertCustomerIsDeletable: useWorkspaceCommand(assertCustomerIsDeletable),
    deleteCustomer: useWorkspaceCommand(deleteCustomer),
  };
}
