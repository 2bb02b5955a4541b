import { SIGNED_OUT_STATE } from './sessionState';
import { saveUnsentWorkLabels } from './unsentWorkLabels';

/** @typedef {import('./createSession').SessionContext} SessionContext */

/**
 * Opens the account's desk, and starts its sync unless the account is locked.
 * @param {SessionContext} context
 * @param {import('@services/storage/accountStorage').Account} account
 */
export async function openAccount(context, account, status = getAccountStatus(account)) {
  const { user, desk, removedDesk = null, lockReason = null } = account;
  const apiClient = context.apiClients.openClient(user.id);
  const workspace = desk && (await context.workspaces.openWorkspace({ apiClient, user, desk }));
  if (!lockReason) workspace?.sync.startSync();
  context.setState({
    status,
    user,
    desk: workspace?.desk ?? null,
    workspace,
    removedDesk,
    lockReason,
    loadError: null,
  });
}

export async function saveAccount(context, account, status) {
  await context.accountStorage.writeAccount(account);
  await openAccount(context, account, status);
}

/**
 * Shows the open workspace's desk, and stores it with the account, which outlives the cache. It never rejects.
 * @param {SessionContext} context
 */
export async function updateDesk({ services, accountStorage, getState, setState }) {
  const { workspace } = getState();
  if (!workspace) return;
  setState({ desk: workspace.desk });
  try {
    await accountStorage.writeAccount(getState());
  } catch (error) {
    services.logger.warn('storing the desk failed', error);
  }
}

/**
 * Leaves the screens of the open desk, then removes its downloaded data. Unsent work stays.
 * @param {SessionContext} context
 * @param {import('@services/storage/accountStorage').Account|null} nextAccount without a desk; null signs out
 */
export async function leaveDesk({ services, accountStorage, workspaces, getState, setState }, nextAccount) {
  const { workspace } = getState();
  if (workspace) await saveUnsentWorkLabels(workspace);
  await (nextAccount ? accountStorage.writeAccount(nextAccount) : accountStorage.deleteAccount());
  setState({ ...SIGNED_OUT_STATE, ...(nextAccount && { ...nextAccount, status: 'needsDesk' }) });
  try {
    await workspaces.closeWorkspace();
  } catch (error) {
    // The user has left by now, and the next start removes the data.
    services.logger.error('removing the downloaded data failed', error);
  }
}

function getAccountStatus({ desk, lockReason }) {
  if (lockReason) return 'signedOut';
  return desk ? 'ready' : 'needsDesk';
}
