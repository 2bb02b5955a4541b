import { assertIsActiveMember, findDeskByTypedIdentifier, LIMITS, RuleError } from '@waydesk/domain';
import { applyWrite } from './recordWrites';

const KINDS_BY_METHOD = { POST: 'create', PATCH: 'update', DELETE: 'delete' };
const IMAGE_FIRST_BYTES = [0xff, 0x89];

/**
 * Answers one request that `matchRequest` has accepted, or throws a RuleError.
 * @returns {Promise<{ status: number, data?: unknown }>}
 */
export async function handleRequest(backend, request) {
  const { users } = backend;
  const { template, body } = request;
  switch (template) {
    case '/health':
      return { status: 204 };
    case '/auth/start':
      return { status: 202, data: users.startSignIn(body.email) };
    case '/auth/verify':
      return { status: 200, data: users.verifySignIn(body) };
    case '/auth/refresh':
      return { status: 200, data: users.refreshSession(body.refreshToken) };
    default:
      return handleUserRequest(backend, request, users.authenticate(request.headers.get('Authorization')));
  }
}

async function handleUserRequest(backend, request, session) {
  const { desk, tables, linkedUserIds } = backend;
  const { user } = session;
  const member = tables.findRecord('members', user.id);
  const isMember = member && !member.removedAt;
  const deskWithRole = { ...desk, role: member?.role };
  switch (request.template) {
    case '/auth/sign-out':
      backend.users.closeSession(session);
      return { status: 204 };
    case '/me':
      return { status: 200, data: { user, desk: isMember && linkedUserIds.has(user.id) ? deskWithRole : null } };
    case '/desks/verify':
      if (!isMember || !findDeskByTypedIdentifier([desk], request.body.deskIdentifier)) throwDeskNotFound();
      linkedUserIds.add(user.id);
      return { status: 200, data: deskWithRole };
    case '/desks/{deskId}/link':
      linkedUserIds.delete(user.id);
      return { status: 204 };
    default:
      if (!member || (request.pathParameters.deskId ?? desk.id) !== desk.id) throwDeskNotFound();
      assertIsActiveMember({ member });
      return handleMemberRequest(backend, request, member);
  }
}

async function handleMemberRequest(backend, request, member) {
  const { desk, tables, images, cacheVersion } = backend;
  switch (request.template) {
    case '/desks/{deskId}':
      return { status: 200, data: { ...desk, role: member.role } };
    case '/desks/{deskId}/change-cursors':
      return { status: 200, data: { cacheVersion, cursors: tables.getCursors(member.userId) } };
    case '/desks/{deskId}/events':
      return { status: 200, data: ': heartbeat\n\n' };
    case '/media':
      return { status: 201, data: await saveImage(images, request.body) };
    case '/media/{key}':
      return { status: 200, data: requireImage(images, request.pathParameters.key) };
    default:
      return handleRecordRequest(backend, request, member);
  }
}

function handleRecordRequest(backend, { method, url, params, headers, body }, member) {
  const [resource, recordId = body?.id, action] = url.split('/').slice(3);
  if (method === 'GET') {
    const query = { limit: LIMITS.listPageRecords.max, ...params, userId: member.userId };
    return { status: 200, data: backend.tables.listChanges(resource, query) };
  }
  const idempotencyKey = headers.get('Idempotency-Key');
  if (backend.storedResponses.has(idempotencyKey)) return backend.storedResponses.get(idempotencyKey);

  const kind = action ?? KINDS_BY_METHOD[method];
  const data = applyWrite(backend, { member, kind, resource, recordId, body: kind === 'delete' ? params : body });
  const response = data ? { status: kind === 'create' ? 201 : 200, data } : { status: 204 };
  if (idempotencyKey) backend.storedResponses.set(idempotencyKey, response);
  return response;
}

async function saveImage(images, form) {
  const key = form.get('id');
  const bytes = new Uint8Array(await form.get('file').arrayBuffer());
  if (!IMAGE_FIRST_BYTES.includes(bytes[0])) throw new RuleError('unsupported_image', `file ${key} is not JPEG or PNG`);
  if (!images.has(key)) images.set(key, bytes);
  return { key };
}

function requireImage(images, key) {
  if (!images.has(key)) throw new RuleError('record_not_found', `media has no key ${key}`, { resource: 'media' });
  return images.get(key);
}

function throwDeskNotFound() {
  throw new RuleError('desk_not_found', 'the desk does not exist, or the user is not its member');
}
