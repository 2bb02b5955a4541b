import { removeAllDownloadedData } from '@sync/workspace';
import { openAccount } from './activeAccount';
import { removeRevokedData } from './sessionLock';
import { SIGNED_OUT_STATE } from './sessionState';

/**
 * Opens what the phone has stored, without a network. It also finishes a removal of data that the end of the process
 * interrupted.
 * @param {import('./createSession').SessionContext} context
 */
export async function restoreSession(context) {
  const { services, accountStorage, workspaces, setState } = context;
  try {
    const account = await accountStorage.readAccount();
    if (!account?.desk) {
      await workspaces.closeWorkspace();
      await removeAllDownloadedData(services);
    }
    if (account) {
      await openAccount(context, account);
      if (account.lockReason === 'revoked') await removeRevokedData(context);
    } else {
      // The iOS keychain outlives the app, so tokens without an account are left from an earlier installation.
      await services.tokenStorage.deleteTokens();
      setState(SIGNED_OUT_STATE);
    }
  } catch (loadError) {
    services.logger.error('restoring the session failed', loadError);
    setState({ loadError });
  }
}
