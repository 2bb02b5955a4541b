import { randomUUID } from 'node:crypto';
import { decodeBase64 } from '../fakes/base64';
import { buildReportDelivery, buildWorkSummary } from '../testing/recordFactories';
import { IMAGE_BASE64 } from '../testing/testImages';

export function describeRuleContract(target) {
  describe('customers', () => {
    it('refuses to delete a customer with a ticket, and names the counts', async () => {
      const { customerId } = await target.manager.createTicket();

      const deletion = target.manager.deleteRecord('customers', customerId);

      await expect(deletion).rejects.toMatchObject({ code: 'customer_in_use', ticketCount: 1, visitCount: 0 });
    });

    it('restores a deleted customer and its contacts for a new ticket', async () => {
      const { id: customerId } = await target.manager.createCustomer();
      const contact = await target.manager.createContact({ customerId });
      await target.manager.deleteRecord('customers', customerId);

      const { relatedRecords } = await target.technician.createTicket({ customerId });

      expect(relatedRecords).toMatchObject({ customers: [{ id: customerId }], contacts: [{ id: contact.id }] });
    });

    it('refuses a contract from a technician', async () => {
      const { id: customerId } = await target.manager.createCustomer();

      await expect(target.technician.createContract({ customerId })).rejects.toMatchObject({
        code: 'manager_required',
      });
    });
  });

  describe('tickets', () => {
    async function signOffTicket(ticketId, fields) {
      const { data } = await target.technician.uploadFile(decodeBase64(IMAGE_BASE64));
      const signature = { signerName: 'Ana Silva', imageKey: data.key, signedAt: new Date().toISOString() };
      const body = { ticketId, ...signature, workSummary: buildWorkSummary(), ...fields };
      return target.technician.createRecord('signatures', body);
    }

    it('numbers tickets consecutively', async () => {
      const first = await target.manager.createTicket();
      const second = await target.technician.createTicket();

      expect(second.number - first.number).toBe(1);
    });

    it('leaves a new ticket unassigned when its assignee has been removed', async () => {
      const ticket = await target.manager.createTicket({ assigneeId: target.removedMember.id });

      expect(ticket.assigneeId).toBeNull();
    });

    it('refuses a comment on a closed ticket', async () => {
      const ticket = await target.manager.createTicket({ status: 'closed' });

      const creation = target.technician.createComment({ ticketId: ticket.id });

      await expect(creation).rejects.toMatchObject({ status: 409, code: 'ticket_closed' });
    });

    it('computes the total of a cost, and returns its ticket as related', async () => {
      const ticket = await target.manager.createTicket();

      const cost = await target.technician.createCost({ ticketId: ticket.id, quantity: '0.5', unitPrice: '2.01' });

      expect(cost).toMatchObject({ total: '1.01', relatedRecords: { tickets: [{ id: ticket.id }] } });
    });

    it('resolves a ticket with its signature', async () => {
      const ticket = await target.manager.createTicket({ status: 'in_progress' });

      const { id, relatedRecords } = await signOffTicket(ticket.id);

      expect(relatedRecords.tickets).toMatchObject([{ status: 'resolved', signatureId: id }]);
    });

    it('answers a signature with one report delivery for each distinct recipient', async () => {
      const ticket = await target.manager.createTicket({ status: 'in_progress' });
      const reportRecipients = [' Ana@Example.com', 'ana@example.com', 'ana at home'];

      const { id, relatedRecords } = await signOffTicket(ticket.id, { reportRecipients });

      expect(relatedRecords['report-deliveries']).toMatchObject([
        { signatureId: id, recipient: 'ana@example.com', status: 'queued' },
        { signatureId: id, recipient: 'ana at home', status: 'failed', failureReason: 'invalid_address' },
      ]);
    });

    it('lists a report delivery with the fields of the test factory', async () => {
      const { id: ticketId } = await target.manager.createTicket({ status: 'in_progress' });
      const { id: signatureId } = await signOffTicket(ticketId);
      const body = { signatureId, ticketId, recipient: 'ana@example.com' };
      const { id } = await target.manager.createRecord('report-deliveries', body);

      const delivery = await target.technician.findRecord('report-deliveries', id);

      expect(Object.keys(delivery).sort()).toEqual(Object.keys(buildReportDelivery()).sort());
    });

    it('signs a closed ticket only with reopen', async () => {
      const ticket = await target.manager.createTicket({ status: 'closed' });

      await expect(signOffTicket(ticket.id)).rejects.toMatchObject({ code: 'ticket_not_signable' });
      expect((await signOffTicket(ticket.id, { reopen: true })).relatedRecords.tickets[0].status).toBe('resolved');
    });
  });

  describe('visits', () => {
    it('creates the time entry of a completed visit', async () => {
      const { technician } = target;
      const { id } = await technician.createVisit();
      await technician.runVisitAction(id, 'start-travel', { occurredAt: '2020-01-01T08:00:00.000Z' });
      await technician.runVisitAction(id, 'arrive', { occurredAt: '2020-01-01T08:35:00.000Z', mileageKm: 12.3 });

      const body = { occurredAt: '2020-01-01T09:20:00.000Z', timeEntryId: randomUUID() };
      const visit = await technician.runVisitAction(id, 'complete', body);

      expect(visit).toMatchObject({ status: 'completed', mileageKm: 12.3, mileageSource: 'gps' });
      expect(visit.relatedRecords['time-entries']).toMatchObject([{ visitId: id, minutes: 45, userId: technician.id }]);
    });

    it("moves a completed visit's time entry to its corrected finish", async () => {
      const { technician } = target;
      const { id } = await technician.createVisit();
      for (const step of ['start-travel', 'arrive', 'complete']) {
        const timeEntryId = step === 'complete' ? randomUUID() : undefined;
        await technician.runVisitAction(id, step, { occurredAt: '2020-01-01T08:00:00.000Z', timeEntryId });
      }

      const visit = await technician.updateRecord('visits', id, { completedAt: '2020-01-01T08:50:00.000Z' });

      expect(visit.relatedRecords['time-entries']).toMatchObject([{ visitId: id, minutes: 50 }]);
    });

    it('refuses a second active visit', async () => {
      const { manager } = target;
      const [first, second] = [await manager.createVisit(), await manager.createVisit()];
      await manager.runVisitAction(first.id, 'start-travel', { occurredAt: '2020-01-01T08:00:00.000Z' });

      const start = manager.runVisitAction(second.id, 'start-travel', { occurredAt: '2020-01-01T09:00:00.000Z' });

      await expect(start).rejects.toMatchObject({ code: 'visit_already_active', activeVisitId: first.id });
    });

    it('refuses to start a cancelled visit', async () => {
      const { id } = await target.technician.createVisit();
      await target.manager.runVisitAction(id, 'cancel', { occurredAt: '2020-01-01T08:00:00.000Z' });

      const start = target.technician.runVisitAction(id, 'start-travel', { occurredAt: '2020-01-01T09:00:00.000Z' });

      await expect(start).rejects.toMatchObject({ code: 'invalid_visit_transition', fromStatus: 'cancelled' });
    });

    it('keeps manual mileage against a later GPS total', async () => {
      const { id } = await target.technician.createVisit();
      await target.technician.updateRecord('visits', id, { mileageKm: 10, mileageSource: 'manual' });

      const visit = await target.technician.updateRecord('visits', id, { mileageKm: 12.3, mileageSource: 'gps' });

      expect(visit).toMatchObject({ mileageKm: 10, mileageSource: 'manual', supersededFields: [] });
    });

    it('moves the entries of a visit to the ticket that it links', async () => {
      const ticket = await target.technician.createTicket();
      const visit = await target.technician.createVisit({ customerId: ticket.customerId });
      const comment = await target.technician.createComment({ visitId: visit.id });

      const { relatedRecords } = await target.technician.updateRecord('visits', visit.id, { ticketId: ticket.id });

      expect(relatedRecords.comments).toMatchObject([{ id: comment.id, ticketId: ticket.id }]);
    });

    it('refuses an entry on a deleted visit', async () => {
      const visit = await target.technician.createVisit();
      await target.manager.deleteRecord('visits', visit.id);

      const creation = target.technician.createCost({ visitId: visit.id });

      await expect(creation).rejects.toMatchObject({ status: 422, code: 'reference_not_found', field: 'visitId' });
    });
  });
}
