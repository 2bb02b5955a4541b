import { listRecords } from './client.js';
import { createRecord, updateRecord } from './factories.js';
import { runTask } from './jobs.js';
import { NOW, signInMember } from './testServer.js';

/** By default it is due on 20 January and 3 February, and next on 17 February. */
export async function createPlan({ manager, technician }, fields) {
  const customerId = fields?.customerId ?? (await createRecord(manager, 'customers', { address: '12 Pier Road' })).id;
  return createRecord(manager, 'maintenance-plans', {
    customerId,
    technicianId: technician.userId,
    firstStart: '2027-01-20T09:00:00.000Z',
    intervalCount: 2,
    updatedAt: NOW,
    ...fields,
  });
}

export function updatePlan({ manager }, plan, changes) {
  return updateRecord(manager, 'maintenance-plans', plan.id, { updatedAt: NOW, ...changes });
}

export async function listVisits({ manager }) {
  const visits = await listRecords(manager, 'visits');
  return visits.toSorted((first, second) => first.plannedStart.localeCompare(second.plannedStart));
}

/** @returns {Promise<string[]>} as MM-DDTHH:mm in UTC */
export async function listVisitStarts(team) {
  return (await listVisits(team)).map(({ plannedStart }) => plannedStart.slice(5, 16));
}

/** Lists one field of the desk's tickets, by number. */
export async function listTicketValues({ manager }, field) {
  const tickets = await listRecords(manager, 'tickets');
  return tickets.toSorted((first, second) => first.number - second.number).map((ticket) => ticket[field]);
}

/** Sets the server's clock, and signs the manager in again, whose token has expired by then. */
export async function setServerTime(server, team, instant) {
  server.clock.setTime(instant);
  team.manager = await signInMember(server, { ...team.manager, deskId: team.desk.id });
}

export function runHourlyJob(server) {
  return runTask(server, 'schedule-all-plans');
}
