import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateIntervalMinutes } from '@calculations/timeIntervals';
import { Notice } from '@components/molecules/Notice';
import { TimeEntrySheet } from '@components/organisms/entries/TimeEntrySheet';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useUnloggedTime } from '@hooks/records/useLoggedTime';
import { useCurrentMember } from '@hooks/records/useMembers';
import { LIMITS } from '@waydesk/domain';

/** Cancelling creates no time entry. This names the time on site that no entry covers, and lets its technician log it. */
export function UnloggedTimeNotice({ visit }) {
  const { t } = useTranslation('visitDetail');
  const { formatDayAndTimeRange, formatDuration, formatTimeRange } = useFormatters();
  const { userId } = useCurrentMember();
  const { data: intervals = [] } = useUnloggedTime(visit);
  const [suggestion, setSuggestion] = useState(null);
  const [firstInterval] = intervals;
  const minutes = intervals.reduce((sum, interval) => sum + calculateIntervalMinutes(interval), 0);

  function logFirstInterval() {
    setSuggestion({
      start: new Date(firstInterval.startMs).toISOString(),
      minutes: Math.min(calculateIntervalMinutes(firstInterval), LIMITS.timeEntryMinutes.max),
    });
  }

  return (
    <>
      {firstInterval && (
        <Notice
          type="warning"
          title={t('unloggedTime.title', { duration: formatDuration(minutes) })}
          message={intervals.map(({ startMs, endMs }) => formatDayAndTimeRange(startMs, endMs)).join('\n')}
          actionLabel={
            intervals.length === 1
              ? t('unloggedTime.log')
              : t('unloggedTime.logPart', { times: formatTimeRange(firstInterval.startMs, firstInterval.endMs) })
          }
          onAction={visit.technicianId === userId ? logFirstInterval : undefined}
        />
      )}
      {suggestion && (
        <TimeEntrySheet visitId={visit.id} suggestion={suggestion} onDismiss={() => setSuggestion(null)} />
      )}
    </>
  );
}
