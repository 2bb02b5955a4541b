import { useTranslation } from 'react-i18next';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useTicketCommands } from '@hooks/records/useTickets';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { isTicketOpen, LIMITS } from '@waydesk/domain';

/**
 * Handles the resolved or closed ticket that the form is about to link to a visit that has not started.
 * @param {object|null} visit the stored visit, or null for a new one
 * @returns {{ finishedTicket: object|null, followUpTitle?: string, saveWithTicket: Function }}
 */
export function useFinishedTicket(form, visit) {
  const { t } = useTranslation('visits');
  const { formatTicketLabel } = useFormatters();
  const { createTicket, reopenTicket } = useTicketCommands();
  const { ticketId, ticketChoice, technicianId } = form.values;
  const { data: ticket } = useRecord('tickets', ticketId);
  const isNewLink = !visit || (visit.status === 'scheduled' && visit.ticketId !== ticketId);
  const finishedTicket = ticket && isNewLink && !isTicketOpen(ticket) ? ticket : null;
  const followUpTitle = finishedTicket ? buildFollowUpTitle(ticket.title, t('followUp.titlePrefix')) : undefined;

  /** @returns {Promise<string>} the id of the ticket to link */
  async function applyTicketChoice() {
    if (ticketChoice === 'reopen') await reopenTicket(ticket);
    if (ticketChoice !== 'create') return ticket.id;
    return createTicket({
      customerId: ticket.customerId,
      title: followUpTitle,
      description: t('followUp.description', { ticket: formatTicketLabel(ticket) }),
      priority: ticket.priority,
      assigneeId: technicianId,
    });
  }

  /** Reopens or creates the ticket as the user chose, then calls `savePlan` with `plan` linked to it. */
  async function saveWithTicket(plan, savePlan) {
    if (!finishedTicket || plan.ticketId !== finishedTicket.id) return savePlan(plan);
    const linkedTicketId = await applyTicketChoice();
    try {
      return await savePlan({ ...plan, ticketId: linkedTicketId });
    } catch (error) {
      // Saving again must not create a second ticket.
      form.setFieldValue('ticketId', linkedTicketId);
      throw error;
    }
  }

  return { finishedTicket, followUpTitle, saveWithTicket };
}

function buildFollowUpTitle(title, prefix) {
  const prefixedTitle = title.startsWith(prefix) ? title : `${prefix} ${title}`;
  return [...prefixedTitle].slice(0, LIMITS.ticketTitle.max).join('');
}
