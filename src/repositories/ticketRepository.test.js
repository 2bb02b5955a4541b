import { openTestPhone } from '../../dev/testing/openTestPhone';
import { buildComment, buildTicket, buildVisit, CUSTOMER, MANAGER } from '../../dev/testing/recordFactories';
import { createTicket, createTicketWithVisit, listCustomerTickets, updateTicket } from './ticketRepository';

describe('createTicket', () => {
  it('shows a pending ticket without a number while offline', async () => {
    const { workspace } = await openTestPhone({ records: { customers: [CUSTOMER] }, isOnline: false });

    const ticketId = await createTicket(workspace, { customerId: CUSTOMER.id, title: 'Printer offline' });

    expect(await workspace.records.getRecord('tickets', ticketId)).toMatchObject({
      number: null,
      status: 'new',
      priority: 'normal',
      syncState: 'pending',
    });
  });

  it('links a started visit to the new ticket, and its comment follows', async () => {
    const visit = buildVisit({ status: 'on_site' });
    const comment = buildComment({ visitId: visit.id });
    const phone = await openTestPhone({ records: { visits: [visit], comments: [comment] } });

    const ticketId = await createTicket(phone.workspace, { visitId: visit.id, title: 'Printer offline' });
    await phone.waitUntilIdle();

    expect(phone.backend.findRecord('tickets', ticketId).customerId).toBe(visit.customerId);
    expect(phone.backend.findRecord('visits', visit.id).ticketId).toBe(ticketId);
    expect(phone.backend.findRecord('comments', comment.id).ticketId).toBe(ticketId);
  });

  it("queues nothing when the visit is another technician's", async () => {
    const visit = buildVisit({ technicianId: MANAGER.id });
    const { workspace } = await openTestPhone({ records: { visits: [visit] }, isOnline: false });

    const creation = createTicket(workspace, { visitId: visit.id, title: 'Printer offline' });

    await expect(creation).rejects.toMatchObject({ code: 'not_visit_technician' });
    expect(workspace.queue.listOperations().filter(({ resource }) => resource !== 'members')).toEqual([]);
  });
});

describe('updateTicket', () => {
  it("keeps a colleague's change to a field that the user left alone", async () => {
    const ticket = buildTicket({ priority: 'low' });
    const phone = await openTestPhone({ records: { tickets: [ticket] } });
    phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { priority: 'urgent' });
    await phone.syncNow();

    await updateTicket(phone.workspace, ticket, { title: 'Printer jams', priority: 'low' });
    await phone.waitUntilIdle();

    expect(phone.backend.findRecord('tickets', ticket.id)).toMatchObject({ title: 'Printer jams', priority: 'urgent' });
  });

  it('rejects a move from resolved to in_progress', async () => {
    const ticket = buildTicket({ status: 'resolved' });
    const { workspace } = await openTestPhone({ records: { tickets: [ticket] } });

    await expect(updateTicket(workspace, ticket, { status: 'in_progress' })).rejects.toMatchObject({
      code: 'invalid_ticket_transition',
    });
  });

  it('rejects an edit of a ticket that was closed after the user saw it', async () => {
    const ticket = buildTicket({ status: 'closed' });
    const { workspace } = await openTestPhone({ records: { tickets: [ticket] } });

    await expect(updateTicket(workspace, { ...ticket, status: 'open' }, { priority: 'high' })).rejects.toMatchObject({
      code: 'ticket_closed',
    });
  });
});

describe('listCustomerTickets', () => {
  it('lists open tickets before more recently updated resolved ones', async () => {
    const tickets = [
      buildTicket({ number: 1, status: 'open', updatedAt: '2027-01-05T09:00:00.000Z' }),
      buildTicket({ number: 2, status: 'resolved', updatedAt: '2027-01-07T09:00:00.000Z' }),
      buildTicket({ number: 3, status: 'on_hold', updatedAt: '2027-01-06T09:00:00.000Z' }),
    ];
    const { workspace } = await openTestPhone({ records: { tickets } });

    const listedTickets = await listCustomerTickets(workspace, CUSTOMER.id);

    expect(listedTickets.map(({ number }) => number)).toEqual([3, 1, 2]);
  });
});

describe('createTicketWithVisit', () => {
  it('queues no ticket when its visit is not allowed', async () => {
    const { workspace } = await openTestPhone({ records: { customers: [CUSTOMER] }, isOnline: false });
    const ticket = { customerId: CUSTOMER.id, title: 'Printer offline' };

    await expect(
      createTicketWithVisit(workspace, ticket, buildVisit({ technicianId: MANAGER.id })),
    ).rejects.toMatchObject({
      code: 'manager_required',
    });
    expect(workspace.queue.listOperations()).toEqual([]);
  });
});
