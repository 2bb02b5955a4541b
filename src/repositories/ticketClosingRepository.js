import { excludeRefused } from '@calculations/refusedRecords';
import { canEditVisit } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { getCurrentMember } from './memberRepository';
import { cancelVisit } from './visitProgressRepository';
import { listTicketVisits } from './visitRepository';

/** @import { Visit } from '@services/api/recordTypes' */

/**
 * Lists a ticket's scheduled visits, earliest first, by whether the user may cancel them.
 * @returns {Promise<{ cancellableVisits: Visit[], colleagueVisits: Visit[] }>}
 */
export async function getScheduledVisits(workspace, ticketId) {
  const [member, visits] = await Promise.all([getCurrentMember(workspace), listTicketVisits(workspace, ticketId)]);
  const scheduledVisits = excludeRefused(visits).filter(({ status }) => status === 'scheduled');
  return {
    cancellableVisits: scheduledVisits.filter((visit) => canEditVisit(member, visit)),
    colleagueVisits: scheduledVisits.filter((visit) => !canEditVisit(member, visit)),
  };
}

/** Skips those of `visitIds` that were started, reassigned or moved to another ticket since the user saw them. */
export const cancelScheduledVisits = defineCommand(async (workspace, ticketId, visitIds) => {
  const { cancellableVisits } = await getScheduledVisits(workspace, ticketId);
  for (const { id } of cancellableVisits.filter((visit) => visitIds.includes(visit.id))) {
    await cancelVisit(workspace, id);
  }
});
