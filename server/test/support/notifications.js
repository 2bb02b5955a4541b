import { getInstant } from './factories.js';

export function markSeen(client, id, seenAt = getInstant('12:00')) {
  return client.post(`notifications/${id}/mark-seen`, { seenAt, updatedAt: seenAt });
}
