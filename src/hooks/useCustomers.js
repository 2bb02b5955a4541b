import { createCustomer, listCustomers } from '@repositories/customerRepository';

import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** In alphabetical order. */
export function useCustomers() {
  return useWorkspaceQuery({ queryKey: ['customers'], resources: ['customers'], read: listCustomers });
}

export function useCreateCustomer() {
  return useWorkspaceCommand(createCustomer);
}
