import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excludeRefused } from '@calculations/refusedRecords';
import { ValueRow } from '@components/molecules/ValueRow';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useEntries } from '@hooks/records/useEntries';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { canEditTimeEntry, sumMinutes } from '@waydesk/domain';
import { EntryRow } from './EntryRow';
import { EntrySection } from './EntrySection';
import { TimeEntrySheet } from './TimeEntrySheet';

/**
 * The time of a visit, or of a ticket and its visits.
 * A screen with its own add button passes `canAdd={false}`, which also hides an empty list.
 */
export function TimeEntryList({ ticketId, visitId, canAdd = true }) {
  const { t } = useTranslation('entries');
  const { formatDayAndTime, formatDuration } = useFormatters();
  const member = useCurrentMember();
  const formatMemberName = useFormatMemberName();
  const query = useEntries('time-entries', { ticketId, visitId });
  const isTicketClosed = useRecord('tickets', visitId ? null : ticketId).data?.status === 'closed';
  const [sheet, setSheet] = useState(null);

  const timeEntries = query.data ?? [];
  const countedEntries = excludeRefused(timeEntries);
  const billableEntries = countedEntries.filter((timeEntry) => timeEntry.billable);
  const isPartlyBillable = billableEntries.length > 0 && billableEntries.length < countedEntries.length;

  function renderTimeEntry(timeEntry) {
    const canEdit = canEditTimeEntry(member, timeEntry) && (Boolean(timeEntry.visitId) || !isTicketClosed);
    const details = [
      formatDayAndTime(timeEntry.start),
      timeEntry.visitId && !visitId && t('words.visit'),
      timeEntry.breakMinutes > 0 && t('break.taken', { duration: formatDuration(timeEntry.breakMinutes) }),
    ];
    return (
      <EntryRow
        key={timeEntry.id}
        title={formatMemberName(timeEntry.userId)}
        note={timeEntry.note}
        detail={details.filter(Boolean).join(' · ')}
        amountText={formatDuration(timeEntry.minutes)}
        chipLabel={!timeEntry.billable && t('time.notBillable')}
        syncState={timeEntry.syncState}
        onEdit={canEdit ? () => setSheet({ timeEntry }) : undefined}
      />
    );
  }

  return (
    <>
      {(canAdd || timeEntries.length > 0 || query.isError) && (
        <EntrySection
          resource="time-entries"
          query={query}
          title={t('time.title')}
          totalText={formatDuration(sumMinutes(countedEntries))}
          addLabel={t('time.add')}
          onAdd={canAdd && !isTicketClosed ? () => setSheet({}) : undefined}
          icon={faClock}
          emptyMessage={t('time.empty')}
          renderEntry={renderTimeEntry}
          footer={
            isPartlyBillable && (
              <ValueRow label={t('time.billable')} value={formatDuration(sumMinutes(billableEntries))} />
            )
          }
        />
      )}
      {sheet && (
        <TimeEntrySheet
          ticketId={ticketId}
          visitId={visitId}
          timeEntry={sheet.timeEntry}
          onDismiss={() => setSheet(null)}
        />
      )}
    </>
  );
}
