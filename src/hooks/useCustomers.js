import {
  assertCustomerIsDeletable,
  createCustomer,
  deleteCustomer,
  listCustomerRows,
  listCustomers,
  updateCustomer,
} from '@repositories/customerRepository';

import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** In alphabetical order. */
export function useCustomers() {
  return useWorkspaceQuery({ queryKey: ['customers'], resources: ['customers'], read: listCustomers });
}

/** In alphabetical order, with search keys and open-ticket counts. */
export function useCustomerRows() {
  return useWorkspaceQuery({
    queryKey: ['customers', 'rows'],
    resources: ['customers', 'tickets'],
    read: listCustomerRows,
  });
}

export function useCreateCustomer() {
  return useWorkspaceCommand(createCustomer);
}

export function useUpdateCustomer() {
  return useWorkspaceCommand(updateCustomer);
}

export function useAssertCustomerIsDeletable() {
  return useWorkspaceCommand(assertCustomerIsDeletable);
}

export function useDeleteCustomer() {
  return useWorkspaceCommand(deleteCustomer);
}
