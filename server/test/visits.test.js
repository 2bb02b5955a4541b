import { describe, expect, it } from 'vitest';
import { listRecords } from './support/client.js';
import {
  createRecord,
  createTicket,
  createVisit,
  getInstant,
  patchRecord,
  postRecord,
  postVisitAction,
  updateRecord,
} from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('scheduling a visit', () => {
  it('assigns it to the caller, with no mileage', async () => {
    const { technician } = await createTeam(server);

    expect(await createVisit(technician)).toMatchObject({
      technicianId: technician.userId,
      status: 'scheduled',
      mileageKm: 0,
      mileageSource: null,
      returnMileageKm: null,
    });
  });

  it('needs a manager when it is for someone else', async () => {
    const { manager, technician, colleague } = await createTeam(server);
    const fields = { customerId: (await createRecord(manager, 'customers')).id, technicianId: colleague.userId };

    expect((await postRecord(technician, 'visits', fields)).body.code).toBe('manager_required');
    expect((await postRecord(manager, 'visits', fields)).status).toBe(201);
  });

  it('refuses an end that equals the start', async () => {
    const { technician } = await createTeam(server);
    const { id: customerId } = await createRecord(technician, 'customers');

    const response = await postRecord(technician, 'visits', { customerId, plannedEnd: getInstant('09:00') });

    expect(response.body).toMatchObject({ status: 422, code: 'invalid_time_order', field: 'plannedEnd' });
  });

  it("refuses another customer's ticket", async () => {
    const { technician } = await createTeam(server);
    const { id: customerId } = await createRecord(technician, 'customers');
    const { id: ticketId } = await createTicket(technician);

    expect((await postRecord(technician, 'visits', { customerId, ticketId })).body.code).toBe(
      'ticket_customer_mismatch',
    );
  });

  it('refuses half a pin', async () => {
    const { technician } = await createTeam(server);
    const { id: customerId } = await createRecord(technician, 'customers');

    expect((await postRecord(technician, 'visits', { customerId, lat: 52.5 })).body.errors[0].field).toBe('lng');
  });
});

describe('updating a visit', () => {
  it('is refused for another technician', async () => {
    const { technician, colleague } = await createTeam(server);
    const { id } = await createVisit(technician);

    expect((await patchRecord(colleague, 'visits', id, { notes: 'Gate code' })).body.code).toBe('not_visit_technician');
  });

  it('changes the technician of a scheduled visit, and its entries keep their author', async () => {
    const { manager, technician } = await createTeam(server);
    const { id } = await createVisit(technician);
    await createRecord(technician, 'time-entries', { visitId: id });

    const response = await patchRecord(manager, 'visits', id, { technicianId: manager.userId });

    expect(response.body.technicianId).toBe(manager.userId);
    expect(await listRecords(manager, 'time-entries')).toMatchObject([{ visitId: id, userId: technician.userId }]);
  });

  it('cannot unlink the ticket once travel has started', async () => {
    const { technician } = await createTeam(server);
    const { id } = await createVisit(technician, { ticket: await createTicket(technician), status: 'travelling' });

    expect((await patchRecord(technician, 'visits', id, { ticketId: null })).body).toMatchObject({
      code: 'visit_locked',
      field: 'ticketId',
    });
  });

  it('links a ticket after completion, and its entries follow', async () => {
    const { technician } = await createTeam(server);
    const { id: visitId, customerId } = await createVisit(technician, { status: 'completed' });
    await createRecord(technician, 'comments', { visitId });
    await createRecord(technician, 'costs', { visitId });
    const { id: ticketId } = await createTicket(technician, { customerId });

    const { body } = await patchRecord(technician, 'visits', visitId, { ticketId });

    expect(body.relatedRecords).toMatchObject({
      comments: [{ ticketId }],
      costs: [{ ticketId }],
      'time-entries': [{ ticketId, minutes: 45 }],
    });
  });
});

describe('mileage', () => {
  const MANUAL_MILEAGE = { mileageKm: 15, mileageSource: 'manual' };

  it('is accepted from GPS after the visit is cancelled', async () => {
    const { technician } = await createTeam(server);
    const { id } = await createVisit(technician, { status: 'cancelled' });

    expect((await updateRecord(technician, 'visits', id, { mileageKm: 4.2, mileageSource: 'gps' })).mileageKm).toBe(
      4.2,
    );
  });

  it('stays manual when a later GPS total is patched', async () => {
    const { technician } = await createTeam(server);
    const { id } = await createVisit(technician);
    await updateRecord(technician, 'visits', id, MANUAL_MILEAGE);

    const { body } = await patchRecord(technician, 'visits', id, {
      mileageKm: 12.3,
      mileageSource: 'gps',
      updatedAt: getInstant('11:00'),
    });

    expect(body).toMatchObject({ ...MANUAL_MILEAGE, supersededFields: [] });
  });

  it('stays manual when Arrive carries a GPS total', async () => {
    const { technician } = await createTeam(server);
    const visit = await createVisit(technician, { status: 'travelling' });
    await updateRecord(technician, 'visits', visit.id, MANUAL_MILEAGE);

    expect((await postVisitAction(technician, visit, 'arrive', { mileageKm: 12.3 })).body).toMatchObject(
      MANUAL_MILEAGE,
    );
  });

  it('is refused without its source', async () => {
    const { technician } = await createTeam(server);
    const { id } = await createVisit(technician);

    expect((await patchRecord(technician, 'visits', id, { mileageKm: 15 })).body.errors[0].field).toBe('mileageSource');
  });
});

describe('deleting a visit', () => {
  it('is refused once travel has started', async () => {
    const { technician } = await createTeam(server);
    const { id } = await createVisit(technician, { status: 'travelling' });

    expect((await technician.delete(`visits/${id}`)).body.code).toBe('visit_not_deletable');
  });

  it.each(['comments', 'time-entries', 'costs'])('is refused when it has %s', async (resource) => {
    const { technician } = await createTeam(server);
    const { id } = await createVisit(technician);
    await createRecord(technician, resource, { visitId: id });

    expect((await technician.delete(`visits/${id}`)).body.code).toBe('visit_not_deletable');
  });

  it('is allowed once its only entry is deleted', async () => {
    const { technician } = await createTeam(server);
    const { id } = await createVisit(technician);
    const cost = await createRecord(technician, 'costs', { visitId: id });
    await technician.delete(`costs/${cost.id}`);

    expect((await technician.delete(`visits/${id}`)).status).toBe(204);
  });
});
