/** @import { Schemas } from './recordTypes' */

/** @returns {Promise<Schemas['Desk']>} */
export function linkDesk(apiClient, deskIdentifier) {
  return apiClient.sendAuthorizedRequest({ method: 'POST', url: '/desks/verify', data: { deskIdentifier } });
}

export function unlinkDesk(apiClient, deskId) {
  return apiClient.sendAuthorizedRequest({ method: 'DELETE', url: `/desks/${deskId}/link` });
}

/** @returns {Promise<Schemas['ChangeCursors']>} */
export function fetchChangeCursors(apiClient, deskId) {
  return apiClient.sendAuthorizedRequest({ url: `/desks/${deskId}/change-cursors` });
}

export function getEventStreamPath(deskId) {
  return `/desks/${deskId}/events`;
}
