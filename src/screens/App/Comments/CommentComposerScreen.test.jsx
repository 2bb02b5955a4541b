import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readCommentDraft } from '@repositories/comments/commentDraftRepository';
import { buildTicket, buildVisit } from '../../../../dev/testing/recordFactories';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButtonAndSync } from '../../../../dev/testing/screenSteps';

const TICKET = buildTicket();
const LOST_PHOTO_TEXT = 'Your phone closed Waydesk before the photo was added. Take or choose it again.';

async function renderComposer({ params, ...options } = {}) {
  const app = await renderApp({
    records: { tickets: [TICKET] },
    route: 'CommentComposer',
    params: params ?? { ticketId: TICKET.id },
    ...options,
  });
  await findBodyField();
  return app;
}

function findBodyField() {
  return screen.findByLabelText('Comment');
}

async function enterBody(body) {
  const bodyField = await findBodyField();
  await act(async () => fireEvent.changeText(bodyField, body));
}

async function leaveComposer(app, choice) {
  await pressButtonAndSync(app, 'Close');
  await pressButtonAndSync(app, choice);
  await waitFor(() => expect(screen.queryByLabelText('Comment')).toBeNull());
}

describe('posting', () => {
  it('posts a trimmed, internal comment by default', async () => {
    const app = await renderComposer();
    await enterBody('  Replaced the cable\n');

    await pressButtonAndSync(app, 'Post internal comment');

    expect(app.backend.listRecords('comments')).toMatchObject([{ body: 'Replaced the cable', internal: true }]);
  });

  it('confirms a comment on a visit', async () => {
    const visit = buildVisit();
    const app = await renderComposer({ records: { visits: [visit] }, params: { visitId: visit.id } });
    await enterBody('Gate code is 4471');

    await pressButtonAndSync(app, 'Post internal comment');

    expect(await screen.findByText('Comment saved')).toBeOnTheScreen();
  });

  it('posts a public comment once the author chooses Public', async () => {
    const app = await renderComposer();
    await enterBody('Replaced the cable');
    await app.user.press(screen.getByRole('radio', { name: 'Public' }));

    await pressButtonAndSync(app, 'Post public comment');

    expect(app.backend.listRecords('comments')).toMatchObject([{ internal: false }]);
  });

  it.each([
    ['blank', '  ', 'Write a comment before posting'],
    ['5001-character', 'x'.repeat(5001), 'Use 5000 characters or fewer'],
  ])('refuses a %s comment', async (description, body, expectedMessage) => {
    const app = await renderComposer();
    await enterBody(body);

    await pressButtonAndSync(app, 'Post internal comment');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('accepts a comment on a visit whose ticket is closed', async () => {
    const ticket = buildTicket({ status: 'closed' });
    const visit = buildVisit({ ticketId: ticket.id, status: 'on_site' });
    const app = await renderComposer({
      records: { tickets: [ticket], visits: [visit] },
      params: { visitId: visit.id },
    });
    await enterBody('Replaced the cable');

    await pressButtonAndSync(app, 'Post internal comment');

    expect(app.backend.listRecords('comments')).toMatchObject([{ visitId: visit.id, ticketId: ticket.id }]);
  });

  it('keeps the text and says why when storage fails', async () => {
    const app = await renderComposer();
    await enterBody('Replaced the cable');
    jest.spyOn(app.services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));

    await pressButtonAndSync(app, 'Post internal comment');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(await findBodyField()).toHaveDisplayValue('Replaced the cable');
  });

  it('starts empty after a comment was posted', async () => {
    const app = await renderComposer();
    await enterBody('Replaced the cable');
    await pressButtonAndSync(app, 'Post internal comment');

    await app.navigate('CommentComposer', { ticketId: TICKET.id });

    expect(await findBodyField()).toHaveDisplayValue('');
  });
});

describe('drafts', () => {
  it('keeps a resumed internal draft internal when a public comment is asked for', async () => {
    const app = await renderComposer();
    await enterBody('Quote a replacement');
    await leaveComposer(app, /Keep draft/);

    await app.navigate('CommentComposer', { ticketId: TICKET.id, isPublic: true });

    expect(await findBodyField()).toHaveDisplayValue('Quote a replacement');
    expect(screen.getByRole('radio', { name: 'Internal' })).toBeChecked();
  });

  it('starts empty after a draft was discarded', async () => {
    const app = await renderComposer();
    await enterBody('Quote a replacement');
    await leaveComposer(app, 'Discard draft');

    await app.navigate('CommentComposer', { ticketId: TICKET.id });

    expect(await findBodyField()).toHaveDisplayValue('');
  });

  it('reopens by itself, with the photo, after a termination while the camera was open', async () => {
    const app = await renderComposer();
    const { imagePicker } = app.services;
    imagePicker.pendingPhotoUris.push(...(await imagePicker.takePhoto()).uris);
    jest.spyOn(imagePicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    await enterBody('The cable is crushed');
    await pressButtonAndSync(app, 'Camera');

    await app.restart();

    expect(await findBodyField()).toHaveDisplayValue('The cable is crushed');
    expect(screen.getByText('1 of 5')).toBeOnTheScreen();
    expect(screen.queryByText(LOST_PHOTO_TEXT)).toBeNull();
  });
});

describe('a photo that was lost with the process', () => {
  async function restartWithOpenCamera() {
    const app = await renderComposer();
    jest.spyOn(app.services.imagePicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    await pressButtonAndSync(app, 'Camera');
    await app.restart();
    await findBodyField();
    return app;
  }

  it('is reported in the reopened draft', async () => {
    await restartWithOpenCamera();

    expect(screen.getByText(LOST_PHOTO_TEXT)).toBeOnTheScreen();
  });

  it('is no longer reported once another photo is added', async () => {
    const app = await restartWithOpenCamera();

    await pressButtonAndSync(app, 'Gallery');

    expect(screen.queryByText(LOST_PHOTO_TEXT)).toBeNull();
  });
});

describe('a picker that cannot open', () => {
  async function pressBlockedCamera() {
    const app = await renderComposer();
    jest.spyOn(app.services.imagePicker, 'takePhoto').mockResolvedValue({ status: 'unavailable', uris: [] });
    await pressButtonAndSync(app, 'Camera');
    return app;
  }

  it('is explained', async () => {
    await pressBlockedCamera();

    expect(screen.getByText(/can't open until Waydesk restarts/)).toBeOnTheScreen();
  });

  it('offers a restart, which stores the latest text first', async () => {
    const app = await pressBlockedCamera();
    const draftsAtRestart = [];
    jest.spyOn(app.services.appLifecycle, 'restartApp').mockImplementation(async () => {
      draftsAtRestart.push(await readCommentDraft(app.workspace, { ticketId: TICKET.id }));
    });
    await enterBody('The cable is crushed');

    await pressButtonAndSync(app, 'Restart Waydesk');

    expect(draftsAtRestart).toMatchObject([{ body: 'The cable is crushed' }]);
  });
});

describe('a denied camera', () => {
  const prepare = async ({ services }) => services.imagePicker.setCameraPermission('denied');

  it('is hidden, with a link to the settings', async () => {
    const app = await renderComposer({ prepare });

    await pressButtonAndSync(app, 'Allow camera in settings');

    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
    expect(app.services.externalLinks.openedLinks).toMatchObject([{ type: 'settings' }]);
  });

  it('is shown again when the user returns with the permission', async () => {
    const app = await renderComposer({ prepare });
    await screen.findByText('Allow camera in settings');

    await app.runAndSync(() => {
      app.services.appLifecycle.setActive(false);
      app.services.imagePicker.setCameraPermission('granted');
      app.services.appLifecycle.setActive(true);
    });

    expect(await screen.findByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  });
});
