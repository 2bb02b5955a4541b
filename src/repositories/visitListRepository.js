import { createCrewFinder } from '@calculations/visitCrew';
import { listUnseenNotifications, NOTIFICATION_RESOURCES } from './notificationRepository';
import { findRecord } from './recordQueries';
import { findVisitSite } from './siteRepository';

/** @import { Ticket, Visit } from '@services/api/recordTypes' */

/**
 * @typedef {object} ListedVisit what a visit's card shows
 * @property {Visit} visit
 * @property {string|null} customerName
 * @property {Ticket|null} ticket
 * @property {string|null} siteName
 * @property {string[]} crewUserIds the colleagues on the same job
 * @property {boolean} isUnseen it is scheduled, and its technician has not seen that it was assigned to them
 */

export const VISIT_LIST_RESOURCES = ['visits', 'customers', 'tickets', 'sites', ...NOTIFICATION_RESOURCES];

/**
 * Reads a technician's visits with everything that their cards show.
 * @returns {Promise<{ visits: Visit[], listedVisitsById: Map<string, ListedVisit>, deskVisits: Visit[] }>}
 */
export async function getVisitList(workspace, technicianId) {
  const [deskVisits, notifications] = await Promise.all([
    workspace.records.listRecords('visits'),
    listUnseenNotifications(workspace),
  ]);
  const visits = deskVisits.filter((visit) => visit.technicianId === technicianId);
  const findCrewVisits = createCrewFinder(deskVisits);
  const unseenVisitIds = new Set(
    notifications
      .filter(({ kind, recipientId }) => kind === 'visit_assigned' && recipientId === technicianId)
      .map(({ visitId }) => visitId),
  );

  async function readListedVisit(visit) {
    const [customer, ticket, site] = await Promise.all([
      findRecord(workspace, 'customers', visit.customerId),
      findRecord(workspace, 'tickets', visit.ticketId),
      findVisitSite(workspace, visit),
    ]);
    return {
      visit,
      customerName: customer?.name ?? null,
      ticket,
      siteName: site?.name ?? null,
      crewUserIds: findCrewVisits(visit).map((crewVisit) => crewVisit.technicianId),
      isUnseen: visit.status === 'scheduled' && unseenVisitIds.has(visit.id),
    };
  }

  const listedVisits = await Promise.all(visits.map(readListedVisit));
  return { visits, listedVisitsById: new Map(listedVisits.map((listed) => [listed.visit.id, listed])), deskVisits };
}
