import pLimit from 'p-limit';
import { isMembershipLost } from '@services/api/apiClient';
import { createAccountStorage } from '@services/storage/accountStorage';
import { updateDesk } from './activeAccount';
import { createApiClientHolder } from './apiClientHolder';
import { connectDesk, disconnectDesk, dismissRemovedDesk, enterDesk, handleRemoval } from './deskLink';
import { restoreSession } from './restoreSession';
import { lockSession } from './sessionLock';
import { createSessionState } from './sessionState';
import { requestSignInCode, signOut, verifySignInCode } from './signIn';
import { createWorkspaceHolder } from './workspaceHolder';

/**
 * The first parameter of the session's functions.
 * @typedef {object} SessionContext
 * @property {import('@services/device/interfaces').Services} services
 * @property {() => import('./sessionState').SessionState} getState
 * @property {(stateChanges: object) => void} setState
 * @property {ReturnType<typeof createAccountStorage>} accountStorage
 * @property {ReturnType<typeof createApiClientHolder>} apiClients
 * @property {ReturnType<typeof createWorkspaceHolder>} workspaces
 * @property {object|null} verifiedSignIn the server's answer to a code, until the sign-in has finished
 */

/** Holds who is signed in and which desk is open. Commands reject with an error that has a `code`. */
export function createSession(services) {
  const { getState, setState, subscribe } = createSessionState();
  const runExclusive = pLimit(1);
  /** @type {SessionContext} */
  const context = {
    services,
    getState,
    setState,
    accountStorage: createAccountStorage(services.keyValueStorage, services.logger),
    apiClients: createApiClientHolder(services, handleAccessLost),
    workspaces: createWorkspaceHolder(services, () => runExclusive(updateDesk, context)),
    verifiedSignIn: null,
  };

  async function handleAccessLost(error) {
    const { status, workspace } = getState();
    if (status === 'signedOut') return;
    try {
      await runExclusive(() =>
        isMembershipLost(error) ? handleRemoval(context, workspace) : lockSession(context, error),
      );
    } catch (cause) {
      services.logger.error('handling of lost access failed', cause);
    }
  }

  function serializeCommand(command) {
    return (argument) => runExclusive(() => command(context, argument));
  }

  return {
    getState,
    subscribe,
    /** Resolves once the commands so far, and the reaction to a refusal, have finished. */
    waitUntilIdle: () => runExclusive(() => {}),
    /** Stops all activity, as the end of the process would. */
    closeSession: context.workspaces.suspendWorkspace,
    commands: {
      requestSignInCode: (email) => requestSignInCode(context, email),
      enterDesk: () => enterDesk(context),
      restoreSession: serializeCommand(restoreSession),
      verifySignInCode: serializeCommand(verifySignInCode),
      connectDesk: serializeCommand(connectDesk),
      disconnectDesk: serializeCommand(disconnectDesk),
      dismissRemovedDesk: serializeCommand(dismissRemovedDesk),
      signOut: serializeCommand(signOut),
    },
  };
}
