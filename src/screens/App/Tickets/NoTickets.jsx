import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { DownloadState } from '@components/organisms/DownloadState';

/** The phone has no ticket: either the desk has none, or they have not been downloaded. */
export function NoTickets({ onAdd }) {
  const { t } = useTranslation('tickets');

  return (
    <DownloadState resource="tickets" title={t('list.notDownloadedTitle')} message={t('list.notDownloadedMessage')}>
      <EmptyState
        icon={faTicket}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        actionLabel={t('list.add')}
        actionIcon={faPlus}
        onAction={onAdd}
      />
    </DownloadState>
  );
}
