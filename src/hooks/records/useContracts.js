import { createContract, deleteContract, listContracts, updateContract } from '@repositories/contractRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useContracts(customerId) {
  return useWorkspaceQuery({
    queryKey: ['contracts', customerId],
    resources: ['contracts'],
    read: (workspace) => listContracts(workspace, customerId),
  });
}

export function useContractCommands() {
  return {
    createContract: useWorkspaceCommand(createContract),
    updateContract: useWorkspaceCommand(updateContract),
    deleteContract: useWorkspaceCommand(deleteContract),
  };
}
