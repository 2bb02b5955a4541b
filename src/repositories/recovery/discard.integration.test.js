import { findFirstFailure } from '../../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../../dev/testing/serverFixture';
import { getPastInstant, queueUncheckedValues, readShownRecord, signTicket } from '../../../dev/testing/workSteps';
import { createCost, deleteCost } from '../costRepository';
import { listEntries } from '../entryRepository';
import { listSignatures } from '../signatureRepository';
import { createTicket, reopenTicket } from '../ticketRepository';
import { arriveAtVisit, completeVisit } from '../visitProgressRepository';
import { createVisit, linkVisitTicket } from '../visitRepository';
import { discardOperation } from './recoveryRepository';

const fixture = setUpServerFixture();

async function discardFirstFailure(phone) {
  await discardOperation(phone.workspace, findFirstFailure(phone).id);
  await phone.waitUntilIdle();
}

describe('discarding a refused ticket', () => {
  async function queueRefusedTicket() {
    const visit = await fixture.technician.api.createVisit();
    const phone = await fixture.openPhone({ isOnline: false });
    const ticketId = await createTicket(phone.workspace, { customerId: visit.customerId, title: 'Placeholder' });
    await queueUncheckedValues(phone, { title: '🔥🔥' });
    return { phone, visit, ticketId };
  }

  async function workOnVisit(phone, visitId) {
    await arriveAtVisit(phone.workspace, visitId, { occurredAt: getPastInstant(30) });
    await completeVisit(phone.workspace, visitId);
    await phone.setOnline(true);
  }

  it('keeps the time of a visit that was linked to it', async () => {
    const { phone, visit, ticketId } = await queueRefusedTicket();
    await linkVisitTicket(phone.workspace, visit.id, ticketId);
    await workOnVisit(phone, visit.id);

    await discardFirstFailure(phone);

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 30, ticketId: null }]);
  });

  it('keeps the time of a visit that was created for it', async () => {
    const { phone, visit, ticketId } = await queueRefusedTicket();
    const { customerId, technicianId, address, lat, lng, plannedStart, plannedEnd, notes } = visit;
    const plan = { customerId, ticketId, technicianId, address, lat, lng, plannedStart, plannedEnd, notes };
    await workOnVisit(phone, await createVisit(phone.workspace, plan));

    await discardFirstFailure(phone);

    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 30, ticketId: null }]);
  });

  it('keeps its second signature', async () => {
    const { phone, ticketId } = await queueRefusedTicket();
    await signTicket(phone, ticketId, 'First signer');
    await reopenTicket(phone.workspace, await readShownRecord(phone, 'tickets', { id: ticketId }));
    await signTicket(phone, ticketId, 'Second signer');
    await phone.setOnline(true);

    await discardFirstFailure(phone);

    expect(await listSignatures(phone.workspace, ticketId)).toMatchObject([{ signerName: 'Second signer' }]);
  });
});

describe('a second signature after a refused one', () => {
  async function signAgain() {
    const ticket = await fixture.office.api.createTicket({ status: 'in_progress' });
    const phone = await fixture.openPhone({ isOnline: false });
    await signTicket(phone, ticket.id, 'First signer');
    await fixture.office.api.updateRecord('tickets', ticket.id, { status: 'closed' });
    await phone.setOnline(true);
    await reopenTicket(phone.workspace, await readShownRecord(phone, 'tickets', ticket));
    await signTicket(phone, ticket.id, 'Second signer');
    await phone.waitUntilIdle();
    return { phone, ticket };
  }

  it('is sent', async () => {
    await signAgain();

    expect(await fixture.office.api.listRecords('signatures')).toMatchObject([{ signerName: 'Second signer' }]);
  });

  it('stays when the first is discarded', async () => {
    const { phone, ticket } = await signAgain();

    await discardFirstFailure(phone);

    expect(await listSignatures(phone.workspace, ticket.id)).toMatchObject([{ signerName: 'Second signer' }]);
  });
});

it('discards a refused cost when its row is deleted', async () => {
  const ticket = await fixture.office.api.createTicket();
  const phone = await fixture.openPhone({ isOnline: false });
  await createCost(phone.workspace, { ticketId: ticket.id }, { description: 'Fan', quantity: '1', unitPrice: '0' });
  await queueUncheckedValues(phone, { unitPrice: '-0' });
  await phone.setOnline(true);
  const [cost] = await listEntries(phone.workspace, 'costs', { ticketId: ticket.id });

  await deleteCost(phone.workspace, cost);

  expect(phone.workspace.queue.listOperations()).toEqual([]);
});
