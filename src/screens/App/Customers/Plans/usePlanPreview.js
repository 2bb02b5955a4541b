import { getPlanTimeZone } from '@calculations/planOutlook';
import { useWorkspace } from '@context/WorkspaceContext';
import { parseDuration } from '@formatters/input/durationInput';
import { intervalCountSchema } from '@formatters/input/planSchema';
import { useNow } from '@hooks/device/useNow';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { LIMITS, listPlanStarts } from '@waydesk/domain';

const PREVIEW_COUNT = 4;

/**
 * Reads the next dates from the plan form's `values`, as they are being typed.
 * @returns {{ starts: ?string[], durationMinutes: ?number, isFirstStartPast: boolean, lacksTimeZone: boolean }}
 *   `starts` and `durationMinutes` are null while their input is invalid
 */
export function usePlanPreview(values) {
  const nowMs = useNow();
  const { data: deskSettings } = useRecord('desk-settings', useWorkspace().deskId);
  const { minutes } = parseDuration(values.durationMinutes);

  function listStarts() {
    const plan = { ...values, intervalCount: Number(intervalCountSchema.cast(values.intervalCount)) };
    const timeZone = getPlanTimeZone(deskSettings ?? {});
    return listPlanStarts(plan, { timeZone, fromMs: nowMs, maxCount: PREVIEW_COUNT });
  }

  return {
    starts: intervalCountSchema.isValidSync(values.intervalCount) ? listStarts() : null,
    durationMinutes: minutes > 0 && minutes <= LIMITS.planDurationMinutes.max ? minutes : null,
    isFirstStartPast: Date.parse(values.firstStart) < nowMs,
    lacksTimeZone: deskSettings?.timeZone === null,
  };
}
