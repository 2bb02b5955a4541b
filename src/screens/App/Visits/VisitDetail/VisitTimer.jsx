import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateTimerMinutes, calculateTravelMinutes } from '@calculations/visitTimes';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useNow } from '@hooks/device/useNow';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { TIMER_INTERVAL_MS } from '@hooks/records/useVisitTracking';

// The timer is fixed, so it must leave room for the job at large text sizes.
const TEXT_PROPS = { color: 'onAccent', maxFontSizeMultiplier: 1.2 };

/** The running work timer of a visit that is on site. */
export function VisitTimer({ visit }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);
  const { formatDayAndTime, formatDistance, formatDuration, formatTime } = useFormatters();
  const nowMs = useNow(TIMER_INTERVAL_MS);
  const formatArrival = isSameDay(visit.arrivedAt, nowMs) ? formatTime : formatDayAndTime;
  const travelMinutes = calculateTravelMinutes(visit, nowMs);
  const tripParts = [
    visit.mileageKm > 0 && formatDistance(visit.mileageKm),
    travelMinutes > 0 && t('timer.travel', { duration: formatDuration(travelMinutes) }),
  ].filter(Boolean);

  return (
    <View accessible role="timer" style={styles.timer}>
      <Icon icon={faLocationDot} size={14} color="onAccent" />
      <View style={styles.texts}>
        <Text variant="label" {...TEXT_PROPS}>
          {t('timer.since', { time: formatArrival(visit.arrivedAt) })}
        </Text>
        {tripParts.length > 0 && (
          <Text variant="caption" {...TEXT_PROPS}>
            {tripParts.join(' · ')}
          </Text>
        )}
      </View>
      <Text variant="heading" isTabular {...TEXT_PROPS}>
        {formatDuration(calculateTimerMinutes(visit, nowMs))}
      </Text>
    </View>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    timer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: sizes.button,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.accent,
    },
    texts: { flex: 1 },
  };
}
