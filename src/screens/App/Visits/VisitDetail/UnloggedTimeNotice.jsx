import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { TimeEntrySheet } from '@components/organisms/entries/TimeEntrySheet';
import { useEntries } from '@hooks/useEntries';
import { useFormatters } from '@hooks/useFormatters';
import { useCurrentMember } from '@hooks/useMembers';
import { calculateWorkMinutes } from '@waydesk/domain';

/** Cancelling creates no time entry, and a manager can cancel while the technician works. This offers to log that time. */
export function UnloggedTimeNotice({ visit }) {
  const { t } = useTranslation('visitDetail');
  const { formatDuration } = useFormatters();
  const { userId } = useCurrentMember();
  const { data: timeEntries } = useEntries('time-entries', { visitId: visit.id });
  const [isLogging, setIsLogging] = useState(false);
  const minutes = visit.arrivedAt && visit.cancelledAt ? calculateWorkMinutes(visit.arrivedAt, visit.cancelledAt) : 0;
  const isUnlogged = minutes > 0 && visit.technicianId === userId && timeEntries?.length === 0;

  return (
    <>
      {isUnlogged && (
        <Notice
          type="warning"
          message={t('unloggedTime.message', { duration: formatDuration(minutes) })}
          actionLabel={t('unloggedTime.log')}
          onAction={() => setIsLogging(true)}
        />
      )}
      {isLogging && (
        <TimeEntrySheet visitId={visit.id} suggestedMinutes={minutes} onDismiss={() => setIsLogging(false)} />
      )}
    </>
  );
}
