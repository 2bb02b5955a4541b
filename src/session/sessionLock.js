import { saveUnsentWorkLabels } from './unsentWorkLabels';

/** @typedef {import('./createSession').SessionContext} SessionContext */

/**
 * Locks the phone until someone signs in. The workspace stays open, so a drive is still recorded and open forms keep
 * their input.
 * @param {SessionContext} context
 * @param {import('@services/api/apiError').ApiError} refusal the server's answer to the refresh token
 */
export async function lockSession(context, refusal) {
  const { status, workspace, awaitsDownload } = context.getState();
  if (status === 'signedOut') return;
  const lockReason = refusal.details.reason === 'expired' ? 'expired' : 'revoked';
  const isRevoked = lockReason === 'revoked';

  context.setState({
    status: 'signedOut',
    lockReason,
    awaitsDownload: awaitsDownload || (isRevoked && status === 'ready'),
  });
  await Promise.all([workspace?.sync.stopSync(), storeLock(context)]);
  if (isRevoked) await removeRevokedData(context);
}

/**
 * Removes the desk's downloaded data, and keeps unsent work. It never rejects; each start of a revoked phone repeats it.
 * @param {SessionContext} context
 */
export async function removeRevokedData({ services, workspaces, getState }) {
  const { workspace } = getState();
  if (!workspace) return;
  await saveUnsentWorkLabels(workspace);
  try {
    await workspaces.clearDownloadedData();
  } catch (error) {
    services.logger.error('removing the downloaded data failed', error);
  }
}

async function storeLock({ services, accountStorage, getState }) {
  try {
    await accountStorage.writeAccount(getState());
  } catch (error) {
    services.logger.error('storing the lock failed', error);
    // Full storage still allows a deletion, and without an account the next start asks for sign-in too.
    await accountStorage.deleteAccount().catch((cause) => services.logger.error('deleting the account failed', cause));
  }
}
