import { corruptValues, createInterruptibleStorage } from '../../dev/testing/interruptibleStorage';
import { createTestDevice, openPhoneWithTicket, startTestPhone } from '../../dev/testing/openTestPhone';
import { DESK, MANAGER, TECHNICIAN } from '../../dev/testing/recordFactories';
import { listKeys, openPhoneWithUnsentComment } from '../../dev/testing/sessionSteps';

describe('opening the app', () => {
  it('opens the cached desk without a network', async () => {
    const { phone } = await openPhoneWithTicket({ isOnline: false });

    const { session, workspace } = await phone.restart();

    expect(session.getState().status).toBe('ready');
    expect(await workspace.records.listRecords('tickets')).toHaveLength(1);
  });

  it('deletes the tokens of an earlier installation', async () => {
    const device = createTestDevice();
    await device.services.tokenStorage.writeTokens({ userId: TECHNICIAN.id, sessionToken: 'a', refreshToken: 'b' });

    await startTestPhone(device);

    expect(await device.services.tokenStorage.readTokens()).toBeNull();
  });

  it('asks for sign-in when the account is unreadable, and then sends the queue', async () => {
    const phone = await openPhoneWithUnsentComment();
    await corruptValues(phone.services.keyValueStorage, 'account');

    await (await phone.restart()).signIn(TECHNICIAN);

    expect(phone.backend.listRecords('comments')).toHaveLength(1);
  });

  it('reports a storage that cannot be read, and does not sign out', async () => {
    const { phone } = await openPhoneWithTicket();
    jest.spyOn(phone.services.keyValueStorage, 'getItem').mockRejectedValue(new Error('database is locked'));

    const { session } = await phone.restart();

    expect(session.getState()).toMatchObject({ status: 'loading', loadError: { message: 'database is locked' } });
  });
});

describe('signing in', () => {
  it('accepts the same code again when the step after its verification has failed', async () => {
    const { session, backend, network } = await startTestPhone(createTestDevice());
    await session.commands.requestSignInCode(TECHNICIAN.email);
    const credentials = { email: TECHNICIAN.email, code: backend.getSignInCode(TECHNICIAN.email) };
    network.failRequests('GET /me', { count: 1 });
    await expect(session.commands.verifySignInCode(credentials)).rejects.toMatchObject({ code: 'network_error' });

    await session.commands.verifySignInCode(credentials);

    expect(session.getState().status).toBe('needsDesk');
  });
});

describe('signing out', () => {
  it('removes the cached records, images and tokens', async () => {
    const phone = await openPhoneWithUnsentComment();

    await phone.session.commands.signOut();

    expect(await listKeys(phone, `cache:v1:${TECHNICIAN.id}:${DESK.id}:records`)).toEqual([]);
    expect(await phone.services.fileStorage.listFileNames('media')).toEqual([]);
    expect(await phone.services.tokenStorage.readTokens()).toBeNull();
  });

  it('deletes the copies that sharing, the picker and the HTTP cache have left', async () => {
    const { phone } = await openPhoneWithTicket();
    const deleteTemporaryFiles = jest.spyOn(phone.services.fileStorage, 'deleteTemporaryFiles');

    await phone.session.commands.signOut();

    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  it('keeps unsent work until the same user returns, even after another user', async () => {
    const phone = await openPhoneWithUnsentComment();
    phone.backend.linkDesk(MANAGER);
    await phone.session.commands.signOut();
    await phone.signIn(MANAGER);
    await phone.session.commands.signOut();

    await (await phone.restart()).signIn(TECHNICIAN);

    expect(phone.backend.listRecords('comments')).toMatchObject([{ authorId: TECHNICIAN.id }]);
  });

  it('finishes an interrupted clearing of the cache at the next start', async () => {
    const keyValueStorage = createInterruptibleStorage();
    const { phone } = await openPhoneWithTicket({ services: { keyValueStorage } });
    keyValueStorage.failWrites({ keyPrefix: 'cache:' });
    await Promise.allSettled([phone.session.commands.signOut()]);
    keyValueStorage.allowWrites();

    await phone.restart();

    expect(await listKeys(phone, 'cache:')).toEqual([]);
  });

  it('deletes the tokens even when the cache cannot be cleared', async () => {
    const keyValueStorage = createInterruptibleStorage();
    const { phone } = await openPhoneWithTicket({ services: { keyValueStorage } });
    keyValueStorage.failWrites({ keyPrefix: 'cache:' });

    await phone.session.commands.signOut();

    expect(await phone.services.tokenStorage.readTokens()).toBeNull();
  });
});

describe('a removed member', () => {
  it('leaves the desk, and keeps the unsent work without marking it as failed', async () => {
    const phone = await openPhoneWithUnsentComment();
    const { queue } = phone.workspace;
    phone.backend.removeMember(TECHNICIAN);

    await phone.syncNow();

    expect(phone.session.getState()).toMatchObject({ status: 'needsDesk', removedDesk: { id: DESK.id } });
    expect(queue.listOperations()).toMatchObject([{ isFailed: false }]);
  });
});
