import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '@components/atoms/IconLabel';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStaleSyncTime } from '@hooks/sync/useStaleSyncTime';

/** Says when the phone last synced while the figures beside it may be stale, or nothing. `isCompact` is one line. */
export function StaleDataNotice({ isCompact = false }) {
  const lastSyncedAt = useStaleSyncTime();
  return lastSyncedAt ? <LastSyncNotice lastSyncedAt={lastSyncedAt} isCompact={isCompact} /> : null;
}

function LastSyncNotice({ lastSyncedAt, isCompact }) {
  const { t } = useTranslation('workLog');
  const { formatDayAndTime } = useFormatters();
  const title = t('stale.title', { time: formatDayAndTime(lastSyncedAt) });
  return isCompact ? (
    <IconLabel icon={faClockRotateLeft} label={title} variant="caption" color="onSurfaceSubtle" numberOfLines={2} />
  ) : (
    <Notice type="warning" icon={faClockRotateLeft} title={title} message={t('stale.message')} />
  );
}
