import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { isSameDay } from 'date-fns/isSameDay';
import { View } from 'react-native';
import { getListedTimes } from '@calculations/visitOrder';
import { ListRow } from '@components/molecules/ListRow';
import { SyncMark, VisitStatusChip } from '@components/molecules/StatusChips';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useFormatMemberName } from '@hooks/records/useMembers';
import { ClosedTicketMark } from './ClosedTicketMark';

/** A visit in a RowGroup of a ticket or customer. It opens the visit. */
export function VisitRow({ visit }) {
  const { formatDayAndTimeRange, formatDayLabel, formatTime, formatTimeRange } = useFormatters();
  const styles = useStyles(createStyles);
  const { openVisit } = useRecordNavigation();
  const formatMemberName = useFormatMemberName();
  const { start, end } = getListedTimes(visit);
  const formatRange = isSameDay(start, end) ? formatTimeRange : formatDayAndTimeRange;

  return (
    <ListRow
      icon={faRoute}
      label={formatMemberName(visit.technicianId)}
      title={formatDayLabel(start)}
      subtitle={end ? formatRange(start, end) : formatTime(start)}
      status={
        <View style={styles.marks}>
          <VisitStatusChip status={visit.status} />
          <SyncMark syncState={visit.syncState} />
        </View>
      }
      hasChevron={false}
      onPress={() => openVisit(visit.id)}
    >
      <ClosedTicketMark visit={visit} />
    </ListRow>
  );
}

function createStyles({ spacing }) {
  return { marks: { alignItems: 'flex-end', gap: spacing.xs, flexShrink: 1 } };
}
