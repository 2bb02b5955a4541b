import { getBacklogSummary, getTicketsToSchedule } from '@repositories/backlogRepository';
import { listUnseenNotifications, NOTIFICATION_RESOURCES } from '@repositories/notificationRepository';
import { useScreenQuery } from './useScreenQuery';

export function useBacklogSummary() {
  return useScreenQuery({
    queryKey: ['backlog', 'summary'],
    resources: ['tickets', 'visits', 'members'],
    read: getBacklogSummary,
    isRetained: true,
  });
}

export function useTicketsToSchedule() {
  return useScreenQuery({
    queryKey: ['backlog', 'tickets'],
    resources: ['tickets', 'visits', 'customers'],
    read: getTicketsToSchedule,
  });
}

export function useTeamUnseenNotifications() {
  return useScreenQuery({
    queryKey: ['notifications', 'team'],
    resources: NOTIFICATION_RESOURCES,
    read: listUnseenNotifications,
    isRetained: true,
  });
}
