import { screen, waitFor } from '@testing-library/react-native';
import { openDialog, signIn } from '../../../../dev/testing/accountSteps';
import { buildTicket, buildVisit, TECHNICIAN } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenSteps';
import { IMAGE_BASE64 } from '../../../../dev/testing/testImages';
import { listDeskKeys, queueUnsentComment } from '../../../../dev/testing/unsentWorkScenarios';

const NOTICE_TITLE = "You're no longer a member of Northside IT";

async function renderRemovedMember(options) {
  const app = await renderApp(options);
  app.backend.removeMember(TECHNICIAN);
  await app.runAndSync(() => app.services.pushGateway.emitMessage({ type: 'changed' }));
  await screen.findByRole('heading', { name: NOTICE_TITLE });
  return app;
}

function renderRemovedMemberWithComment() {
  const ticket = buildTicket();
  return renderRemovedMember({ records: { tickets: [ticket] }, prepare: (phone) => queueUnsentComment(phone, ticket) });
}

it('clears the cache', async () => {
  const app = await renderRemovedMember({ records: { tickets: [buildTicket()] } });

  await waitFor(async () => expect(await listDeskKeys(app.services)).toEqual([]));
});

it('stops GPS', async () => {
  const app = await renderRemovedMember({
    records: { visits: [buildVisit({ status: 'travelling' })] },
    prepare: ({ services }) => services.locationService.requestForegroundPermission(),
  });

  await waitFor(() => expect(app.services.locationService.isTracking()).toBe(false));
});

it('shows the notice and the unsent work again after a restart', async () => {
  await (await renderRemovedMemberWithComment()).restart();

  expect(await screen.findByText('Comment on #1')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: NOTICE_TITLE })).toBeOnTheScreen();
});

it('shares the unsent work with its photo', async () => {
  const app = await renderRemovedMemberWithComment();

  await pressButton(app, 'Share as PDF');

  await waitFor(() =>
    expect(app.services.documentSharing.sharedDocuments).toMatchObject([
      { fileName: 'Unsent work northside-it-7k2.pdf', content: expect.stringContaining(IMAGE_BASE64) },
    ]),
  );
});

it('deletes the unsent work after a confirmation', async () => {
  const app = await renderRemovedMemberWithComment();
  const dialog = await openDialog(app, 'Delete');

  await app.user.press(dialog.getByRole('button', { name: 'Delete' }));

  await screen.findByText('Unsent work deleted');
  expect(await listDeskKeys(app.services)).toEqual([]);
});

it('offers the unsent work again after signing out and in', async () => {
  const app = await renderRemovedMemberWithComment();
  await pressButton(app, 'Sign out');

  await signIn(app, TECHNICIAN);

  expect(await screen.findByRole('button', { name: 'Share as PDF' })).toBeOnTheScreen();
});
