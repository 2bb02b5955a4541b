import { addMinutes, differenceInMinutes, isFuture } from 'date-fns';
import { DEMO_TEAM, SHARED_JOB, TEAM_CUSTOMERS } from './demoTeam.mjs';
import { seedCustomer } from './seedCustomer.mjs';
import { seedTicket } from './seedTicket.mjs';
import { seedVisit } from './seedVisit.mjs';

const TRAVEL_MINUTES = 35;
const ARRIVAL_DELAY_MINUTES = 3;
const MILEAGE_KM = 16.4;

/** Takes the steps of `visit` that lie in the past. */
async function replayVisit({ api }, visit) {
  const steps = [
    ['start-travel', -TRAVEL_MINUTES],
    ['arrive', ARRIVAL_DELAY_MINUTES, { mileageKm: MILEAGE_KM }],
    ['complete', differenceInMinutes(visit.plannedEnd, visit.plannedStart)],
  ];
  for (const [action, minutesFromStart, fields] of steps) {
    const occurredAt = addMinutes(visit.plannedStart, minutesFromStart).toISOString();
    if (isFuture(occurredAt)) return;
    await api.runVisitAction(visit.id, action, { occurredAt, updatedAt: occurredAt, ...fields });
  }
}

/** Tickets cannot be deleted, so the shared job tells whether an earlier run created the team's records. */
export async function isTeamSeeded({ api }) {
  return (await api.listRecords('tickets')).some(({ title }) => title === SHARED_JOB.title);
}

/** Creates the customers and visits of DEMO_TEAM. `members` has a signed-in member for each of its keys, and `maya`. */
export async function seedTeam(members) {
  const customers = new Map();
  for (const demoCustomer of TEAM_CUSTOMERS) {
    customers.set(demoCustomer.name, await seedCustomer(members.maya.api, demoCustomer));
  }
  const sharedTicket = await seedTicket({ members, customers }, SHARED_JOB, 0);

  const seededVisits = [];
  for (const [key, { visits }] of Object.entries(DEMO_TEAM)) {
    for (const demoVisit of visits) {
      const ticketId = demoVisit.isSharedJob ? sharedTicket.id : null;
      const visit = await seedVisit(members[key], customers.get(demoVisit.customer), ticketId, demoVisit);
      if (!demoVisit.isNeverStarted) seededVisits.push({ technician: members[key], visit });
    }
  }
  // The number of steps depends on the time of day, so they come after every record that takes an id from the sequence.
  for (const { technician, visit } of seededVisits) await replayVisit(technician, visit);
}
