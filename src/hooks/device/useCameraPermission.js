import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@context/ServicesContext';

/** Reads the permission again when the user returns from the system settings. */
export function useCameraPermission() {
  const { appLifecycle, imagePicker } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['camera-permission'],
    queryFn: () => imagePicker.getCameraPermission(),
  });

  useEffect(() => appLifecycle.subscribe((isActive) => isActive && refetch()), [appLifecycle, refetch]);

  return { isDenied: permission === 'denied', refreshPermission: refetch };
}
