import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useFormatters } from '../formatting/useFormatters';
import { useTicketCommands } from './useTickets';
import { useRecord } from './useWorkspaceQuery';

const REOPEN_TICKET = 'reopenTicket';

/** Returns an async function that asks before a visit of a closed ticket starts, and resolves to whether it may. */
export function useClosedTicketCheck(visit) {
  const { t } = useTranslation('visits');
  const confirm = useConfirm();
  const { formatTicketLabel } = useFormatters();
  const { data: ticket } = useRecord('tickets', visit.ticketId);
  const { reopenTicket } = useTicketCommands();

  return async function confirmStartOnClosedTicket() {
    if (ticket?.status !== 'closed') return true;
    const decision = await confirm({
      icon: faLock,
      title: t('closedTicket.title'),
      message: t('closedTicket.question', { ticket: formatTicketLabel(ticket) }),
      confirmLabel: t('closedTicket.start'),
      alternative: { label: t('closedTicket.reopenAndStart'), result: REOPEN_TICKET },
      cancelLabel: t('actions.goBack'),
    });
    if (decision === REOPEN_TICKET) await reopenTicket(ticket);
    return Boolean(decision);
  };
}
