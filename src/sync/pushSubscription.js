import { v4 as createUuid } from 'uuid';
import { getEventStreamPath } from '@services/api/deskApi';
import { sendWrite } from '@services/api/recordApi';

/** Opens and closes the event stream, and stores its endpoint on the member. Sync works without it. */
export function createPushSubscription({ pushGateway, apiClient, cache, deskId, logger, getEditTime, onChanged }) {
  let unsubscribe = null;
  let registration = null;

  function openStream() {
    if (unsubscribe) return;
    unsubscribe = pushGateway.onMessage(handleMessage);
    registration = registerStream();
  }

  function handleMessage(message) {
    // A newer server can send types that this release does not have.
    if (message?.type === 'changed') onChanged();
  }

  async function registerStream() {
    try {
      return await pushGateway.register({
        path: getEventStreamPath(deskId),
        getSessionToken: apiClient.getSessionToken,
      });
    } catch (error) {
      logger.warn('push registration failed', error);
      return null;
    }
  }

  function closeStream() {
    if (!unsubscribe) return;
    unsubscribe();
    pushGateway.unregister();
    unsubscribe = null;
    registration = null;
  }

  /** This is not the user's work, so it bypasses the queue. The next successful download repeats a failed attempt. */
  async function saveEndpoint() {
    const pushEndpoint = await registration;
    const member = await cache.getRecord('members', apiClient.userId);
    if (!pushEndpoint || !member || member.pushEndpoint === pushEndpoint) return;
    const payload = { pushEndpoint, updatedAt: getEditTime(member) };
    await sendWrite(apiClient, deskId, {
      id: createUuid(),
      kind: 'update',
      resource: 'members',
      recordId: member.id,
      payload,
    });
    registration = null;
  }

  return { openStream, closeStream, saveEndpoint };
}
