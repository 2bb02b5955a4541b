import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { PriorityChip, SyncMark, VisitStatusChip } from '@components/molecules/StatusChips';
import { ClosedTicketMark } from '@components/organisms/ClosedTicketMark';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { NextVisitActions } from './NextVisitActions';
import { CrewLine, getRaisedPriority, LocationLine, TicketLine, UnseenChip } from './VisitCardLines';

const MINUTE_MS = 60_000;

function useCountdownText({ plannedStart }, nowMs) {
  const { t } = useTranslation('visits');
  const { formatDuration } = useFormatters();
  const minutes = Math.ceil((Date.parse(plannedStart) - nowMs) / MINUTE_MS);
  if (minutes === 0) return t('next.now');
  return t(minutes > 0 ? 'next.startsIn' : 'next.late', { duration: formatDuration(Math.abs(minutes)) });
}

/** @param {{ listedVisit: import('@repositories/visitListRepository').ListedVisit }} props */
export function NextVisitCard({ listedVisit, nowMs, onStartingChange }) {
  const { visit, customerName, ticket, siteName, crewUserIds, isUnseen } = listedVisit;
  const { t } = useTranslation('visits');
  const { formatDayAndTimeRange, formatTimeRange } = useFormatters();
  const styles = useStyles(createStyles);
  const { openVisit } = useRecordNavigation();
  const countdownText = useCountdownText(visit, nowMs);
  const priority = getRaisedPriority(listedVisit);
  const isWithinToday = isSameDay(visit.plannedStart, nowMs) && isSameDay(visit.plannedEnd, nowMs);
  const formatRange = isWithinToday ? formatTimeRange : formatDayAndTimeRange;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('next.title')} detail={countdownText} />
      <Card isPadded={false}>
        <View style={styles.stripe} />
        <Touchable onPress={() => openVisit(visit.id)} style={styles.details}>
          <View style={styles.timeRow}>
            <Text variant="cardTitle" isTabular style={styles.times}>
              {formatRange(visit.plannedStart, visit.plannedEnd)}
            </Text>
            <View style={styles.chips}>
              {isUnseen && <UnseenChip visit={visit} />}
              {priority && <PriorityChip priority={priority} />}
              {!isUnseen && !priority && <VisitStatusChip status={visit.status} />}
            </View>
          </View>
          <Text variant="heading" numberOfLines={2}>
            {customerName ?? t('words.customer')}
          </Text>
          <TicketLine visit={visit} ticket={ticket} variant="body" color="onSurface" numberOfLines={2} />
          <LocationLine visit={visit} siteName={siteName} numberOfLines={2} />
          <CrewLine crewUserIds={crewUserIds} />
          <ClosedTicketMark visit={visit} />
          <SyncMark syncState={visit.syncState} />
        </Touchable>
        <NextVisitActions visit={visit} onStartingChange={onStartingChange} />
      </Card>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    section: { gap: spacing.sm, paddingBottom: spacing.md },
    stripe: { height: 4, backgroundColor: colors.accent },
    details: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    timeRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
    times: { flexGrow: 1, maxWidth: '100%' },
  };
}
