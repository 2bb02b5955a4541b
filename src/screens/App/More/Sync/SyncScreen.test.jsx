import { screen } from '@testing-library/react-native';
import { addComment } from '@repositories/comments/commentRepository';
import { createTicket, updateTicket } from '@repositories/ticketRepository';
import { createUnsentWorkStorage } from '@services/storage/unsentWorkStorage';
import { openOperationQueue } from '@sync/operationQueue';
import { addPhotoComment, buildOperation } from '../../../../../dev/testing/operationFactories';
import { buildTicket, CUSTOMER, DESK, MANAGER, TECHNICIAN } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';

const ticket = buildTicket({ number: 1042 });

function renderSync(options) {
  return renderApp({ records: { tickets: [ticket] }, route: 'Sync', ...options });
}

async function renderRefusedComment() {
  const app = await renderSync();
  app.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { status: 'closed' });
  await app.runAndSync(() => addComment(app.workspace, { ticketId: ticket.id }, { body: 'Replaced the fuser.' }));
  return app;
}

it('says that all work is sent when the queue is empty', async () => {
  await renderSync();

  expect(await screen.findByText('All your work is sent')).toBeOnTheScreen();
});

it("describes a waiting change in the user's words", async () => {
  const app = await renderSync({ isOnline: false });

  await app.runAndSync(() => updateTicket(app.workspace, ticket, { status: 'in_progress' }));

  expect(await screen.findByText('#1042 set to In progress')).toBeOnTheScreen();
});

it('shows when a change is tried again', async () => {
  const app = await renderSync();
  app.network.failRequests('PATCH /tickets', { status: 503 });

  await app.runAndSync(() => updateTicket(app.workspace, ticket, { priority: 'urgent' }));

  expect(await screen.findByText('Trying again in 5 s')).toBeOnTheScreen();
});

it('shows the size of the queued photos', async () => {
  const app = await renderSync({ isOnline: false });

  await app.runAndSync(() => addPhotoComment(app.workspace, ticket));

  expect(await screen.findByText(/^Queued photos: .+ of 50 MB$/)).toBeOnTheScreen();
});

it('copies the text of a refused comment', async () => {
  const app = await renderRefusedComment();

  await app.user.press(await screen.findByRole('button', { name: 'Copy text' }));

  expect(app.services.clipboard.copiedTexts).toEqual(['Replaced the fuser.']);
});

it('keeps a refused change when the discard is not confirmed', async () => {
  const app = await renderRefusedComment();

  await app.user.press(await screen.findByRole('button', { name: 'Discard' }));
  await app.user.press(await screen.findByRole('button', { name: 'Keep' }));

  expect(app.workspace.queue.listOperations()).toHaveLength(1);
});

it('names the dependent changes before a discard', async () => {
  const app = await renderSync();
  app.network.failRequests('POST /tickets', { status: 422, code: 'reference_not_found' });
  await app.runAndSync(async () => {
    const ticketId = await createTicket(app.workspace, { customerId: CUSTOMER.id, title: 'Scanner jams' });
    await addComment(app.workspace, { ticketId }, { body: 'Rollers are worn.' });
  });

  await app.user.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(await screen.findByText(/^“Comment on Scanner jams”.*• New ticket: Scanner jams/)).toBeOnTheScreen();
});

it('keeps the queue when desk data is downloaded again', async () => {
  const app = await renderRefusedComment();

  await app.user.press(await screen.findByRole('button', { name: /Download desk data again/ }));
  await app.user.press(await screen.findByRole('button', { name: 'Download' }));
  await app.waitUntilIdle();

  expect(await screen.findByRole('button', { name: 'Reopen and send' })).toBeOnTheScreen();
});

describe('with unsent work for another desk', () => {
  async function leaveWorkOnOtherDesk({ services: { keyValueStorage } }) {
    const desk = { ...DESK, id: 'other-desk', name: 'Southport Networks', identifier: 'southport' };
    const queue = await openOperationQueue(keyValueStorage, { userId: TECHNICIAN.id, deskId: desk.id });
    await queue.enqueueOperations([buildOperation({ deskId: desk.id, payload: { title: 'Router reboots' } })]);
    await createUnsentWorkStorage(keyValueStorage, TECHNICIAN.id).writeLabels({ desk, drive: null, subjects: {} });
  }

  it('says how to send it, and not that all work is sent', async () => {
    await renderSync({ prepare: leaveWorkOnOtherDesk });

    expect(await screen.findByText(/^This work is for Southport Networks.*connect southport/)).toBeOnTheScreen();
    expect(screen.queryByText('All your work is sent')).toBeNull();
  });

  it('is announced on Visits', async () => {
    await renderSync({ prepare: leaveWorkOnOtherDesk, route: 'Visits' });

    expect(await screen.findByText('Unsent work is waiting for Southport Networks')).toBeOnTheScreen();
  });
});
