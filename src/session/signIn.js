import { fetchAccount, revokeSession, startSignIn, verifySignIn } from '@services/api/authApi';
import { normalizeTypedIdentifier } from '@waydesk/domain';
import { leaveDesk, saveAccount } from './activeAccount';
import { adoptUnsentWork } from './unsentWorkAdoption';

/** @typedef {import('./createSession').SessionContext} SessionContext */

/** @returns {Promise<{ codeLength: number }>} */
export function requestSignInCode({ services }, email) {
  return startSignIn(services.apiTransport, normalizeTypedIdentifier(email));
}

/** @param {SessionContext} context */
export async function verifySignInCode(context, { email, code }) {
  const { services, apiClients, getState } = context;
  const signIn = await redeemCode(context, { email: normalizeTypedIdentifier(email), code });
  if (getState().user && getState().user.id !== signIn.user.id) await leaveDesk(context, null);
  await adoptUnsentWork(services, signIn.user);

  const apiClient = apiClients.openClient(signIn.user.id);
  await apiClient.saveTokens(signIn);
  const { user, desk: linkedDesk } = await fetchAccount(apiClient);
  // A locked phone keeps its desk, so that its queue is either sent or reported as refused.
  const { desk, removedDesk } = getState();
  await saveAccount(context, { user, desk: desk ?? linkedDesk, removedDesk });
  context.verifiedSignIn = null;
}

/**
 * Works without a network: the tokens are deleted whether or not the request reaches the server.
 * @param {SessionContext} context
 */
export async function signOut(context) {
  const { services, apiClients, getState } = context;
  const { user } = getState();
  await leaveDesk(context, null);
  try {
    if (services.connectivityService.isOnline()) await revokeSession(apiClients.openClient(user.id));
  } catch (error) {
    services.logger.warn('revoking the session failed', error);
  }
  apiClients.closeClient();
  await services.tokenStorage.deleteTokens();
}

/** A code works once, so a repeat after a later step has failed reuses the first answer. */
async function redeemCode(context, { email, code }) {
  if (context.verifiedSignIn?.email !== email || context.verifiedSignIn.code !== code) {
    context.verifiedSignIn = { email, code, ...(await verifySignIn(context.services.apiTransport, { email, code })) };
  }
  return context.verifiedSignIn;
}
