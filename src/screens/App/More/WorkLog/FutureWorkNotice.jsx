import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { getLocalDay } from '@waydesk/domain';

/** Leads to the earliest of `futureItems`, which are latest first. The period picker stops at the current period. */
export function FutureWorkNotice({ futureItems, onShowDay }) {
  const { t } = useTranslation('workLog');
  const { formatDate } = useFormatters();
  if (futureItems.length === 0) return null;

  const day = getLocalDay(futureItems.at(-1).occurredAt);
  return (
    <Notice
      type="warning"
      message={t('future.message', { count: futureItems.length })}
      actionLabel={t('future.show', { date: formatDate(day) })}
      onAction={() => onShowDay(day)}
    />
  );
}
