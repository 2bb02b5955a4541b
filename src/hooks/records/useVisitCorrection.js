import { keepPreviousData } from '@tanstack/react-query';
import { correctVisitTimes, planTimeCorrection } from '@repositories/visitCorrectionRepository';
import { useWorkspaceCommand, useWorkspaceQuery } from './useWorkspaceQuery';

/** `data` is what saving `times` would change. It is not read again after the save, while the sheet closes. */
export function useTimeCorrectionPlan(visit, times) {
  return useWorkspaceQuery({
    queryKey: ['time-correction', visit.id, times],
    resources: [],
    read: (workspace) => planTimeCorrection(workspace, visit, times),
    placeholderData: keepPreviousData,
  });
}

export function useCorrectVisitTimes() {
  return useWorkspaceCommand(correctVisitTimes);
}
