import { describe, expect } from 'vitest';
import { listRecords } from './support/client.js';
import {
  createRecord,
  createVisit,
  patchRecord,
  postRecord,
  postVisitAction,
  updateRecord,
} from './support/factories.js';
import {
  createPlan,
  listTicketValues,
  listVisits,
  listVisitStarts,
  runHourlyJob,
  setServerTime,
  updatePlan,
} from './support/plans.js';
import { createTeamTest } from './support/teamTest.js';
import { NOW, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

async function createPlanWithTasks(team) {
  const { id: checklistId } = await createRecord(team.manager, 'checklists', { tasks: ['Clean', 'Test'] });
  const plan = await createPlan(team, { checklistId });
  const [visit] = await listVisits(team);
  const tasks = await listRecords(team.manager, 'tasks');
  return { plan, visit, task: tasks.find(({ ticketId, text }) => ticketId === visit.ticketId && text === 'Clean') };
}

/** Each is the first thing that the technician does with the first occurrence. */
const WORK = {
  'a start of travel': (client, { visit }) => postVisitAction(client, visit, 'start-travel'),
  'an edit of the visit': (client, { visit }) => patchRecord(client, 'visits', visit.id, { notes: 'Bring a ladder' }),
  'a comment on the visit': (client, { visit }) => postRecord(client, 'comments', { visitId: visit.id }),
  'a cost on the ticket': (client, { visit }) => postRecord(client, 'costs', { ticketId: visit.ticketId }),
  'a new task': (client, { visit }) => postRecord(client, 'tasks', { ticketId: visit.ticketId }),
  'a ticked task': (client, { task }) => patchRecord(client, 'tasks', task.id, { done: true }),
};

const TOUCHES = {
  ...WORK,
  'an edit of the ticket': (client, { visit }) => patchRecord(client, 'tickets', visit.ticketId, { priority: 'high' }),
  'a second visit': (client, { visit }) =>
    createVisit(client, { ticket: { id: visit.ticketId, customerId: visit.customerId } }),
};

describe('an edit of a plan', () => {
  it('updates the same visits and tickets', async ({ team, colleague }) => {
    const plan = await createPlan(team);
    const [first, second] = await listVisits(team);

    await updatePlan(team, plan, {
      title: 'Router check',
      technicianId: colleague.userId,
      firstStart: '2027-01-21T14:00:00.000Z',
    });

    expect(await listVisits(team)).toMatchObject([
      { id: first.id, technicianId: colleague.userId, plannedStart: '2027-01-21T14:00:00.000Z' },
      { id: second.id, technicianId: colleague.userId, plannedStart: '2027-02-04T14:00:00.000Z' },
    ]);
    expect(await listTicketValues(team, 'title')).toEqual(['Router check', 'Router check']);
  });

  it('notifies the technician of the moved visit', async ({ team, technician }) => {
    const plan = await createPlan(team, { intervalCount: 8 });

    await updatePlan(team, plan, { firstStart: '2027-01-21T09:00:00.000Z' });

    const notifications = await listRecords(technician, 'notifications');
    expect(notifications.map(({ kind }) => kind)).toEqual(['visit_assigned', 'visit_moved']);
  });

  it('reuses the ticket of a date that moves by weeks', async ({ team }) => {
    const plan = await createPlan(team, { intervalCount: 8 });

    await updatePlan(team, plan, { firstStart: '2027-02-10T09:00:00.000Z' });

    expect(await listVisitStarts(team)).toEqual(['02-10T09:00']);
    expect(await listTicketValues(team, 'status')).toEqual(['open']);
  });

  it('replaces the tasks with those of another checklist', async ({ team, manager }) => {
    const { plan, visit } = await createPlanWithTasks(team);
    const checklist = await createRecord(manager, 'checklists', { tasks: ['Test', 'Label'] });

    await updatePlan(team, plan, { checklistId: checklist.id });

    const tasks = (await listRecords(manager, 'tasks')).filter(({ ticketId }) => ticketId === visit.ticketId);
    expect(tasks.map(({ text }) => text)).toEqual(['Test', 'Label']);
  });

  it('brings back a replaced task that was ticked offline before it', async ({ team, technician }) => {
    const { plan, task } = await createPlanWithTasks(team);
    server.clock.advance({ minutes: 10 });
    await updatePlan(team, plan, { checklistId: null });

    const tick = { done: true, baseValues: { done: false }, updatedAt: '2027-01-12T12:05:00.000Z' };
    await updateRecord(technician, 'tasks', task.id, tick);

    expect(await listRecords(technician, 'tasks')).toMatchObject([{ text: 'Clean', done: true }]);
  });

  it('leaves a touched occurrence, and adds no second one beside it', async ({ team, technician }) => {
    const { plan, visit } = await createPlanWithTasks(team);
    await WORK['a comment on the visit'](technician, { visit });

    await updatePlan(team, plan, { firstStart: '2027-01-22T09:00:00.000Z' });

    expect(await listVisitStarts(team)).toEqual(['01-20T09:00', '02-05T09:00']);
  });

  it("leaves today's visit once its time has come, and adds no second one that day", async ({ team }) => {
    const plan = await createPlan(team, { intervalCount: 8 });
    await setServerTime(server, team, '2027-01-20T10:00:00.000Z');

    await updatePlan(team, plan, { firstStart: '2027-01-20T14:00:00.000Z' });
    await runHourlyJob(server);

    expect(await listVisitStarts(team)).toEqual(['01-20T09:00']);
  });
});

describe('a deleted occurrence', () => {
  it.for([
    ['a new title', [{ title: 'Router check' }], ['02-03T09:00']],
    ['a move by three days', [{ firstStart: '2027-01-23T10:00:00.000Z' }], ['02-06T10:00']],
    ['a shorter interval', [{ intervalCount: 1 }], ['01-27T09:00', '02-03T09:00', '02-10T09:00']],
    ['a pause', [{ paused: true }, { paused: false }], ['02-03T09:00']],
  ])('does not come back after %s', async ([, edits, expectedStarts], { team, manager }) => {
    const plan = await createPlan(team);
    await manager.delete(`visits/${(await listVisits(team))[0].id}`);

    for (const changes of edits) await updatePlan(team, plan, changes);
    await runHourlyJob(server);

    expect(await listVisitStarts(team)).toEqual(expectedStarts);
  });

  it('does not come back once the day that it first had has passed', async ({ team, manager }) => {
    const plan = await createPlan(team, { intervalCount: 8 });
    await manager.delete(`visits/${(await listVisits(team))[0].id}`);
    await updatePlan(team, plan, { firstStart: '2027-01-27T09:00:00.000Z' });
    await setServerTime(server, team, '2027-01-25T00:00:00.000Z');

    await runHourlyJob(server);

    expect(await listVisitStarts(team)).toEqual([]);
  });
});

describe('stopping a plan', () => {
  it('withdraws the visits after its end date, and closes their tickets', async ({ team }) => {
    await updatePlan(team, await createPlan(team), { endDate: '2027-01-20' });

    expect(await listVisitStarts(team)).toEqual(['01-20T09:00']);
    expect(await listTicketValues(team, 'status')).toEqual(['open', 'closed']);
  });

  it('withdraws the visits of a deleted plan', async ({ team, manager }) => {
    await manager.delete(`maintenance-plans/${(await createPlan(team)).id}`);

    expect(await listVisitStarts(team)).toEqual([]);
  });

  it('brings the same visits and tickets back when it is resumed', async ({ team }) => {
    const plan = await createPlan(team);
    const visitIds = (await listVisits(team)).map(({ id }) => id);
    await updatePlan(team, plan, { paused: true });

    await updatePlan(team, plan, { paused: false });

    expect((await listVisits(team)).map(({ id }) => id)).toEqual(visitIds);
    expect(await listTicketValues(team, 'status')).toEqual(['open', 'open']);
  });

  it.for(Object.keys(TOUCHES))('keeps an occurrence with %s', async (name, { team, technician }) => {
    const records = await createPlanWithTasks(team);
    await TOUCHES[name](technician, records);

    await updatePlan(team, records.plan, { paused: true });

    expect(await listVisitStarts(team)).toContain('01-20T09:00');
    expect(await listTicketValues(team, 'status')).toEqual(['open', 'closed']);
  });

  it.for(Object.keys(WORK))('is undone for an occurrence when %s arrives late', async (name, { team, technician }) => {
    const records = await createPlanWithTasks(team);
    await updatePlan(team, records.plan, { paused: true });

    const response = await WORK[name](technician, records);
    await updatePlan(team, records.plan, { title: 'Router check' });

    expect(response.ok).toBe(true);
    expect(await listVisitStarts(team)).toEqual(['01-20T09:00']);
    expect(await listTicketValues(team, 'status')).toEqual(['open', 'closed']);
  });

  it('is not undone for a visit that a user has deleted too', async ({ team, manager, technician }) => {
    const { plan, visit } = await createPlanWithTasks(team);
    await updatePlan(team, plan, { paused: true });
    await manager.delete(`visits/${visit.id}?updatedAt=${NOW}`);

    const response = await postVisitAction(technician, visit, 'start-travel');

    expect(response.body.code).toBe('record_not_found');
  });
});
