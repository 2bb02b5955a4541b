import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateTimerMinutes, calculateTravelMinutes, isVisitLeftOpen } from '@calculations/visitTimes';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useIsPainted } from '@hooks/layout/useIsPainted';
import { useStyles } from '@hooks/layout/useStyles';
import { useActiveVisit } from '@hooks/records/useVisitProgress';
import { useVisitTracking } from '@hooks/records/useVisitTracking';
import { usePreloadedQueries, useRecord } from '@hooks/records/useWorkspaceQuery';
import { listVisitQueries } from './VisitDetail/visitQueries';
import { ACTIVE_STATUS_ICONS } from './VisitDetail/VisitSummaryCard';

/** Shows the user's visit in progress, and renders nothing without one. */
export const ActiveVisitBanner = memo(function ActiveVisitBanner({ style }) {
  const { data: visit } = useActiveVisit();
  const isPainted = useIsPainted();
  if (!visit) return null;

  return (
    <>
      <Banner key={visit.id} visit={visit} style={style} />
      {isPainted && <VisitPreloader visit={visit} />}
    </>
  );
});

/** The user returns to this visit all day, so its screen has its data in the first render. */
function VisitPreloader({ visit }) {
  usePreloadedQueries(listVisitQueries(visit));
  return null;
}

function useProgressText(visit) {
  const { t } = useTranslation('visitDetail');
  const { formatDistance, formatDuration, formatTime } = useFormatters();
  const { nowMs, mileageKm, mileageProblem, isMeasuring } = useVisitTracking(visit);

  if (isVisitLeftOpen(visit, nowMs)) return t('banner.leftOpen');
  if (visit.status === 'on_site') {
    const duration = formatDuration(calculateTimerMinutes(visit, nowMs));
    return t('banner.timer', { duration, time: formatTime(visit.arrivedAt) });
  }
  const parts = [
    mileageKm !== null && formatDistance(mileageKm),
    formatDuration(calculateTravelMinutes(visit, nowMs)),
    isMeasuring && t('banner.gpsOn'),
    mileageProblem && t(`mileageProblem.${mileageProblem}.title`),
  ];
  return parts.filter(Boolean).join(' · ');
}

function Banner({ visit, style }) {
  const { t } = useTranslation('visitDetail');
  const { openVisit } = useRecordNavigation();
  const styles = useStyles(createStyles);
  const { data: customer } = useRecord('customers', visit.customerId);
  const progressText = useProgressText(visit);

  return (
    <Touchable onPress={() => openVisit(visit.id)} style={[styles.banner, style]}>
      <View style={styles.tile}>
        <Icon icon={ACTIVE_STATUS_ICONS[visit.status]} color="onAccent" />
      </View>
      <View style={styles.texts}>
        <Text weight="bold" color="onAccent" numberOfLines={2}>
          {t(`banner.${visit.status}`, { customer: customer?.name ?? visit.address })}
        </Text>
        <Text variant="secondary" color="onAccent" isTabular>
          {progressText}
        </Text>
      </View>
      <Icon icon={faChevronRight} size={13} color="onAccent" />
    </Touchable>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colors.accent,
    },
    tile: { padding: 10, borderRadius: radii.input, backgroundColor: colors.accentContainer },
    texts: { flex: 1 },
  };
}
