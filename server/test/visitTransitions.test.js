import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { fetchRecord, listRecords } from './support/client.js';
import { countStatuses, runConcurrently, runSequentially } from './support/concurrency.js';
import {
  createRecord,
  createTicket,
  createVisit,
  getInstant,
  postVisitAction,
  updateRecord,
} from './support/factories.js';
import { createTeam, NOW, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('start-travel', () => {
  it('stores occurredAt as sent, even ahead of the server', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician);

    const { body } = await postVisitAction(technician, visit, 'start-travel', { occurredAt: getInstant('15:00') });

    expect(body).toMatchObject({ status: 'travelling', travelStartedAt: '2027-01-12T15:00:00.000Z', updatedAt: NOW });
  });

  it('is refused for a manager who is not the technician', async () => {
    const { manager, technician } = await createTeam(server);

    expect((await postVisitAction(manager, await createVisit(technician), 'start-travel')).body.code).toBe(
      'not_visit_technician',
    );
  });

  it('names the active visit of a technician who has one', async () => {
    const { technician } = await createTeam(server);
    const activeVisit = await createVisit(technician, { status: 'on_site' });

    const { body } = await postVisitAction(technician, await createVisit(technician), 'start-travel');

    expect(body).toMatchObject({ status: 409, code: 'visit_already_active', activeVisitId: activeVisit.id });
  });

  it('starts one of 5 visits that are started at once', async () => {
    const { technician } = await createTeam(server);
    const visits = await runSequentially(5, () => createVisit(technician));

    const responses = await runConcurrently(5, (index) => postVisitAction(technician, visits[index], 'start-travel'));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
  });

  it('is refused when the customer differs from the one the phone saw', async () => {
    const { manager, technician } = await createTeam(server);
    const visit = await createVisit(technician);
    await updateRecord(manager, 'visits', visit.id, { customerId: (await createRecord(manager, 'customers')).id });

    const { body } = await postVisitAction(technician, visit, 'start-travel', { customerId: visit.customerId });

    expect(body).toMatchObject({ status: 409, code: 'visit_changed' });
  });
});

describe('arrive', () => {
  it('stores the GPS total and, without a pin, the position', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'travelling' });

    const { body } = await postVisitAction(technician, visit, 'arrive', {
      mileageKm: 12.3,
      lat: 52.520008,
      lng: 13.404954,
    });

    expect(body).toMatchObject({
      status: 'on_site',
      mileageKm: 12.3,
      mileageSource: 'gps',
      lat: 52.520008,
      lng: 13.404954,
    });
  });

  it('keeps an existing pin', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'travelling', lat: 0, lng: 0 });

    expect((await postVisitAction(technician, visit, 'arrive', { lat: 52.5, lng: 13.4 })).body).toMatchObject({
      lat: 0,
      lng: 0,
    });
  });

  it('cannot be earlier than the start of travel', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'travelling' });

    const { body } = await postVisitAction(technician, visit, 'arrive', { occurredAt: getInstant('08:29') });

    expect(body).toMatchObject({ status: 422, code: 'invalid_time_order', field: 'occurredAt' });
  });
});

describe('complete', () => {
  it('creates a 45-minute entry on the visit and its ticket', async () => {
    const { technician } = await createTeam(server);
    const ticket = await createTicket(technician);
    const visit = await createVisit(technician, { ticket, status: 'on_site' });
    const timeEntryId = randomUUID();

    const { body } = await postVisitAction(technician, visit, 'complete', { timeEntryId });

    expect(body.relatedRecords['time-entries']).toMatchObject([
      {
        id: timeEntryId,
        visitId: visit.id,
        ticketId: ticket.id,
        start: '2027-01-12T09:00:00.000Z',
        minutes: 45,
        billable: true,
      },
    ]);
  });

  it.each([
    ['2027-01-12T09:00:29Z', 0],
    ['2027-01-12T09:00:30Z', 1],
    ['2027-01-13T10:00:00Z', 1500],
  ])('at %s logs %i minutes', async (occurredAt, minutes) => {
    const { technician } = await createTeam(server);

    await postVisitAction(technician, await createVisit(technician, { status: 'on_site' }), 'complete', { occurredAt });

    expect(await listRecords(technician, 'time-entries')).toMatchObject([{ minutes }]);
  });

  it("by a manager logs the technician's time", async () => {
    const { manager, technician } = await createTeam(server);

    await postVisitAction(manager, await createVisit(technician, { status: 'on_site' }), 'complete', {
      billable: false,
    });

    expect(await listRecords(manager, 'time-entries')).toMatchObject([{ userId: technician.userId, billable: false }]);
  });

  it('leaves the visit on site when the entry cannot be stored', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'on_site' });
    const { id: timeEntryId } = await createRecord(technician, 'time-entries', { visitId: visit.id });

    const { body } = await postVisitAction(technician, visit, 'complete', { timeEntryId });

    expect(body.code).toBe('duplicate_id');
    expect((await fetchRecord(technician, 'visits', visit.id)).status).toBe('on_site');
  });
});

it.each(['scheduled', 'travelling', 'on_site'])("lets a manager cancel a technician's %s visit", async (status) => {
  const { manager, technician } = await createTeam(server);

  const { body } = await postVisitAction(manager, await createVisit(technician, { status }), 'cancel');

  expect(body).toMatchObject({ status: 'cancelled', cancelledAt: '2027-01-12T10:00:00.000Z' });
});

it.each([
  ['arrive', 'scheduled'],
  ['complete', 'travelling'],
  ['cancel', 'completed'],
  ['start-travel', 'cancelled'],
])('refuses %s for a %s visit', async (action, status) => {
  const { technician } = await createTeam(server);

  const { body } = await postVisitAction(technician, await createVisit(technician, { status }), action);

  expect(body).toMatchObject({ status: 409, code: 'invalid_visit_transition', fromStatus: status });
});
