import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { isVisitFinished } from '@calculations/visitOrder';
import { IconLabel } from '@components/atoms/IconLabel';
import { useTicketContent } from '@hooks/records/useTickets';

/** Marks an unfinished visit whose ticket is closed. Renders nothing for any other. */
export function ClosedTicketMark({ visit }) {
  const { t } = useTranslation('visits');
  const { data: ticket } = useTicketContent(visit.ticketId);
  if (ticket?.status !== 'closed' || isVisitFinished(visit)) return null;

  return <IconLabel icon={faLock} label={t('closedTicket.mark')} color="amber" weight="medium" numberOfLines={2} />;
}
