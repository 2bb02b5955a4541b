import { isVisitRemoval } from '@waydesk/domain';
import { listOwnUnseenNotifications } from './notificationRepository';
import { findRecord } from './recordQueries';

/**
 * Decides what a link leads to. For a visit that the user has lost, the notification says more than the visit.
 * @param {import('@waydesk/domain').RecordLink} link
 * @returns {Promise<'record'|'notification'|'otherDesk'|'notDownloaded'|'unavailable'>}
 */
export async function resolveRecordLink(workspace, { resource, recordId, deskId = workspace.deskId }) {
  if (deskId !== workspace.deskId) return 'otherDesk';
  const notifications = await listOwnUnseenNotifications(workspace);
  if (notifications.some((notification) => notification.visitId === recordId && isVisitRemoval(notification))) {
    return 'notification';
  }
  if (await findRecord(workspace, resource, recordId)) return 'record';
  const { isOnline, lastError } = workspace.sync.getStatus();
  return isOnline && !lastError ? 'unavailable' : 'notDownloaded';
}
