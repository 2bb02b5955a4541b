import { addMinutes, min, subMinutes } from 'date-fns';
import { getLocalTime } from './demoTime.mjs';

const TRAVEL_MINUTES_PER_KM = 1.8;
const WRAP_UP_MINUTES = 10;

/**
 * @typedef {object} DemoVisit
 * @property {number} day Days from today.
 * @property {string} start Local time, 'HH:mm'.
 * @property {number} plannedMinutes
 * @property {string} [site] The name of one of the customer's sites. Without it the visit is at their own address.
 * @property {string} [assignee] A key of TEST_LOGINS; by default the ticket's assignee.
 * @property {number} [workMinutes] Makes the visit a completed one, together with `mileageKm`.
 * @property {number} [mileageKm]
 * @property {number} [breakMinutes] Part of `workMinutes`.
 * @property {number} [returnMileageKm]
 * @property {string} [comment] Posted as the work ends.
 * @property {boolean} [isCancelled]
 * @property {string} [notes]
 */

function getPlannedStart({ day, start, workMinutes }) {
  const plannedStart = getLocalTime(day, start);
  if (!workMinutes) {
    return plannedStart;
  }
  // Seeding early in the morning must not complete a visit in the future.
  return min([plannedStart, subMinutes(new Date(), workMinutes + WRAP_UP_MINUTES)]);
}

/**
 * Schedules a visit for `technician`, takes it to its final status, and returns it. If `scheduler` is someone else, the
 * technician gets a notification.
 */
export async function seedVisit(technician, customer, ticketId, demoVisit, scheduler = technician) {
  const { customerId, mainLocation, siteLocations } = customer;
  const { site, plannedMinutes, workMinutes, breakMinutes, mileageKm, isCancelled, notes = '' } = demoVisit;
  const plannedStart = getPlannedStart(demoVisit);
  const visit = await scheduler.api.createVisit({
    technicianId: technician.id,
    customerId,
    ...(site ? siteLocations.get(site) : mainLocation),
    ticketId,
    notes,
    plannedStart: plannedStart.toISOString(),
    plannedEnd: addMinutes(plannedStart, plannedMinutes).toISOString(),
    updatedAt: subMinutes(min([plannedStart, new Date()]), 120).toISOString(),
  });

  function runAction(action, minutesFromStart, fields) {
    const occurredAt = addMinutes(plannedStart, minutesFromStart).toISOString();
    return technician.api.runVisitAction(visit.id, action, { occurredAt, updatedAt: occurredAt, ...fields });
  }

  if (isCancelled) {
    return runAction('cancel', -90);
  }
  if (!workMinutes) {
    return visit;
  }
  await runAction('start-travel', -Math.round(mileageKm * TRAVEL_MINUTES_PER_KM));
  await runAction('arrive', 3, { mileageKm });
  const completedVisit = await runAction('complete', 3 + workMinutes, { breakMinutes });
  await seedWrapUp(technician, completedVisit, demoVisit);
  return completedVisit;
}

async function seedWrapUp({ api }, { id, completedAt }, { comment, returnMileageKm }) {
  if (comment) {
    await api.createComment({ visitId: id, body: comment, createdAt: completedAt, updatedAt: completedAt });
  }
  if (returnMileageKm) {
    await api.updateRecord('visits', id, { returnMileageKm, updatedAt: completedAt });
  }
}
