import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useTicketContent } from '@hooks/records/useTickets';
import { isTicketOpen } from '@waydesk/domain';

/** What can follow a finished visit: sign-off after a completion, a new date after a cancellation. */
export function useFollowUps(visit) {
  const { t } = useTranslation('visitDetail');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { formatTicketLabel } = useFormatters();
  const { data: ticket } = useTicketContent(visit.ticketId);
  const canSignOff = Boolean(ticket) && isTicketOpen(ticket);

  function openSignOff() {
    navigation.navigate('SignOff', { ticketId: visit.ticketId });
  }

  function openReschedule() {
    navigation.navigate('VisitEdit', { copyFromVisitId: visit.id });
  }

  async function offerSignOff() {
    if (!canSignOff) return;
    const isAccepted = await confirm({
      icon: faSignature,
      title: t('signOffOffer.title'),
      message: t('signOffOffer.message', { ticket: formatTicketLabel(ticket) }),
      confirmLabel: t('steps.signOff'),
      cancelLabel: t('notNow'),
    });
    if (isAccepted) openSignOff();
  }

  async function offerReschedule() {
    const isAccepted = await confirm({
      icon: faCalendarPlus,
      title: t('rescheduleOffer.title'),
      message: t('rescheduleOffer.message'),
      confirmLabel: t('steps.reschedule'),
      cancelLabel: t('notNow'),
    });
    if (isAccepted) openReschedule();
  }

  return { canSignOff, openSignOff, openReschedule, offerSignOff, offerReschedule };
}
