import { screen } from '@testing-library/react-native';
import { addComment } from '@repositories/comments/commentRepository';
import { createTicket, updateTicket } from '@repositories/ticketRepository';
import { addPhotoComment } from '../../../../../dev/testing/operationFactories';
import { buildTicket, CUSTOMER, MANAGER } from '../../../../../dev/testing/recordFactories';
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

  expect(await screen.findByText(/• Comment on Scanner jams/)).toBeOnTheScreen();
});

it('keeps the queue when desk data is downloaded again', async () => {
  const app = await renderRefusedComment();

  await app.user.press(await screen.findByRole('button', { name: /Download desk data again/ }));
  await app.user.press(await screen.findByRole('button', { name: 'Download' }));
  await app.waitUntilIdle();

  expect(await screen.findByRole('button', { name: 'Reopen and send' })).toBeOnTheScreen();
});

it("says so when a teammate's later edit replaces the user's", async () => {
  const app = await renderSync({ isOnline: false });
  await app.runAndSync(() => updateTicket(app.workspace, ticket, { priority: 'low' }));
  await app.advanceClock(1000);
  app.backend.actAs(MANAGER).updateRecord('tickets', ticket.id, { priority: 'urgent' });

  await app.setOnline(true);

  expect(await screen.findByText("A teammate's later edit replaced yours")).toBeOnTheScreen();
});
