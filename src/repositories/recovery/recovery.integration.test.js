import { readFailureCard } from '../../../dev/testing/failureTexts';
import { addPhotoComment } from '../../../dev/testing/operationFactories';
import { listOfferedActions, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { setUpServerFixture } from '../../../dev/testing/serverFixture';
import { addTime, queueUncheckedValues, readShownRecord, signTicket } from '../../../dev/testing/workSteps';
import { createContact } from '../contactRepository';
import { deleteCustomer, updateCustomer } from '../customerRepository';
import { listSignatures } from '../signatureRepository';
import { setTaskDone } from '../taskRepository';
import { createTicket, updateTicket } from '../ticketRepository';
import { updateVisit } from '../visitRepository';

const fixture = setUpServerFixture();

describe('the card of a refused change', () => {
  it('names a ticked task and who deleted it', async () => {
    const ticket = await fixture.office.api.createTicket();
    const task = await fixture.office.api.createTask({ ticketId: ticket.id, text: 'Replace the toner' });
    const phone = await fixture.openPhone({ isOnline: false });
    await setTaskDone(phone.workspace, task, true);
    await fixture.office.api.deleteRecord('tasks', task.id);

    await phone.setOnline(true);

    expect(await readFailureCard(phone)).toMatchObject({
      title: 'Task ticked on #1',
      content: 'Replace the toner',
      message: 'This task was deleted by Maya Reyes. Your change is safe on this phone.',
    });
  });

  it('names an edited customer and who deleted it', async () => {
    const customer = await fixture.office.api.createCustomer();
    const phone = await fixture.openPhone({ isOnline: false });
    await updateCustomer(phone.workspace, customer, { notes: 'Rear door' });
    await fixture.office.api.deleteRecord('customers', customer.id);

    await phone.setOnline(true);

    expect(await readFailureCard(phone)).toMatchObject({
      title: 'Changes to Harbor Dental',
      message: 'This customer was deleted by Maya Reyes. Your change is safe on this phone.',
    });
  });

  it('names who has an edited visit now, and says that nothing can be sent', async () => {
    const visit = await fixture.technician.api.createVisit();
    const phone = await fixture.openPhone({ isOnline: false });
    await updateVisit(phone.workspace, visit, { notes: 'Bring a ladder' });
    await fixture.office.api.updateRecord('visits', visit.id, { technicianId: fixture.colleague.id });

    await phone.setOnline(true);

    expect(await readFailureCard(phone)).toMatchObject({
      title: 'Changes to the visit to Harbor Dental',
      message: 'This visit is now assigned to Lucía Ferreira. There is nothing that can be sent.',
    });
  });

  it('says why a customer cannot be deleted any more', async () => {
    const customer = await fixture.office.api.createCustomer();
    const phone = await fixture.openPhone({ isOnline: false });
    await deleteCustomer(phone.workspace, customer.id);
    await fixture.office.api.createTicket({ customerId: customer.id });

    await phone.setOnline(true);

    expect((await readFailureCard(phone)).message).toBe(
      "This customer has 1 ticket and can't be deleted. There is nothing that can be sent.",
    );
  });

  it('offers no action until the phone has downloaded what caused the refusal', async () => {
    const ticket = await fixture.office.api.createTicket();
    const phone = await fixture.openPhone({ isOnline: false });
    await addTime(phone, { ticketId: ticket.id });
    await fixture.office.api.updateRecord('tickets', ticket.id, { status: 'closed' });
    phone.network.failRequests('GET /change-cursors');

    await phone.setOnline(true);

    expect(await listOfferedActions(phone)).toEqual([]);
  });
});

describe('a description that was saved with an assignee who was removed meanwhile', () => {
  async function refuseEdit() {
    const ticket = await fixture.office.api.createTicket();
    const phone = await fixture.openPhone({ isOnline: false });
    await updateTicket(phone.workspace, ticket, { description: 'Fuser is worn', assigneeId: fixture.colleague.id });
    await fixture.desk.removeMember(fixture.colleague);
    await phone.setOnline(true);
    return phone;
  }

  it('has a card that names the assignee', async () => {
    const { message } = await readFailureCard(await refuseEdit());

    expect(message).toContain('Lucía Ferreira is no longer a member of this desk.');
  });

  it('can be sent without the assignee', async () => {
    await recoverFirstFailure(await refuseEdit());

    expect(await fixture.office.api.listRecords('tickets')).toMatchObject([
      { description: 'Fuser is worn', assigneeId: null },
    ]);
  });
});

describe('a refused ticket with time and a signature', () => {
  async function refuseTicket(title) {
    const { id: customerId } = await fixture.office.api.createCustomer();
    const phone = await fixture.openPhone({ isOnline: false });
    const id = await createTicket(phone.workspace, { customerId, title: 'Placeholder' });
    await queueUncheckedValues(phone, { title });
    await addTime(phone, { ticketId: id });
    await signTicket(phone, id);
    await phone.setOnline(true);
    return { phone, ticket: await readShownRecord(phone, 'tickets', { id }) };
  }

  async function expectDelivered(title) {
    expect(await fixture.office.api.listRecords('tickets')).toMatchObject([{ title, status: 'resolved' }]);
    expect(await fixture.office.api.listRecords('time-entries')).toMatchObject([{ minutes: 45 }]);
    expect(await fixture.office.api.listRecords('signatures')).toMatchObject([{ workSummary: { totalMinutes: 45 } }]);
  }

  it('is delivered whole after a short title is corrected on its card', async () => {
    const { phone } = await refuseTicket('🔥🔥');

    await recoverFirstFailure(phone, 'correct', { values: { title: 'Smoke from the rack' } });

    await expectDelivered('Smoke from the rack');
  });

  it('is delivered whole after a short title is corrected in the form', async () => {
    const { phone, ticket } = await refuseTicket('🔥🔥');

    await updateTicket(phone.workspace, ticket, { title: 'Smoke from the rack' });
    await phone.waitUntilIdle();

    await expectDelivered('Smoke from the rack');
  });

  it('is delivered whole without the NUL in its title', async () => {
    const { phone } = await refuseTicket('Printer\0 offline');

    await recoverFirstFailure(phone, 'cleanAndSend');

    await expectDelivered('Printer offline');
  });

  it('has a card that leads with the signature', async () => {
    const { phone } = await refuseTicket('🔥🔥');

    expect((await readFailureCard(phone)).title).toBe('Sign-off for 🔥🔥');
  });
});

describe('a signature behind a refused "in progress"', () => {
  async function refuseStatus() {
    const ticket = await fixture.office.api.createTicket();
    const phone = await fixture.openPhone({ isOnline: false });
    await fixture.office.api.updateRecord('tickets', ticket.id, { status: 'closed' });
    phone.shiftClock(5_000);
    await signTicket(phone, ticket.id);
    await phone.setOnline(true);
    return { phone, ticket };
  }

  it('leads the card', async () => {
    const { phone } = await refuseStatus();

    expect(await readFailureCard(phone)).toMatchObject({
      title: 'Sign-off for #1',
      message: 'This ticket was closed by Maya Reyes before your change arrived. The signature is safe on this phone.',
    });
  });

  it('is marked as not sent', async () => {
    const { phone, ticket } = await refuseStatus();

    expect(await listSignatures(phone.workspace, ticket.id)).toMatchObject([{ syncState: 'failed', isRefused: true }]);
  });
});

it('restores a deleted customer for a contact that was added offline', async () => {
  const customer = await fixture.office.api.createCustomer();
  const phone = await fixture.openPhone({ isOnline: false });
  await createContact(phone.workspace, customer.id, { name: 'Front Desk' });
  await fixture.office.api.deleteRecord('customers', customer.id);

  await phone.setOnline(true);

  expect(await fixture.office.api.listRecords('customers')).toMatchObject([{ id: customer.id }]);
  expect(await fixture.office.api.listRecords('contacts')).toMatchObject([{ name: 'Front Desk' }]);
});

it('sends a comment without its photo of 0 bytes', async () => {
  const ticket = await fixture.office.api.createTicket();
  const phone = await fixture.openPhone({ isOnline: false });
  const [emptyPhoto, photo] = await addPhotoComment(phone.workspace, ticket, 2);
  await phone.services.fileStorage.writeBytes(emptyPhoto.path, new Uint8Array());
  await phone.setOnline(true);

  await recoverFirstFailure(phone, 'sendWithoutPhotos');

  expect(await fixture.office.api.listRecords('comments')).toMatchObject([{ photoKeys: [photo.key] }]);
});

it("reassigns a removed member's scheduled visit that has a comment", async () => {
  const visit = await fixture.colleague.api.createVisit();
  await fixture.colleague.api.createComment({ visitId: visit.id });
  await fixture.desk.removeMember(fixture.colleague);
  const phone = await fixture.openPhone({ member: fixture.office });

  await updateVisit(phone.workspace, visit, { technicianId: fixture.technician.id });
  await phone.waitUntilIdle();

  expect(await fixture.office.api.listRecords('visits')).toMatchObject([{ technicianId: fixture.technician.id }]);
});
