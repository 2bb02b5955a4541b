import { useWorkspace } from '@context/WorkspaceContext';
import { useToday } from '@hooks/device/useToday';
import { useIdlePrefetch } from '@hooks/records/useIdlePrefetch';
import { buildWorkLogQuery } from '@hooks/records/useWorkLog';
import { useWorkLogPeriod } from './useWorkLogPeriod';

/** Calculates the work log's first view, the user's own week, while the calling screen is idle. */
export function useWorkLogPrefetch() {
  const { userId } = useWorkspace();
  const { firstDay, lastDay } = useWorkLogPeriod();
  useIdlePrefetch(buildWorkLogQuery({ firstDay, lastDay, userId, customerId: null }, useToday()));
}
