import { describe, expect, it } from 'vitest';
import { listRecords } from './support/client.js';
import { createRecord, createTicket, createVisit, getInstant, patchRecord, updateRecord } from './support/factories.js';
import { createTeam, setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function createTeamWithCost() {
  const team = await createTeam(server);
  const ticket = await createTicket(team.manager);
  return { ...team, ticket, cost: await createRecord(team.manager, 'costs', { ticketId: ticket.id }) };
}

function deleteSeenRecord(client, resource, record, time) {
  return client.delete(`${resource}/${record.id}?updatedAt=${getInstant(time)}&baseChangedAt=${record.changedAt}`);
}

function savePrice(client, cost, time) {
  return patchRecord(client, 'costs', cost.id, {
    unitPrice: '25',
    baseValues: { unitPrice: cost.unitPrice },
    updatedAt: getInstant(time),
  });
}

describe.each(['deletion', 'edit'])('a deletion and a later edit, of which the %s arrives first', (first) => {
  async function sendBoth() {
    const { manager, technician, cost } = await createTeamWithCost();
    const requests = [
      () => deleteSeenRecord(technician, 'costs', cost, '09:00'),
      () => savePrice(manager, cost, '10:00'),
    ];
    for (const sendRequest of first === 'deletion' ? requests : requests.reverse()) await sendRequest();
    return { manager, technician };
  }

  it('leave the edited record', async () => {
    const { manager } = await sendBoth();

    expect(await listRecords(manager, 'costs')).toMatchObject([{ unitPrice: '25' }]);
  });

  it('tell the deleter', async () => {
    const { manager, technician } = await sendBoth();

    expect(await listRecords(technician, 'conflicts')).toMatchObject([
      { kind: 'deletion', replacedBy: manager.userId },
    ]);
  });
});

it('keeps an earlier edit for its author when a deletion removes it unseen', async () => {
  const { manager, technician, cost } = await createTeamWithCost();
  await savePrice(manager, cost, '09:00');

  await deleteSeenRecord(technician, 'costs', cost, '10:00');

  expect(await listRecords(manager, 'conflicts')).toMatchObject([{ lostValues: { unitPrice: '25' } }]);
});

it('deletes a record whose later edit the deleter has seen', async () => {
  const { manager, technician, cost } = await createTeamWithCost();
  const { body: editedCost } = await savePrice(manager, cost, '10:00');

  expect((await deleteSeenRecord(technician, 'costs', editedCost, '09:00')).status).toBe(204);
});

it('refuses an edit that is earlier than the deletion, and names the deleter', async () => {
  const { manager, technician, cost } = await createTeamWithCost();
  await deleteSeenRecord(technician, 'costs', cost, '10:00');

  expect((await savePrice(manager, cost, '09:00')).body).toMatchObject({ status: 404, changedBy: technician.userId });
});

it('refuses an edit that is between two deletions', async () => {
  const { manager, technician, colleague, cost } = await createTeamWithCost();
  await deleteSeenRecord(technician, 'costs', cost, '09:00');
  await deleteSeenRecord(colleague, 'costs', cost, '11:00');

  expect((await savePrice(manager, cost, '10:00')).status).toBe(404);
});

it('does not restore a cost on a closed ticket', async () => {
  const { manager, technician, ticket, cost } = await createTeamWithCost();
  await deleteSeenRecord(technician, 'costs', cost, '09:00');
  await updateRecord(manager, 'tickets', ticket.id, { status: 'closed' });

  const response = await patchRecord(technician, 'costs', cost.id, { baseValues: {}, updatedAt: getInstant('10:00') });

  expect(response.body.code).toBe('ticket_closed');
});

it("does not let a technician restore a colleague's visit", async () => {
  const { technician, colleague } = await createTeam(server);
  const visit = await createVisit(colleague);
  await deleteSeenRecord(colleague, 'visits', visit, '09:00');

  await patchRecord(technician, 'visits', visit.id, { baseValues: {}, updatedAt: getInstant('10:00') });

  expect(await listRecords(colleague, 'visits')).toEqual([]);
});

it('restores an entry on the ticket that its visit has gained since', async () => {
  const { technician } = await createTeam(server);
  const ticket = await createTicket(technician);
  const visit = await createVisit(technician, { customerId: ticket.customerId });
  const cost = await createRecord(technician, 'costs', { visitId: visit.id });
  await deleteSeenRecord(technician, 'costs', cost, '09:00');
  await updateRecord(technician, 'visits', visit.id, { ticketId: ticket.id });

  expect((await savePrice(technician, cost, '10:00')).body.ticketId).toBe(ticket.id);
});

describe('a contact of a deleted customer', () => {
  async function deleteCustomerWithContact() {
    const team = await createTeam(server);
    const customer = await createRecord(team.manager, 'customers');
    const contact = await createRecord(team.manager, 'contacts', { customerId: customer.id });
    await deleteSeenRecord(team.manager, 'customers', { ...customer, changedAt: contact.changedAt }, '09:00');
    return { ...team, customer, contact };
  }

  it("restores the customer when it is edited later, as one conflict of the deleter's", async () => {
    const { manager, technician, customer, contact } = await deleteCustomerWithContact();

    await updateRecord(technician, 'contacts', contact.id, {
      role: 'Owner',
      baseValues: { role: '' },
      updatedAt: getInstant('10:00'),
    });

    expect(await listRecords(manager, 'conflicts')).toMatchObject([{ kind: 'deletion', recordId: customer.id }]);
  });

  it('does not come back with the customer once someone has deleted it too', async () => {
    const { technician, customer, contact } = await deleteCustomerWithContact();
    await deleteSeenRecord(technician, 'contacts', contact, '10:00');

    await createTicket(technician, { customerId: customer.id });

    expect(await listRecords(technician, 'contacts')).toEqual([]);
  });
});
