import { createCost, deleteCost, updateCost } from '@repositories/costRepository';
import { useWorkspaceCommand } from './useWorkspaceQuery';

export function useCostCommands() {
  return {
    createCost: useWorkspaceCommand(createCost),
    updateCost: useWorkspaceCommand(updateCost),
    deleteCost: useWorkspaceCommand(deleteCost),
  };
}
