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
  const [deskVisits, visits] = await Promise.all([
    workspace.records.listRecords('visits'),
    workspace.records.listRecordsBy('visits', 'technicianId', [technicianId]),
  ]);
  return buildVisitList(await readListedVisits(workspace, visits), deskVisits);
}

/** Returns the shape of `getVisitList`. */
export function buildVisitList(listedVisits, deskVisits) {
  return {
    visits: listedVisits.map(({ visit }) => visit),
    listedVisitsById: new Map(listedVisits.map((listedVisit) => [listedVisit.visit.id, listedVisit])),
    deskVisits,
  };
}

/** @returns {Promise<ListedVisit[]>} */
export async function readListedVisits(workspace, visits) {
  const customerIds = [...new Set(visits.map(({ customerId }) => customerId))];
  const [customerVisits, notifications] = await Promise.all([
    workspace.records.listRecordsBy('visits', 'customerId', customerIds),
    listUnseenNotifications(workspace),
  ]);
  const findCrewVisits = createCrewFinder(customerVisits);
  const assignments = notifications.filter(({ kind }) => kind === 'visit_assigned');
  const isAssignmentUnseen = ({ id, technicianId }) =>
    assignments.some(({ visitId, recipientId }) => visitId === id && recipientId === technicianId);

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
      isUnseen: visit.status === 'scheduled' && isAssignmentUnseen(visit),
    };
  }

  return Promise.all(visits.map(readListedVisit));
}
