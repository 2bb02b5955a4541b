import { useServices } from '@context/ServicesContext';
import {
  arriveAtVisit,
  cancelVisit,
  completeVisit,
  findActiveVisit,
  saveManualMileage,
  saveReturnMileage,
  startTravel,
  undoTravel,
} from '@repositories/visitProgressRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** `data` is the user's visit that is travelling or on site, or null. */
export function useActiveVisit() {
  return useWorkspaceQuery({ queryKey: ['visits', 'active'], resources: ['visits'], read: findActiveVisit });
}

function useCommandWithHaptics(command) {
  const { haptics } = useServices();
  const runCommand = useWorkspaceCommand(command);
  return async (...commandArguments) => {
    await runCommand(...commandArguments);
    haptics.notifySuccess();
  };
}

export function useStartTravel() {
  return useCommandWithHaptics(startTravel);
}

export function useUndoTravel() {
  return useWorkspaceCommand(undoTravel);
}

export function useArriveAtVisit() {
  return useCommandWithHaptics(arriveAtVisit);
}

export function useCompleteVisit() {
  return useCommandWithHaptics(completeVisit);
}

export function useCancelVisit() {
  return useWorkspaceCommand(cancelVisit);
}

export function useSaveManualMileage() {
  return useWorkspaceCommand(saveManualMileage);
}

export function useSaveReturnMileage() {
  return useWorkspaceCommand(saveReturnMileage);
}
