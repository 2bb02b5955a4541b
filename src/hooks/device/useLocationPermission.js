import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@context/ServicesContext';

const POLL_INTERVAL_MS = 10_000;

/**
 * Reads the location permission, again whenever the app returns to the screen.
 * `permission` is a LocationPermission, or undefined until the first read.
 *
 * @param {{isPolling?: boolean}} [options] Polling notices location being switched from the notification shade.
 */
export function useLocationPermission({ isPolling = false } = {}) {
  const { appLifecycle, externalLinks, locationService } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['locationPermission'],
    queryFn: () => locationService.getPermission(),
    staleTime: 0,
    structuralSharing: true,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });

  useEffect(() => appLifecycle.subscribe((isActive) => isActive && refetch()), [appLifecycle, refetch]);

  /** Shows the system prompt if it can still be shown, and resolves to the resulting permission. */
  async function requestForeground() {
    const nextPermission = await locationService.requestForegroundPermission();
    await refetch();
    return nextPermission;
  }

  async function requestBackground() {
    await locationService.requestBackgroundPermission();
    await refetch();
  }

  const canPrompt = Boolean(
    permission?.areServicesEnabled && permission.foreground !== 'granted' && permission.canAskAgain,
  );
  return {
    permission,
    canPrompt,
    requestForeground,
    requestBackground,
    /** Prompts when `canPrompt`, and otherwise opens the system settings. */
    resolveProblem: canPrompt ? requestForeground : () => externalLinks.openSettings(),
  };
}
