import { isManager, RuleError } from '@waydesk/domain';
import { listUserDesks } from '../desks/sql.js';
import { insertDashboardSession, selectDashboardSession, updateDashboardSession } from './dashboardSessionSql.js';
import { generateToken, hashToken } from './sessions.js';

export const DASHBOARD_SESSION_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * @typedef {object} DashboardSession
 * @property {string} id
 * @property {{ id: string, email: string, displayName: string }} user
 * @property {string} csrfToken
 * @property {?string} linkedDeskId the chosen desk, which the user may have stopped managing
 * @property {object[]} managedDesks
 */

/** A user who manages exactly one desk has nothing to choose. */
export async function createDashboardSession(client, userId, nowMs) {
  const sessionToken = generateToken();
  const desks = await listManagedDesks(client, userId);
  await insertDashboardSession(client, {
    tokenHash: hashToken(sessionToken),
    csrfToken: generateToken(),
    userId,
    deskId: desks.length === 1 ? desks[0].id : null,
    expiresAt: new Date(nowMs + DASHBOARD_SESSION_LIFETIME_MS),
  });
  return { sessionToken };
}

/** @returns {Promise<DashboardSession | undefined>} nothing if `sessionToken` is unknown or expired */
export async function findDashboardSession({ pool, clock }, sessionToken) {
  const session = await selectDashboardSession(pool, hashToken(sessionToken), new Date(clock.now()));
  return session && { ...session, managedDesks: await listManagedDesks(pool, session.user.id) };
}

export function getManagedDesk(session, deskId) {
  const desk = session.managedDesks.find(({ id }) => id === deskId);
  if (!desk) throw new RuleError('manager_required', `user ${session.user.id} is not a manager of desk ${deskId}`);
  return desk;
}

/** Replaces the CSRF token, so that a form that another tab opened for the previous desk cannot change this one. */
export async function selectDashboardDesk(pool, session, deskId) {
  const desk = getManagedDesk(session, deskId);
  if (desk.id === session.linkedDeskId) return;
  await updateDashboardSession(pool, session.id, { deskId: desk.id, csrfToken: generateToken() });
}

async function listManagedDesks(client, userId) {
  const desks = await listUserDesks(client, userId);
  return desks.filter(isManager).sort((first, second) => first.name.localeCompare(second.name));
}
