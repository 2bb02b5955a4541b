import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getListedTimes } from '@calculations/visitOrder';
import { Card } from '@components/atoms/Card';
import { IconLabel } from '@components/atoms/IconLabel';
import { Text } from '@components/atoms/Text';
import { PriorityMark, SyncMark, VisitStatusChip } from '@components/molecules/StatusChips';
import { ClosedTicketMark } from '@components/organisms/ClosedTicketMark';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';
import { VISIT_STATUS_TONES } from '@themes/statusTones';
import { CrewLine, getRaisedPriority, LocationLine, TicketLine, UnseenChip } from './VisitCardLines';

const TWENTY_FOUR_HOUR_TEXT_LENGTH = '00:00'.length;

/**
 * @param {object} props
 * @param {import('@repositories/visitListRepository').ListedVisit} props.listedVisit
 * @param {string|null} props.dayStart of the card's group, or null if overdue; the card names any other start day
 */
export const VisitCard = memo(function VisitCard({ listedVisit, dayStart }) {
  const { visit, customerName, ticket, siteName, crewUserIds, isUnseen } = listedVisit;
  const { t } = useTranslation('visits');
  const { formatDayAndTime, formatDayLabel, formatTime } = useFormatters();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { openVisit } = useRecordNavigation();
  const { start, end, isOffPlan } = getListedTimes(visit);
  const startText = formatTime(start);
  const timeColumnStyle = [styles.times, startText.length > TWENTY_FOUR_HOUR_TEXT_LENGTH && styles.twelveHourTimes];
  const startDayText = formatDayLabel(start);
  const isMultiDay = end !== null && !isSameDay(start, end);
  const isOverdue = dayStart === null;
  const priority = getRaisedPriority(listedVisit);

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
          {isUnseen ? <UnseenChip visit={visit} /> : <VisitStatusChip status={visit.status} />}
        </View>
        {priority && <PriorityMark priority={priority} />}
        {(isOverdue || isMultiDay || start < dayStart) && (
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
        <TicketLine visit={visit} ticket={ticket} />
        <LocationLine visit={visit} siteName={siteName} />
        <CrewLine crewUserIds={crewUserIds} />
        {ticket?.status === 'closed' && <ClosedTicketMark visit={visit} />}
        {visit.syncState && <SyncMark syncState={visit.syncState} />}
      </View>
    </Card>
  );
});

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
