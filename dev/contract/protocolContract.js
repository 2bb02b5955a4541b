import { randomUUID } from 'node:crypto';
import * as factories from '../testing/recordFactories';

const EARLIER = '2020-01-01T10:00:00.000Z';
const LATER = '2020-01-01T11:00:00.000Z';

export function describeProtocolContract(target) {
  describe('records', () => {
    it.each([
      ['customers', factories.buildCustomer, (api) => api.createCustomer()],
      ['contacts', factories.buildContact, (api, { customerId }) => api.createContact({ customerId })],
      ['contracts', factories.buildContract, (api, { customerId }) => api.createContract({ customerId })],
      ['sites', factories.buildSite, (api, { customerId }) => api.createSite({ customerId })],
      [
        'maintenance-plans',
        factories.buildMaintenancePlan,
        (api, { customerId }) => api.createMaintenancePlan({ customerId }),
      ],
      ['checklists', factories.buildChecklist, (api) => api.createChecklist()],
      ['price-items', factories.buildPriceItem, (api) => api.createPriceItem()],
      ['tickets', factories.buildTicket, (api) => api.createTicket()],
      ['visits', factories.buildVisit, (api) => api.createVisit()],
      ['tasks', () => factories.buildTask({ ticketId: null }), (api, { id }) => api.createTask({ ticketId: id })],
      ['comments', factories.buildComment, (api, { id }) => api.createComment({ ticketId: id })],
      ['time-entries', factories.buildTimeEntry, (api, { id }) => api.createTimeEntry({ ticketId: id })],
      ['costs', factories.buildCost, (api, { id }) => api.createCost({ ticketId: id })],
    ])('lists %s with the fields of the test factory', async (resource, buildRecord, createRecord) => {
      const { id } = await createRecord(target.manager, await target.manager.createTicket());

      const record = await target.technician.findRecord(resource, id);

      expect(Object.keys(record).sort()).toEqual(Object.keys(buildRecord()).sort());
    });

    it('returns 400 for an unknown field', async () => {
      const creation = target.manager.createCustomer({ colour: 'red' });

      await expect(creation).rejects.toMatchObject({ status: 400, code: 'validation_failed' });
    });

    it('returns 409 for an id that exists', async () => {
      const { id } = await target.manager.createCustomer();

      await expect(target.manager.createCustomer({ id })).rejects.toMatchObject({ status: 409, code: 'duplicate_id' });
    });

    it('answers a second deletion with 204', async () => {
      const { id } = await target.manager.createCustomer();
      await target.manager.deleteRecord('customers', id);

      expect((await target.manager.sendToDesk('DELETE', `customers/${id}`)).status).toBe(204);
    });

    it('sends the Server-Time header', async () => {
      const { headers } = await target.manager.sendToDesk('GET', 'change-cursors');

      expect(headers['server-time']).toMatch(/^\d{4}-.+\.\d{3}Z$/);
    });
  });

  describe('idempotency', () => {
    it('answers a repeated key with the first response, and changes nothing', async () => {
      const { id } = await target.manager.createTicket();
      const body = { priority: 'high', updatedAt: LATER };
      const options = { idempotencyKey: randomUUID() };
      const first = await target.manager.sendToDesk('PATCH', `tickets/${id}`, body, options);
      await target.technician.updateRecord('tickets', id, { priority: 'low', updatedAt: LATER });

      const second = await target.manager.sendToDesk('PATCH', `tickets/${id}`, body, options);

      expect(second.data).toEqual(first.data);
      expect(await target.manager.findRecord('tickets', id)).toMatchObject({ priority: 'low' });
    });

    it('does not store a refusal', async () => {
      const ticket = await target.manager.createTicket({ status: 'closed' });
      const body = { id: randomUUID(), ticketId: ticket.id, text: 'Test', done: false, doneAt: null, updatedAt: LATER };
      const options = { idempotencyKey: randomUUID() };
      const refusal = await target.manager.sendToDesk('POST', 'tasks', body, options);
      await target.manager.updateRecord('tickets', ticket.id, { status: 'open' });

      const retry = await target.manager.sendToDesk('POST', 'tasks', body, options);

      expect([refusal.status, retry.status]).toEqual([409, 201]);
    });
  });

  describe('merging', () => {
    it('keeps the later edit of each field, and lists the field that lost', async () => {
      const { id } = await target.manager.createTicket();
      await target.manager.updateRecord('tickets', id, { priority: 'urgent', updatedAt: LATER });

      const changes = { priority: 'low', status: 'on_hold', updatedAt: EARLIER };
      const response = await target.technician.updateRecord('tickets', id, changes);

      expect(response).toMatchObject({ priority: 'urgent', status: 'on_hold', supersededFields: ['priority'] });
    });

    it('clamps a future updatedAt, so that it does not block later edits', async () => {
      const { id } = await target.manager.createTicket();
      await target.manager.updateRecord('tickets', id, { priority: 'urgent', updatedAt: '2999-01-01T00:00:00.000Z' });

      expect(await target.technician.updateRecord('tickets', id, { priority: 'low' })).toMatchObject({
        priority: 'low',
      });
    });

    it('keeps the later saved filter as a whole, and lists it only to its user', async () => {
      const filter = { statuses: [], priorities: [], assignee: 'any', customerId: null, from: null, to: null };
      const { id } = target.technician;
      await target.technician.createRecord('saved-filters', { ...filter, id, sort: 'priority_desc', updatedAt: LATER });

      await target.technician.createRecord('saved-filters', {
        ...filter,
        id,
        sort: 'updated_desc',
        updatedAt: EARLIER,
      });

      expect(await target.technician.findRecord('saved-filters', id)).toMatchObject({ sort: 'priority_desc' });
      expect(await target.manager.findRecord('saved-filters', id)).toBeNull();
    });
  });

  describe('lists', () => {
    it('pages by changedAt, not by updatedAt, up to the change cursor', async () => {
      const updatedSince = await target.manager.getCursor('customers');
      await target.manager.createCustomer({ name: 'First', updatedAt: LATER });
      await target.manager.createCustomer({ name: 'Second', updatedAt: EARLIER });

      const first = await target.manager.listChanges('customers', { updatedSince, limit: 1 });
      const second = await target.manager.listChanges('customers', { updatedSince: first.nextUpdatedSince, limit: 1 });

      expect(first).toMatchObject({ items: [{ name: 'First' }], hasMore: true });
      expect(second).toMatchObject({ items: [{ name: 'Second' }], hasMore: false });
      expect(second.nextUpdatedSince).toBe(await target.manager.getCursor('customers'));
    });

    it('lists a deleted child with its parent', async () => {
      const ticket = await target.manager.createTicket();
      const task = await target.manager.createTask({ ticketId: ticket.id });
      await target.manager.deleteRecord('tasks', task.id);

      const page = await target.manager.listChanges('tasks', { updatedSince: task.changedAt });

      expect(page).toMatchObject({ items: [], deletedIds: [task.id], deletedParentIds: [ticket.id] });
    });
  });
}
