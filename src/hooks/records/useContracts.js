import { createContract, deleteContract, listContracts, updateContract } from '@repositories/contractRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useContracts(customerId) {
  return useWorkspaceQuery({
    queryKey: ['contracts', customerId],
    resources: ['contracts'],
    read: (workspace) => listContracts(workspace, customerId),
  });
}

export function useCreateContract() {
  return useWorkspaceCommand(createContract);
}

export function useUpdateContract() {
  return useWorkspaceCommand(updateContract);
}

export function useDeleteContract() {
  return useWorkspaceCommand(deleteContract);
}
