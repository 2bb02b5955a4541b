import { useEffect, useState } from 'react';
import { useWorkspace } from '@context/WorkspaceContext';
import {
  listOwnUnseenNotifications,
  markNotificationsSeen,
  NOTIFICATION_RESOURCES,
} from '@repositories/notificationRepository';
import { useWorkspaceQuery } from './useWorkspaceQuery';

export function useOwnUnseenNotifications() {
  return useWorkspaceQuery({
    queryKey: ['notifications', 'own'],
    resources: NOTIFICATION_RESOURCES,
    read: listOwnUnseenNotifications,
  });
}

/**
 * Marks `notifications` as seen whenever the array changes. If that cannot be stored, they stay unseen. One whose mark
 * the server refuses is unseen again, so each is marked only once for as long as the caller is mounted.
 */
export function useMarkSeen(notifications) {
  const workspace = useWorkspace();
  const [markedIds] = useState(() => new Set());

  useEffect(() => {
    const sources = (notifications ?? []).flatMap((notification) => notification.sources);
    const ids = sources.map(({ id }) => id).filter((id) => !markedIds.has(id));
    if (ids.length === 0) return;
    ids.forEach((id) => markedIds.add(id));
    markNotificationsSeen(workspace, ids).catch((error) => {
      ids.forEach((id) => markedIds.delete(id));
      workspace.services.logger.warn('marking notifications as seen failed', error);
    });
  }, [workspace, notifications, markedIds]);
}
