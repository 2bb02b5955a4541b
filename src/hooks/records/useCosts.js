import { createCost, deleteCost, updateCost } from '@repositories/costRepository';
import { useWorkspaceCommand } from './useWorkspaceQuery';

export function useCreateCost() {
  return useWorkspaceCommand(createCost);
}

export function useUpdateCost() {
  return useWorkspaceCommand(updateCost);
}

export function useDeleteCost() {
  return useWorkspaceCommand(deleteCost);
}
