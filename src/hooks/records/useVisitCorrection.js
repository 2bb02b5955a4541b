import { keepPreviousData } from '@tanstack/react-query';
import { planTimeCorrection } from '@repositories/visitCorrectionRepository';
import { useWorkspaceSnapshot } from './useWorkspaceQuery';

/** `data` is what saving `times` would change. It is not read again after the save, while the sheet closes. */
export function useTimeCorrectionPlan(visit, times) {
  return useWorkspaceSnapshot({
    queryKey: ['time-correction', visit.id, times],
    read: (workspace) => planTimeCorrection(workspace, visit, times),
    placeholderData: keepPreviousData,
  });
}
