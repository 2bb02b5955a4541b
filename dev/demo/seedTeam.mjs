import { addMinutes, differenceInMinutes, isFuture } from 'date-fns';
import { DEMO_TEAM, SHARED_JOB, TEAM_CUSTOMERS } from './demoTeam.mjs';
import { getLocalTime } from './demoTime.mjs';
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

/** The manager adds one visit for Sam and cancels another. Both are over 48 hours away, so neither is mailed. */
async function seedUnseenChanges({ maya, sam }, customers) {
  await seedVisit(sam, customers.get('Verde Market'), null, { day: 3, start: '10:00', plannedMinutes: 90 }, maya);
  const visit = await seedVisit(sam, customers.get('Urban Print'), null, {
    day: 4,
    start: '11:00',
    plannedMinutes: 60,
  });
  await maya.api.runVisitAction(visit.id, 'cancel');
}

async function seedMaintenancePlan({ maya, lucia }, customers) {
  const checklists = await maya.api.listRecords('checklists');
  await maya.api.createMaintenancePlan({
    customerId: customers.get('Prado Clinic').customerId,
    title: 'Quarterly network check',
    technicianId: lucia.id,
    checklistId: checklists.find(({ name }) => name === 'Server room check').id,
    firstStart: getLocalTime(3, '09:30').toISOString(),
    durationMinutes: 90,
    intervalCount: 3,
    intervalUnit: 'month',
  });
}

/** The shared job is among the last records and cannot be deleted, so it tells whether an earlier run finished. */
export async function isTeamSeeded({ api }) {
  return (await api.listRecords('tickets')).some(({ title }) => title === SHARED_JOB.title);
}

/**
 * Creates the customers and visits of DEMO_TEAM, Sam's unseen changes and a maintenance plan.
 * `members` has a signed-in member for each of its keys, and `maya`, `sam` and `lucia`.
 */
export async function seedTeam(members) {
  const customers = new Map();
  for (const demoCustomer of TEAM_CUSTOMERS) {
    customers.set(demoCustomer.name, await seedCustomer(members.maya.api, demoCustomer));
  }
  const demoVisits = Object.entries(DEMO_TEAM).flatMap(([assignee, { visits }]) =>
    visits.map((demoVisit) => ({ ...demoVisit, assignee })),
  );
  const replayedVisits = [];

  async function seedTeamVisit(demoVisit, ticketId) {
    const technician = members[demoVisit.assignee];
    const scheduler = demoVisit.isUnseen ? members.maya : technician;
    const visit = await seedVisit(technician, customers.get(demoVisit.customer), ticketId, demoVisit, scheduler);
    if (!demoVisit.isNeverStarted) replayedVisits.push({ technician, visit });
  }

  await seedUnseenChanges(members, customers);
  for (const demoVisit of demoVisits.filter(({ isSharedJob }) => !isSharedJob)) await seedTeamVisit(demoVisit, null);
  const ticket = await seedTicket({ members, customers }, SHARED_JOB, 0);
  for (const demoVisit of demoVisits.filter(({ isSharedJob }) => isSharedJob))
    await seedTeamVisit(demoVisit, ticket.id);
  await seedMaintenancePlan(members, customers);

  // The number of steps depends on the time of day, so they come after every record that takes an id from the sequence.
  replayedVisits.sort((first, second) => first.visit.plannedStart.localeCompare(second.visit.plannedStart));
  for (const { technician, visit } of replayedVisits) await replayVisit(technician, visit);
}
