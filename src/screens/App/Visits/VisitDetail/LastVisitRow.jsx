import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useFormatMemberName } from '@hooks/records/useMembers';

/** Says what was done at the site last time, and opens that visit. */
export function LastVisitRow({ lastVisit: { visit, summary } }) {
  const { t } = useTranslation('visitDetail');
  const { openVisit } = useRecordNavigation();
  const { formatDayLabel } = useFormatters();
  const formatMemberName = useFormatMemberName();

  return (
    <ListRow
      icon={faClockRotateLeft}
      label={t('lastVisit.label', {
        name: formatMemberName(visit.technicianId),
        date: formatDayLabel(visit.completedAt),
      })}
      title={summary ?? t('lastVisit.noNotes')}
      numberOfLines={3}
      onPress={() => openVisit(visit.id)}
    />
  );
}
