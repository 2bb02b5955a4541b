import { listOwnUnseenNotifications, markNotificationsSeen } from '@repositories/notificationRepository';
import { chooseItem } from '../recordChoice';

export async function markOwnNotificationSeen({ workspace, random }) {
  await markNotificationsSeen(workspace, [chooseItem(random, await listOwnUnseenNotifications(workspace))]);
}
