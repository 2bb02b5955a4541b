import { recoverFirstFailure } from '../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../dev/testing/serverFixture';
import { readShownRecord, signTicket } from '../../dev/testing/workSteps';
import { updateTicket } from './ticketRepository';
import { arriveAtVisit, completeVisit } from './visitProgressRepository';

const fixture = setUpServerFixture();

async function arriveOffline({ status, clockSkewMs } = {}) {
  const ticket = await fixture.office.api.createTicket({ status });
  const visit = await fixture.technician.api.createVisit({ customerId: ticket.customerId, ticketId: ticket.id });
  const phone = await fixture.openPhone({ isOnline: false, clockSkewMs });
  await arriveAtVisit(phone.workspace, visit.id);
  return { phone, ticket, visit };
}

function saveOfficeStatus(ticket, status) {
  return fixture.office.api.updateRecord('tickets', ticket.id, { status });
}

/** Resolves to the ticket's status on the server, and the numbers of unsent operations and of everyone's conflicts. */
async function deliverWork(phone) {
  await phone.setOnline(true);
  const [{ status }] = await fixture.office.api.listRecords('tickets');
  const conflicts = await Promise.all(
    [fixture.office, fixture.technician].map(({ api }) => api.listRecords('conflicts')),
  );
  return { status, unsentCount: phone.workspace.queue.listOperations().length, conflictCount: conflicts.flat().length };
}

it('shows the ticket in progress while the arrival is unsent', async () => {
  const { phone, ticket } = await arriveOffline();

  expect(await readShownRecord(phone, 'tickets', ticket)).toMatchObject({ status: 'in_progress' });
});

it('starts an open ticket from a phone whose clock is 9 hours slow', async () => {
  const { phone } = await arriveOffline({ status: 'open', clockSkewMs: -9 * 3_600_000 });

  expect(await deliverWork(phone)).toEqual({ status: 'in_progress', unsentCount: 0, conflictCount: 0 });
});

it.each(['on_hold', 'resolved', 'closed'])('leaves a ticket that the office set to %s meanwhile', async (status) => {
  const { phone, ticket } = await arriveOffline();
  await saveOfficeStatus(ticket, status);

  expect(await deliverWork(phone)).toEqual({ status, unsentCount: 0, conflictCount: 0 });
  expect(await readShownRecord(phone, 'tickets', ticket)).toMatchObject({ status });
});

it("delivers the technician's own status after the arrival", async () => {
  const { phone, ticket } = await arriveOffline({ status: 'open' });
  await updateTicket(phone.workspace, await readShownRecord(phone, 'tickets', ticket), { status: 'open' });

  expect(await deliverWork(phone)).toEqual({ status: 'open', unsentCount: 0, conflictCount: 0 });
});

describe('a signature after an unsent arrival', () => {
  it('resolves the ticket without a conflict', async () => {
    const { phone, ticket } = await arriveOffline({ status: 'open' });
    await signTicket(phone, ticket.id);

    expect(await deliverWork(phone)).toEqual({ status: 'resolved', unsentCount: 0, conflictCount: 0 });
  });

  it('is delivered although the office moved the ticket from new to open in between', async () => {
    const { phone, ticket } = await arriveOffline();
    await saveOfficeStatus(ticket, 'open');
    phone.shiftClock(60_000);
    await signTicket(phone, ticket.id);

    expect(await deliverWork(phone)).toMatchObject({ status: 'resolved', unsentCount: 0 });
  });

  it('is delivered although the arrival is refused', async () => {
    const { phone, ticket, visit } = await arriveOffline({ status: 'open' });
    await fixture.office.api.runVisitAction(visit.id, 'cancel');
    await signTicket(phone, ticket.id);

    expect(await deliverWork(phone)).toMatchObject({ status: 'resolved', conflictCount: 0 });
  });
});

it('does not start a ticket that was set to open since, when the work is saved as a new visit', async () => {
  const { phone, ticket, visit } = await arriveOffline();
  await phone.setOnline(true);
  await phone.setOnline(false);
  await completeVisit(phone.workspace, visit.id);
  await fixture.office.api.runVisitAction(visit.id, 'cancel');
  await saveOfficeStatus(ticket, 'open');
  await phone.setOnline(true);

  await recoverFirstFailure(phone, 'saveAsNewVisit');

  expect(await deliverWork(phone)).toEqual({ status: 'open', unsentCount: 0, conflictCount: 0 });
});
