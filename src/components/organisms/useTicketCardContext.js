import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useNow } from '@hooks/device/useNow';
import { useMembersById } from '@hooks/records/useMembers';
import { useTicketPrefetch } from '@hooks/records/useTicketPrefetch';

/** Returns what all the TicketCards of a list share, so that no card has a timer, a query or a subscription. */
export function useTicketCardContext() {
  const { t } = useTranslation('tickets');
  const { openTicket } = useRecordNavigation();
  const prefetchTicket = useTicketPrefetch();
  const nowMs = useNow();
  const membersById = useMembersById();

  return useMemo(() => {
    const formatPriority = (priority) => t('card.priority', { priority: t(`priority.${priority}`) });
    return {
      t,
      openTicket,
      prefetchTicket,
      nowMs,
      membersById,
      getStatusLabel: memoizeLabel((status) => t(`ticketStatus.${status}`)),
      getPriorityLabel: memoizeLabel(formatPriority),
    };
  }, [t, openTicket, prefetchTicket, nowMs, membersById]);
}

function memoizeLabel(formatLabel) {
  const labels = {};
  return (value) => (labels[value] ??= formatLabel(value));
}
