import { openTestPhone } from '../../../dev/testing/openTestPhone';
import { addPhotoComment } from '../../../dev/testing/operationFactories';
import { buildTicket, buildWorkSummary, MANAGER } from '../../../dev/testing/recordFactories';
import { reconnectPhone, recoverFirstFailure } from '../../../dev/testing/recoverySteps';
import { writeOutboxImage } from '../../../dev/testing/testImages';
import { createRecord } from '../recordCommands';
import { updateTicket } from '../ticketRepository';
import { createTimeEntry } from '../timeEntryRepository';

const ticket = buildTicket({ status: 'on_hold' });

/** Queues `work` offline, on a ticket that the manager has closed meanwhile, and reconnects. */
async function sendWorkToClosedTicket(work) {
  const phone = await openTestPhone({ records: { tickets: [ticket] }, isOnline: false });
  phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { status: 'closed' });
  await phone.services.clock.advance(1000);
  await work(phone.workspace);
  await reconnectPhone(phone);
  return phone;
}

async function addSignature(workspace) {
  const image = await writeOutboxImage(workspace);
  const fields = {
    ticketId: ticket.id,
    signerName: 'Jordan Ellis',
    imageKey: image.key,
    signedAt: workspace.getCurrentTime(),
    workSummary: buildWorkSummary(),
  };
  await createRecord(workspace, 'signatures', fields, { files: [image], baseRecord: ticket });
}

it('reopens the ticket and delivers the refused comment with its photos', async () => {
  const phone = await sendWorkToClosedTicket((workspace) => addPhotoComment(workspace, ticket, 2));

  await recoverFirstFailure(phone);

  expect(phone.backend.findRecord('tickets', ticket.id).status).toBe('open');
  expect(phone.backend.listRecords('comments')[0].photoKeys).toHaveLength(2);
});

it('delivers everything that the closed ticket refused in one action', async () => {
  const phone = await sendWorkToClosedTicket(async (workspace) => {
    await addPhotoComment(workspace, ticket);
    const timeEntry = { start: workspace.getCurrentTime(), minutes: 20, billable: true, note: '' };
    await createTimeEntry(workspace, { ticketId: ticket.id }, timeEntry);
    await addSignature(workspace);
  });

  await recoverFirstFailure(phone);

  const recordCounts = ['comments', 'time-entries', 'signatures'].map((name) => phone.backend.listRecords(name).length);
  expect(recordCounts).toEqual([1, 1, 1]);
});

it('resolves the ticket when a refused status change holds back the sign-off', async () => {
  const phone = await sendWorkToClosedTicket(async (workspace) => {
    await updateTicket(workspace, ticket, { status: 'in_progress' });
    await addSignature(workspace);
  });

  await recoverFirstFailure(phone);

  expect(phone.backend.findRecord('tickets', ticket.id).status).toBe('resolved');
});

it('applies a refused status change after the reopen', async () => {
  const phone = await sendWorkToClosedTicket((workspace) => updateTicket(workspace, ticket, { status: 'in_progress' }));
  await phone.services.clock.advance(1000);

  await recoverFirstFailure(phone);

  expect(phone.backend.findRecord('tickets', ticket.id).status).toBe('in_progress');
});

it('keeps the status of a ticket that another member has reopened', async () => {
  const phone = await sendWorkToClosedTicket((workspace) => addPhotoComment(workspace, ticket));
  phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { status: 'open' });
  phone.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { status: 'in_progress' });
  await phone.syncNow();

  await recoverFirstFailure(phone);

  expect(phone.backend.findRecord('tickets', ticket.id).status).toBe('in_progress');
});
