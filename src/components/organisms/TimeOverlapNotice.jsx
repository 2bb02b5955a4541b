import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useTimeOverlaps } from '@hooks/records/useLoggedTime';
import { getEntryInterval } from '@waydesk/domain';

const MAX_LISTED_COUNT = 3;

/**
 * Names the time entries of `userId` that `interval` would count a second time.
 * `onStartAfter(instant)` adds an action that moves the start to the end of those entries, if time remains after it.
 */
export function TimeOverlapNotice({ userId, interval, excludedEntryId, onStartAfter }) {
  const { t } = useTranslation('visitDetail');
  const { formatDuration, formatTicketLabel, formatTime, formatTimeRange } = useFormatters();
  const { data: overlaps = [] } = useTimeOverlaps({ userId, interval, excludedEntryId });
  if (overlaps.length === 0) return null;

  function formatOverlap({ timeEntry, minutes, ticket, customer }) {
    const { startMs, endMs } = getEntryInterval(timeEntry);
    const name = [customer?.name, ticket && formatTicketLabel(ticket)].filter(Boolean).join(' · ');
    return t('overlap.entry', {
      duration: formatDuration(minutes),
      name: name || t('overlap.unnamed'),
      times: formatTimeRange(startMs, endMs),
    });
  }

  const lines = overlaps.slice(0, MAX_LISTED_COUNT).map(formatOverlap);
  if (overlaps.length > lines.length) lines.push(t('overlap.more', { count: overlaps.length - lines.length }));
  const lastEndMs = Math.max(...overlaps.map(({ timeEntry }) => getEntryInterval(timeEntry).endMs));
  const canStartAfter = Boolean(onStartAfter) && lastEndMs <= interval.endMs;

  return (
    <Notice
      type="warning"
      title={t('overlap.title')}
      message={lines.length === 1 ? lines[0] : lines.map((line) => `• ${line}`).join('\n')}
      actionLabel={t('eventTime.use', { time: formatTime(lastEndMs) })}
      onAction={canStartAfter ? () => onStartAfter(new Date(lastEndMs).toISOString()) : undefined}
    />
  );
}
