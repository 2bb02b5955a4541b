import { listOutboxFileNames, openDraftPhone } from '../../../dev/testing/openDraftPhone';
import { MANAGER, TECHNICIAN } from '../../../dev/testing/recordFactories';
import {
  discardCommentDraft,
  listOrphanedDrafts,
  postCommentDraft,
  readCommentDraft,
  saveDraftText,
} from './commentDraftRepository';
import { addComment } from './commentRepository';
import { pickDraftPhotos } from './draftPhotoRepository';

const TEXT = { body: 'Replaced the cable', internal: false };

async function switchUser(phone, member) {
  await phone.session.commands.signOut();
  await phone.signIn(member);
  return phone.session.getState().workspace;
}

it('starts a draft as internal', async () => {
  const { draft } = await openDraftPhone();

  expect(draft).toMatchObject({ body: '', internal: true, photos: [] });
});

it('keeps text and photos across a restart', async () => {
  const { phone, draft, parent } = await openDraftPhone();
  await pickDraftPhotos(phone.workspace, { ...draft, ...TEXT }, 'gallery');

  const { workspace } = await phone.restart();

  expect(await readCommentDraft(workspace, parent)).toMatchObject({ ...TEXT, photos: [{}, {}] });
});

it('does not show a draft to the next user of the phone', async () => {
  const { phone, draft, parent } = await openDraftPhone();
  await pickDraftPhotos(phone.workspace, { ...draft, ...TEXT }, 'camera');
  phone.backend.linkDesk(MANAGER);

  const workspace = await switchUser(phone, MANAGER);

  expect(await readCommentDraft(workspace, parent)).toMatchObject({ body: '', photos: [] });
});

it('shows a draft again when its author signs back in', async () => {
  const { phone, draft, parent } = await openDraftPhone();
  await pickDraftPhotos(phone.workspace, { ...draft, ...TEXT }, 'camera');

  const workspace = await switchUser(phone, TECHNICIAN);

  expect(await readCommentDraft(workspace, parent)).toMatchObject({ ...TEXT, photos: [{}] });
});

it('delivers the text and photos of a posted draft', async () => {
  const { phone, workspace, draft } = await openDraftPhone();
  await pickDraftPhotos(workspace, draft, 'gallery');

  await postCommentDraft(workspace, draft, TEXT);
  await phone.waitUntilIdle();

  expect(phone.backend.listRecords('comments')).toMatchObject([{ ...TEXT, photoKeys: phone.backend.listImageKeys() }]);
  expect(phone.backend.listImageKeys()).toHaveLength(2);
});

it('deletes the local files of a delivered draft', async () => {
  const { phone, workspace, draft } = await openDraftPhone();
  await pickDraftPhotos(workspace, draft, 'gallery');

  await postCommentDraft(workspace, draft, TEXT);
  await phone.waitUntilIdle();

  expect(await listOutboxFileNames(workspace)).toEqual([]);
});

it('queues one comment when a draft is posted twice at once', async () => {
  const { workspace, draft } = await openDraftPhone({ isOnline: false });

  await Promise.all([postCommentDraft(workspace, draft, TEXT), postCommentDraft(workspace, draft, TEXT)]);

  expect(workspace.queue.listOperations().filter(({ resource }) => resource === 'comments')).toHaveLength(1);
});

it('does not offer a draft whose comment was queued just before a termination', async () => {
  const { phone, draft, parent } = await openDraftPhone({ isOnline: false });
  await saveDraftText(phone.workspace, draft, TEXT);
  await addComment(phone.workspace, parent, { id: draft.id, ...TEXT });

  const { workspace } = await phone.restart();

  expect((await readCommentDraft(workspace, parent)).body).toBe('');
});

it('keeps the draft when the ticket is closed', async () => {
  const { workspace, draft, parent } = await openDraftPhone({ ticketStatus: 'closed' });
  await pickDraftPhotos(workspace, { ...draft, ...TEXT }, 'camera');

  await expect(postCommentDraft(workspace, draft, TEXT)).rejects.toMatchObject({ code: 'ticket_closed' });

  expect(await readCommentDraft(workspace, parent)).toMatchObject({ ...TEXT, photos: [{}] });
});

it('deletes the text and files of a discarded draft', async () => {
  const { workspace, draft, parent } = await openDraftPhone();
  await pickDraftPhotos(workspace, { ...draft, ...TEXT }, 'gallery');

  await discardCommentDraft(workspace, draft);

  expect((await readCommentDraft(workspace, parent)).body).toBe('');
  expect(await listOutboxFileNames(workspace)).toEqual([]);
});

it('does not list a draft as orphaned while its ticket exists', async () => {
  const { workspace, draft } = await openDraftPhone();
  await saveDraftText(workspace, draft, TEXT);

  expect(await listOrphanedDrafts(workspace)).toEqual([]);
});
