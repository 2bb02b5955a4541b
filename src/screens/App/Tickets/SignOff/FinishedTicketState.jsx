import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/molecules/EmptyState';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useAction } from '@hooks/actions/useAction';
import { useTicketCommands } from '@hooks/records/useTickets';

/** Says why a resolved or closed ticket cannot be signed, and offers to reopen it. */
export function FinishedTicketState({ ticket }) {
  const { t } = useTranslation('signOff');
  const { reopenTicket } = useTicketCommands();
  const reopening = useAction(() => reopenTicket(ticket));

  return (
    <ScrollBody>
      <EmptyState
        icon={faSignature}
        title={t(`notSignable.${ticket.status}`)}
        message={t('errors.ticket_not_signable')}
        actionLabel={t('notSignable.reopen')}
        actionIcon={faLockOpen}
        onAction={reopening.runAction}
      />
    </ScrollBody>
  );
}
