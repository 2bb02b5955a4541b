import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useActionHandler } from '@hooks/actions/useAction';
import { useTicketCommands } from '@hooks/records/useTickets';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { SignOffButton } from '../SignOff/SignOffButton';

export function TicketFooter({ ticket, onComment }) {
  const { t } = useTranslation('tickets');

  if (ticket.status === 'closed') {
    return <ReopenButton ticketId={ticket.id} />;
  }
  return (
    <ButtonRow>
      <Button variant="tonal" icon={faComment} label={t('detail.comment')} onPress={onComment} />
      <SignOffButton ticket={ticket} />
    </ButtonRow>
  );
}

function ReopenButton({ ticketId }) {
  const { t } = useTranslation('tickets');
  const { data: ticket } = useRecord('tickets', ticketId);
  const { reopenTicket } = useTicketCommands();
  const handlePress = useActionHandler(() => reopenTicket(ticket));

  return <Button icon={faLockOpen} label={t('detail.reopen')} onPress={handlePress} />;
}
