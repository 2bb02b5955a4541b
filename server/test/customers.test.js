import { describe, expect } from 'vitest';
import { listRecords } from './support/client.js';
import {
  createRecord,
  createTicket,
  createVisit,
  getInstant,
  patchRecord,
  postRecord,
  updateRecord,
} from './support/factories.js';
import { createTeamTest } from './support/teamTest.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const it = createTeamTest(server);

describe('deleting a customer', () => {
  it('returns 409 with the counts of its tickets and visits', async ({ technician }) => {
    const { customerId } = await createTicket(technician);
    await createTicket(technician, { customerId });
    await createVisit(technician, { customerId });

    const response = await technician.delete(`customers/${customerId}`);

    expect(response.body).toMatchObject({ status: 409, code: 'customer_in_use', ticketCount: 2, visitCount: 1 });
  });

  it('is not blocked by a deleted visit', async ({ technician }) => {
    const visit = await createVisit(technician);
    await technician.delete(`visits/${visit.id}`);

    expect((await technician.delete(`customers/${visit.customerId}`)).status).toBe(204);
  });

  it('deletes its contacts and contracts', async ({ manager }) => {
    const { id: customerId } = await createRecord(manager, 'customers');
    const contact = await createRecord(manager, 'contacts', { customerId });
    const contract = await createRecord(manager, 'contracts', { customerId });

    await manager.delete(`customers/${customerId}`);

    expect((await manager.get('contacts')).body).toMatchObject({ items: [], deletedIds: [contact.id] });
    expect((await manager.get('contracts')).body).toMatchObject({ items: [], deletedIds: [contract.id] });
  });

  it('returns 204 when it is deleted already', async ({ technician }) => {
    const { id } = await createRecord(technician, 'customers');
    await technician.delete(`customers/${id}`);

    expect((await technician.delete(`customers/${id}`)).status).toBe(204);
  });

  it('makes a later edit return 404', async ({ technician }) => {
    const { id } = await createRecord(technician, 'customers');
    await technician.delete(`customers/${id}`);

    const response = await patchRecord(technician, 'customers', id, { name: 'Harbor' });

    expect(response.body).toMatchObject({ status: 404, code: 'record_not_found', resource: 'customers' });
  });

  it.each(['tickets', 'visits'])(
    'is undone by %s created for it, with only the contacts it had then',
    async (resource) => {
      const { technician } = await createTeam(server);
      const { id: customerId } = await createRecord(technician, 'customers');
      const contact = await createRecord(technician, 'contacts', { customerId });
      const formerContact = await createRecord(technician, 'contacts', { customerId });
      await technician.delete(`contacts/${formerContact.id}`);
      await technician.delete(`customers/${customerId}`);

      const { body } = await postRecord(technician, resource, { customerId });

      expect(body.relatedRecords).toMatchObject({ customers: [{ id: customerId }], contacts: [{ id: contact.id }] });
      expect((await technician.get('customers')).body).toMatchObject({
        items: [{ name: 'Harbor Dental' }],
        deletedIds: [],
      });
    },
  );

  it('is not undone by a visit that is refused', async ({ technician }) => {
    const { id: customerId } = await createRecord(technician, 'customers');
    await technician.delete(`customers/${customerId}`);

    await postRecord(technician, 'visits', { customerId, plannedEnd: getInstant('08:00') });

    expect(await listRecords(technician, 'customers')).toEqual([]);
  });
});

it("updates a contact's fields", async ({ technician }) => {
  const { id: customerId } = await createRecord(technician, 'customers');
  const { id } = await createRecord(technician, 'contacts', { customerId, phone: '555 0100' });

  const contact = await updateRecord(technician, 'contacts', id, { phone: null, email: 'front@example.com' });

  expect(contact).toMatchObject({ name: 'Front Desk', role: '', phone: null, email: 'front@example.com' });
});

describe('a contract', () => {
  it('returns its dates and rate as strings and its hours as a number', async ({ manager }) => {
    const { id: customerId } = await createRecord(manager, 'customers');

    const contract = await createRecord(manager, 'contracts', {
      customerId,
      endDate: '2027-12-31',
      includedHours: 50.5,
    });

    expect(contract).toMatchObject({
      startDate: '2027-01-01',
      endDate: '2027-12-31',
      includedHours: 50.5,
      hourlyRate: '95.00',
    });
  });

  it('cannot be created, changed or deleted by a technician', async ({ manager, technician }) => {
    const { id: customerId } = await createRecord(manager, 'customers');
    const { id } = await createRecord(manager, 'contracts', { customerId });

    const responses = [
      await postRecord(technician, 'contracts', { customerId }),
      await patchRecord(technician, 'contracts', id, { hourlyRate: '1' }),
      await technician.delete(`contracts/${id}`),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual([
      'manager_required',
      'manager_required',
      'manager_required',
    ]);
  });

  it('cannot be changed to end before it starts', async ({ manager }) => {
    const { id: customerId } = await createRecord(manager, 'customers');
    const { id } = await createRecord(manager, 'contracts', { customerId });

    const response = await patchRecord(manager, 'contracts', id, { endDate: '2026-12-31' });

    expect(response.body).toMatchObject({ status: 422, code: 'invalid_time_order', field: 'endDate' });
  });
});
