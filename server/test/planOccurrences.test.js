import { describe, expect, vi } from 'vitest';
import { removeMember } from '../src/admin/members.js';
import { runTransaction } from '../src/database/transaction.js';
import { updateDeskSettings } from '../src/desk-settings/rules.js';
import { enqueueJob } from '../src/jobs/enqueueJob.js';
import { listRecords } from './support/client.js';
import { createRecord, postRecord } from './support/factories.js';
import { listJobs } from './support/jobs.js';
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
import { createTeam, setUpTestServer, startLimitedInstance } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

describe('saving a plan', () => {
  it('creates the visits of the next 30 days', async ({ team }) => {
    await createPlan(team);

    expect(await listVisitStarts(team)).toEqual(['01-20T09:00', '02-03T09:00']);
  });

  it("gives an occurrence a ticket, the checklist's tasks in order, and the site's location", async ({
    team,
    manager,
    technician,
  }) => {
    const { id: customerId } = await createRecord(manager, 'customers');
    const site = await createRecord(manager, 'sites', { customerId, lat: -34.9, lng: -56.2 });
    const checklist = await createRecord(manager, 'checklists', { tasks: ['Unplug', 'Clean', 'Test'] });

    const plan = await createPlan(team, {
      customerId,
      siteId: site.id,
      checklistId: checklist.id,
      intervalCount: 8,
      durationMinutes: 90,
    });

    const [ticket] = await listRecords(technician, 'tickets');
    const tasks = await listRecords(technician, 'tasks');
    expect(ticket).toMatchObject({ number: 1, title: 'Network check', status: 'open', assigneeId: technician.userId });
    expect(
      tasks.toSorted((first, second) => first.createdAt.localeCompare(second.createdAt)).map(({ text }) => text),
    ).toEqual(['Unplug', 'Clean', 'Test']);
    expect(await listVisits(team)).toMatchObject([
      {
        planId: plan.id,
        ticketId: ticket.id,
        technicianId: technician.userId,
        siteId: site.id,
        address: '4 Dock Lane',
        lat: -34.9,
        plannedEnd: '2027-01-20T10:30:00.000Z',
      },
    ]);
  });

  it('creates nothing for the dates before it was saved', async ({ team }) => {
    await createPlan(team, { firstStart: '2020-01-08T09:00:00.000Z', intervalCount: 1, intervalUnit: 'month' });

    expect(await listVisitStarts(team)).toEqual(['02-08T09:00']);
  });

  it("creates a visit whose time passed while the manager's phone was offline", async ({ team }) => {
    await createPlan(team, {
      firstStart: '2027-01-12T09:00:00.000Z',
      intervalCount: 8,
      updatedAt: '2027-01-11T18:00:00.000Z',
    });

    expect(await listVisitStarts(team)).toEqual(['01-12T09:00']);
  });

  it.for([
    { firstStart: '1900-01-02T00:00:00.000Z', intervalCount: 1, updatedAt: '1900-01-02T00:00:00.000Z' },
    { firstStart: '2999-12-30T00:00:00.000Z', intervalCount: 60, intervalUnit: 'month', endDate: '2999-12-31' },
  ])('accepts a first start of $firstStart', async (fields, { team, desk }) => {
    await updateDeskSettings(server, { deskId: desk.id }, { timeZone: 'America/Montevideo' });

    await createPlan(team, fields);

    expect((await listVisits(team)).length).toBeLessThanOrEqual(6);
  });

  it('refuses a technician who has been removed', async ({ desk, manager, colleague }) => {
    const { id: customerId } = await createRecord(manager, 'customers');
    await removeMember(server, desk.id, colleague.email);

    const response = await postRecord(manager, 'maintenance-plans', { customerId, technicianId: colleague.userId });

    expect(response.body).toMatchObject({ code: 'reference_not_found', field: 'technicianId' });
  });

  it('keeps a technician from deleting the customer along with it', async ({ team, technician }) => {
    const { customerId } = await createPlan(team, { firstStart: '2028-01-01T09:00:00.000Z' });

    const response = await technician.delete(`customers/${customerId}`);

    expect(response.body).toMatchObject({ code: 'manager_required', planCount: 1 });
  });
});

