import { screen } from '@testing-library/react-native';
import { addComment } from '@repositories/comments/commentRepository';
import { createLimitedStorage } from '../../../../../dev/testing/limitedStorage';
import { buildComment, buildTicket } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';

async function renderAppAndFillStorage() {
  const ticket = buildTicket();
  const comments = Array.from({ length: 5 }, () => buildComment({ ticketId: ticket.id, body: 'x'.repeat(4000) }));
  const storage = createLimitedStorage('volume');
  const app = await renderApp({ records: { tickets: [ticket], comments }, services: storage.services });
  storage.leaveBytes(0);
  await app.runAndSync(() => addComment(app.workspace, { ticketId: ticket.id }, { body: 'Replaced the fuser' }));
  return { app, storage, ticket };
}

it('says at once that downloaded data was removed', async () => {
  await renderAppAndFillStorage();

  expect(await screen.findByText('Downloaded data was removed to make room. Your work is safe.')).toBeOnTheScreen();
});

it('leads from Visits to the advice, which stays until a sync finds room', async () => {
  const { app, storage } = await renderAppAndFillStorage();
  await app.user.press(screen.getByRole('button', { name: 'Review' }));
  expect(screen.getByText(/Free up at least 100\sMB, then tap Sync now/)).toBeOnTheScreen();

  storage.removeLimit();
  await app.user.press(screen.getByRole('button', { name: 'Sync now' }));
  await app.waitUntilIdle();

  expect(screen.queryByText(/Free up at least/)).not.toBeOnTheScreen();
});

it('says why an evicted ticket cannot be shown', async () => {
  const { app, storage, ticket } = await renderAppAndFillStorage();
  storage.leaveBytes(0);
  const write = () => app.services.keyValueStorage.setItem('large', 'x'.repeat(100_000));
  await app.runAndSync(() => expect(write()).rejects.toThrow());
  const restartedApp = await app.restart();

  await restartedApp.navigate('TicketDetail', { ticketId: ticket.id });

  expect(await screen.findByText("These records can't be downloaded until you free up space.")).toBeOnTheScreen();
});
