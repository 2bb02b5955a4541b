import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { isSameDay } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getListedTimes } from '@calculations/visitOrder';
import { Card } from '@components/atoms/Card';
import { IconLabel } from '@components/atoms/IconLabel';
import { Text } from '@components/atoms/Text';
import { SyncMark, VisitStatusChip } from '@components/molecules/StatusChips';
import { ClosedTicketMark } from '@components/organisms/ClosedTicketMark';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { VISIT_STATUS_TONES } from '@themes/statusTones';

const TWENTY_FOUR_HOUR_TEXT_LENGTH = '00:00'.length;

/** `isOverdue` adds the day, which the overdue group's header does not give. */
export function VisitCard({ visit, customerName, technicianName, isOverdue }) {
  const { t } = useTranslation('visits');
  const { formatDayAndTime, formatDayLabel, formatTicketLabel, formatTime } = useFormatters();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { openVisit } = useRecordNavigation();
  const { data: ticket } = useRecord('tickets', visit.ticketId);
  const { start, end, isOffPlan } = getListedTimes(visit);
  const startText = formatTime(start);
  const timeColumnStyle = [styles.times, startText.length > TWENTY_FOUR_HOUR_TEXT_LENGTH && styles.twelveHourTimes];
  const startDayText = formatDayLabel(start);
  const isMultiDay = end !== null && !isSameDay(start, end);

  return (
    <Card
      stripeTone={VISIT_STATUS_TONES[visit.status]}
      onPress={() => openVisit(visit.id)}
      style={!isTextLarge && styles.card}
    >
      <View style={isTextLarge ? styles.stackedTimes : timeColumnStyle}>
        <Text variant="label" weight="bold" isTabular>
          {startText}
        </Text>
        <Text variant="secondary" color="onSurfaceSubtle" isTabular>
          {end && formatTime(end)}
        </Text>
      </View>
      <View style={[styles.details, !isTextLarge && styles.detailsBesideTimes]}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" numberOfLines={2} style={[styles.title, isTextLarge && styles.fullWidthTitle]}>
            {customerName ?? t('words.customer')}
          </Text>
          <VisitStatusChip status={visit.status} />
        </View>
        {(isOverdue || isMultiDay) && (
          <IconLabel
            icon={faCalendar}
            label={isMultiDay ? `${startDayText} – ${formatDayLabel(end)}` : startDayText}
            color={isOverdue ? 'red' : undefined}
            weight="medium"
            numberOfLines={2}
          />
        )}
        {isOffPlan && (
          <IconLabel
            icon={faCalendar}
            label={t('list.plannedFor', { time: formatDayAndTime(visit.plannedStart) })}
            numberOfLines={2}
          />
        )}
        {Boolean(visit.address) && <IconLabel icon={faLocationDot} label={visit.address} />}
        {/* The line is there while the ticket loads, so that the card keeps its height. */}
        {Boolean(visit.ticketId) && (
          <IconLabel icon={faTicket} label={ticket ? formatTicketLabel(ticket) : t('words.ticket')} />
        )}
        <ClosedTicketMark visit={visit} />
        {Boolean(technicianName) && <IconLabel icon={faUser} label={technicianName} />}
        <SyncMark syncState={visit.syncState} />
      </View>
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { flexDirection: 'row', gap: spacing.md },
    times: { minWidth: 44, paddingTop: 2 },
    twelveHourTimes: { minWidth: 68 },
    stackedTimes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.md },
    details: { gap: spacing.xs },
    detailsBesideTimes: { flex: 1 },
    // On a narrow screen or with large text, the chip moves below the name.
    titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.xs },
    // No flexShrink: Yoga gives the only growing and shrinking child a basis of 0, so the row would never wrap.
    title: { flexGrow: 1, flexBasis: 110, maxWidth: '100%', paddingTop: 1 },
    fullWidthTitle: { flexBasis: '100%' },
  };
}
