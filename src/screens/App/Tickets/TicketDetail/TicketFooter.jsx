import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { useAction } from '@hooks/useAction';
import { useUpdateTicket } from '@hooks/useTickets';

export function TicketFooter({ ticket }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const updateTicket = useUpdateTicket();
  const reopening = useAction(() => updateTicket(ticket, { status: 'open' }));

  function openComposer() {
    // The user returns to the thread, where the new comment is.
    navigation.setParams({ screen: 'TicketComments' });
    navigation.navigate('CommentComposer', { ticketId: ticket.id });
  }

  if (ticket.status === 'closed') {
    return <Button icon={faLockOpen} label={t('detail.reopen')} onPress={reopening.run} />;
  }
  return (
    <ButtonRow>
      <Button variant="tonal" icon={faComment} label={t('detail.comment')} onPress={openComposer} />
    </ButtonRow>
  );
}
