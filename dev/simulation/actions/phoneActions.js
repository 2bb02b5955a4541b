import { assertIsPossible } from '../recordChoice';

export function goOffline({ phone }) {
  assertIsPossible(phone.isOnline);
  phone.setOnline(false);
}

export function goOnline({ phone }) {
  assertIsPossible(!phone.isOnline);
  phone.setOnline(true);
}

/** Fires the retry and poll timers. */
export async function advanceClock({ workspace, random }) {
  await workspace.services.clock.advance(random.drawItem([5_000, 30_000, 120_000]));
}

export function receivePush({ workspace }) {
  workspace.services.pushGateway.emitMessage({ type: 'changed' });
}

export function downloadAgain({ workspace }) {
  workspace.sync.downloadAgain();
}

export function terminateApp({ phone }) {
  phone.process.terminate();
}

export async function expireSession({ phone, server }) {
  await server.expireSessions(phone.member.email);
}

export async function revokeSession({ phone, server }) {
  await server.revokeSessions(phone.member.email);
}

export async function signOut({ phone }) {
  await phone.process.session.commands.signOut();
}
