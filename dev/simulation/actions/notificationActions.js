import { listOwnUnseenNotifications, markNotificationsSeen } from '@repositories/notificationRepository';
import { chooseItem } from '../recordChoice';

export async function markOwnNotificationSeen({ workspace, random }) {
  const { sources } = chooseItem(random, await listOwnUnseenNotifications(workspace));
  const ids = sources.map(({ id }) => id);
  await markNotificationsSeen(workspace, ids);
}
