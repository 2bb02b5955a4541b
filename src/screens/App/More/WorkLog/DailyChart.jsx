import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { convertMinutesToHours } from '@waydesk/domain';

const PLOT_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const DAYS_PER_WEEK = 7;
const AXIS_TEXT_PROPS = { variant: 'caption', color: 'onSurfaceSubtle', align: 'center', maxFontSizeMultiplier: 1.1 };

/** A bar per day, with billable time at its base and travel on top. `days` come from `calculateDailyMinutes`. */
export function DailyChart({ days }) {
  const { t } = useTranslation('workLog');
  const { formatDuration, formatHours, formatShortDate, formatWeekday } = useFormatters();
  const styles = useStyles(createStyles);
  const isWeek = days.length === DAYS_PER_WEEK;
  // An even number, so that the middle grid line is a whole hour.
  const axisHours = 2 * Math.ceil(convertMinutesToHours(Math.max(60, ...days.map(getBarMinutes))) / 2);
  const dayTexts = days
    .filter(({ totalMinutes }) => totalMinutes > 0)
    .map(({ day, totalMinutes }) => `${formatShortDate(day)}: ${formatDuration(totalMinutes)}`);

  function formatAxisLabel(day, index) {
    if (isWeek) return formatWeekday(day);
    return index % DAYS_PER_WEEK === 0 ? String(index + 1) : '';
  }

  return (
    <View accessible role="img" aria-label={t('chart', { days: dayTexts.join('; ') })} style={styles.chart}>
      <View style={styles.body}>
        <View style={styles.grid}>
          <View style={styles.gridLine} />
          <View style={styles.gridLine} />
          <View style={styles.gridLine} />
        </View>
        {days.map((totals, index) => (
          <View key={totals.day} style={styles.column}>
            <View style={styles.barArea}>
              {getBarMinutes(totals) > 0 && <Bar totals={totals} axisHours={axisHours} />}
            </View>
            <Text {...AXIS_TEXT_PROPS} style={styles.dayLabel}>
              {formatAxisLabel(totals.day, index)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.hourLabels}>
        {[axisHours, axisHours / 2, 0].map((hours) => (
          <Text key={hours} {...AXIS_TEXT_PROPS} align="right" isTabular>
            {formatHours(hours)}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Bar({ totals, axisHours }) {
  const styles = useStyles(createStyles);
  const { minutes, billableMinutes, travelMinutes } = totals;
  const height = Math.max(MIN_BAR_HEIGHT, (getBarMinutes(totals) / 60 / axisHours) * PLOT_HEIGHT);

  return (
    <View style={[styles.bar, { height }]}>
      <View style={[styles.travel, { flexGrow: travelMinutes }]} />
      <View style={[styles.notBillable, { flexGrow: minutes - billableMinutes }]} />
      <View style={[styles.billable, { flexGrow: billableMinutes }]} />
    </View>
  );
}

function getBarMinutes({ minutes, travelMinutes }) {
  return minutes + travelMinutes;
}

export function createSegmentStyles({ colors }) {
  return {
    billable: { backgroundColor: colors.primary },
    notBillable: { backgroundColor: colors.outline },
    travel: { backgroundColor: colors.accent },
  };
}

function createStyles({ colors, spacing, typography }) {
  const labelHeight = typography.caption.lineHeight;
  return {
    chart: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
    body: { flex: 1, flexDirection: 'row' },
    grid: { position: 'absolute', top: 0, left: 0, right: 0, height: PLOT_HEIGHT + 1, justifyContent: 'space-between' },
    gridLine: { height: 1, backgroundColor: colors.outlineVariant },
    column: { flex: 1, alignItems: 'center', gap: 6 },
    barArea: { width: '64%', height: PLOT_HEIGHT, justifyContent: 'flex-end' },
    bar: { overflow: 'hidden', borderTopLeftRadius: 4, borderTopRightRadius: 4 },
    ...createSegmentStyles({ colors }),
    // Wider than a month's column, over which it is centred.
    dayLabel: { width: 40 },
    hourLabels: { justifyContent: 'space-between', height: PLOT_HEIGHT + labelHeight, marginTop: -labelHeight / 2 },
  };
}
