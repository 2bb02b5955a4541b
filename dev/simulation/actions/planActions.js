import * as plans from '@repositories/planRepository';
import { addTask } from '@repositories/taskRepository';
import { startTravel } from '@repositories/visitProgressRepository';
import { chooseRecord, chooseRecordToDelete } from '../recordChoice';

const DAY_MS = 86_400_000;

export async function addPlan(context) {
  const customer = await chooseRecord(context, 'customers');
  const technician = await chooseRecord(context, 'members');
  await plans.createPlan(context.workspace, customer.id, {
    title: context.text,
    technicianId: technician.id,
    durationMinutes: 60,
    ...drawSchedule(context.random),
  });
}

export async function editPlan(context) {
  const { workspace, random, text } = context;
  const technician = await chooseRecord(context, 'members');
  const values = random.drawItem([{ title: text }, { technicianId: technician.id }, drawSchedule(random)]);
  await plans.updatePlan(workspace, await chooseRecord(context, 'maintenance-plans'), values);
}

export async function pauseOrResumePlan(context) {
  const plan = await chooseRecord(context, 'maintenance-plans');
  await plans.updatePlan(context.workspace, plan, { paused: !plan.paused });
}

export async function endOrDeletePlan(context) {
  const { workspace, random } = context;
  if (random.drawChance(0.5)) await plans.endPlan(workspace, await chooseRecord(context, 'maintenance-plans'));
  else await plans.deletePlan(workspace, await chooseRecordToDelete(context, 'maintenance-plans'));
}

/** The other actions prefer the records that phones have created. */
export async function workOnOccurrence(context) {
  const { workspace, random, member, text } = context;
  const visit = await chooseRecord(context, 'visits', ({ planId, ticketId }) => planId && ticketId);
  if (visit.technicianId === member.userId && random.drawChance(0.5)) await startTravel(workspace, visit.id);
  else await addTask(workspace, visit.ticketId, text);
}

function drawSchedule(random) {
  const firstStart = new Date((Math.floor(Date.now() / DAY_MS) + random.drawInteger(2, 20)) * DAY_MS).toISOString();
  return {
    firstStart,
    ...random.drawItem([
      { intervalCount: 2, intervalUnit: 'week' },
      { intervalCount: 1, intervalUnit: 'month' },
    ]),
  };
}
