import { fetchLinkedDesk } from '../../dev/server/apiClient.mjs';
import { expectAccessible } from './accessibility.js';
import { connectDevTools } from './devTools.js';
import { storeSession } from './storedSession.js';

/** Drives one installation of the app: a page with its own storage, pointed at `server`. */
export function createPhone({ page, server, t, previewUrl = process.env.E2E_PREVIEW_URL }) {
  const devTools = connectDevTools(page);

  /** Opens the app on whatever this phone has stored. */
  async function launch() {
    await page.goto(`${previewUrl}/?apiPort=${server.apiPort}&panel=off`);
    if (!(await page.evaluate(() => Boolean(globalThis.waydeskDevTools)))) {
      throw new Error(`The preview at ${previewUrl} did not start; see the bundler's output`);
    }
  }

  /** Stores a new session for `member`, with their linked desk if they have one, and opens the app on it. */
  async function launchSignedIn(member) {
    const session = await server.signIn(member.email);
    const desk = await fetchLinkedDesk(server.apiUrl, session.sessionToken);
    await storeSession(page, previewUrl, { ...session, desk });
    await launch();
  }

  /** Submits `email` on the sign-in screen and returns the code that the server mails. */
  async function requestSignInCode(email) {
    await server.resetRateLimits();
    await page.getByRole('textbox', { name: t('auth:signIn.email') }).fill(email);
    return server.mailReceiver.captureSignInCode(email, () =>
      page.getByRole('button', { name: t('auth:signIn.submit') }).click(),
    );
  }

  async function signIn(email) {
    const code = await requestSignInCode(email);
    await page.getByRole('textbox', { name: t('auth:code.label') }).fill(code);
  }

  async function submitDeskIdentifier(deskIdentifier) {
    await page.getByRole('textbox', { name: t('auth:connectDesk.identifier') }).fill(deskIdentifier);
    await page.getByRole('button', { name: t('auth:connectDesk.submit'), exact: true }).click();
  }

  /** Links the desk, and goes on from its confirmation to Home. */
  async function connectDesk(deskIdentifier) {
    await submitDeskIdentifier(deskIdentifier);
    await page.getByRole('button', { name: t('common:actions.continue') }).click();
  }

  /** @param {'visits' | 'tickets' | 'customers' | 'more'} tabName */
  async function openTab(tabName) {
    await page.getByRole('tab', { name: t(`common:tabs.${tabName}`) }).click();
  }

  async function expireSession(member) {
    await server.expireSessions(member.email);
    await devTools.emitPushMessage({ type: 'changed' });
  }

  return {
    page,
    devTools,
    launch,
    launchSignedIn,
    restart: launch,
    requestSignInCode,
    signIn,
    submitDeskIdentifier,
    connectDesk,
    openTab,
    expireSession,
    // Airplane mode rather than Playwright's offline mode, under which the preview could not load again on a restart.
    goOffline: () => devTools.setAirplaneMode(true),
    goOnline: () => devTools.setAirplaneMode(false),
    expectAccessible: () => expectAccessible(page),
  };
}
