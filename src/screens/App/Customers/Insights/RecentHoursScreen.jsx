import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { InsightRecords } from './InsightRecords';
import { InsightScreen } from './InsightScreen';

export function RecentHoursScreen({ route }) {
  const { t } = useTranslation('customers');
  const { formatDateRange, formatHours } = useFormatters();

  return (
    <InsightScreen customerId={route.params.customerId} title={t('insights.recentHours')}>
      {({ recentHours }) => (
        <InsightRecords
          period={formatDateRange(recentHours.firstDay, recentHours.lastDay)}
          figure={formatHours(recentHours.hours)}
          rule={t('insights.recentHoursRule')}
          items={recentHours.items}
          emptyState={<EmptyState icon={faClock} title={t('insights.noTime')} message={t('insights.noTimeMessage')} />}
        />
      )}
    </InsightScreen>
  );
}
