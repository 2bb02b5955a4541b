/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Desk']>} */
export function linkDesk(apiClient, deskIdentifier) {
  return apiClient.request({ method: 'POST', url: '/desks/verify', data: { deskIdentifier } });
}

export function unlinkDesk(apiClient, deskId) {
  return apiClient.request({ method: 'DELETE', url: `/desks/${deskId}/link` });
}

/** @returns {Promise<Schemas['ChangeCursors']>} */
export function fetchChangeCursors(apiClient, deskId) {
  return apiClient.request({ url: `/desks/${deskId}/change-cursors` });
}

export function getEventStreamPath(deskId) {
  return `/desks/${deskId}/events`;
}
