import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { excludeRefused } from '@calculations/refusedRecords';
import { calculateTimerMinutes, calculateTravelMinutes } from '@calculations/visitTimes';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useEntries } from '@hooks/records/useEntries';
import { sumMinutes } from '@waydesk/domain';

const NO_VALUE = '–';

/** Work time is the visit's time entries plus the running timer. Travel time is never part of it. */
export function VisitTotals({ visit, mileageKm, nowMs, onEditMileage }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);
  const { distanceUnit, formatDistance, formatDuration } = useFormatters();
  const { data: timeEntries = [] } = useEntries('time-entries', { visitId: visit.id });
  const loggedMinutes = sumMinutes(excludeRefused(timeEntries));
  const mileage = mileageKm === null ? `${NO_VALUE} ${distanceUnit}` : formatDistance(mileageKm);

  return (
    <View style={styles.totals}>
      <Total
        label={t('totals.mileage')}
        value={mileage}
        spokenValue={mileageKm === null ? t('totals.notRecorded') : mileage}
        onPress={onEditMileage}
      />
      <Total label={t('totals.travelTime')} value={formatDuration(calculateTravelMinutes(visit, nowMs))} />
      <Total label={t('totals.workTime')} value={formatDuration(loggedMinutes + calculateTimerMinutes(visit, nowMs))} />
    </View>
  );
}

function Total({ label, value, spokenValue = value, onPress }) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${spokenValue}`}
      onPress={onPress}
      style={styles.total}
    >
      <Text variant="heading" isTabular>
        {value.split(/( [a-z]+ ?)/).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={part} variant="secondary" weight="medium" color="onSurfaceVariant" style={styles.unit}>
              {part}
            </Text>
          ),
        )}
      </Text>
      <View style={styles.label}>
        <Text variant="caption" color="onSurfaceSubtle">
          {label}
        </Text>
        {onPress && <Icon icon={faPen} size={10} color="primary" />}
      </View>
    </Container>
  );
}

function createStyles({ sizes, spacing, typography }) {
  return {
    totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    total: { flexGrow: 1, minWidth: 72, minHeight: sizes.touchTarget },
    // A nested text's line height would replace the figure's on Android.
    unit: { lineHeight: typography.heading.lineHeight },
    label: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  };
}
