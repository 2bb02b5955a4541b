import { listCrewVisits, planCrewVisit } from '@calculations/visitCrew';
import { isVisitFinished } from '@calculations/visitOrder';
import { RuleError } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { listCustomerRecords, requireRecord } from './recordQueries';
import { createVisit } from './visitRepository';

/**
 * Schedules a second visit for the job of `visitId`. It does nothing for a technician who is on that job already.
 * @returns {Promise<string>} the id of the technician's visit
 */
export const addTechnician = defineCommand(async (workspace, visitId, technicianId) => {
  const visit = await requireRecord(workspace, 'visits', visitId);
  if (isVisitFinished(visit)) {
    const message = `visit ${visitId} has status ${visit.status}; adding a technician requires an unfinished visit`;
    throw new RuleError('invalid_visit_transition', message, { visitId, fromStatus: visit.status });
  }
  const crewVisits = listCrewVisits(visit, await listCustomerRecords(workspace, 'visits', visit.customerId));
  const existingVisit = [visit, ...crewVisits].find((crewVisit) => crewVisit.technicianId === technicianId);
  if (existingVisit) return existingVisit.id;
  return createVisit(workspace, { ...planCrewVisit(visit, Date.parse(workspace.getCurrentTime())), technicianId });
});
