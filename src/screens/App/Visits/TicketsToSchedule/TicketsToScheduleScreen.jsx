import { faCalendarCheck } from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import { useTranslation } from 'react-i18next';
import { GoBackState } from '@components/molecules/GoBackState';
import { IncompleteListNotice } from '@components/molecules/IncompleteListNotice';
import { DownloadState } from '@components/organisms/DownloadState';
import { List } from '@components/organisms/List';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useNow } from '@hooks/device/useNow';
import { useFormatMemberName } from '@hooks/records/useMembers';
import { useTicketsToSchedule } from '@hooks/records/useTeamBoard';
import { useIsDownloaded, useSyncNow } from '@hooks/sync/useSyncStatus';
import { TicketToScheduleCard } from './TicketToScheduleCard';

export function TicketsToScheduleScreen() {
  const { t } = useTranslation('board');
  const ticketsQuery = useTicketsToSchedule();
  const isDownloaded = useIsDownloaded(['tickets', 'visits']);
  const formatMemberName = useFormatMemberName();
  const nowMs = useNow();
  const syncNow = useSyncNow();

  function renderTickets({ tickets, customersById }) {
    if (tickets.length === 0) {
      return (
        <DownloadState resource="tickets" title={t('notDownloaded.tickets')} message={t('notDownloaded.message')}>
          <GoBackState
            icon={faCalendarCheck}
            title={t('toSchedule.emptyTitle')}
            message={t('toSchedule.emptyMessage')}
          />
        </DownloadState>
      );
    }
    return (
      <List
        data={tickets}
        renderItem={({ item: ticket }) => (
          <TicketToScheduleCard
            ticket={ticket}
            customerName={customersById.get(ticket.customerId)?.name}
            assigneeName={ticket.assigneeId ? formatMemberName(ticket.assigneeId) : t('words.unassigned')}
            nowMs={nowMs}
          />
        )}
        header={isDownloaded ? null : <IncompleteListNotice />}
        onRefresh={syncNow}
      />
    );
  }

  return (
    <Screen title={t('toSchedule.title')}>
      <QueryState query={ticketsQuery}>{renderTickets}</QueryState>
    </Screen>
  );
}
