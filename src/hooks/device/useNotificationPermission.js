import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@context/ServicesContext';

/** Reads the notification permission, again whenever the app returns. `permission` is undefined until the first read. */
export function useNotificationPermission() {
  const { appLifecycle, localNotifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => localNotifications.getPermission(),
  });

  useEffect(() => appLifecycle.subscribe((isActive) => isActive && refetch()), [appLifecycle, refetch]);

  /** Shows the system prompt if it can still be shown. */
  async function requestPermission() {
    await localNotifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}
