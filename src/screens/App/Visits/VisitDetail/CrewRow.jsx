import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';
import { VisitStatusChip } from '@components/molecules/StatusChips';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useFormatMemberName } from '@hooks/records/useMembers';

/** Names a colleague who is on the same job as `visit`, and opens their `crewVisit`. */
export function CrewRow({ visit, crewVisit }) {
  const { t } = useTranslation('dispatch');
  const { openVisit } = useRecordNavigation();
  const { formatDayAndTimeRange } = useFormatters();
  const formatMemberName = useFormatMemberName();
  const { id, technicianId, plannedStart, plannedEnd, status } = crewVisit;
  const hasSameTimes = plannedStart === visit.plannedStart && plannedEnd === visit.plannedEnd;

  return (
    <ListRow
      icon={faUserGroup}
      title={t('crew.with', { names: formatMemberName(technicianId) })}
      subtitle={hasSameTimes ? undefined : formatDayAndTimeRange(plannedStart, plannedEnd)}
      status={status !== 'scheduled' && <VisitStatusChip status={status} />}
      onPress={() => openVisit(id)}
    />
  );
}
