import { randomUUID } from 'node:crypto';
import { getProblemStatus, RuleError } from '@waydesk/domain';
import { matchRequest } from './apiDescription';
import { createDeskTables } from './deskTables';
import { createProblemError } from './problemResponse';
import { applyWrite } from './recordWrites';
import { handleRequest } from './routes';
import { createUserTable } from './userTable';

/**
 * The server's routes for one desk, as an axios adapter. Request bodies are checked against server/openapi.yaml.
 * It counts no requests towards rate limits and has no token lifetimes, and it returns images as they were uploaded.
 *
 * @param {object} options
 * @param {Record<string, object[]>} options.records the stored records by resource; each of `members` is a user
 * @param {Record<string, Uint8Array>} [options.images] the stored media by key
 */
export function createInMemoryBackend({ clock, desk, records, images = {} }) {
  const tables = createDeskTables({ deskId: desk.id, clock });
  const users = createUserTable(
    records.members.map(({ id, email, displayName }) => ({ id, email, displayName })),
    clock,
  );
  const backend = {
    clock,
    desk,
    tables,
    users,
    images: new Map(Object.entries(images)),
    linkedUserIds: new Set(),
    storedResponses: new Map(),
    cacheVersion: randomUUID(),
  };
  Object.entries(records).forEach(([resource, items]) => items.forEach((item) => tables.saveRecord(resource, item)));

  async function adapter(config) {
    const { url, params, headers, data } = config;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { method: config.method.toUpperCase(), url, params, headers, body };
    try {
      const response = await handleRequest(backend, { ...request, ...matchRequest(request) });
      const responseHeaders = { 'server-time': new Date(clock.now()).toISOString() };
      return { status: response.status, data: serializeBody(response.data), headers: responseHeaders, config };
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      const { code, message, details } = error;
      throw createProblemError(config, { status: getProblemStatus(code), code, message, details });
    }
  }

  /** Writes as another phone of `userId` would, under the same rules. */
  function actAs({ userId }) {
    function write(kind, resource, recordId, body) {
      return applyWrite(backend, { member: tables.findRecord('members', userId), kind, resource, recordId, body });
    }
    function runVisitAction(visitId, action, body) {
      const defaults = { occurredAt: new Date(clock.now()).toISOString(), timeEntryId: randomUUID() };
      return write(action, 'visits', visitId, { ...defaults, ...body });
    }
    return {
      updateRecord: (resource, id, changes) => write('update', resource, id, changes),
      deleteRecord: (resource, id) => write('delete', resource, id),
      runVisitAction,
    };
  }

  function removeMember({ userId }) {
    const removedAt = new Date(clock.now()).toISOString();
    tables.saveRecord('members', { ...tables.findRecord('members', userId), removedAt });
  }

  function invalidateCaches() {
    backend.cacheVersion = randomUUID();
  }

  return {
    adapter,
    clock,
    desk,
    actAs,
    removeMember,
    /** Changes `cacheVersion` alone. */
    invalidateCaches,
    listRecords: tables.listRecords,
    findRecord: tables.findRecord,
    /** Stores a record without any check. */
    saveRecord: tables.saveRecord,
    listImageKeys: () => [...backend.images.keys()],
    linkDesk: ({ userId }) => backend.linkedUserIds.add(userId),
    getSignInCode: users.getSignInCode,
    /** The session tokens expire, and a refresh succeeds. */
    expireSessionTokens: users.expireSessionTokens,
    /** The refresh tokens expire too, so users must sign in again. */
    expireSessions: users.expireSessions,
    /** Ends every session, as the admin commands `sign-out` and `invalidate-caches` do. */
    revokeSessions: users.revokeSessions,
    /** Puts an email at its rate limit, so that it gets a long code. */
    limitSignIn: users.limitSignIn,
  };
}

function serializeBody(data) {
  return data instanceof Uint8Array ? data : JSON.stringify(data);
}
