import {
  assertCanChangeOwnRecord,
  clampUpdatedAt,
  listTicketNotifications,
  listVisitNotifications,
} from '@waydesk/domain';
import { getRow, updateRecord } from '../sync/records.js';
import { NOTIFICATIONS } from './sql.js';

/**
 * Notifies the technicians whom a write to a visit concerns. `runDeskWrite` stores the notifications when it commits.
 * Their actor is `write.member`, which a job's write does not have.
 * @param {?object} previousVisit the stored record before the write; null if it is new or restored
 * @param {?object} visit the stored record after the write; null if it is deleted
 */
export function notifyVisitChange(write, previousVisit, visit) {
  addNotifications(write, listVisitNotifications(previousVisit, visit));
}

/** As `notifyVisitChange`, for a ticket's new assignee. */
export function notifyTicketChange(write, previousTicket, ticket) {
  addNotifications(write, listTicketNotifications(previousTicket, ticket));
}

/** The first `seenAt` that arrives stays. */
export async function markNotificationSeen(write, id, { seenAt, updatedAt }) {
  const { record: notification } = await getRow(write, NOTIFICATIONS, id);
  assertCanChangeOwnRecord({ member: write.member, userId: notification.recipientId });
  if (notification.seenAt) return notification;
  const changes = { seenAt: clampUpdatedAt(seenAt, write.nowMs) };
  return updateRecord(write, NOTIFICATIONS, notification, { changes, updatedAt });
}

function addNotifications(write, notifications) {
  for (const notification of notifications.filter(({ recipientId }) => recipientId !== write.member?.userId)) {
    write.notifications.push({ ...notification, changedAt: write.issueChangedAt() });
  }
}
