import pLimit from 'p-limit';
import { createApiClient, isMembershipLost } from '@services/api/apiClient';
import { fetchAccount, revokeSession, startSignIn, verifySignIn } from '@services/api/authApi';
import { linkDesk, unlinkDesk } from '@services/api/deskApi';
import { createEmitter } from '@services/emitter';
import { createAccountStorage } from '@services/storage/accountStorage';
import { removeAllDownloadedData } from '@sync/workspace';
import { adoptUnsentWork } from './unsentWorkAdoption';
import { saveUnsentWorkLabels } from './unsentWorkLabels';
import { createWorkspaceHolder } from './workspaceHolder';

/**
 * @typedef {object} SessionState
 * @property {'loading'|'signedOut'|'needsDesk'|'ready'} status
 * @property {object|null} user
 * @property {object|null} desk set with status 'needsDesk' while the link awaits `enterDesk`
 * @property {import('@sync/workspace').Workspace|null} workspace stays open while the session is expired
 * @property {boolean} isExpired the status is 'signedOut' because the server ended the session
 * @property {object|null} removedDesk the desk that removed the user, until `dismissRemovedDesk`
 * @property {Error|null} loadError why `restoreSession` could not read the phone's storage
 */

const EMPTY_STATE = { user: null, desk: null, workspace: null, isExpired: false, removedDesk: null, loadError: null };

