import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { calculateWorkMinutes, hasStopTime } from '@waydesk/domain';

/** Explains the figures of a visit whose drive or work went on after it was cancelled. */
export function LateStopNotice({ visit }) {
  const { t } = useTranslation('visitDetail');
  const { formatDuration, formatTime } = useFormatters();
  const minutes = hasStopTime(visit) ? calculateWorkMinutes(visit.cancelledAt, visit.stoppedAt) : 0;
  if (minutes < 1) return null;

  const keyPrefix = visit.arrivedAt ? 'lateStop.on_site' : 'lateStop.travelling';
  const values = { duration: formatDuration(minutes), time: formatTime(visit.stoppedAt) };
  return <Notice title={t(`${keyPrefix}.title`)} message={t(`${keyPrefix}.message`, values)} />;
}