describe('the hourly job', () => {
  it('creates an occurrence 30 days ahead, and not before', async ({ team }) => {
    await createPlan(team, { firstStart: '2027-02-17T09:00:00.000Z' });
    await setServerTime(server, team, '2027-01-18T08:00:00.000Z');
    await runHourlyJob(server);
    expect(await listVisitStarts(team)).toEqual([]);

    await setServerTime(server, team, '2027-01-18T09:00:00.000Z');
    await runHourlyJob(server);

    expect(await listVisitStarts(team)).toEqual(['02-17T09:00']);
  });

  it('changes no record when nothing is due', async ({ team, manager }) => {
    await createPlan(team, { checklistId: (await createRecord(manager, 'checklists')).id });
    const { body: cursors } = await manager.get('change-cursors');

    await runHourlyJob(server);

    expect((await manager.get('change-cursors')).body).toEqual(cursors);
  });

  it('notifies the technician, with no actor', async ({ team, technician }) => {
    await createPlan(team, { firstStart: '2027-02-17T09:00:00.000Z' });
    await setServerTime(server, team, '2027-01-19T00:00:00.000Z');

    await runHourlyJob(server);

    expect(await listRecords(team.manager, 'notifications')).toMatchObject([
      { kind: 'visit_assigned', recipientId: technician.userId, actorId: null },
    ]);
  });

  it('creates the dates that passed during downtime, once', async ({ team }) => {
    await createPlan(team, { intervalCount: 1, intervalUnit: 'month' });
    await setServerTime(server, team, '2027-03-25T00:00:00.000Z');

    await runHourlyJob(server);
    await runHourlyJob(server);

    expect(await listVisitStarts(team)).toEqual(['01-20T09:00', '02-20T09:00', '03-20T09:00', '04-20T09:00']);
  });

  it('does not make up for the dates of a pause', async ({ team }) => {
    const plan = await createPlan(team, { intervalCount: 1, intervalUnit: 'month' });
    await updatePlan(team, plan, { paused: true });
    await setServerTime(server, team, '2027-03-25T00:00:00.000Z');

    await updatePlan(team, plan, { paused: false, updatedAt: '2027-03-25T00:00:00.000Z' });
    await runHourlyJob(server);

    expect(await listVisitStarts(team)).toEqual(['04-20T09:00']);
  });

  it('moves untouched visits to the wall-clock time of a new time zone', async ({ team, desk }) => {
    await createPlan(team, { firstStart: '2026-07-20T07:00:00.000Z', intervalCount: 6, intervalUnit: 'month' });
    await updateDeskSettings(server, { deskId: desk.id }, { timeZone: 'Europe/Madrid' });

    await runHourlyJob(server);

    expect(await listVisitStarts(team)).toEqual(['01-20T08:00']);
  });

  it("goes on with a deleted site's address, a deleted checklist's tasks and a removed technician", async ({
    team,
    desk,
    manager,
    technician,
  }) => {
    const { id: customerId } = await createRecord(manager, 'customers');
    const { id: siteId } = await createRecord(manager, 'sites', { customerId });
    const { id: checklistId } = await createRecord(manager, 'checklists');
    await createPlan(team, { customerId, siteId, checklistId, firstStart: '2027-02-17T09:00:00.000Z' });
    await manager.delete(`sites/${siteId}`);
    await manager.delete(`checklists/${checklistId}`);
    await removeMember(server, desk.id, technician.email);
    await setServerTime(server, team, '2027-01-19T00:00:00.000Z');

    await runHourlyJob(server);

    expect(await listVisits(team)).toMatchObject([{ address: '4 Dock Lane', technicianId: technician.userId }]);
    expect(await listRecords(team.manager, 'tasks')).toHaveLength(2);
  });

  it('creates nothing for the plan of a deleted customer', async ({ team, manager }) => {
    const { customerId } = await createPlan(team, { firstStart: '2027-02-17T09:00:00.000Z' });
    await manager.delete(`customers/${customerId}`);
    await setServerTime(server, team, '2027-01-19T00:00:00.000Z');

    await runHourlyJob(server);

    expect(await listVisitStarts(team)).toEqual([]);
  });

  it('creates each occurrence once when two instances run it together', async ({ team, desk }) => {
    await createPlan(team, { firstStart: '2027-02-17T09:00:00.000Z' });
    await setServerTime(server, team, '2027-02-16T00:00:00.000Z');
    const limits = { jobs: { concurrency: 2 } };
    await Promise.all([startLimitedInstance(server, limits), startLimitedInstance(server, limits)]);

    await runTransaction(server.pool, async (client) => {
      for (let count = 0; count < 8; count += 1) await enqueueJob(client, 'schedule-desk-plans', { deskId: desk.id });
    });
    await vi.waitFor(async () => expect(await listJobs(server, 'schedule-desk-plans')).toEqual([]), 10_000);

    expect(await listVisitStarts(team)).toEqual(['02-17T09:00', '03-03T09:00', '03-17T09:00']);
    expect(await listTicketValues(team, 'number')).toEqual([1, 2, 3]);
  });

  it("goes on with the other desks when one desk's plans fail", async ({ team, onTestFinished }) => {
    const brokenTeam = await createTeam(server);
    const brokenPlan = await createPlan(brokenTeam, { firstStart: '2027-02-17T09:00:00.000Z' });
    await createPlan(team, { firstStart: '2027-02-17T09:00:00.000Z' });
    await updateDeskSettings(server, { deskId: brokenTeam.desk.id }, { timeZone: 'Mars/Olympus' });
    onTestFinished(() => updateDeskSettings(server, { deskId: brokenTeam.desk.id }, { timeZone: null }));
    await setServerTime(server, team, '2027-01-19T00:00:00.000Z');

    const errors = await runHourlyJob(server);

    expect(errors[0].message).toBe(`scheduling failed for plans ${brokenPlan.id}`);
    expect(await listVisitStarts(team)).toEqual(['02-17T09:00']);
  });
});
