import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useAction } from '@hooks/actions/useAction';
import { useTicketCommands } from '@hooks/records/useTickets';
import { useRecord } from '@hooks/records/useWorkspaceQuery';

/** For a form whose ticket was closed while it was open. Renders nothing for any other status, or without `ticketId`. */
export function ClosedTicketNotice({ ticketId }) {
  const { t } = useTranslation('tickets');
  const { data: ticket } = useRecord('tickets', ticketId);
  const { reopenTicket } = useTicketCommands();
  const reopening = useAction(() => reopenTicket(ticket));

  if (ticket?.status !== 'closed') {
    return null;
  }
  return (
    <Notice
      type="warning"
      icon={faLock}
      message={t('errors.ticket_closed')}
      actionLabel={t('detail.reopen')}
      onAction={reopening.runAction}
    />
  );
}
