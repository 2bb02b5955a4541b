import { useTranslation } from 'react-i18next';
import { getTravelInterval } from '@calculations/visitTimes';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { TimeOverlapNotice } from '@components/organisms/TimeOverlapNotice';
import { useNow } from '@hooks/device/useNow';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useTimeCorrectionPlan } from '@hooks/records/useVisitCorrection';
import { getEntryInterval, getWorkTime, hasChangedFields } from '@waydesk/domain';

/** Says what corrected `times` do to the visit's time entry, mileage and pin, before they are saved. */
export function CorrectionEffects({ visit, times, movesPin, onMovesPinChange }) {
  const { t } = useTranslation('visitDetail');
  const { formatDistance, formatDuration } = useFormatters();
  const nowMs = useNow();
  const { data: plan } = useTimeCorrectionPlan(visit, times);
  if (!plan) return null;
  const { changes, pin, timeEntry, timeEntryChanges } = plan;

  function describeTimeEntry() {
    if (!timeEntry || !times.completedAt || !(changes.arrivedAt || changes.completedAt)) return null;
    const previous = formatDuration(timeEntry.minutes);
    const { minutes, breakMinutes } = getWorkTime(times, timeEntry.breakMinutes);
    if (minutes === timeEntry.minutes) return null;
    if (!timeEntryChanges) return t('correction.entryStays', { previous });
    const change = t('correction.entryFollows', { previous, next: formatDuration(timeEntryChanges.minutes) });
    return breakMinutes > 0
      ? `${change} ${t('entries:break.kept', { duration: formatDuration(breakMinutes) })}`
      : change;
  }

  function describeMileage() {
    const previous = formatDistance(visit.mileageKm);
    if ('mileageKm' in changes && changes.mileageKm !== visit.mileageKm) {
      return t('correction.mileageFollows', { previous, next: formatDistance(changes.mileageKm) });
    }
    const isDriveChanged = hasChangedFields(getTravelInterval(visit), getTravelInterval({ ...visit, ...changes }));
    return isDriveChanged && visit.mileageKm > 0 && t('correction.mileageStays', { previous });
  }

  const lines = [describeTimeEntry(), describeMileage()].filter(Boolean);
  const timerInterval = visit.status === 'on_site' && { startMs: Date.parse(times.arrivedAt), endMs: nowMs };
  const workInterval = timeEntryChanges ? getEntryInterval(timeEntryChanges) : timerInterval;

  return (
    <>
      {lines.length > 0 && <Notice message={lines.join('\n')} />}
      {pin && (
        <RowGroup>
          <SwitchRow label={t('correction.movePin')} isOn={movesPin} onChange={onMovesPinChange} />
        </RowGroup>
      )}
      {workInterval && (
        <TimeOverlapNotice userId={visit.technicianId} interval={workInterval} excludedEntryId={timeEntry?.id} />
      )}
    </>
  );
}
