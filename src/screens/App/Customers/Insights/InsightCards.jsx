import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Skeleton } from '@components/atoms/Skeleton';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { Notice } from '@components/molecules/Notice';
import { RefusedWorkNotice } from '@components/organisms/sync/RefusedWorkNotice';
import { StaleDataNotice } from '@components/organisms/sync/StaleDataNotice';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useAreInsightsComplete, useCustomerInsights } from '@hooks/records/useInsights';
import { ContractHoursCard } from './ContractHoursCard';
import { InsightCard } from './InsightCard';
import { MiniBarChart } from './MiniBarChart';

export function InsightCards({ customerId }) {
  const { t } = useTranslation('customers');
  const { formatHours, formatMoney, formatNumber } = useFormatters();
  const { currency } = useSession().desk;
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { data: insights, error, refetch } = useCustomerInsights(customerId);
  const isComplete = useAreInsightsComplete();

  if (error) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  if (!insights) {
    return (
      <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.grid}>
        {Array.from({ length: 4 }, (_, index) => (
          <Card key={index} style={styles.skeleton}>
            <Skeleton width="70%" />
            <Skeleton width="40%" height={24} />
          </Card>
        ))}
      </View>
    );
  }

  const { openTickets, recentHours, contractHours, monthCosts } = insights;
  return (
    <>
      {!isComplete && <Notice type="warning" icon={faCloudArrowDown} message={t('insights.incomplete')} />}
      <RefusedWorkNotice isInTotals={(item) => item.customerId === customerId} />
      <View style={styles.grid}>
        <InsightCard
          icon={faTicket}
          title={t('insights.openTickets')}
          figure={formatNumber(openTickets.count)}
          caption={formatPriorityCounts(openTickets, t)}
          onPress={() => navigation.navigate('CustomerTickets', { customerId, view: 'open' })}
        />
        <InsightCard
          icon={faClock}
          title={t('insights.recentHours')}
          figure={formatHours(recentHours.hours)}
          onPress={() => navigation.navigate('CustomerRecentHours', { customerId })}
        >
          <MiniBarChart values={recentHours.barMinutes} />
        </InsightCard>
        <ContractHoursCard
          contractHours={contractHours}
          onPress={() => navigation.navigate('CustomerContractHours', { customerId })}
        />
        <InsightCard
          icon={faReceipt}
          title={t('insights.monthCosts')}
          figure={formatMoney(monthCosts.total, currency)}
          caption={t('insights.items', { count: monthCosts.items.length })}
          onPress={() => navigation.navigate('CustomerMonthCosts', { customerId })}
        />
      </View>
      <StaleDataNotice isCompact />
    </>
  );
}

function formatPriorityCounts({ count, urgentCount, highCount }, t) {
  if (count === 0) return t('insights.noneOpen');
  const parts = [
    urgentCount > 0 && t('insights.urgent', { count: urgentCount }),
    highCount > 0 && t('insights.high', { count: highCount }),
  ];
  return parts.filter(Boolean).join(' · ') || t('insights.noneUrgent');
}

function createStyles({ spacing }) {
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    skeleton: { flexGrow: 1, gap: spacing.md, width: '40%', height: 96 },
  };
}
