import { createAccountStorage } from '@services/storage/accountStorage';
import { startTestServer } from '../server/testServer.mjs';
import { createServerDevice } from './createServerDevice';
import { startTestPhone } from './openTestPhone';

/**
 * Gives the calling test file the real server with one desk, which is reset before each test. `office` is its manager,
 * Maya Reyes; `technician` is Sam Okoro, and `colleague` Lucía Ferreira. Each has an `api` client.
 * @param {(fixture: object) => Promise<void>} [prepare] runs once, and every test starts from its result
 */
export function setUpServerFixture(prepare) {
  const fixture = { openPhone, signIn, reconnect };
  let phones = [];
  let initialState;

  beforeAll(async () => {
    const server = await startTestServer();
    const desk = await server.createDesk();
    const colleague = await desk.addMember({ displayName: 'Lucía Ferreira' });
    Object.assign(fixture, { server, desk, office: desk.manager, technician: desk.technician, colleague });
    await prepare?.(fixture);
    initialState = await server.createBackup();
  });
  afterEach(async () => {
    await Promise.all(phones.map((phone) => phone.session.closeSession()));
    phones = [];
    await initialState.restore();
  });
  afterAll(() => fixture.server.stop());

  /** Opens a synced test phone. Its time runs with the server's, plus what `shiftClock(durationMs)` has added. */
  async function openPhone({ member = fixture.technician, isOnline = true, clockSkewMs = 0 } = {}) {
    let skewMs = clockSkewMs;
    const { network, services } = createServerDevice(fixture.server.apiUrl, () => Date.now() + skewMs);

    await services.tokenStorage.writeTokens({ userId: member.id, ...member.tokens });
    await createAccountStorage(services.keyValueStorage).writeAccount(
      await member.api.sendAuthorizedRequest('GET', '/me'),
    );
    const phone = await startTestPhone({ network, services });
    phones.push(phone);
    await phone.setOnline(isOnline);
    return Object.assign(phone, { shiftClock: (durationMs) => (skewMs += durationMs) });
  }

  async function signIn(phone, { email }) {
    const { commands } = phone.session;
    await fixture.server.resetRateLimits();
    const code = await fixture.server.mailReceiver.captureSignInCode(email, () => commands.requestSignInCode(email));
    await commands.verifySignInCode({ email, code });
    await phone.waitUntilIdle();
  }

  /** Takes the phone online, and signs its user in again if it locks, as it does after a restored backup. */
  async function reconnect(phone) {
    await phone.setOnline(true);
    const { user, lockReason } = phone.session.getState();
    if (lockReason) await signIn(phone, user);
  }

  return fixture;
}
