import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

const SUMMARY_ITEM_COUNT = 2;

/** Describes the notifications of `useOwnUnseenNotifications`. */
export function useNotificationFormatters() {
  const { t } = useTranslation('changes');
  const { formatTicketLabel } = useFormatters();

  function formatSubject({ visitId, ticket, customerName }) {
    return visitId ? customerName : formatTicketLabel(ticket);
  }

  /** "Kiln Bakery added · Fenwick Vets cancelled · 3 more" */
  function formatSummary(notifications) {
    const items = notifications
      .slice(0, SUMMARY_ITEM_COUNT)
      .map((notification) => t(`summary.${notification.kind}`, { name: formatSubject(notification) }));
    const remainingCount = notifications.length - items.length;
    return [...items, ...(remainingCount > 0 ? [t('summary.more', { count: remainingCount })] : [])].join('\u00a0· ');
  }

  return { formatSubject, formatSummary };
}
