import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useTranslation } from 'react-i18next';
import { isVisitFinished } from '@calculations/visitOrder';
import { Chip } from '@components/atoms/Chip';
import { IconLabel } from '@components/atoms/IconLabel';
import { useWorkspace } from '@context/WorkspaceContext';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useFormatMemberName } from '@hooks/records/useMembers';
import { hasRaisedPriority } from '@waydesk/domain';

// The parts that VisitCard and NextVisitCard share. Their props are those of a ListedVisit.

/** Returns "urgent" or "high" for an unfinished visit of such a ticket, and otherwise null. */
export function getRaisedPriority({ visit, ticket }) {
  return !isVisitFinished(visit) && ticket && hasRaisedPriority(ticket) ? ticket.priority : null;
}

export function UnseenChip({ visit }) {
  const { t } = useTranslation('visits');
  const { userId } = useWorkspace();
  return <Chip tone="violet" label={t(visit.technicianId === userId ? 'list.new' : 'list.notSeen')} />;
}

export function TicketLine({ visit, ticket, ...labelProps }) {
  const { t } = useTranslation('visits');
  const { formatTicketLabel } = useFormatters();
  if (!visit.ticketId && !visit.planId) return null;

  const ticketText = ticket ? formatTicketLabel(ticket) : t('words.ticket');
  if (!visit.planId) return <IconLabel icon={faTicket} label={ticketText} {...labelProps} />;
  const label = visit.ticketId ? ticketText : t('list.repeats');
  return <IconLabel icon={faRepeat} iconLabel={t('list.repeats')} label={label} {...labelProps} />;
}

export function LocationLine({ visit, siteName, ...labelProps }) {
  const label = [siteName, visit.address].filter(Boolean).join(' · ');
  return label ? <IconLabel icon={faLocationDot} label={label} {...labelProps} /> : null;
}

export function CrewLine({ crewUserIds }) {
  return crewUserIds.length > 0 ? <CrewNames userIds={crewUserIds} /> : null;
}

function CrewNames({ userIds }) {
  const { t } = useTranslation('dispatch');
  const formatMemberName = useFormatMemberName();
  const names = userIds.map(formatMemberName).join(', ');
  return <IconLabel icon={faUserGroup} label={t('crew.with', { names })} numberOfLines={2} />;
}
