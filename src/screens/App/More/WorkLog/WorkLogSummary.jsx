import { faGasPump } from '@fortawesome/free-solid-svg-icons/faGasPump';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Notice } from '@components/molecules/Notice';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { calculateDailyMinutes, calculateWorkTotals, listTotalsWarnings } from '@waydesk/domain';
import { TimeCard } from './TimeCard';
import { Total } from './Total';

export function WorkLogSummary({ workLog: { items, filter } }) {
  const { t } = useTranslation('work');
  const formatters = useFormatters();
  const { convertFromKm, formatConvertedDistance, formatMoney } = formatters;
  const { currency } = useSession().desk;
  const styles = useStyles(createStyles);
  const totals = useMemo(
    () => calculateWorkTotals(items, { convertFromKm, currency }),
    [items, convertFromKm, currency],
  );
  const days = useMemo(() => calculateDailyMinutes(items, filter), [items, filter]);

  function renderAmountCard(icon, label, amount) {
    return amount !== null && <TotalCard icon={icon} label={label} figure={formatMoney(amount, currency)} />;
  }

  return (
    <>
      <TimeCard totals={totals} days={days} />
      <View style={styles.cardRow}>
        <TotalCard icon={faRoute} label={t('totals.mileage')} figure={formatConvertedDistance(totals.distance)} />
        {renderAmountCard(faGasPump, t('totals.mileageAmount'), totals.mileageAmount)}
        {renderAmountCard(faReceipt, t('totals.costs'), totals.costTotal)}
        {renderAmountCard(faScrewdriverWrench, t('totals.labour'), totals.labourAmount)}
      </View>
      {listTotalsWarnings(totals, { ...formatters, t }).map((message) => (
        <Notice key={message} type="warning" message={message} />
      ))}
    </>
  );
}

function TotalCard(totalProps) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <Total {...totalProps} />
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    cardRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    card: { flexGrow: 1, minWidth: '47.5%', maxWidth: '100%', paddingVertical: spacing.md },
  };
}
