import { setUpServerFixture } from '../../dev/testing/serverFixture';
import { queueUncheckedValues, readShownRecord, signTicket } from '../../dev/testing/workSteps';
import { addComment } from './comments/commentRepository';
import { listOpenConflicts } from './conflictRepository';
import { createCost, updateCost } from './costRepository';
import { listEntries } from './entryRepository';
import { findOutdatedSignature, listSignatures } from './signatureRepository';
import { addTask, listTasks, setTaskDone } from './taskRepository';
import { createTicket } from './ticketRepository';

const HOUR_MS = 3_600_000;
const CABLE = { description: 'Cable', quantity: '1', unitPrice: '10' };

const fixture = setUpServerFixture();

async function openPhoneOnTicket(options) {
  const ticket = await fixture.office.api.createTicket({ status: 'in_progress' });
  return { ticket, ticketId: ticket.id, phone: await fixture.openPhone({ isOnline: false, ...options }) };
}

function fetchTicket(ticketId) {
  return fixture.office.api.findRecord('tickets', ticketId);
}

function fetchSignatures() {
  return fixture.office.api.listRecords('signatures');
}

describe('signing again', () => {
  /** The phone is offline and shows a ticket of `status`, signed for $10, whose cost is now $25. */
  async function openPhoneOnOutdatedSignature(status) {
    const { phone, ticketId } = await openPhoneOnTicket();
    const costId = await createCost(phone.workspace, { ticketId }, CABLE);
    await signTicket(phone, ticketId, 'Ana Silva');
    await phone.setOnline(true);
    await fixture.office.api.updateRecord('costs', costId, { unitPrice: '25' });
    await fixture.office.api.updateRecord('tickets', ticketId, { status });
    await phone.syncNow();
    await phone.setOnline(false);
    return { phone, ticketId };
  }

  async function listOfficeConflicts() {
    return listOpenConflicts((await fixture.openPhone({ member: fixture.office })).workspace);
  }

  it.each(['resolved', 'closed'])('delivers an offline signature of a %s ticket, and keeps both', async (status) => {
    const { phone, ticketId } = await openPhoneOnOutdatedSignature(status);
    const signatureId = await signTicket(phone, ticketId);

    await phone.setOnline(true);

    expect(await fetchTicket(ticketId)).toMatchObject({ status: 'resolved', signatureId });
    expect((await fetchSignatures()).map(({ workSummary }) => workSummary.costTotal)).toEqual(['10.00', '25.00']);
  });

  it('delivers two signatures, and the edit between them, that were all made offline', async () => {
    const { phone, ticketId } = await openPhoneOnTicket();
    await createCost(phone.workspace, { ticketId }, CABLE);
    await signTicket(phone, ticketId, 'Ana Silva');
    const [cost] = await listEntries(phone.workspace, 'costs', { ticketId });
    await updateCost(phone.workspace, cost, { unitPrice: '25' });
    const signatureId = await signTicket(phone, ticketId);

    await phone.setOnline(true);

    expect(await fetchTicket(ticketId)).toMatchObject({ status: 'resolved', signatureId });
    expect(await findOutdatedSignature(phone.workspace, ticketId)).toBeNull();
  });

  it("makes the new signature current although the phone's clock was set back meanwhile", async () => {
    const { phone, ticketId } = await openPhoneOnOutdatedSignature('resolved');
    phone.shiftClock(-26 * HOUR_MS);
    const signatureId = await signTicket(phone, ticketId);

    await phone.setOnline(true);

    expect((await fetchTicket(ticketId)).signatureId).toBe(signatureId);
  });

  it('tells the office when it replaces a closure that the technician had not seen', async () => {
    const { phone, ticketId } = await openPhoneOnOutdatedSignature('resolved');
    await signTicket(phone, ticketId);
    await fixture.office.api.updateRecord('tickets', ticketId, { status: 'closed' });

    await phone.setOnline(true);

    expect(await listOfficeConflicts()).toMatchObject([{ lostValues: { status: 'closed' } }]);
  });

  it('is no conflict when the technician saw that the ticket was closed', async () => {
    const { phone, ticketId } = await openPhoneOnOutdatedSignature('closed');
    phone.shiftClock(1000);
    await signTicket(phone, ticketId);

    await phone.setOnline(true);

    expect(await listOfficeConflicts()).toEqual([]);
  });
});

