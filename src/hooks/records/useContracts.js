import { createContract, deleteContract, listContracts, updateContract } from '@repositories/contractRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

export function useContracts(customerId) {
  return useWorkspaceQuery(buildContractsQuery(customerId));
}

export function buildContractsQuery(customerId) {
  return {
    queryKey: ['contracts', customerId],
    resources: ['contracts'],
    read: (workspace) => listContracts(workspace, customerId),
    isRetained: true,
  };
}

export function useContractCommands() {
  return {
    createContract: useWorkspaceCommand(createContract),
    updateContract: useWorkspaceCommand(updateContract),
    deleteContract: useWorkspaceCommand(deleteContract),
  };
}