/** Holds who is signed in and which desk is open. Commands reject with an error that has a `code`. */
export function createSession(services) {
  const { apiTransport, keyValueStorage, tokenStorage, connectivityService } = services;
  const accountStorage = createAccountStorage(keyValueStorage);
  const workspaces = createWorkspaceHolder(services);
  const changes = createEmitter();
  const runExclusive = pLimit(1);
  let state = { ...EMPTY_STATE, status: 'loading' };
  let apiClient = null;
  let verifiedSignIn = null;

  function setState(nextState) {
    state = { ...state, ...nextState };
    changes.emit();
  }

  function switchApiUser(userId) {
    if (apiClient?.userId === userId) return;
    apiClient?.abortRequests();
    apiClient = createApiClient({ services, userId, onAccessLost: handleAccessLost });
  }

  async function openAccount({ user, desk, removedDesk = null }, status = desk ? 'ready' : 'needsDesk') {
    const workspace = desk && (await workspaces.openWorkspace({ apiClient, user, desk }));
    setState({ ...EMPTY_STATE, status, user, desk, removedDesk, workspace });
  }

  async function saveAccount(account, status) {
    await accountStorage.writeAccount(account);
    await openAccount(account, status);
  }

  /**
   * Leaves the screens of the open desk, then removes its downloaded data. The labels are what finds unsent work later.
   */
  async function leaveDesk(storeAccount, nextState) {
    // Unsent work is kept even without its labels, so a failure here must not keep the user on the desk.
    if (state.workspace) await Promise.allSettled([saveUnsentWorkLabels(state.workspace)]);
    await storeAccount();
    setState({ ...nextState, desk: null, workspace: null });
    // The user has left by now. If storage fails here, the next start removes the data.
    await Promise.allSettled([workspaces.closeWorkspace()]);
  }

  async function restoreSession() {
    try {
      const account = await accountStorage.readAccount();
      if (!account?.desk) {
        // The process may have ended during a sign-out, before GPS was stopped and the cache was cleared.
        await workspaces.closeWorkspace();
        await removeAllDownloadedData(services);
      }
      if (account) {
        switchApiUser(account.user.id);
        await openAccount(account);
      } else {
        // The iOS keychain outlives the app, so tokens without an account are left from an earlier installation.
        await tokenStorage.deleteTokens();
        setState({ ...EMPTY_STATE, status: 'signedOut' });
      }
    } catch (loadError) {
      setState({ loadError });
    }
  }

  function requestSignInCode(email) {
    return startSignIn(apiTransport, normalizeInput(email));
  }

  async function verifySignInCode({ email, code }) {
    // A code works once, so a repeat after a later step has failed reuses the first answer.
    const credentials = { email: normalizeInput(email), code };
    if (verifiedSignIn?.email !== credentials.email || verifiedSignIn.code !== code) {
      verifiedSignIn = { ...credentials, ...(await verifySignIn(apiTransport, credentials)) };
    }
    if (state.user && state.user.id !== verifiedSignIn.user.id) await clearAccount();
    await adoptUnsentWork(services, verifiedSignIn.user);

    switchApiUser(verifiedSignIn.user.id);
    await apiClient.saveTokens(verifiedSignIn);
    const { user, desk } = await fetchAccount(apiClient);
    // After an expiry the open desk stays, so that its queue is either sent or reported as refused.
    await saveAccount({ user, desk: state.desk ?? desk, removedDesk: state.removedDesk });
    verifiedSignIn = null;
  }

  async function connectDesk(deskIdentifier) {
    const desk = await linkDesk(apiClient, normalizeInput(deskIdentifier));
    await saveAccount({ user: state.user, desk }, 'needsDesk');
  }

  function enterDesk() {
    setState({ status: 'ready' });
  }

  async function disconnectDesk() {
    await unlinkDesk(apiClient, state.desk.id);
    await leaveDesk(() => accountStorage.writeAccount({ user: state.user, desk: null }), { status: 'needsDesk' });
  }

  async function clearAccount() {
    await leaveDesk(accountStorage.deleteAccount, { ...EMPTY_STATE, status: 'signedOut' });
  }

  async function signOut() {
    await clearAccount();
    // Signing out works without a network: the tokens are deleted whether or not the request reaches the server.
    if (connectivityService.isOnline()) await Promise.allSettled([revokeSession(apiClient)]);
    apiClient.abortRequests();
    apiClient = null;
    await tokenStorage.deleteTokens();
  }

  async function handleRemoval(removedDesk) {
    if (state.desk !== removedDesk) return;
    const account = { user: state.user, desk: null, removedDesk };
    await leaveDesk(() => accountStorage.writeAccount(account), { status: 'needsDesk', removedDesk });
  }

  function dismissRemovedDesk() {
    return saveAccount({ user: state.user, desk: null });
  }

  function handleAccessLost(error) {
    if (state.status === 'signedOut') return;
    if (isMembershipLost(error)) {
      // If storage fails here, the next request is refused the same way and repeats the attempt.
      const { desk } = state;
      if (desk) Promise.allSettled([runExclusive(() => handleRemoval(desk))]);
    } else {
      state.workspace?.sync.stopSync();
      setState({ status: 'signedOut', isExpired: true });
    }
  }

  /** Nobody can sign in without a network, so the cached desk opens again. The next request brings the prompt back. */
  function handleConnectivityChange(isOnline) {
    if (isOnline || !state.isExpired || !state.workspace) return;
    state.workspace.sync.startSync();
    setState({ status: 'ready', isExpired: false });
  }

  const unsubscribeFromConnectivity = connectivityService.subscribe(handleConnectivityChange);

  /** Stops all activity, as the end of the process would. */
  async function closeSession() {
    unsubscribeFromConnectivity();
    await workspaces.suspendWorkspace();
  }

  function serializeCommand(command) {
    return (argument) => runExclusive(() => command(argument));
  }

  return {
    /** @returns {SessionState} */
    getState: () => state,
    subscribe: changes.subscribe,
    closeSession,
    commands: {
      requestSignInCode,
      enterDesk,
      restoreSession: serializeCommand(restoreSession),
      verifySignInCode: serializeCommand(verifySignInCode),
      connectDesk: serializeCommand(connectDesk),
      disconnectDesk: serializeCommand(disconnectDesk),
      dismissRemovedDesk: serializeCommand(dismissRemovedDesk),
      signOut: serializeCommand(signOut),
    },
  };
}

function normalizeInput(text) {
  return text.trim().toLowerCase();
}
