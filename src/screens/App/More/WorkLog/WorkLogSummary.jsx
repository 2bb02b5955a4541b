import { faCar } from '@fortawesome/free-solid-svg-icons/faCar';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { IconLabel } from '@components/atoms/IconLabel';
import { Text } from '@components/atoms/Text';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { calculateDailyMinutes, calculateWorkTotals } from '@waydesk/domain';
import { DailyChart } from './DailyChart';

/** Times are in hours and minutes, because rounded decimal hours do not always add up. */
export function WorkLogSummary({ workLog: { items, filter } }) {
  const { t } = useTranslation('workLog');
  const { convertFromKm, formatConvertedDistance, formatDuration, formatMoney } = useFormatters();
  const { currency } = useSession().desk;
  const styles = useStyles(createStyles);
  const totals = useMemo(
    () => calculateWorkTotals(items, { convertFromKm, currency }),
    [items, convertFromKm, currency],
  );
  const days = useMemo(() => calculateDailyMinutes(items, filter), [items, filter]);

  return (
    <>
      <Card style={styles.timeCard}>
        <View style={styles.timeTotals}>
          <Total icon={faClock} label={t('totals.time')} figure={formatDuration(totals.minutes)} variant="title" />
          <View style={styles.legend}>
            <LegendItem
              swatchStyle={styles.billable}
              label={t('totals.billable')}
              figure={formatDuration(totals.billableMinutes)}
            />
            <LegendItem
              swatchStyle={styles.notBillable}
              label={t('totals.notBillable')}
              figure={formatDuration(totals.minutes - totals.billableMinutes)}
            />
          </View>
        </View>
        <DailyChart days={days} />
      </Card>
      <View style={styles.cardRow}>
        <Card style={styles.smallCard}>
          <Total icon={faCar} label={t('totals.mileage')} figure={formatConvertedDistance(totals.distance)} />
        </Card>
        <Card style={styles.smallCard}>
          <Total icon={faReceipt} label={t('totals.costs')} figure={formatMoney(totals.costTotal, currency)} />
        </Card>
      </View>
    </>
  );
}

function Total({ icon, label, figure, variant = 'heading' }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${figure}`}>
      <IconLabel icon={icon} label={label} />
      <Text variant={variant} isTabular maxFontSizeMultiplier={1.5}>
        {figure}
      </Text>
    </View>
  );
}

function LegendItem({ swatchStyle, label, figure }) {
  const styles = useStyles(createStyles);

  return (
    <View accessible role="group" aria-label={`${label}: ${figure}`} style={styles.legendItem}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text variant="secondary" color="onSurfaceVariant" style={styles.legendLabel}>
        {label}
      </Text>
      <Text variant="secondary" weight="semibold" isTabular>
        {figure}
      </Text>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  const wrappingRow = { flexDirection: 'row', flexWrap: 'wrap' };
  return {
    timeCard: { gap: spacing.md },
    timeTotals: { ...wrappingRow, alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
    legend: { gap: spacing.xs, maxWidth: '100%' },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    legendLabel: { flexShrink: 1, marginRight: 'auto', paddingRight: spacing.xs },
    swatch: { width: 9, height: 9, borderRadius: 2 },
    billable: { backgroundColor: colors.primary },
    notBillable: { backgroundColor: colors.outline },
    cardRow: { ...wrappingRow, gap: spacing.md },
    smallCard: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingVertical: spacing.md },
  };
}
