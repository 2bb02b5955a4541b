import { useEffect } from 'react';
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

/** Marks `notifications` as seen whenever the array changes. If that cannot be stored, they stay unseen. */
export function useMarkSeen(notifications) {
  const workspace = useWorkspace();

  useEffect(() => {
    if (!notifications?.length) return;
    markNotificationsSeen(workspace, notifications).catch((error) => {
      workspace.services.logger.warn('marking notifications as seen failed', error);
    });
  }, [workspace, notifications]);
}
