import { useServices } from '@context/ServicesContext';
import { correctVisitTimes } from '@repositories/visitCorrectionRepository';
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
import { useStartupSnapshot } from './useStartupSnapshot';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** `data` is the user's visit that is travelling or on site, or null. */
export function useActiveVisit() {
  return useWorkspaceQuery({
    queryKey: ['visits', 'active'],
    resources: ['visits'],
    read: findActiveVisit,
    placeholderData: useStartupSnapshot()?.activeVisit,
  });
}

function useCommandWithHaptics(command) {
  const { haptics } = useServices();
  const runCommand = useWorkspaceCommand(command);
  return async (...commandArguments) => {
    await runCommand(...commandArguments);
    haptics.notifySuccess();
  };
}

export function useVisitProgressCommands() {
  return {
    startTravel: useCommandWithHaptics(startTravel),
    undoTravel: useWorkspaceCommand(undoTravel),
    arriveAtVisit: useCommandWithHaptics(arriveAtVisit),
    completeVisit: useCommandWithHaptics(completeVisit),
    cancelVisit: useWorkspaceCommand(cancelVisit),
    saveManualMileage: useWorkspaceCommand(saveManualMileage),
    saveReturnMileage: useWorkspaceCommand(saveReturnMileage),
    correctVisitTimes: useWorkspaceCommand(correctVisitTimes),
  };
}
