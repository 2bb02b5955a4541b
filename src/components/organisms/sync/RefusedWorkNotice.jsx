import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { Notice } from '@components/molecules/Notice';
import { useSession } from '@context/SessionContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useRefusedWork } from '@hooks/sync/useRecovery';
import { sumCostTotals, sumDistances, sumMinutes } from '@waydesk/domain';

/**
 * Says which refused work the totals on this screen leave out, or nothing. A screen that shows the cards of
 * that work passes `hasAction={false}`.
 * @param {{ isInTotals: (item: import('@repositories/recovery/refusedWork').RefusedWorkItem) => boolean }} props
 */
export function RefusedWorkNotice({ isInTotals, hasAction = true }) {
  const { data = [], error, refetch } = useRefusedWork();
  const items = data.filter(isInTotals);

  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  return items.length > 0 ? <RefusedFigures items={items} hasAction={hasAction} /> : null;
}

function RefusedFigures({ items, hasAction }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { convertFromKm, formatConvertedDistance, formatDuration, formatMoney } = useFormatters();
  const { currency } = useSession().desk;
  const costs = items.filter(({ total }) => total);
  const minutes = sumMinutes(items);
  const distance = sumDistances(items, convertFromKm);
  const figures = [
    minutes > 0 && formatDuration(minutes),
    costs.length > 0 && formatMoney(sumCostTotals(costs, currency), currency),
    distance > 0 && formatConvertedDistance(distance),
  ].filter(Boolean);

  return (
    <Notice
      type="error"
      title={figures.length > 0 ? t('leftOut.figures', { figures: figures.join(' · ') }) : undefined}
      message={t('leftOut.message', { count: items.length })}
      actionLabel={t('visits:list.reviewNotSent')}
      onAction={hasAction ? () => navigation.navigate('Sync') : undefined}
    />
  );
}
