import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { cancelScheduledVisits, getScheduledVisits } from '@repositories/ticketClosingRepository';
import { useFormatters } from '../formatting/useFormatters';
import { useFormatMemberName } from './useMembers';
import { useWorkspaceCommand } from './useWorkspaceQuery';

const KEEP_VISITS = 'keepVisits';

/**
 * Returns `closeTicket(ticketId, saveClosure)`, which asks what happens to the ticket's scheduled visits, and calls
 * `saveClosure` unless the user goes back.
 */
export function useTicketClosing() {
  const { t } = useTranslation('visits');
  const confirm = useConfirm();
  const { formatDayAndTime } = useFormatters();
  const formatMemberName = useFormatMemberName();
  const readScheduledVisits = useWorkspaceCommand(getScheduledVisits);
  const cancelVisits = useWorkspaceCommand(cancelScheduledVisits);

  function formatVisitList(headingKey, visits) {
    const lines = visits.map(
      (visit) => `• ${formatDayAndTime(visit.plannedStart)} · ${formatMemberName(visit.technicianId)}`,
    );
    return visits.length > 0 && [t(headingKey, { count: visits.length }), ...lines].join('\n');
  }

  function confirmClosure({ cancellableVisits, colleagueVisits }) {
    const count = cancellableVisits.length;
    const paragraphs = [
      formatVisitList('closing.scheduled', cancellableVisits),
      formatVisitList('closing.ofColleagues', colleagueVisits),
    ];
    const question = {
      icon: faCalendarXmark,
      title: t('closing.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      cancelLabel: t('actions.goBack'),
    };
    if (count === 0) return confirm({ ...question, confirmLabel: t('closing.close') });
    return confirm({
      ...question,
      confirmLabel: t('closing.cancelVisits', { count }),
      alternative: { label: t('closing.keepVisits', { count }), result: KEEP_VISITS },
    });
  }

  return async function closeTicket(ticketId, saveClosure) {
    const scheduledVisits = await readScheduledVisits(ticketId);
    const hasVisits = Object.values(scheduledVisits).flat().length > 0;
    const decision = hasVisits ? await confirmClosure(scheduledVisits) : KEEP_VISITS;
    if (!decision) return;
    await saveClosure();
    const visitIds = scheduledVisits.cancellableVisits.map(({ id }) => id);
    if (decision !== KEEP_VISITS) await cancelVisits(ticketId, visitIds);
  };
}
