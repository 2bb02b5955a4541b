import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useAction } from '@hooks/actions/useAction';
import { useTicketCommands } from '@hooks/records/useTickets';
import { SignOffButton } from '../SignOff/SignOffButton';

export function TicketFooter({ ticket, onComment }) {
  const { t } = useTranslation('tickets');
  const { reopenTicket } = useTicketCommands();
  const reopening = useAction(() => reopenTicket(ticket));

  if (ticket.status === 'closed') {
    return <Button icon={faLockOpen} label={t('detail.reopen')} onPress={reopening.runAction} />;
  }
  return (
    <ButtonRow>
      <Button variant="tonal" icon={faComment} label={t('detail.comment')} onPress={onComment} />
      <SignOffButton ticket={ticket} />
    </ButtonRow>
  );
}
