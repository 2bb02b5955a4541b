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
    resources: ['customers', 'contacts'],
    read: listCustomerSearchRows,
  });
}

/** As `useCustomerSearchRows`, with open-ticket counts. */
export function useCustomerRows() {
  return useScreenQuery({
    queryKey: ['customers', 'rows'],
    resources: ['customers', 'contacts', 'tickets'],
    read: listCustomerRows,
  });
}

/** Read once: a form keeps its input even if the customer is changed or deleted meanwhile. */
export function useCustomerToEdit(customerId) {
  return useWorkspaceQuery({
    queryKey: ['customers', 'toEdit', customerId],
    resources: [],
    read: (workspace) => workspace.records.getRecord('customers', customerId),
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
