import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Divider } from '@components/atoms/Divider';
import { Text } from '@components/atoms/Text';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { createSegmentStyles, DailyChart } from './DailyChart';
import { Total } from './Total';

/** Times are in hours and minutes, because rounded decimal hours do not always add up. */
export function TimeCard({ totals, days }) {
  const { t } = useTranslation('work');
  const { formatDuration } = useFormatters();
  const styles = useStyles(createStyles);
  const { minutes, billableMinutes, travelMinutes, overlapMinutes, totalMinutes } = totals;

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <Total icon={faClock} label={t('totals.time')} figure={formatDuration(minutes)} style={styles.total} />
        <Total icon={faCar} label={t('totals.travel')} figure={formatDuration(travelMinutes)} style={styles.total} />
      </View>
      <DailyChart days={days} />
      <View style={styles.lines}>
        <TimeLine swatchStyle={styles.billable} label={t('totals.billable')} figure={formatDuration(billableMinutes)} />
        <TimeLine
          swatchStyle={styles.notBillable}
          label={t('totals.notBillable')}
          figure={formatDuration(minutes - billableMinutes)}
        />
        <TimeLine swatchStyle={styles.travel} label={t('workLog:travel')} figure={formatDuration(travelMinutes)} />
        {overlapMinutes > 0 && (
          <TimeLine
            swatchStyle={styles.overlap}
            label={t('totals.overlap')}
            figure={`−${formatDuration(overlapMinutes)}`}
            color="amber"
          />
        )}
        <Divider />
        <TimeLine label={t('totals.total')} figure={formatDuration(totalMinutes)} variant="body" color="onSurface" />
      </View>
    </Card>
  );
}

function TimeLine({ swatchStyle, label, figure, variant = 'secondary', color }) {
  const styles = useStyles(createStyles);

  return (
    <View accessible role="group" aria-label={`${label}: ${figure}`} style={styles.line}>
      {swatchStyle && <View style={[styles.swatch, swatchStyle]} />}
      <Text variant={variant} weight="medium" color={color ?? 'onSurfaceVariant'} style={styles.lineLabel}>
        {label}
      </Text>
      <Text variant={variant} weight="semibold" color={color} isTabular>
        {figure}
      </Text>
    </View>
  );
}

function createStyles({ colors, spacing, tones }) {
  return {
    card: { gap: spacing.md },
    totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    total: { flexGrow: 1, minWidth: '45%' },
    lines: { gap: 6 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    lineLabel: { flex: 1 },
    swatch: { width: 9, height: 9, borderRadius: 2 },
    ...createSegmentStyles({ colors }),
    overlap: { borderWidth: 1, borderColor: tones.amber.text },
  };
}
