import { readCommentDraft, saveDraftText } from '@repositories/comments/commentDraftRepository';
import { arriveAtVisit } from '@repositories/visitProgressRepository';
import { createInterruptibleStorage } from '../../dev/testing/interruptibleStorage';
import { openPhoneWithTicket } from '../../dev/testing/openTestPhone';
import { driveRoute, openTravellingPhone, waitForTracking } from '../../dev/testing/openTravellingPhone';
import { DESK, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { listKeys, openPhoneWithUnsentComment } from '../../dev/testing/sessionSteps';
import { readUnsentWork } from './unsentWorkRepository';

const SCOPE = { userId: TECHNICIAN.id, deskId: DESK.id };
const RECORD_KEY_PREFIX = `cache:v1:${TECHNICIAN.id}:${DESK.id}:records`;

async function endSession(phone, lockReason) {
  if (lockReason === 'expired') phone.backend.expireSessions();
  else phone.backend.revokeSessions();
  await phone.syncNow();
  return phone;
}

describe.each(['expired', 'revoked'])('a phone whose session is %s', (lockReason) => {
  const lockedState = { status: 'signedOut', lockReason };

  async function openLockedPhone(options) {
    const phone = await openPhoneWithUnsentComment(options);
    phone.network.failRequests('POST /comments');
    await endSession(phone, lockReason);
    phone.network.clearFaults();
    return phone;
  }

  it('stays locked when the network goes', async () => {
    const phone = await openLockedPhone();

    await phone.setOnline(false);

    expect(phone.session.getState()).toMatchObject(lockedState);
  });

  it('stays locked after an offline restart', async () => {
    const phone = await openLockedPhone();
    await phone.setOnline(false);

    const { session } = await phone.restart();

    expect(session.getState()).toMatchObject(lockedState);
  });

  it('stays locked after a restart when the lock could not be stored', async () => {
    const keyValueStorage = createInterruptibleStorage();
    const { phone } = await openPhoneWithTicket({ services: { keyValueStorage } });
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
    jest.spyOn(keyValueStorage, 'multiSet').mockRejectedValue(new Error('disk is full'));
    await endSession(phone, lockReason);
    await phone.setOnline(false);

    const { session } = await phone.restart();

    expect(session.getState().status).toBe('signedOut');
  });

  it('stays locked when the signal drops while another person signs in', async () => {
    const phone = await openLockedPhone();
    await phone.session.commands.requestSignInCode(MANAGER.email);

    await phone.setOnline(false);

    expect(phone.session.getState()).toMatchObject(lockedState);
  });

  it('is not opened by enterDesk', async () => {
    const phone = await openLockedPhone();

    phone.session.commands.enterDesk();

    expect(phone.session.getState()).toMatchObject(lockedState);
  });

  it('sends no request after a restart', async () => {
    const phone = await openLockedPhone();
    const requestCount = phone.network.listRequests('.').length;

    await phone.restart();

    expect(phone.network.listRequests('.')).toHaveLength(requestCount);
  });

  it('sends the queue with its photo after a restart and a sign-in', async () => {
    const phone = await openLockedPhone();

    await (await phone.restart()).signIn(TECHNICIAN);

    expect(phone.backend.listRecords('comments')).toMatchObject([{ photoKeys: [expect.any(String)] }]);
  });

  it('opens offline again once its user has signed in', async () => {
    const phone = await openLockedPhone();
    await phone.signIn(TECHNICIAN);
    await phone.setOnline(false);

    const { session, workspace } = await phone.restart();

    expect(session.getState().status).toBe('ready');
    expect(await workspace.records.listRecords('tickets')).toHaveLength(1);
  });

  it('does not send the queue as another user', async () => {
    const phone = await openLockedPhone();
    phone.backend.linkDesk(MANAGER);

    await phone.signIn(MANAGER);

    expect(phone.backend.listRecords('comments')).toEqual([]);
  });

  it('keeps the names that describe unsent work when another user signs in', async () => {
    const phone = await openLockedPhone({ ticket: { number: 1042, title: 'Printer offline' } });

    await (await phone.restart()).signIn(MANAGER);

    const { subjects } = await readUnsentWork(phone.services, SCOPE);
    expect(Object.values(subjects)).toEqual([
      { ticket: { number: 1042, title: 'Printer offline' }, customer: { name: 'Harbor Dental' } },
    ]);
  });

  it('keeps a comment draft', async () => {
    const { phone, ticket } = await openPhoneWithTicket();
    const parent = { ticketId: ticket.id, visitId: null };
    await saveDraftText(phone.workspace, await readCommentDraft(phone.workspace, parent), {
      body: 'Fuser is worn',
      internal: true,
    });
    await endSession(phone, lockReason);

    const restartedPhone = await phone.restart();
    await restartedPhone.signIn(TECHNICIAN);

    expect(await readCommentDraft(restartedPhone.workspace, parent)).toMatchObject({ body: 'Fuser is worn' });
  });

  it('measures a drive in full, across a restart', async () => {
    const { phone, visitId, getServerVisit } = await openTravellingPhone();
    await driveRoute(phone, { toFraction: 0.5 });
    await endSession(phone, lockReason);
    const restartedPhone = await phone.restart();
    await driveRoute(restartedPhone, { fromFraction: 0.5 });
    await restartedPhone.signIn(TECHNICIAN);

    await arriveAtVisit(restartedPhone.workspace, visitId);
    await waitForTracking(restartedPhone);

    expect(getServerVisit().mileageKm).toBe(12.3);
  });

  it('lists the drive as unsent work when another user signs in', async () => {
    const { phone } = await openTravellingPhone();
    await driveRoute(phone);
    await endSession(phone, lockReason);

    await phone.signIn(MANAGER);

    expect((await readUnsentWork(phone.services, SCOPE)).drive).toMatchObject({ mileageKm: 12.3 });
  });
});

describe("the desk's downloaded data", () => {
  it('stays when the session has expired', async () => {
    const { phone } = await openPhoneWithTicket();

    await endSession(phone, 'expired');

    expect(await phone.workspace.records.listRecords('tickets')).toHaveLength(1);
  });

  it('is deleted, with its images and temporary files, when the session is revoked', async () => {
    const phone = await openPhoneWithUnsentComment();
    const { fileStorage } = phone.services;
    const deleteTemporaryFiles = jest.spyOn(fileStorage, 'deleteTemporaryFiles');
    expect(await fileStorage.listFileNames('media')).toHaveLength(1);

    await endSession(phone, 'revoked');

    expect(await listKeys(phone, RECORD_KEY_PREFIX)).toEqual([]);
    expect(await fileStorage.listFileNames('media')).toEqual([]);
    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('is deleted at the next start when its deletion was interrupted', async () => {
    const keyValueStorage = createInterruptibleStorage();
    const { phone } = await openPhoneWithTicket({ services: { keyValueStorage } });
    keyValueStorage.failWrites({ keyPrefix: 'cache:' });
    await endSession(phone, 'revoked');
    keyValueStorage.allowWrites();
    await phone.setOnline(false);

    await phone.restart();

    expect(await listKeys(phone, RECORD_KEY_PREFIX)).toEqual([]);
  });
});

describe('a phone whose refresh token was never refused', () => {
  it.each([
    ['gets no answer', {}],
    ['gets a 503', { status: 503, code: 'database_unavailable' }],
    ["gets a proxy's 401", { status: 401, code: 'unknown' }],
  ])('stays open when its refresh %s', async (_description, failure) => {
    const { phone } = await openPhoneWithTicket();
    phone.backend.expireSessionTokens();
    phone.network.failRequests('POST /auth/refresh', failure);

    await phone.syncNow();

    expect(phone.session.getState().status).toBe('ready');
  });
});