describe('a ticket that is created and signed offline', () => {
  it('is read with its number after the sync, while the stored summary has none', async () => {
    const customer = await fixture.office.api.createCustomer();
    const phone = await fixture.openPhone({ isOnline: false });
    const ticketId = await createTicket(phone.workspace, { customerId: customer.id, title: 'Printer offline' });
    await signTicket(phone, ticketId);

    await phone.setOnline(true);

    expect(await listSignatures(phone.workspace, ticketId)).toMatchObject([{ workSummary: { ticketNumber: 1 } }]);
    expect(await fetchSignatures()).toMatchObject([{ workSummary: { ticketNumber: null } }]);
  });
});

describe('a signature that release 1.0 queued', () => {
  it('is stored unchanged, without sites and with a comment of the year 1899', async () => {
    const { phone, ticketId } = await openPhoneOnTicket();
    await signTicket(phone, ticketId);
    const [{ workSummary: newSummary }] = await listSignatures(phone.workspace, ticketId);
    const { version, letterhead, siteAddresses, siteNames, ...oldFields } = newSummary;
    const comments = [{ authorName: 'Sam Okoro', body: 'Fixed.', createdAt: '1899-12-31T23:00:00.000Z' }];
    const workSummary = { ...oldFields, comments };
    await queueUncheckedValues(phone, { workSummary });

    await phone.setOnline(true);

    expect((await fetchSignatures())[0].workSummary).toEqual(workSummary);
  });
});

describe.each([
  ['fast', 26],
  ['slow', -26],
])('on an offline phone whose clock is 26 hours %s', (_description, skewHours) => {
  const clockSkewMs = skewHours * HOUR_MS;

  function getErrorMinutes(instant) {
    return Math.floor(Math.abs(Date.now() - Date.parse(instant)) / 60_000);
  }

  it("dates a signature by the server's clock, already before it is sent", async () => {
    const { phone, ticketId } = await openPhoneOnTicket({ clockSkewMs });

    await signTicket(phone, ticketId);

    const [{ signedAt }] = await listSignatures(phone.workspace, ticketId);
    expect(getErrorMinutes(signedAt)).toBe(0);
  });

  it("signs for a note that is dated by the server's clock", async () => {
    const { phone, ticketId } = await openPhoneOnTicket({ clockSkewMs });
    await addComment(phone.workspace, { ticketId }, { body: 'Fixed.', internal: false });
    await signTicket(phone, ticketId);

    await phone.setOnline(true);

    const [{ workSummary }] = await fetchSignatures();
    expect(getErrorMinutes(workSummary.comments[0].createdAt)).toBe(0);
  });

  it("dates a new ticket, cost and task, and a tick, by the server's clock", async () => {
    const { phone, ticket } = await openPhoneOnTicket({ clockSkewMs });
    const { workspace } = phone;
    const ticketId = await createTicket(workspace, { customerId: ticket.customerId, title: 'Scanner jams' });
    await createCost(workspace, { ticketId }, CABLE);
    await addTask(workspace, ticketId, 'Test print');
    await setTaskDone(workspace, (await listTasks(workspace, ticketId))[0], true);

    const [cost] = await listEntries(workspace, 'costs', { ticketId });
    const [task] = await listTasks(workspace, ticketId);
    const { createdAt } = await readShownRecord(phone, 'tickets', { id: ticketId });

    expect([createdAt, cost.createdAt, task.createdAt, task.doneAt].map(getErrorMinutes)).toEqual([0, 0, 0, 0]);
  });
});
