import { useEffect } from 'react';
import { useServices } from '@context/ServicesContext';
import { useWorkspaceQuery } from '../records/useWorkspaceQuery';

/** Reads the permission again when the user returns from the system settings. */
export function useCameraPermission() {
  const { appLifecycle, imagePicker } = useServices();
  const { data: permission, refetch } = useWorkspaceQuery({
    queryKey: ['camera-permission'],
    resources: [],
    read: () => imagePicker.getCameraPermission(),
  });

  useEffect(() => appLifecycle.subscribe((isActive) => isActive && refetch()), [appLifecycle, refetch]);

  return { isDenied: permission === 'denied', refreshPermission: refetch };
}
