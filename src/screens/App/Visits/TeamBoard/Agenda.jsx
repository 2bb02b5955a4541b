import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOverlapping, listAgendaItems } from '@calculations/dayAgenda';
import { Divider } from '@components/atoms/Divider';
import { Icon } from '@components/atoms/Icon';
import { IconLabel } from '@components/atoms/IconLabel';
import { ListRow } from '@components/molecules/ListRow';
import { PriorityMark, SyncMark, VisitStatusChip } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';

/** One member's timeline as a list. It has the gaps only with `onSchedule`. */
export function Agenda({ row: { bookings }, board, onOpenVisit, onSchedule }) {
  const { t } = useTranslation('board');
  const { formatTimeOnDay } = useFormatters();
  const styles = useStyles(createStyles);
  const { dayMs, nowMs, customersById, urgentTicketIds } = board;
  const items = onSchedule ? listAgendaItems(bookings, dayMs, nowMs) : bookings;

  function formatInterval({ startMs, endMs }) {
    return `${formatTimeOnDay(startMs, dayMs)} – ${formatTimeOnDay(endMs, dayMs)}`;
  }

  function renderGap(gap) {
    return (
      <ListRow
        aria-label={t('agenda.scheduleIn', { times: formatInterval(gap) })}
        label={formatInterval(gap)}
        title={t('agenda.schedule')}
        titleColor="primary"
        trailing={<Icon icon={faPlus} color="primary" />}
        hasChevron={false}
        onPress={() => onSchedule(gap.startMs)}
      />
    );
  }

  function renderBooking(booking) {
    const { id, customerId, ticketId, status, syncState } = booking.visit;
    return (
      <ListRow
        label={formatInterval(booking)}
        title={customersById.get(customerId)?.name ?? t('words.customer')}
        numberOfLines={2}
        status={<VisitStatusChip status={status} />}
        hasChevron={false}
        onPress={() => onOpenVisit(id)}
      >
        {urgentTicketIds?.has(ticketId) && <PriorityMark priority="urgent" />}
        {isOverlapping(booking, bookings) && (
          <IconLabel icon={faTriangleExclamation} label={t('state.overlaps')} color="amber" weight="semibold" />
        )}
        <SyncMark syncState={syncState} />
      </ListRow>
    );
  }

  return (
    <View style={styles.agenda}>
      {items.map((item) => (
        <Fragment key={item.visit?.id ?? item.startMs}>
          <Divider />
          {item.visit ? renderBooking(item) : renderGap(item)}
        </Fragment>
      ))}
    </View>
  );
}

function createStyles({ spacing }) {
  return { agenda: { paddingTop: spacing.sm } };
}
