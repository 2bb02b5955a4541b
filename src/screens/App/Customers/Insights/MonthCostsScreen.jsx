import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { InsightRecords } from './InsightRecords';
import { InsightScreen } from './InsightScreen';

export function MonthCostsScreen({ route }) {
  const { t } = useTranslation('customers');
  const { formatMoney, formatMonth } = useFormatters();
  const { currency } = useSession().desk;

  return (
    <InsightScreen customerId={route.params.customerId} title={t('insights.monthCosts')}>
      {({ monthCosts }) => (
        <InsightRecords
          period={formatMonth(monthCosts.firstDay)}
          figure={formatMoney(monthCosts.total, currency)}
          rule={t('insights.monthCostsRule')}
          items={monthCosts.items}
          emptyState={
            <EmptyState icon={faReceipt} title={t('insights.noCosts')} message={t('insights.noCostsMessage')} />
          }
        />
      )}
    </InsightScreen>
  );
}
