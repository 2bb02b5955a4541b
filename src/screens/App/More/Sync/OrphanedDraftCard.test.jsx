import { screen, waitFor } from '@testing-library/react-native';
import { readCommentDraft } from '@repositories/comments/commentDraftRepository';
import { pickDraftPhotos } from '@repositories/comments/draftPhotoRepository';
import { listOutboxFileNames } from '../../../../../dev/testing/openDraftPhone';
import { buildVisit, MANAGER } from '../../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../../dev/testing/renderApp';

const visit = buildVisit();

async function saveDraftWithPhoto({ workspace }) {
  const draft = await readCommentDraft(workspace, { ticketId: null, visitId: visit.id });
  await pickDraftPhotos(workspace, { ...draft, body: 'The gate code is 4411' }, 'camera');
}

async function renderDraftOfDeletedVisit(route) {
  const app = await renderApp({ records: { visits: [visit] }, route, prepare: saveDraftWithPhoto });
  app.backend.actAs(MANAGER).deleteRecord('visits', visit.id);
  await app.syncNow();
  return app;
}

it('counts the draft of a deleted visit on the More screen', async () => {
  await renderDraftOfDeletedVisit('More');

  expect(await screen.findByText('1 change needs your attention')).toBeOnTheScreen();
});

it('opens the draft of a deleted visit from the Sync screen', async () => {
  const app = await renderDraftOfDeletedVisit('Sync');

  await app.user.press(await screen.findByText('The gate code is 4411'));

  expect(await screen.findByDisplayValue('The gate code is 4411')).toBeOnTheScreen();
});

it('deletes the photo with the draft', async () => {
  const app = await renderDraftOfDeletedVisit('Sync');

  await app.user.press(await screen.findByRole('button', { name: 'Delete draft' }));
  await app.user.press(await screen.findByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(screen.queryByText('The gate code is 4411')).toBeNull());
  expect(await listOutboxFileNames(app.workspace)).toEqual([]);
});
