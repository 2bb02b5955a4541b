import { listNetNotifications } from '@waydesk/domain';
import { defineCommand } from './defineCommand';
import { enqueueOperations } from './operationQueueing';
import { buildMarkSeenOperation } from './recordOperations';
import { findRecord } from './recordQueries';

/** @import { Notification } from '@services/api/recordTypes' */

/** @typedef {Notification & { sources: Notification[] }} UnseenNotification see `listNetNotifications` */

/** What the reads of this file depend on. */
export const NOTIFICATION_RESOURCES = ['notifications', 'visits', 'tickets'];

/** @returns {Promise<UnseenNotification[]>} of all members, one for each recipient and record */
export async function listUnseenNotifications(workspace) {
  return combineUnseen(workspace, await workspace.records.listRecords('notifications'));
}

/** @returns {Promise<(UnseenNotification & { ticket: ?object })[]>} */
export async function listOwnUnseenNotifications(workspace) {
  const notifications = await workspace.records.listRecords('notifications');
  const ownNotifications = notifications.filter(({ recipientId }) => recipientId === workspace.userId);
  const unseenNotifications = await combineUnseen(workspace, ownNotifications);
  const ticketsById = await readNamedRecords(workspace, 'tickets', unseenNotifications, 'ticketId');
  return unseenNotifications.map((notification) => ({
    ...notification,
    ticket: ticketsById.get(notification.ticketId),
  }));
}

/** @param {string[]} ids of the `sources` of unseen notifications */
export const markNotificationsSeen = defineCommand(async (workspace, ids) => {
  const current = await Promise.all(ids.map((id) => findRecord(workspace, 'notifications', id)));
  const operations = current
    .filter((notification) => notification && !notification.seenAt)
    .map((notification) => buildMarkSeenOperation(workspace, notification));
  if (operations.length > 0) await enqueueOperations(workspace, operations);
});

async function combineUnseen(workspace, notifications) {
  const unseenNotifications = notifications.filter(({ seenAt }) => !seenAt);
  const [visitsById, ticketsById] = await Promise.all([
    readNamedRecords(workspace, 'visits', unseenNotifications, 'visitId'),
    readNamedRecords(workspace, 'tickets', unseenNotifications, 'ticketId'),
  ]);
  return listNetNotifications(unseenNotifications, { visitsById, ticketsById });
}

async function readNamedRecords(workspace, resource, notifications, idField) {
  const ids = [...new Set(notifications.map((notification) => notification[idField]))];
  return new Map(await Promise.all(ids.map(async (id) => [id, await findRecord(workspace, resource, id)])));
}
