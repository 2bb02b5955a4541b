import { LIMITS } from '@waydesk/domain';

/**
 * @returns {Promise<{ items: object[], deletedIds: string[], deletedParentIds: string[],
 *   nextUpdatedSince: string|null, hasMore: boolean }>}
 */
export function fetchChanges(apiClient, deskId, resource, updatedSince) {
  const params = { limit: LIMITS.listPageRecords.max, ...(updatedSince && { updatedSince }) };
  return apiClient.sendAuthorizedRequest({ url: `/desks/${deskId}/${resource}`, params, isTransfer: true });
}

/**
 * Sends one write. `id` becomes the Idempotency-Key, so repeating the write changes nothing.
 * @param {{ id: string, kind: string, resource: string, recordId: string, payload?: object }} write
 * @returns {Promise<object|undefined>} the record with `relatedRecords`; nothing after a deletion that did not lose
 */
export function sendWrite(apiClient, deskId, { id, kind, resource, recordId, payload }) {
  const route = getWriteRoute(kind, `/desks/${deskId}/${resource}`, recordId);
  return apiClient.sendAuthorizedRequest({
    ...route,
    [kind === 'delete' ? 'params' : 'data']: payload,
    headers: { 'Idempotency-Key': id },
  });
}

function getWriteRoute(kind, collectionPath, recordId) {
  switch (kind) {
    case 'create':
      return { method: 'POST', url: collectionPath };
    case 'update':
      return { method: 'PATCH', url: `${collectionPath}/${recordId}` };
    case 'delete':
      return { method: 'DELETE', url: `${collectionPath}/${recordId}` };
    default:
      return { method: 'POST', url: `${collectionPath}/${recordId}/${kind}` };
  }
}
